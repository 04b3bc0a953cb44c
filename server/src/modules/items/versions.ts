import { eq, type SQL, sql } from 'drizzle-orm';

import type { Transaction } from '../../db/client.js';
import { itemChildren, type ItemRow, type ItemVersion } from '../../db/schema/items.js';
import { getChildReferences } from './children.js';
import { getPlayedMs, type ItemContent, type ItemPreview } from './schemas/content.js';
import { createSearchVector, foldText } from './search.js';

type VersionValues = ItemVersion &
  Pick<ItemRow, 'kind' | 'preview' | 'firstFrame' | 'foldedTags'> & { searchVector: SQL };

/** The editable columns of an item or revision, without the row's other columns. */
export function pickVersion(row: ItemVersion): ItemVersion {
  const { title, sport, description, tags, content } = row;
  const { sourceVideoId, videoKey, voiceoverKey, thumbnailKey, videoUploaderId } = row;
  const clipMedia = { sourceVideoId, videoKey, voiceoverKey, thumbnailKey, videoUploaderId };
  return { title, sport, description, tags, content, ...clipMedia };
}

function createPreview(content: ItemContent): ItemPreview {
  switch (content.itemType) {
    case 'drawing': {
      const { frames, ...drawing } = content;
      return { ...drawing, frameCount: frames.length };
    }
    case 'plan': {
      const { blocks, ...plan } = content;
      const blockMinutes = blocks.map((block) => block.minutes);
      const totalMinutes = blockMinutes.reduce((total, minutes) => total + minutes, 0);
      return { ...plan, blockMinutes, totalMinutes };
    }
    case 'clip':
      return {
        itemType: 'clip',
        durationMs: getPlayedMs(content),
        freezeFrameCount: content.annotations.length,
      };
    case 'playlist':
      return { itemType: 'playlist' };
  }
}

/** The values to insert or update in `items`: the version and the columns derived from it. */
export function createVersionValues(version: ItemVersion): VersionValues {
  const { title, description, tags, content } = version;
  return {
    ...pickVersion(version),
    kind: content.itemType === 'drawing' ? content.kind : null,
    preview: createPreview(content),
    firstFrame: content.itemType === 'drawing' ? (content.frames[0] ?? null) : null,
    foldedTags: tags.map(foldText),
    searchVector: createSearchVector([title, ...tags, description]),
  };
}

/** The part of those values that a published item also has in `listings`. */
export function pickListingColumns({
  kind,
  sport,
  foldedTags,
  searchVector,
}: VersionValues): Pick<VersionValues, 'kind' | 'sport' | 'foldedTags' | 'searchVector'> {
  return { kind, sport, foldedTags, searchVector };
}

/** Brings `itemChildren` in line with the content just written for this item. */
export async function writeChildLinks(
  transaction: Transaction,
  parentId: string,
  content: ItemContent,
): Promise<void> {
  if (content.itemType !== 'plan' && content.itemType !== 'playlist') return;
  await transaction.delete(itemChildren).where(eq(itemChildren.parentId, parentId));
  const links = getChildReferences(content).map((child, position) => ({ ...child, position }));
  // One parameter, because building a statement with four for every child is slower than running it.
  await transaction.execute(sql`
    insert into item_children (parent_id, child_id, child_type, position)
    select ${parentId}::uuid, link.* from json_to_recordset(${JSON.stringify(links)})
      as link("childId" uuid, "childType" item_type, position smallint)
  `);
}

/** Removes what identifies a team: its practice date and the names of its coaches. */
export function removeTeamDetails<Content extends ItemContent>(content: Content): Content {
  if (content.itemType !== 'plan') return content;
  return {
    ...content,
    date: null,
    blocks: content.blocks.map((block) => ({ ...block, leaderName: undefined })),
  };
}
