import fastifyPlugin from 'fastify-plugin';

/**
 * Closing the server ends only the connections that are currently idle. This also ends each
 * busy one after its response, which would otherwise stay open until the keep-alive timeout.
 */
export const drainingPlugin = fastifyPlugin(async (app) => {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onResponse', (request, _reply, done) => {
    if (isClosing) app.server.closeIdleConnections();
    done();
  });
});
