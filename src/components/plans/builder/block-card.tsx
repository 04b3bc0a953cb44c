import { memo, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { BlockBadges } from '@/components/plans/block-badges';
import { BlockThumbnail } from '@/components/plans/block-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Stepper } from '@/components/ui/stepper';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { FONT_FAMILY, MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import type { CalendarEvent, PlanBlock } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { type BlockChildren, describeChild } from '@/domain/plans/block-children';
import { type BlockField, getBlockError } from '@/domain/plans/plan-validation';
import type { PlanStore } from '@/services/plans/plan-store';

export const MINUTE_STEP = 5;

export interface BlockSheet {
  type: 'options' | 'drawing' | 'clip';
  blockId: string;
}

interface BlockCardProps extends BlockChildren {
  store: PlanStore;
  block: PlanBlock;
  index: number;
  event: CalendarEvent | undefined;
  onOpenSheet: (sheet: BlockSheet) => void;
}

export const BlockCard = memo(function BlockCard({
  store,
  block,
  index,
  drawing,
  clip,
  event,
  onOpenSheet,
}: BlockCardProps): ReactElement {
  const blockId = block.id;
  const label = `Block ${index + 1}`;
  const drillText = drawing && describeChild(drawing, 'Drill');
  const minutesError = getBlockError(block, 'minutes');
  const inputs = useRef<Partial<Record<BlockField, TextInput | null>>>({});
  const issue = useStore(store, ({ blockingIssue }) =>
    blockingIssue?.blockId === blockId ? blockingIssue : undefined,
  );

  // Focusing scrolls the invalid field into view. The other fields are in the options sheet.
  useEffect(() => {
    if (!issue) return;
    const input = inputs.current[issue.field];
    if (input) input.focus();
    else onOpenSheet({ type: 'options', blockId: issue.blockId });
  }, [issue, onOpenSheet]);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Touchable
          label={`${label} drill: ${drillText ?? 'Choose'}`}
          onPress={() => onOpenSheet({ type: 'drawing', blockId })}
        >
          <BlockThumbnail child={drawing} />
        </Touchable>
        <View style={styles.name}>
          <TextField
            ref={(input) => void (inputs.current.name = input)}
            label={`${label} name`}
            isLabelHidden
            placeholder="Block name"
            returnKeyType="done"
            value={block.name}
            onChangeText={(name) => store.updateBlock(blockId, { name })}
            error={getBlockError(block, 'name')}
            style={styles.nameInput}
          />
        </View>
      </View>
      {drillText && drillText !== block.name.trim() && (
        <AppText
          variant="caption"
          color={drawing === 'removed' ? 'warning' : 'textSecondary'}
          numberOfLines={1}
        >
          {drillText}
        </AppText>
      )}
      <TextField
        ref={(input) => void (inputs.current.notes = input)}
        label={`${label} notes`}
        isLabelHidden
        placeholder="Teaching notes"
        multiline
        value={block.notes}
        onChangeText={(notes) => store.updateBlock(blockId, { notes })}
        error={getBlockError(block, 'notes')}
        style={styles.notesInput}
      />
      <BlockBadges block={block} event={event} clipLabel={clip && describeChild(clip, 'Clip')} />
      <View style={styles.controls}>
        <Stepper
          ref={(input) => void (inputs.current.minutes = input)}
          label={`${label} minutes`}
          value={block.minutes}
          onChange={(minutes) => store.updateBlock(blockId, { minutes })}
          min={LIMITS.blockMinMinutes}
          max={LIMITS.blockMaxMinutes}
          step={MINUTE_STEP}
          unit="min"
          isInvalid={minutesError !== undefined}
        />
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          label={`${label} options`}
          onPress={() => onOpenSheet({ type: 'options', blockId })}
        />
      </View>
      {minutesError ? <FieldError message={minutesError} /> : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  name: { flex: 1 },
  nameInput: { minHeight: MIN_TOUCH_TARGET + 2, fontFamily: FONT_FAMILY.semibold },
  notesInput: { minHeight: MIN_TOUCH_TARGET },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
