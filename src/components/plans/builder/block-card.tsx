import { memo, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { BlockThumbnail } from '@/components/plans/block-thumbnail';
import { BlockLayout } from '@/components/plans/builder/block-layout';
import { InlineField } from '@/components/plans/builder/inline-field';
import { FactList } from '@/components/plans/fact-list';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Stepper } from '@/components/ui/stepper';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent, PlanBlock } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { type BlockChildren, describeChild } from '@/domain/plans/block-children';
import { MINUTE_STEP } from '@/domain/plans/plan-body';
import { listChildFacts, listStaffingFacts } from '@/domain/plans/plan-facts';
import { type BlockField, getBlockError } from '@/domain/plans/plan-validation';
import type { PlanStore } from '@/services/plans/plan-store';

/** Beyond these limits, a name has too little room beside the stepper. */
const COMPACT_MIN_WINDOW_WIDTH = 360;
const COMPACT_MAX_FONT_SCALE = 1.15;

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
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width >= COMPACT_MIN_WINDOW_WIDTH && fontScale <= COMPACT_MAX_FONT_SCALE;
  const blockId = block.id;
  const label = `Block ${index + 1}`;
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
    <BlockLayout
      isStacked={!isCompact}
      thumbnail={
        <Touchable
          label={`${label} drill: ${drawing ? describeChild(drawing, 'Drill') : 'Choose'}`}
          onPress={() => onOpenSheet({ type: 'drawing', blockId })}
        >
          <BlockThumbnail child={drawing} />
        </Touchable>
      }
      nameField={
        <InlineField
          ref={(input) => void (inputs.current.name = input)}
          label={`${label} name`}
          variant="bodyStrong"
          placeholder="Block name"
          value={block.name}
          onChangeText={(name) => store.updateBlock(blockId, { name })}
          error={getBlockError(block, 'name')}
        />
      }
      notesField={
        <InlineField
          ref={(input) => void (inputs.current.notes = input)}
          label={`${label} notes`}
          variant="small"
          placeholder="Add teaching notes"
          value={block.notes}
          onChangeText={(notes) => store.updateBlock(blockId, { notes })}
          error={getBlockError(block, 'notes')}
        />
      }
      minutesField={
        <Field label={`${label} minutes`} isLabelHidden error={minutesError}>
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
            isCompact={isCompact}
          />
        </Field>
      }
      optionsButton={
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          color="textSecondary"
          label={`${label} options`}
          onPress={() => onOpenSheet({ type: 'options', blockId })}
        />
      }
      facts={
        <FactList
          facts={[...listChildFacts(block, { drawing, clip }), ...listStaffingFacts(block, event)]}
          style={styles.facts}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  facts: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
});
