import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCoach, createTeam, logIn } from '../../../../test/builders.js';
import { createClient, expectProblem, expectStatus, listAllIds } from '../../../../test/client.js';
import {
  createPlan,
  createPublishedDrawing,
  listTitles,
  postShare,
  publishItem,
  saveFromDiscover,
} from '../../../../test/item-builders.js';
import { createCutClip, uploadVideo } from '../../../../test/media-builders.js';
import { setUpTestServer } from '../../../../test/test-server.js';
import { runOperatorCommand } from './commands.js';

const server = setUpTestServer();

const runCommand = (...commandArguments) => runOperatorCommand(server, commandArguments);

async function listReports() {
  return JSON.parse(await runCommand('reports'));
}

async function listReportIds() {
  return (await listReports()).map((report) => report.id);
}

async function reportDrawing(reason = 'spam') {
  const { author, reader, drawing } = await createPublishedDrawing(server);
  const reporter = await createCoach(server);
  const body = { targetType: 'item', targetId: drawing.id, reason, details: 'An advert' };
  return {
    author,
    reader,
    drawing,
    report: expectStatus(await reporter.post('/reports', body), 201),
  };
}

describe('reports', () => {
  test('lists child safety reports first, with what was reported', async () => {
    await reportDrawing();
    const { author, drawing } = await reportDrawing('child_safety');

    expect((await listReports())[0]).toMatchObject({
      itemId: drawing.id,
      authorId: author.id,
      authorName: 'Avery Author',
      excerpt: 'Rondo',
      details: 'An advert',
    });
  });

  test('keeps a report whose item the author deleted', async () => {
    const { author, drawing, report } = await reportDrawing();

    await author.delete(`/items/${drawing.id}`);

    expect(await listReportIds()).toContain(report.id);
  });

  test('drops a dismissed report', async () => {
    const { report } = await reportDrawing();

    await runCommand('dismiss', report.id);

    expect(await listReportIds()).not.toContain(report.id);
  });
});

test("show-item prints a URL that serves a clip's video", async () => {
  const coach = await createCoach(server);
  const clip = await createCutClip(server, coach, await uploadVideo(server, coach));

  const { mediaUrls } = JSON.parse(await runCommand('show-item', clip.id));

  expect((await createClient(server).get(mediaUrls[0])).headers['content-type']).toBe('video/mp4');
});

describe('take-down-item', () => {
  test('hides the item', async () => {
    const { reader, drawing } = await reportDrawing();

    await runCommand('take-down-item', drawing.id);

    expect(await listAllIds(reader, '/discover')).not.toContain(drawing.id);
  });

  test("closes the item's reports", async () => {
    const { drawing, report } = await reportDrawing();

    await runCommand('take-down-item', drawing.id);

    expect(await listReportIds()).not.toContain(report.id);
  });

  test('cannot be undone by publishing the item, a duplicate or a parent', async () => {
    const { author, reader, drawing } = await reportDrawing();
    await runCommand('take-down-item', drawing.id);
    const duplicate = expectStatus(await author.post(`/items/${drawing.id}/duplicate`), 201);

    await publishItem(author, await createPlan(author, [drawing]));

    expectStatus(await reader.get(`/items/${drawing.id}`), 403);
    for (const item of [drawing, duplicate]) {
      expectProblem(
        await postShare(author, item, { audience: 'public', level: 'youth' }),
        403,
        'item_taken_down',
      );
    }
  });

  test('is undone by reinstate-item', async () => {
    const { author, reader, drawing } = await reportDrawing();
    await runCommand('take-down-item', drawing.id);

    await runCommand('reinstate-item', drawing.id);
    await publishItem(author, drawing);

    expectStatus(await reader.get(`/items/${drawing.id}`), 200);
  });
});

describe('purge-item', () => {
  test('deletes the copies of copies', async () => {
    const { reader, drawing } = await reportDrawing();
    const copy = await saveFromDiscover(reader, drawing);
    await reader.post(`/items/${copy.id}/duplicate`);

    expect(JSON.parse(await runCommand('purge-item', drawing.id))).toEqual({ deletedItemCount: 3 });
    expect(await listTitles(reader, '/items')).toEqual([]);
  });

  test('keeps the original of a purged copy', async () => {
    const { reader, drawing } = await reportDrawing();

    await runCommand('purge-item', (await saveFromDiscover(reader, drawing)).id);

    expectStatus(await reader.get(`/items/${drawing.id}`), 200);
  });
});

describe('accounts', () => {
  test('suspend signs the user out and refuses their sign-in', async () => {
    const coach = await createCoach(server);

    await runCommand('suspend', coach.id);

    expectStatus(await coach.get('/me'), 401);
    expectProblem(await logIn(server, coach), 403, 'account_suspended');
  });

  test('suspend ends their calendar feeds', async () => {
    const coach = await createCoach(server);
    const team = await createTeam(coach);
    const { url } = expectStatus(await coach.post(`/teams/${team.id}/calendar-feed`), 200);

    await runCommand('suspend', coach.id);

    expectProblem(await createClient(server).get(new URL(url).pathname), 404, 'not_found');
  });

  test('suspend unpublishes their items', async () => {
    const { author, reader, drawing } = await reportDrawing();

    await runCommand('suspend', author.id);

    expect(await listAllIds(reader, '/discover')).not.toContain(drawing.id);
  });

  test('reinstate-account allows sign-in again', async () => {
    const coach = await createCoach(server);
    await runCommand('suspend', coach.id);

    await runCommand('reinstate-account', coach.id);

    expectStatus(await logIn(server, coach), 200);
  });

  test('delete-account takes an e-mail address in any case', async () => {
    const { author, reader, drawing } = await reportDrawing();

    await runCommand('delete-account', author.email.toUpperCase());

    expectStatus(await reader.get(`/items/${drawing.id}`), 410);
  });
});

test.each([
  [[], 'Usage:'],
  [['suspend'], 'Usage:'],
  [['take-down-item', 'abc'], '<item-id> must be a UUID, got abc'],
  [['take-down-item', randomUUID()], 'does not exist'],
  [['suspend', 'nobody@example.test'], 'No account has'],
])('explains bad arguments (case %#)', async (commandArguments, expected) => {
  await expect(runCommand(...commandArguments)).rejects.toThrow(expected);
});
