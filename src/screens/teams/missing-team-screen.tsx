import type { ReactElement } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import type { QueryState } from '@/types/query-state';

interface MissingTeamScreenProps {
  query: QueryState<unknown>;
  onBack: () => void;
}

/** Replaces a team's screen while the team is loading, unreachable or unavailable. */
export function MissingTeamScreen({ query, onBack }: MissingTeamScreenProps): ReactElement {
  return (
    <Screen title="Team" onBack={onBack}>
      <QueryView
        query={query}
        unavailableMessage="This team was deleted, or you’re no longer a member."
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
