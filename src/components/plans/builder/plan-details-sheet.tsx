import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ItemDetailsFields } from '@/components/library/item-details-fields';
import { Button } from '@/components/ui/button';
import { ChipSelect } from '@/components/ui/chip-select';
import { DateField } from '@/components/ui/date-field';
import { Sheet } from '@/components/ui/sheet';
import { SPORT_LABELS, SPORTS } from '@/constants/teams';
import { useTheme } from '@/context/theme-context';
import type { PlanBuilder } from '@/hooks/plans/use-plan-builder';

interface PlanDetailsSheetProps extends Pick<PlanBuilder, 'store' | 'form'> {
  isOpen: boolean;
  onClose: () => void;
}

export function PlanDetailsSheet({
  store,
  form,
  ...sheetProps
}: PlanDetailsSheetProps): ReactElement {
  const { sportAccents } = useTheme();
  const sport = useStore(store, (state) => state.sport);
  const date = useStore(store, (state) => state.date);
  return (
    <Sheet
      {...sheetProps}
      title="Details"
      footer={<Button label="Done" onPress={sheetProps.onClose} />}
    >
      <DateField
        label="Date"
        mode="date"
        value={date ? parseISO(date) : null}
        onChange={(value) => store.setState({ date: format(value, 'yyyy-MM-dd') })}
        onClear={() => store.setState({ date: null })}
      />
      <ChipSelect
        label="Sport"
        options={SPORTS.map((value) => ({
          value,
          label: SPORT_LABELS[value],
          accent: sportAccents[value],
        }))}
        value={sport}
        onChange={(value) => store.setState({ sport: value })}
      />
      <ItemDetailsFields
        control={form.control}
        hasTitle={false}
        descriptionPlaceholder="The focus of the practice, equipment to bring"
      />
    </Sheet>
  );
}
