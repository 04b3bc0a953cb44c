import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useBackButton } from '@/hooks/use-back-button';
import { LeaveEditorMenu } from '@/components/library/leave-editor-menu';
import { SaveFooter } from '@/components/library/save-footer';
import { ShareSheet } from '@/components/library/share-sheet';
import { PlanBlocks } from '@/components/plans/builder/plan-blocks';
import { PlanDetailsSheet } from '@/components/plans/builder/plan-details-sheet';
import { PlanFields } from '@/components/plans/builder/plan-fields';
import { StickyTotal } from '@/components/plans/builder/sticky-total';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SPORT_LABELS } from '@/constants/teams';
import { useShowToast } from '@/context/toast-context';
import type { CalendarEvent, PlanBody } from '@/contracts/api.gen';
import type { ItemEditor } from '@/hooks/library/use-item-editor';
import { usePlanBuilder } from '@/hooks/plans/use-plan-builder';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';

type OpenSheet = 'details' | 'leave' | 'share';

interface PlanBuilderViewProps {
  initialBody: PlanBody;
  itemEditor: ItemEditor<PlanBody>;
  event: CalendarEvent | undefined;
  onSaved: () => void;
  onClose: () => void;
}

export function PlanBuilderView({
  initialBody,
  itemEditor,
  event,
  onSaved,
  onClose,
}: PlanBuilderViewProps): ReactElement {
  const showToast = useShowToast();
  const currentTeam = useCurrentTeam();
  const { store, form, savePlan, hasUnsavedChanges } = usePlanBuilder(initialBody, itemEditor);
  const sport = useStore(store, (state) => state.sport);
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const targetInputRef = useRef<TextInput>(null);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { itemId: planId, isNew } = itemEditor;
  const teamId = event?.teamId ?? currentTeam?.id;

  /** An invalid title or block focuses its own input. */
  async function validateAndSavePlan(): Promise<boolean> {
    const outcome = await savePlan();
    if (outcome === 'details') setOpenSheet('details');
    if (outcome === 'target') targetInputRef.current?.focus();
    if (outcome === 'saved') Keyboard.dismiss();
    return outcome === 'saved';
  }

  async function saveAndLeave(): Promise<void> {
    if (!(await validateAndSavePlan())) return;
    showToast('Plan saved');
    onSaved();
  }

  async function saveAndShare(): Promise<void> {
    if (await validateAndSavePlan()) setOpenSheet('share');
  }

  const requestClose = (): void => (hasUnsavedChanges() ? setOpenSheet('leave') : onClose());
  useBackButton(useIsFocused(), requestClose);

  return (
    <Screen
      title={isNew ? 'New plan' : 'Edit plan'}
      subtitle={SPORT_LABELS[sport]}
      backIcon="close"
      onBack={requestClose}
      action={
        <Button
          label="Details"
          accessibilityLabel="Details: date, sport, tags and description"
          variant="secondary"
          size="compact"
          onPress={() => setOpenSheet('details')}
        />
      }
      header={<StickyTotal store={store} />}
      scrollRef={scrollRef}
      footer={<SaveFooter onShare={() => void saveAndShare()} onSave={() => void saveAndLeave()} />}
    >
      <PlanFields
        store={store}
        control={form.control}
        event={event}
        targetInputRef={targetInputRef}
        onEditDate={() => setOpenSheet('details')}
      />
      <PlanBlocks {...{ planId, teamId, store, event }} scrollableRef={scrollRef} />
      <PlanDetailsSheet
        store={store}
        form={form}
        isOpen={openSheet === 'details'}
        onClose={closeSheet}
      />
      <ShareSheet
        itemId={planId}
        teamId={event?.teamId}
        isOpen={openSheet === 'share'}
        onDone={onSaved}
        onClose={closeSheet}
      />
      <LeaveEditorMenu
        isOpen={openSheet === 'leave'}
        onClose={closeSheet}
        onSave={() => void saveAndLeave()}
        itemEditor={itemEditor}
        onLeave={onClose}
      />
    </Screen>
  );
}
