import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import { getLocalState, type LocalState } from '@/domain/library/local-edit';

export function useLocalState(itemId: string): LocalState | undefined {
  const { drafts } = useServices();
  const draft = useStore(drafts.drafts, (records) => records[itemId]);
  const write = useStore(drafts.writes, (records) => records[itemId]);
  return useMemo(() => getLocalState(draft, write), [draft, write]);
}

/** Every item with a draft or a queued write, by id. */
export function useLocalStates(): ReadonlyMap<string, LocalState> {
  const service = useServices().drafts;
  const drafts = useStore(service.drafts);
  const writes = useStore(service.writes);

  return useMemo(() => {
    const states = new Map<string, LocalState>();
    for (const itemId of Object.keys({ ...drafts, ...writes })) {
      const state = getLocalState(drafts[itemId], writes[itemId]);
      if (state) states.set(itemId, state);
    }
    return states;
  }, [drafts, writes]);
}
