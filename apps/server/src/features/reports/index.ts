import type { Feature } from '../../desk/feature';
import { mountReportCsv, reportRoutes } from './routes';

export const reports: Feature = { routes: reportRoutes, mount: mountReportCsv };
