import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

/** CHROMIUM names the browser. Otherwise it is the one on the PATH, or else Playwright's own. */
export const chromiumOptions: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    process.env.PATH?.split(delimiter)
      .map((folder) => join(folder, 'chromium'))
      .find(existsSync),
  // desk.test stands for a host on the local network, which a browser does not trust as it does localhost.
  // No other name resolves, so no test can reach out of the machine.
  args: [
    '--disable-quic',
    '--host-resolver-rules=MAP desk.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};
