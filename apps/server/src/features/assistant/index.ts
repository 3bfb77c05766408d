import type { Feature } from '../../desk/feature';
import { assistantRoutes } from './routes';

export const assistant: Feature = { routes: assistantRoutes };
