import { createTeam } from '../../dev/api/teams';
import { openDiscoverTab, searchDiscover } from '../support/discover';
import { createCoach, expect, test } from '../support/fixtures';
import { getItemCard } from '../support/library';
import { captureScreen } from '../support/screenshot';

for (const [sport, title] of [
  ['hockey', 'Pressure and transition'],
  ['soccer', 'Cutback finishing'],
  ['basketball', '4-on-4 shell'],
  ['lacrosse', 'Crease roll from X'],
] as const) {
  test(sport, async ({ openApp }) => {
    const coach = await createCoach();
    await createTeam(coach, { sport });
    const page = await openApp(coach);
    await openDiscoverTab(page);
    await expect(page.getByRole('button', { name: /Drillside/ }).first()).toBeVisible();
    await captureScreen(page, `${sport}-feed`);

    await searchDiscover(page, title);
    await getItemCard(page, title).first().click();
    await expect(page.getByRole('button', { name: 'Save to My Library' })).toBeVisible();
    await captureScreen(page, `${sport}-item`);
  });
}
