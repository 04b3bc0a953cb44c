import { beforeAll, describe, expect, test } from 'vitest';
import { createTeamWithMembers } from '../../../test/builders.js';
import { expectStatus, getJson } from '../../../test/client.js';
import { createDrawing, editItem, getItem, shareItem } from '../../../test/item-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let team, owner, staff;

beforeAll(async () => {
  ({ team, owner, staff } = await createTeamWithMembers(server));
});

async function createSharedDrawing() {
  const drawing = await createDrawing(owner, { title: 'First' });
  await shareItem(owner, drawing, team, 'staff');
  return drawing;
}

async function listRevisions(user, { id }) {
  return (await getJson(user, `/items/${id}/revisions`)).data;
}

describe('the last write wins', () => {
  test('names the editor whose version a stale save replaced', async () => {
    const drawing = await createSharedDrawing();
    await editItem(staff, drawing, { title: 'By staff' });

    const savedItem = await editItem(owner, drawing, {
      title: 'By owner',
      baseUpdatedAt: drawing.updatedAt,
    });

    expect(savedItem).toMatchObject({
      title: 'By owner',
      overwrittenEdit: { title: 'By staff', editorId: staff.id, editorName: 'Sam Staff' },
    });
  });

  test('reports nothing when the base was current', async () => {
    const drawing = await createSharedDrawing();

    const savedItem = await editItem(staff, drawing, {
      title: 'Second',
      baseUpdatedAt: drawing.updatedAt,
    });

    expect(savedItem).not.toHaveProperty('overwrittenEdit');
  });

  test('treats a retried request as no change', async () => {
    const drawing = await createSharedDrawing();
    const changes = { title: 'Second', baseUpdatedAt: drawing.updatedAt };
    const savedItem = await editItem(owner, drawing, changes);

    expect(await editItem(owner, drawing, changes)).toEqual(savedItem);
    expect(await listRevisions(owner, drawing)).toHaveLength(1);
  });

  test('loses none of several concurrent versions', async () => {
    const drawing = await createSharedDrawing();

    await Promise.all(['A', 'B', 'C'].map((title) => editItem(owner, drawing, { title })));

    const versions = [await getItem(owner, drawing), ...(await listRevisions(owner, drawing))];
    expect(versions.map((version) => version.title).sort()).toEqual(['A', 'B', 'C', 'First']);
  });
});

describe('revisions', () => {
  test('show the owner who overwrote whose version', async () => {
    const drawing = await createSharedDrawing();
    await editItem(staff, drawing, { title: 'Second' });

    expect(await listRevisions(owner, drawing)).toMatchObject([
      {
        title: 'First',
        editorName: 'Casey Coach',
        editedAt: drawing.updatedAt,
        overwrittenByName: 'Sam Staff',
      },
    ]);
  });

  test('show another editor only their own versions', async () => {
    const drawing = await createSharedDrawing();
    await editItem(staff, drawing, { title: 'By staff' });
    await editItem(owner, drawing, { title: 'By owner' });

    expect(await listRevisions(staff, drawing)).toMatchObject([{ title: 'By staff' }]);
  });

  test('keep the last 20, newest first', async () => {
    const drawing = await createSharedDrawing();
    for (let index = 1; index <= 22; index += 1)
      await editItem(owner, drawing, { title: String(index) });

    const titles = (await listRevisions(owner, drawing)).map((revision) => revision.title);

    expect(titles).toEqual(Array.from({ length: 20 }, (_, index) => String(21 - index)));
  });

  test('restore as a new version, which keeps the replaced one', async () => {
    const drawing = await createSharedDrawing();
    await editItem(owner, drawing, { title: 'Second', frames: [{ shapes: [] }] });
    const [revision] = await listRevisions(owner, drawing);

    const restoredItem = expectStatus(
      await owner.post(`/items/${drawing.id}/revisions/${revision.id}/restore`),
      200,
    );

    expect(restoredItem).toMatchObject({ title: 'First', frames: drawing.frames });
    expect(await listRevisions(owner, drawing)).toMatchObject([
      { title: 'Second' },
      { title: 'First' },
    ]);
  });

  test('cannot be restored by an editor who did not write them', async () => {
    const drawing = await createSharedDrawing();
    await editItem(owner, drawing, { title: 'Second' });
    const [revision] = await listRevisions(owner, drawing);

    expectStatus(await staff.post(`/items/${drawing.id}/revisions/${revision.id}/restore`), 404);
  });
});

describe('the body of a revision', () => {
  async function createRevision() {
    const drawing = await createSharedDrawing();
    await editItem(owner, drawing, { title: 'Second', frames: [{ shapes: [] }] });
    const [revision] = await listRevisions(owner, drawing);
    return { drawing, path: `/items/${drawing.id}/revisions/${revision.id}` };
  }

  test('is the content that was replaced', async () => {
    const { drawing, path } = await createRevision();

    expect(expectStatus(await owner.get(path), 200)).toMatchObject({
      title: 'First',
      frames: drawing.frames,
    });
  });

  test('is hidden from an editor who did not write it', async () => {
    const { path } = await createRevision();

    expectStatus(await staff.get(path), 404);
  });
});
