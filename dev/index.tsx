import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app';

import { devAdapters } from './adapters';
import { getApiBaseUrl } from './api-base-url';
import { DemoAccountButtons } from './demo-account-buttons';

function DevApp(): ReactElement {
  return (
    <App
      adapters={devAdapters}
      apiBaseUrl={getApiBaseUrl()}
      signInFooter={<DemoAccountButtons />}
    />
  );
}

registerRootComponent(DevApp);
