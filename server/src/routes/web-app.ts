import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]+$/;
const SCREEN_PATH =
  /^\/(?:(?:ledger|count|analysis|settings|stores|machines|circles|upgrade|memos|sign-in|welcome)(?:[/?]|$)|sessions\/[^/]+$)/;

/** A page load, which gets the app and lets it pick the screen. */
export const isPageRequest = ({ method, url, headers }: FastifyRequest): boolean =>
  (method === 'GET' || method === 'HEAD') &&
  (headers.accept?.includes('text/html') === true || SCREEN_PATH.test(url));

export const registerWebApp = async (app: FastifyInstance, webDir: string): Promise<void> => {
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) => {
      const isHashed = HASHED_NAME.test(path);

      reply.headers({
        'cache-control': isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        'content-security-policy': "frame-ancestors 'none'",
        'x-content-type-options': 'nosniff',
      });
    },
  });
};
