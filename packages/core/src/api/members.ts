import { z } from 'zod';
import { reference } from '../model/fields';
import { memberEditSchema, memberSchema } from '../model/member';
import { pageOf, pageQuery } from '../model/page';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

export const memberParams = z.object({ uid: reference('Member') });

export const memberEndpoints = {
  listMembers: {
    method: 'GET',
    path: '/api/members',
    summary: 'Present and former members',
    access: gates.anyMember,
    query: pageQuery,
    response: pageOf(memberSchema),
  },
  editMember: {
    method: 'PATCH',
    path: '/api/members/:uid',
    summary: "Change a member's name, role or permissions",
    access: gates.administer,
    params: memberParams,
    body: memberEditSchema,
    response: memberSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/api/members/:uid',
    summary: 'Remove a member, sign them out and unassign their unresolved tickets',
    access: gates.administer,
    params: memberParams,
    response: done,
  },
} satisfies Endpoints;
