import { DeskProcess } from './desk-process';
import { Postgres } from './postgres';

/** Server processes on one PostgreSQL and one data folder, not yet started. Each has a port of its own. */
export class Cluster {
  readonly servers: [DeskProcess, DeskProcess, DeskProcess];

  private constructor(
    readonly postgres: Postgres,
    settings: Record<string, string>,
  ) {
    const first = new DeskProcess({ ...settings, DESK_DATABASE_URL: postgres.url });
    this.servers = [first, new DeskProcess(first.settings), new DeskProcess(first.settings)];
  }

  /** `copyDatabase` may fill PostgreSQL's folder before it starts. */
  static async create(
    settings: Record<string, string> = {},
    copyDatabase?: (folder: string) => void,
  ): Promise<Cluster> {
    const postgres = new Postgres({ shared_buffers: '512MB' });
    copyDatabase?.(postgres.data);
    return new Cluster(await postgres.start(), settings);
  }

  async remove(): Promise<void> {
    await Promise.all(this.servers.map((server) => server.stop('SIGKILL')));
    await Promise.all([this.servers[0].remove(), this.postgres.remove()]);
  }
}
