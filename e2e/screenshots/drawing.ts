import { saveItem } from '../../dev/api/items';
import { createTeam } from '../../dev/api/teams';
import { buildDrawingBody } from '../../test/support/builders';
import {
  dragOnDrawing,
  getDrawingArea,
  openNewDrill,
  pickTool,
  tapDrawing,
} from '../support/drawing';
import { createCoach, expect, test } from '../support/fixtures';
import { getItemCard, openLibraryTab } from '../support/library';
import { captureScreen, rotateScreen } from '../support/screenshot';
import { getPoint, pinchTouch } from '../support/touch';

test('editor', async ({ openApp }) => {
  const coach = await createCoach('Dana Whitfield');
  await createTeam(coach, { sport: 'soccer' });
  const page = await openApp(coach);
  await openNewDrill(page);
  await captureScreen(page, 'editor-empty');

  await tapDrawing(page, [0.3, 0.6], [0.7, 0.5], [0.3, 0.35]);
  await pickTool(page, 'Opponent');
  await tapDrawing(page, [0.5, 0.42], [0.55, 0.25]);
  await pickTool(page, 'Keeper');
  await tapDrawing(page, [0.5, 0.07]);
  await pickTool(page, 'Gear');
  await tapDrawing(page, [0.3, 0.6]);
  await pickTool(page, 'Arrows', 'Pass');
  await dragOnDrawing(page, [0.3, 0.6], [0.7, 0.5]);
  await pickTool(page, 'Dribble');
  await dragOnDrawing(page, [0.7, 0.5], [0.78, 0.42], [0.8, 0.32], [0.76, 0.22]);
  await pickTool(page, 'Run');
  await dragOnDrawing(page, [0.3, 0.35], [0.28, 0.27], [0.32, 0.2], [0.42, 0.16]);
  await captureScreen(page, 'editor-arrows');
  await tapDrawing(page, [0.28, 0.27]);
  await captureScreen(page, 'editor-selection');

  await tapDrawing(page, [0.7, 0.5], [0.7, 0.5]);
  await expect(page.getByRole('textbox', { name: 'Number, position or name' })).toBeFocused();
  await page.keyboard.type('Amara');
  await captureScreen(page, 'editor-player-label');
  await page.getByRole('button', { name: 'Done' }).tap();
  await captureScreen(page, 'editor-selected-player');

  await page.getByRole('button', { name: 'Next frame' }).tap();
  await pickTool(page, 'Pass');
  await dragOnDrawing(page, [0.76, 0.22], [0.42, 0.16]);
  await pickTool(page, 'Notes', 'Text');
  await tapDrawing(page, [0.5, 0.7]);
  await expect(page.getByRole('textbox', { name: 'Text' })).toBeFocused();
  await page.keyboard.type('Cut it back early');
  await captureScreen(page, 'editor-note');
  await page.getByRole('button', { name: 'Done' }).tap();
  await captureScreen(page, 'editor-second-frame');
  await page.getByRole('tab', { name: 'Frame 2' }).tap();
  await captureScreen(page, 'editor-frame-menu');
  await page.getByRole('button', { name: /^Duplicate frame/ }).tap();
  await pickTool(page, 'Select');
  await captureScreen(page, 'editor-select-tool');

  await rotateScreen(page);
  await pickTool(page, 'Arrows');
  await captureScreen(page, 'editor-landscape');
  await page.getByRole('button', { name: 'Play animation' }).tap();
  await page.getByRole('slider').tap();
  await captureScreen(page, 'editor-preview-landscape');
  await page.getByRole('button', { name: 'Edit', exact: true }).tap();
  await rotateScreen(page);

  await pinchTouch(page, await getPoint(getDrawingArea(page), 0.5, 0.2), 2);
  await captureScreen(page, 'editor-zoomed');
  await page.getByRole('button', { name: 'Play animation' }).tap();
  await page.getByRole('slider').tap();
  await captureScreen(page, 'editor-preview');
  await page.getByRole('button', { name: 'Edit', exact: true }).tap();

  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.getByRole('button', { name: 'Save drill' }).tap();
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await captureScreen(page, 'editor-details-invalid');
  await page.getByRole('textbox', { name: 'Title' }).fill('Wide overload');
  await captureScreen(page, 'editor-details');
  await page.getByRole('button', { name: 'Save drill' }).tap();
  await page.getByRole('button', { name: /Wide overload/ }).tap();
  await captureScreen(page, 'viewer');
  await page.getByRole('list', { name: 'Legend' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'viewer-legend');
  await pinchTouch(
    page,
    await getPoint(page.getByRole('img', { name: /^Frame 1/ }), 0.5, 0.4),
    2.5,
  );
  await captureScreen(page, 'viewer-zoomed');
  await page.getByRole('button', { name: 'Share as image' }).tap();
  await captureScreen(page, 'share-image');
  await pickTool(page, 'All frames');
  await captureScreen(page, 'share-image-all-frames');
});

for (const [sport, formation] of [
  ['Hockey', 'Power play 1-3-1'],
  ['Basketball', 'Against 2-3 zone'],
  ['Lacrosse', 'Face-off'],
]) {
  test(`${sport} formation`, async ({ openApp }) => {
    const page = await openApp(await createCoach('Dana Whitfield'));
    await openNewDrill(page);
    await captureScreen(page, 'editor-sport');
    await pickTool(page, sport);
    await page.getByRole('button', { name: 'Board' }).tap();
    await captureScreen(page, `board-${sport.toLowerCase()}`);
    await page.getByRole('button', { name: formation }).tap();
    await pickTool(page, 'Arrows');
    await captureScreen(page, `editor-${sport.toLowerCase()}`);
  });
}

test('surfaces', async ({ openApp }) => {
  const coach = await createCoach();
  const fields = [
    { sport: 'hockey' },
    { sport: 'soccer' },
    { sport: 'basketball' },
    { sport: 'lacrosse' },
    { sport: 'lacrosse', fieldVariant: 'womens' },
  ] as const;
  const bodies = fields.flatMap((field) =>
    (['full', 'half'] as const).map((surface) =>
      buildDrawingBody({
        ...field,
        surface,
        title: [...Object.values(field), surface].join('-'),
        frames: [{ shapes: [] }],
      }),
    ),
  );
  for (const body of bodies) await saveItem(coach, body);
  const page = await openApp(coach);
  await openLibraryTab(page);
  for (const { title } of bodies) {
    await page.getByRole('searchbox').fill(title);
    await getItemCard(page, title).last().tap();
    await page.getByRole('img', { name: /^Frame 1/ }).waitFor();
    await captureScreen(page, `surface-${title}`);
    await page.getByRole('button', { name: 'Back' }).tap();
  }
});
