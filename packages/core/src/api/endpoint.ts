import { z } from 'zod';
import type { Gate } from '../rules/permissions';

/** One REST endpoint as data. Routes, OpenAPI, the client's types and the access test all come from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Who may call it. There is no default, so nothing is public by accident. */
  access: 'public' | Gate;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
  /** The status of a success, where it is not 200. */
  status?: number;
}

export type Endpoints = Record<string, Endpoint>;

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type Input<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** What a handler gets, after parsing. */
export type Parsed<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type Answer<E extends Endpoint> = z.output<E['response']>;

/** The answer of an endpoint that has nothing to report. */
export const done = z.object({});
