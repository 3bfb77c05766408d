import { erasureEndpoints } from '@desk/core/api/erasures';
import { serve, type Route } from '../../http/route';
import { beginErasure, readErasure } from './erasures';

export const erasureRoutes: Route[] = serve(erasureEndpoints, {
  getErasure: ({ read, params }) => readErasure(read, params.id),
  eraseContact: ({ write, params, body }) => write((it) => beginErasure(it, params.id, body.email)),
});
