import type { TeamSharing } from '@/contracts/api.gen';

/** Describes the team members who cannot read the item. Undefined when there are none. */
export function describeExcludedReaders({ share, parents }: TeamSharing): string | undefined {
  // An item's own share overrides what it inherits from a plan or playlist.
  const audiences = (share ? [share] : parents).map(({ audience }) => audience);
  if (audiences.includes('team')) return undefined;
  return audiences.includes('staff')
    ? 'This is for coaches only, so players can’t open it.'
    : 'This isn’t shared with the team yet, so they can’t open it.';
}
