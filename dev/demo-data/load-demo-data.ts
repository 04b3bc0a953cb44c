import { loadTeams } from './teams';

/** Creates a season in progress through the public API, with dates relative to today. */
export async function loadDemoData(apiBaseUrl: string): Promise<void> {
  await loadTeams(apiBaseUrl);
}
