import { loadCalendar } from './calendar';
import { loadChat } from './chat';
import { loadDiscover } from './discover';
import { loadLibrary } from './library';
import { loadPlans } from './plans';
import { loadTeams } from './teams';
import { loadVideo } from './video';

/** Creates a season in progress through the public API, with dates relative to today. */
export async function loadDemoData(apiBaseUrl: string): Promise<void> {
  const teams = await loadTeams(apiBaseUrl);
  await loadDiscover(apiBaseUrl);
  const drawings = await loadLibrary(teams);
  const clips = await loadVideo(teams);
  const plans = await loadPlans(teams, drawings, clips);
  await loadCalendar(teams, plans);
  await loadChat(teams, drawings, plans);
}
