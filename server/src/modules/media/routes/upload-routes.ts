import { Readable } from 'node:stream';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../../../lib/api-error.js';
import { idParamsSchema, noContentSchema } from '../../../lib/schemas.js';
import { checkBodyLength, parseChunkRange } from '../chunk-body.js';
import { chunkHeadersSchema, createUploadSchema, uploadSchema } from '../schemas.js';
import { appendChunk, syncUploadOffset } from '../upload-chunks.js';
import { createUpload, requireOwnUpload } from '../uploads.js';

const CHUNK_CONTENT_TYPE = 'application/octet-stream';

const chunkBodySchema = z
  .custom<Readable>(
    (body) => body instanceof Readable,
    `expected a body of type ${CHUNK_CONTENT_TYPE}`,
  )
  .meta({ type: 'string', format: 'binary' });

function convertStorageError(error: unknown): unknown {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  if (code === 'ENOSPC' || code === 'EDQUOT') {
    return new ApiError('server_storage_full', `MEDIA_DIRECTORY has no free space (${code})`);
  }
  if (code === 'ENOENT') return new ApiError('not_found', "The upload's file was deleted");
  return error;
}

export const uploadRoutes: FastifyPluginAsyncZod = async (app) => {
  app.addContentTypeParser(CHUNK_CONTENT_TYPE, (_request, body, done) => done(null, body));
  app.setErrorHandler((error, request) => {
    // An unread body would block the next request on this connection.
    request.raw.resume();
    if (error === request.raw.errored)
      throw new ApiError('validation_failed', 'The request body was interrupted');
    throw convertStorageError(error);
  });

  app.post(
    '/uploads',
    {
      schema: {
        operationId: 'createUpload',
        body: createUploadSchema,
        response: { 201: z.object({ id: z.uuid() }) },
      },
    },
    async ({ user, body }, reply) =>
      reply.code(201).send({ id: await createUpload(app, user.id, body) }),
  );

  app.put(
    '/uploads/:id',
    {
      schema: {
        operationId: 'appendUploadChunk',
        description:
          'The Upload-Offset header of a 204 or 409 response is where the next chunk starts.',
        consumes: [CHUNK_CONTENT_TYPE],
        params: idParamsSchema,
        headers: chunkHeadersSchema.loose(),
        body: chunkBodySchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params, headers, body }, reply) => {
      const upload = await requireOwnUpload(app.database, params.id, user.id);
      const range = parseChunkRange(headers['content-range'], upload.sizeBytes);
      if (headers['content-length'])
        checkBodyLength(Number(headers['content-length']), range.length);
      const offset = await appendChunk(app, upload, range, body);
      return reply.code(204).header('upload-offset', offset).send();
    },
  );

  app.head(
    '/uploads/:id',
    {
      config: { swagger: { exposeHeadRoute: true } },
      schema: {
        operationId: 'getUploadOffset',
        description: 'The Upload-Offset header is the number of bytes stored.',
        params: idParamsSchema,
        response: { 200: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      const offset = await syncUploadOffset(
        app,
        await requireOwnUpload(app.database, params.id, user.id),
      );
      return reply.header('upload-offset', offset).send();
    },
  );

  app.get(
    '/uploads/:id',
    {
      schema: { operationId: 'getUpload', params: idParamsSchema, response: { 200: uploadSchema } },
    },
    async ({ user, params }) => {
      const upload = await requireOwnUpload(app.database, params.id, user.id);
      return { ...upload, storageKey: upload.id };
    },
  );
};
