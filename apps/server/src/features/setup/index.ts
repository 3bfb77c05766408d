import type { Feature, Sample } from '../../desk/feature';
import { setupRoutes } from './routes';

export { foundWorkspace, setupLink } from './found-workspace';

/** Takes every feature's share of the sample data, in the features' order. */
export function setup(samples: Sample[]): Feature {
  return { routes: setupRoutes(samples) };
}
