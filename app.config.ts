import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the settings of one deployment to app.json. They come from the environment or .env. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiBaseUrl = process.env.API_BASE_URL ?? '';
  if (!apiBaseUrl.startsWith('https://') || !URL.canParse(apiBaseUrl)) {
    throw new Error(
      `API_BASE_URL must be the server's https:// address, got "${apiBaseUrl}". ` +
        'For local development, run `npm run dev`.',
    );
  }
  const passkeyDomain = process.env.PASSKEY_RP_ID || new URL(apiBaseUrl).hostname;

  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`webcredentials:${passkeyDomain}`] },
    android: {
      ...config.android,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    },
    extra: { apiBaseUrl: apiBaseUrl.replace(/\/+$/, '') },
  };
}
