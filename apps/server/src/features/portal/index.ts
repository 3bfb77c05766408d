import type { Feature } from '../../desk/feature';
import { askForRating, planRatingRequest } from './rating-request';
import { mountPages } from './page-routes';
import { portalRoutes } from './routes';

export { changePages } from './site';

export const portal: Feature = {
  routes: portalRoutes,
  mount: mountPages,
  reactions: { ticketSaved: planRatingRequest },
  jobs: [askForRating],
};
