import type { ReactElement } from 'react';

import { ItemThumbnail } from '@/components/library/item-picture';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import type { ItemSummary } from '@/contracts/api.gen';
import { describeItem } from '@/domain/library/item-labels';
import { summarizeItem } from '@/domain/library/item-summary';
import { useItem } from '@/hooks/library/use-item';
import { useOfflineLabel } from '@/hooks/plans/use-upcoming-plans';
import { isUnavailableError } from '@/services/api/api-error';

type RowProps = Pick<ListRowProps, 'onPress' | 'trailing'>;

export function PlanRow({ plan, ...rowProps }: RowProps & { plan: ItemSummary }): ReactElement {
  const offlineLabel = useOfflineLabel(plan.id);
  return (
    <ListRow
      {...rowProps}
      leading={<ItemThumbnail item={plan} />}
      title={plan.title}
      subtitle={[describeItem(plan), offlineLabel].filter(Boolean).join('\n')}
    />
  );
}

interface LinkedPlanRowProps extends RowProps {
  planId: string;
  /** Shown until the plan has loaded. */
  planTitle?: string;
}

export function LinkedPlanRow({
  planId,
  planTitle = 'Practice plan',
  ...rowProps
}: LinkedPlanRowProps): ReactElement {
  const { data: plan, error } = useItem(planId);
  if (plan) return <PlanRow {...rowProps} plan={summarizeItem(plan)} />;
  return (
    <ListRow
      {...rowProps}
      icon="clipboard-outline"
      title={planTitle}
      subtitle={isUnavailableError(error) ? 'Not shared with you' : undefined}
    />
  );
}
