import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';
import { useBackButton } from '@/hooks/use-back-button';
import { Card } from '@/components/ui/card';
import { isTeamCoach } from '@/domain/teams/roles';
import { ItemDetailsFields } from '@/components/library/item-details-fields';
import { ItemPickerSheet } from '@/components/library/item-picker-sheet';
import { LeaveEditorMenu } from '@/components/library/leave-editor-menu';
import { SaveFooter } from '@/components/library/save-footer';
import { ShareSheet } from '@/components/library/share-sheet';
import { ClipOrderList } from '@/components/playlists/builder/clip-order-list';
import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { Field } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-text-field';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { useShowToast } from '@/context/toast-context';
import type { PlaylistBody } from '@/contracts/api.gen';
import { describeLength } from '@/domain/playlists/describe-playlist';
import { useItemChildren } from '@/hooks/library/use-item-children';
import type { ItemEditor } from '@/hooks/library/use-item-editor';
import { usePlaylistBuilder } from '@/hooks/playlists/use-playlist-builder';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';
import { getCodeMessage } from '@/services/api/error-messages';

interface PlaylistBuilderViewProps {
  initialBody: PlaylistBody;
  itemEditor: ItemEditor<PlaylistBody>;
  onSaved: () => void;
  onClose: () => void;
}

export function PlaylistBuilderView({
  initialBody,
  itemEditor,
  onSaved,
  onClose,
}: PlaylistBuilderViewProps): ReactElement {
  const showToast = useShowToast();
  const team = useCurrentTeam();
  const builder = usePlaylistBuilder(initialBody, itemEditor);
  const { form, clipIds } = builder;
  const playlistChildren = useItemChildren(itemEditor.itemId, clipIds);
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const [openSheet, setOpenSheet] = useState<'clips' | 'details' | 'leave' | 'share' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isEmpty = clipIds.length === 0;
  const lengthLabel = isEmpty ? undefined : describeLength(playlistChildren.clips);
  const addAction = {
    label: 'Add clips',
    icon: 'add',
    onPress: () => setOpenSheet('clips'),
  } as const;

  /** An invalid title focuses its own input. */
  async function savePlaylist(onSuccess: () => void): Promise<void> {
    const outcome = await builder.saveItem();
    if (outcome === 'details') setOpenSheet('details');
    if (outcome !== 'title') Keyboard.dismiss();
    if (outcome === 'saved') onSuccess();
  }

  function saveAndLeave(): void {
    void savePlaylist(() => {
      showToast('Playlist saved');
      onSaved();
    });
  }

  const requestClose = (): void =>
    builder.hasUnsavedChanges() ? setOpenSheet('leave') : onClose();
  useBackButton(useIsFocused(), requestClose);

  return (
    <Screen
      title={itemEditor.isNew ? 'New playlist' : 'Edit playlist'}
      subtitle={lengthLabel}
      backIcon="close"
      onBack={requestClose}
      action={
        <IconButton
          icon="pricetags-outline"
          label="Tags and description"
          onPress={() => setOpenSheet('details')}
        />
      }
      scrollRef={scrollRef}
      footer={
        <SaveFooter
          onShare={() => void savePlaylist(() => setOpenSheet('share'))}
          onSave={saveAndLeave}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="e.g. Saturday’s game"
        returnKeyType="done"
      />
      <Field
        label="Clips"
        error={form.formState.isSubmitted && isEmpty ? 'Add at least one clip' : undefined}
      >
        {isEmpty ? (
          <Card isPadded={false}>
            <EmptyView
              title="No clips yet"
              message="Pick the clips, then drag them into the order they should play."
              action={addAction}
            />
          </Card>
        ) : (
          <ClipOrderList
            clipIds={clipIds}
            playlistChildren={playlistChildren}
            scrollableRef={scrollRef}
            onMove={builder.moveClip}
            onRemove={builder.removeClip}
          />
        )}
      </Field>
      {!isEmpty && <Button {...addAction} variant="secondary" />}
      <ItemPickerSheet
        isOpen={openSheet === 'clips'}
        onClose={closeSheet}
        title="Add clips"
        subtitle={lengthLabel ?? 'They play in the order you tap them'}
        filters={{ itemType: 'clip' }}
        teamId={team && isTeamCoach(team) ? team.id : undefined}
        selectedIds={clipIds}
        onPick={(clip) => {
          if (!builder.toggleClip(clip))
            showToast(getCodeMessage('playlist_full'), { tone: 'error' });
        }}
        footer={<Button label="Done" onPress={closeSheet} />}
      />
      <Sheet
        isOpen={openSheet === 'details'}
        onClose={closeSheet}
        title="Tags and description"
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <ItemDetailsFields
          control={form.control}
          hasTitle={false}
          descriptionPlaceholder="What players should look for"
        />
      </Sheet>
      <ShareSheet
        itemId={itemEditor.itemId}
        audience={itemEditor.isNew ? 'team' : undefined}
        isOpen={openSheet === 'share'}
        onClose={closeSheet}
        onDone={() => {
          closeSheet();
          onSaved();
        }}
      />
      <LeaveEditorMenu
        isOpen={openSheet === 'leave'}
        onClose={closeSheet}
        onSave={saveAndLeave}
        itemEditor={itemEditor}
        onLeave={onClose}
      />
    </Screen>
  );
}
