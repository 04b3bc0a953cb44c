import type { ItemContent } from './schemas/content.js';

/** Removes what identifies a team: its practice date and the names of its coaches. */
export function removeTeamDetails<Content extends ItemContent>(content: Content): Content {
  if (content.itemType !== 'plan') return content;
  return {
    ...content,
    date: null,
    blocks: content.blocks.map((block) => ({ ...block, leaderName: undefined })),
  };
}
