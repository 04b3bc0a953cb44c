import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

/** iOS and Android fetch these files before they let the app use the domain's passkeys. */
export const wellKnownRoutes: FastifyPluginAsyncZod = async (app) => {
  const { IOS_APP_IDS, ANDROID_PACKAGE_NAME, ANDROID_CERTIFICATE_FINGERPRINTS } = app.config;
  const options = { config: { isPublic: true }, schema: { hide: true } };

  app.get('/.well-known/apple-app-site-association', options, async () => ({
    webcredentials: { apps: IOS_APP_IDS },
  }));

  app.get('/.well-known/assetlinks.json', options, async () => {
    if (ANDROID_PACKAGE_NAME === undefined) return [];
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ];
  });
};
