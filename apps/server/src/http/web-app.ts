import { join, sep } from 'node:path';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal, refusals } from '@desk/core/model/refusal';

// The bundler puts a hash of the content into the name of everything in this folder.
const hashedFolder = 'assets';

/** Serves the built app. Any other address that a browser asks for is one of the app's screens. */
export async function serveWebApp(http: FastifyInstance, folder: string | undefined): Promise<void> {
  if (folder) {
    await http.register(serveFiles, {
      root: folder,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const hashed = path.startsWith(join(folder, hashedFolder) + sep);
        void reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  http.setNotFoundHandler((request, reply) => {
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !/^\/(api|auth|assets)\//.test(request.url);
    if (!folder || !isScreen) throw new Refusal(refusals.notFound);
    return reply.sendFile('index.html');
  });
}
