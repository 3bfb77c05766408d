import cookie from '@fastify/cookie';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { minute } from '@desk/core/model/time';
import { Json } from '../db/json-rows';
import type { Desk } from '../desk/desk';
import type { Feature } from '../desk/feature';
import { addAdmission } from './admission';
import { answerError } from './answer-error';
import { checkInput } from './check-input';
import { addGuards } from './guards';
import { mountRoute } from './mount-route';
import { warnOfUntrustedProxy } from './proxy-warning';
import type { Authenticate } from './route';
import { skipUnreadBody } from './streamed-body';
import { serveWebApp } from './web-app';

export interface HttpOptions {
  features: Feature[];
  authenticate: Authenticate;
  /** The built web app. Without it, only the API is served. */
  webFolder?: string;
}

const bodyLimit = 1024 * 1024;

export async function createHttp(
  desk: Desk,
  { features, authenticate, webFolder }: HttpOptions,
): Promise<FastifyInstance> {
  const { trustedProxies } = desk.config;
  const loggerInstance: FastifyBaseLogger = desk.log;
  const http = Fastify({
    loggerInstance,
    // A logger for each request would cost more than most queries.
    childLoggerFactory: (log) => log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit,
    requestTimeout: 10 * minute,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: answerError,
  });
  http.setValidatorCompiler(checkInput);
  // Parsing an answer drops whatever the contract does not name. Each schema is compiled at its first use.
  http.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (answer) =>
      answer instanceof Json ? answer.text : JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
  });
  http.setErrorHandler(answerError);
  http.addHook('onResponse', ({ raw, method, routeOptions, caller }, reply, next) => {
    skipUnreadBody(raw);
    const ms = Math.round(reply.elapsedTime * 10) / 10;
    // The route's pattern stands in for the address, which may hold a search or a token.
    desk.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, ms, member: caller?.member.uid },
      'request',
    );
    next();
  });

  warnOfUntrustedProxy(http, desk);
  addGuards(http, desk.config);
  await addAdmission(http, desk, authenticate);
  await http.register(cookie);
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Support Ticket Desk', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  http.get('/api/openapi.json', { schema: { hide: true }, config: { access: 'public' } }, () =>
    http.swagger(),
  );
  // Hooks apply to the routes that follow them, so features mount theirs first.
  for (const feature of features) await feature.mount?.(http, desk, authenticate);
  for (const route of features.flatMap(({ routes = [] }) => routes)) mountRoute(http, desk, route);
  await serveWebApp(http, webFolder);
  return http;
}
