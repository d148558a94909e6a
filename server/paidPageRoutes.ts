import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyPluginAsync } from 'fastify';

const FILES = [
  { path: '/paid', name: 'paid.html', type: 'text/html' },
  { path: '/paid.css', name: 'paid.css', type: 'text/css' },
  { path: '/paid.js', name: 'paid.js', type: 'text/javascript' },
];

const POLICY = "default-src 'self'; frame-ancestors 'none'";

/** The page that the browser shows after a payment. */
export const paidPageRoutes: FastifyPluginAsync = async server => {
  for (const { path, name, type } of FILES) {
    const content = await readFile(join(__dirname, 'paidPage', name));
    server.get(path, (_request, reply) =>
      reply.type(`${type}; charset=utf-8`).header('Content-Security-Policy', POLICY).send(content),
    );
  }
};
