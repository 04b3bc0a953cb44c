import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { expo } from '../app.json';

const ICON_PATH = path.join(__dirname, '..', expo.icon);

/** The production app's identity, plus the browser. Expo Go applies no native configuration. */
const config: ExpoConfig = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: ICON_PATH },
};

export default config;
