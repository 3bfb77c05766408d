import type { Feature } from '../../desk/feature';
import { handle } from '../../jobs/job';
import { erasingJob } from './erasures';
import { erasureRoutes } from './routes';
import { takeStep } from './take-step';

export { lastErasureAt } from './last-erasure';

export const erasure: Feature = { routes: erasureRoutes, jobs: [handle(erasingJob, takeStep)] };
