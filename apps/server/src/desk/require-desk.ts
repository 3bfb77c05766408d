import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../config/config';
import { secretName } from '../config/data-folder';
import { OperatorError } from '../config/operator-error';
import { sqliteFileOf } from '../db/snapshot';

/** Opening a desk creates one, so work on an existing desk asks this first. */
export function requireDesk(config: Config, purpose: string): void {
  const needed = [join(config.dataFolder, secretName), ...(config.databaseUrl ? [] : [sqliteFileOf(config)])];
  const lacking = needed.find((path) => !existsSync(path));
  if (lacking)
    throw new OperatorError(`There is no desk to ${purpose}: ${lacking} is missing. Check DESK_DATA`);
}
