import { z } from 'zod';
import { shelfNames } from '../../files/store';

export const manifestName = 'backup.json';
export const backupFormat = 'support-ticket-desk backup';

const hash = z.string().regex(/^[0-9a-f]{64}$/);

/** The last entry of a backup. A file on a shelf is named by its hash, so those are only counted. */
export const manifestSchema = z.object({
  format: z.literal(backupFormat),
  version: z.literal(1),
  createdAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  database: z.object({
    name: z.enum(['database.sqlite', 'database.pgdump']),
    sha256: hash,
    /** Where a PostgreSQL dump puts its tables. */
    schema: z.string().optional(),
  }),
  secretSha256: hash,
  files: z.int(),
  /** Files that the database names and the backup does not hold. A restore forgets them. */
  absent: z.array(z.object({ shelf: z.enum(shelfNames), hash })),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** As in the data folder. */
export const shelfEntry = new RegExp(`^(${shelfNames.join('|')})/([0-9a-f]{2})/(\\2[0-9a-f]{62})$`);
