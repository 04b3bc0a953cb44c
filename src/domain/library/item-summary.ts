import type { Drawing, DrawingSummary, Item, ItemSummary } from '@/contracts/api.gen';
import { sumValues } from '@/domain/math';
import { getPlayedMs } from '@/domain/video/clip-timeline';

type CommonFields = Pick<
  Item,
  'id' | 'ownerId' | 'ownerName' | 'title' | 'sport' | 'tags' | 'updatedAt' | 'canEdit'
>;

function pickCommonFields(item: Item): CommonFields {
  const { id, ownerId, ownerName, title, sport, tags, updatedAt, canEdit } = item;
  return { id, ownerId, ownerName, title, sport, tags, updatedAt, canEdit };
}

function summarizeDrawing(drawing: Drawing): DrawingSummary {
  const { itemType, kind, surface, fieldVariant, frames } = drawing;
  return {
    ...pickCommonFields(drawing),
    itemType,
    kind,
    surface,
    fieldVariant,
    firstFrame: frames[0] ?? { shapes: [] },
    frameCount: frames.length,
  };
}

/** The list entry of an item that the server has not listed yet. */
export function summarizeItem(item: Item): ItemSummary {
  switch (item.itemType) {
    case 'drawing':
      return summarizeDrawing(item);
    case 'plan': {
      const blockMinutes = item.blocks.map(({ minutes }) => minutes);
      return {
        ...pickCommonFields(item),
        itemType: 'plan',
        date: item.date,
        targetMinutes: item.targetMinutes,
        blockMinutes,
        totalMinutes: sumValues(blockMinutes),
        drawings: item.drawings.map(summarizeDrawing),
      };
    }
    case 'clip':
      return {
        ...pickCommonFields(item),
        itemType: 'clip',
        durationMs: getPlayedMs(item),
        freezeFrameCount: item.annotations.length,
        hasVoiceover: item.voiceoverKey !== null,
        videoStatus: item.videoStatus,
        thumbnailKey: item.thumbnailKey,
        thumbnailUrl: item.thumbnailUrl,
      };
    case 'playlist':
      return {
        ...pickCommonFields(item),
        itemType: 'playlist',
        clipCount: item.clips.length,
        // A playlist's details carry no watched marks; the next list from the server has them.
        watchedCount: 0,
        durationMs: sumValues(item.clips.map(getPlayedMs)),
        thumbnailKey: item.clips[0]?.thumbnailKey ?? null,
        thumbnailUrl: item.clips[0]?.thumbnailUrl ?? null,
      };
  }
}
