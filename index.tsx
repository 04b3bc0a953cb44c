import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { commonAdapters } from '@/adapters/common-adapters';
import { passkeys } from '@/adapters/passkeys';
import { push } from '@/adapters/push';
import { App } from '@/app';
import type { Adapters } from '@/types/adapters';

/** app.config.ts validates the address when the app is built. */
const apiBaseUrl: string = Constants.expoConfig?.extra?.apiBaseUrl;

const deviceAdapters: Adapters = { ...commonAdapters, passkeys, push };

function ProductionApp(): ReactElement {
  return <App adapters={deviceAdapters} apiBaseUrl={apiBaseUrl} />;
}

registerRootComponent(ProductionApp);
