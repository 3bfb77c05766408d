import { erasureRequestSchema, erasureSchema } from '../model/erasure';
import { idParams } from '../model/fields';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

export const erasureEndpoints = {
  getErasure: {
    method: 'GET',
    path: '/api/erasures/:id',
    summary: 'What erasing the contact with this id would take along, or how far it has come',
    access: gates.administer,
    params: idParams,
    response: erasureSchema,
  },
  eraseContact: {
    method: 'PUT',
    path: '/api/erasures/:id',
    summary: 'Begin to erase the contact with this id, for good, with their tickets, files and mail',
    access: gates.administer,
    params: idParams,
    body: erasureRequestSchema,
    response: erasureSchema,
    status: 202,
  },
} satisfies Endpoints;
