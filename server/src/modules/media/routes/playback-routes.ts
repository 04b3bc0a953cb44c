import send from '@fastify/send';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../../../lib/api-error.js';
import { idSchema } from '../../../lib/schemas.js';
import { LIMITS } from '../../../limits.js';
import { FileStore } from '../file-store.js';
import { getMediaUrl, requireContentType, requireMediaFile } from '../media-access.js';
import { mediaUrlSchema } from '../schemas.js';
import { isSignatureValid } from '../signed-url.js';

const CACHE_CONTROL = `private, max-age=${LIMITS.mediaUrlLifetimeMinutes * 60}, immutable`;

const keyParamsSchema = z.object({ key: idSchema });

/** Replaces the HTML error page of @fastify/send. */
function createSendError(key: string, statusCode: number, headers: Record<string, string>): Error {
  switch (statusCode) {
    case 404:
      return new ApiError('not_found', `Media file ${key} is missing on disk`);
    case 412:
      return new ApiError('precondition_failed', 'If-Match or If-Unmodified-Since does not hold');
    case 416:
      return new ApiError('range_not_satisfiable', `Range lies outside media file ${key}`, {
        headers: { 'content-range': String(headers['Content-Range']) },
      });
    default:
      return new Error(`Reading media file ${key} failed with status ${statusCode}`);
  }
}

export const playbackRoutes: FastifyPluginAsyncZod = async (app) => {
  const fileStore = new FileStore(app.config);

  app.get(
    '/media/:key',
    {
      schema: {
        operationId: 'getMediaUrl',
        params: keyParamsSchema,
        response: { 200: mediaUrlSchema },
      },
    },
    ({ user, params }) => getMediaUrl(app, user.id, params.key),
  );

  app.get(
    '/media/:key/content',
    {
      // The signature is the credential. A team on one Wi-Fi network would exhaust a per-address limit.
      config: { isPublic: true, rateLimit: false },
      schema: {
        operationId: 'getMediaContent',
        description:
          'The target of a signed URL. Responds with the file, or with 206 and a Range of it.',
        params: keyParamsSchema,
        querystring: z.object({ expires: z.coerce.number().int(), signature: z.string() }),
      },
    },
    async ({ params: { key }, query, raw }, reply) => {
      if (!isSignatureValid(app.config.MEDIA_SIGNING_SECRET, key, query)) {
        throw new ApiError('forbidden', 'The signature is invalid or has expired');
      }
      const contentType = requireContentType(await requireMediaFile(app.database, key));
      const { statusCode, headers, stream } = await send(raw, fileStore.getRelativePath(key), {
        root: fileStore.rootDirectory,
        cacheControl: false,
        contentType: false,
      });
      if (statusCode >= 400) throw createSendError(key, statusCode, headers);
      reply.type(contentType).header('cache-control', CACHE_CONTROL);
      return reply.code(statusCode).headers(headers).send(stream);
    },
  );
};
