import type { FastifyInstance } from 'fastify';
import type { Authenticate, Route } from '../http/route';
import type { Chore, JobHandler } from '../jobs/job';
import type { Desk, Reactions, Write } from './desk';

/** What a feature adds to the server. `app.ts` lists the features. */
export interface Feature {
  routes?: Route[];
  /** HTTP that is not JSON in and JSON out: pages, redirects, files, sockets, hooks. */
  mount?(http: FastifyInstance, desk: Desk, authenticate: Authenticate): void | Promise<void>;
  reactions?: Reactions;
  jobs?: JobHandler[];
  chores?: Chore[];
  /** Starts long-running work in a serving process, and returns how to stop it. */
  start?(desk: Desk): Promise<() => Promise<void>>;
  sample?: Sample;
}

/** A feature's share of the sample data. Shares are added in the order of the features and removed in reverse. */
export interface Sample {
  add(write: Write): Promise<void>;
  remove(write: Write): Promise<void>;
}
