import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Answer, Endpoint, Endpoints, Parsed } from '@desk/core/api/endpoint';
import type { Viewer } from '@desk/core/model/session';
import type { Json } from '../db/json-rows';
import type { Desk, Read, Write } from '../desk/desk';

export interface Caller extends Viewer {
  /** The session, or the API token, that the request came with. */
  sessionId: string;
}

/** Turns a bearer token into its member as they are right now, or throws the refusal. */
export type Authenticate = (desk: Desk, token: string | undefined) => Promise<Caller>;

export interface PublicCall {
  desk: Desk;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface MemberCall extends PublicCall {
  caller: Caller;
  /** The caller's workspace. */
  read: Read;
  write<Result>(this: void, work: (write: Write) => Promise<Result>): Promise<Result>;
}

type Call<E extends Endpoint> = Parsed<E> & (E['access'] extends 'public' ? PublicCall : MemberCall);

export type Handlers<List extends Endpoints> = {
  [Name in keyof List]: (
    call: Call<List[Name]>,
  ) => Promise<Answer<List[Name]> | Json<Answer<List[Name]>>> | Answer<List[Name]>;
};

export interface Route {
  name: string;
  endpoint: Endpoint;
  handler(call: PublicCall): unknown;
}

/** Pairs endpoints with their handlers. One left out is a compile error. */
export function serve<List extends Endpoints>(endpoints: List, handlers: Handlers<List>): Route[] {
  return Object.entries(endpoints).map(([name, endpoint]) => ({
    name,
    endpoint,
    handler: handlers[name] as Route['handler'],
  }));
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}
