import type { Feature } from '../../desk/feature';
import { macroRoutes } from './routes';
import { sampleMacros } from './sample';

export { restoreMacro } from './change-macro';

export const macros: Feature = { routes: macroRoutes, sample: sampleMacros };
