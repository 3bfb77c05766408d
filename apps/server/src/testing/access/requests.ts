import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { pathOf } from '@desk/core/api/client';
import type { Endpoint } from '@desk/core/api/endpoint';
import type { MountedRoute } from '../../http/admission';
import type { TestDesk } from '../test-desk';
import { exampleOf, type Filling } from './example';
import { idFor, idsIn, namesRecord, parentIdsIn, type Row } from './records';

export type Target = MountedRoute & Pick<Endpoint, 'params' | 'query' | 'body'> & { creates: boolean };

/** A workspace and its rows. */
export interface Side {
  workspace: string;
  rows: Row[];
}

/** The routes as the server has them, whether they came from the contract or not. */
export function targetsOf({ http }: TestDesk): Target[] {
  return http.mountedRoutes.map(({ schema = {}, ...route }) => ({
    ...route,
    params: schema.params as Target['params'],
    query: schema.querystring as Target['query'],
    body: schema.body as Target['body'],
    creates: 201 in Object(schema.response),
  }));
}

export function idParamsOf({ path }: Target): string[] {
  return paramsOf(path).filter(namesRecord);
}

/** Every way to fill the ids of a path: the last from `rows`, and any before it from `parents`. */
export function idChoices(target: Target, rows: Row[], parents: Row[] = rows): string[][] {
  const count = idParamsOf(target).length;
  if (count < 2) return count === 0 ? [[]] : idsIn(rows).map((id) => [id]);
  return parentIdsIn(parents).flatMap((parent) =>
    idsIn(rows).map((id) => [...Array<string>(count - 1).fill(parent), id]),
  );
}

/** A well-formed request. `ids` fill the path, and `named` sets ids in the query or body. */
export function requestFor(
  target: Target,
  { workspace, rows }: Side,
  ids: string[],
  named: Record<string, string> = {},
): InjectOptions {
  const filling: Filling = {
    workspace,
    idFor: (field) => named[field] ?? idFor(field, rows),
    also: ['q', ...Object.keys(named)],
  };
  const params = {
    ...Object.fromEntries(
      paramsOf(target.path).map((name) => [name, name === 'workspace' ? workspace : randomUUID()]),
    ),
    ...(exampleOf(target.params, filling) as object),
    ...Object.fromEntries(idParamsOf(target).map((name, at) => [name, ids[at] ?? randomUUID()])),
  };
  return {
    method: target.method,
    url: pathOf(target, { params, query: exampleOf(target.query, filling) as Record<string, string> }),
    body: exampleOf(target.body, filling) as object,
  };
}

function paramsOf(path: string): string[] {
  return [...path.matchAll(/:(\w+)/g)].map(([, name = '']) => name);
}
