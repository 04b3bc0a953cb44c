import type { ReactElement } from 'react';

import { DrawingEditorView } from '@/components/drawing/editor/drawing-editor-view';
import { SportSelect } from '@/components/teams/sport-select';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS } from '@/constants/theme';
import type { DrawingBody, DrawingKind, Sport } from '@/contracts/api.gen';
import { useItemEditor } from '@/hooks/library/use-item-editor';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';
import type { RootScreenProps } from '@/types/routes';

type DrawingEditorScreenProps = RootScreenProps<'DrawingEditor'>;

const LIBRARY_ROUTE_NAMES = ['Main', 'ItemDetail'];

function createDrawingBody(sport: Sport, kind: DrawingKind): DrawingBody {
  // Most basketball is taught in the half court.
  const surface = sport === 'basketball' ? 'half' : 'full';
  return {
    itemType: 'drawing',
    kind,
    sport,
    surface,
    title: '',
    description: '',
    tags: [],
    frames: [{ shapes: [] }],
  };
}

/** `sport` applies to a new drawing only, and is undefined only when `itemId` is set. */
function DrawingLoader({
  navigation,
  route,
  sport = 'hockey',
}: DrawingEditorScreenProps & { sport?: Sport }): ReactElement {
  const { itemId, kind = 'drill' } = route.params ?? {};
  const itemEditor = useItemEditor({
    itemType: 'drawing',
    itemId,
    createBody: () => createDrawingBody(sport, kind),
  });
  const closeEditor = (): void => navigation.goBack();

  /** Returns to the Library, unless the editor was opened from a team or from another editor. */
  function leaveAfterSave(): void {
    const previousRoutes = navigation.getState().routes.slice(0, -1);
    if (previousRoutes.every(({ name }) => LIBRARY_ROUTE_NAMES.includes(name)))
      navigation.popTo('Main', { screen: 'Library' });
    else closeEditor();
  }

  if (itemEditor.query.data) {
    return (
      <DrawingEditorView
        initialBody={itemEditor.query.data}
        itemEditor={itemEditor}
        onSaved={leaveAfterSave}
        onClose={closeEditor}
      />
    );
  }
  return (
    <Screen title="Edit drawing" backIcon="close" onBack={closeEditor}>
      <QueryView query={itemEditor.query} skeleton={<Skeleton height={480} radius={RADIUS.card} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

export function DrawingEditorScreen(props: DrawingEditorScreenProps): ReactElement {
  const { navigation, route } = props;
  const { itemId, kind = 'drill', sport: chosenSport } = route.params ?? {};
  const teamSport = useCurrentTeam()?.sport;
  const sport = chosenSport ?? teamSport;
  if (itemId || sport) return <DrawingLoader {...props} sport={sport} />;
  return (
    <Screen
      title={`New ${kind}`}
      subtitle="Pick a sport to start"
      backIcon="close"
      onBack={() => navigation.goBack()}
    >
      <SportSelect
        value={undefined}
        onChange={(pickedSport) => navigation.setParams({ sport: pickedSport })}
      />
    </Screen>
  );
}
