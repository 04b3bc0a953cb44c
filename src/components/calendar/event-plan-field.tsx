import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { PlanPickerSheet } from '@/components/calendar/plan-picker-sheet';
import { LinkedPlanRow } from '@/components/calendar/plan-row';
import { ShareOffer } from '@/components/library/share-offer';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { EventForm } from '@/hooks/calendar/use-event-form';

export function EventPlanField({
  form,
  teamId,
}: {
  form: EventForm;
  teamId: string;
}): ReactElement {
  const [planId, isWeekly] = useWatch({ control: form.control, name: ['planId', 'isWeekly'] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Field
      label="Plan"
      isLabelHidden
      hint={planId && isWeekly ? 'Every event in the series starts with this plan.' : undefined}
    >
      <RowGroup>
        {planId ? (
          <LinkedPlanRow
            planId={planId}
            trailing={
              <IconButton
                icon="close"
                label="Unlink the plan"
                variant="plain"
                onPress={() => form.setFields({ planId: null })}
              />
            }
          />
        ) : (
          <ListRow
            icon="clipboard-outline"
            title="Link a plan"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </RowGroup>
      {planId ? <ShareOffer itemId={planId} teamId={teamId} /> : null}
      <PlanPickerSheet
        teamId={teamId}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={(pickedPlanId) => form.setFields({ planId: pickedPlanId })}
      />
    </Field>
  );
}
