/** Global set-up passes the addresses to the worker processes through the environment. */
export function setAddresses(appUrl: string, apiBaseUrl: string): void {
  process.env.E2E_APP_URL = appUrl;
  process.env.E2E_API_BASE_URL = apiBaseUrl;
}

export function getAppUrl(): string {
  return String(process.env.E2E_APP_URL);
}

export function getApiBaseUrl(): string {
  return String(process.env.E2E_API_BASE_URL);
}
