import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

/** Listens until the process is told to stop, and then finishes the requests that are under way. */
export async function serve(server: FastifyInstance, host: string, port: number): Promise<string> {
  closeWithGrace(async ({ err }) => {
    if (err) server.log.error(err);
    await server.close();
  });
  return server.listen({ host, port });
}
