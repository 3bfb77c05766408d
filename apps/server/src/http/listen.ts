import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config/config';
import { OperatorError, reasonOf } from '../config/operator-error';

export async function listen(http: FastifyInstance, config: Config): Promise<void> {
  const { host, port } = config;
  await http.ready();
  try {
    await http.listen({ host, port });
  } catch (error) {
    const inUse = error instanceof Error && 'code' in error && error.code === 'EADDRINUSE';
    throw new OperatorError(
      inUse
        ? `Port ${port} is already in use. Stop the other program, or set DESK_PORT`
        : `Cannot listen on ${host}:${port} (DESK_HOST, DESK_PORT): ${reasonOf(error)}`,
    );
  }
  // Port 0 asks the system for a free one, which is known only now.
  config.url = config.url.replace(/:0$/, `:${(http.server.address() as AddressInfo).port}`);
}
