import { randomBytes } from 'node:crypto';

import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import { type Account, type AccountProfile, signInAccount } from '../../dev/api/accounts';
import { API_BASE_URL_STORAGE_KEY, SESSION_TOKEN_STORAGE_KEY } from '../../dev/constants';
import { DEMO_ACCOUNTS, type DemoAccountName } from '../../dev/demo-accounts';
import { getApiBaseUrl, getAppUrl } from './addresses';
import { applySafeAreaInsets } from './safe-area';

interface Fixtures {
  /** Starts the app as on a new phone: signed in as `account`, or signed out without one. */
  openApp: (account?: Account, path?: string) => Promise<Page>;
}

export function createEmail(prefix = 'user'): string {
  return `${prefix}.${randomBytes(5).toString('hex')}@example.com`;
}

function createAccount(role: AccountProfile['role'], displayName: string): Promise<Account> {
  return signInAccount(getApiBaseUrl(), { email: createEmail(role), displayName, role });
}

export function createCoach(displayName = 'Casey Morgan'): Promise<Account> {
  return createAccount('coach', displayName);
}

export function createPlayer(displayName = 'Pat Rivera'): Promise<Account> {
  return createAccount('player', displayName);
}

/** All tests of a run share the demo data, so a test only reads it. */
export function signInDemoAccount(name: DemoAccountName): Promise<Account> {
  return signInAccount(getApiBaseUrl(), DEMO_ACCOUNTS[name]);
}

/** What a finished sign-in leaves in storage; see src/services/account/session.ts. */
function createSessionEntries({ api, token, ...user }: Account): { name: string; value: string }[] {
  return [
    { name: SESSION_TOKEN_STORAGE_KEY, value: token },
    { name: 'session/user', value: JSON.stringify(user) },
  ];
}

export const test = baseTest.extend<Fixtures>({
  baseURL: ({}, use) => use(getAppUrl()),

  async openApp({ browser }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async (account, path = '/') => {
      const localStorage = [
        { name: API_BASE_URL_STORAGE_KEY, value: getApiBaseUrl() },
        ...(account ? createSessionEntries(account) : []),
      ];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: getAppUrl(), localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      await applySafeAreaInsets(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
