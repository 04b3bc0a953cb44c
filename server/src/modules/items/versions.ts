import type { SQL } from 'drizzle-orm';
import type { ItemRow, ItemVersion } from '../../db/schema/items.js';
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
