import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormSheet, useFormSheetGuard } from '@/components/ui/form-sheet';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { TextField } from '@/components/ui/text-field';
import type { ReportBody, ReportReason } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { zReportReason } from '@/contracts/zod.gen';
import { describeMaxLength } from '@/domain/text-schema';
import { useReport } from '@/hooks/moderation/use-report';

const REASON_LABELS: Record<ReportReason, string> = {
  child_safety: 'A child may be at risk',
  harassment: 'Bullying or hate',
  inappropriate: 'Sexual or violent content',
  privacy: 'Shared without permission',
  copyright: 'Someone else’s work',
  spam: 'Spam or advertising',
  other: 'Something else',
};

const CONSEQUENCES: Record<ReportBody['targetType'], string> = {
  item: 'It disappears for you and goes to our support team. The author isn’t told who reported it.',
  message:
    'It disappears for you, goes to our support team and is flagged to the team’s coaches. Nobody on the team is told who reported it.',
};

interface ReportFormProps extends Pick<ReportBody, 'targetType' | 'targetId'> {
  onClose: () => void;
  onReported?: () => void;
}

interface ReportSheetProps extends ReportFormProps {
  /** Names what is reported, such as an item's title. */
  subject: string;
  isOpen: boolean;
}

export function ReportSheet({ subject, isOpen, ...formProps }: ReportSheetProps): ReactElement {
  return (
    <FormSheet isOpen={isOpen} onClose={formProps.onClose} title="Report" subtitle={subject}>
      <ReportForm {...formProps} />
    </FormSheet>
  );
}

function ReportForm({ onClose, onReported, ...target }: ReportFormProps): ReactElement {
  const [reason, setReason] = useState<ReportReason>();
  const [details, setDetails] = useState('');
  const report = useReport(() => {
    onClose();
    onReported?.();
  });
  const isTooLong = details.trim().length > LIMITS.reportDetailsMaxLength;
  useFormSheetGuard(details.trim() !== '');

  if (!reason) {
    return (
      <RowGroup title="What’s wrong?">
        {zReportReason.options.map((option) => (
          <ListRow key={option} title={REASON_LABELS[option]} onPress={() => setReason(option)} />
        ))}
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          title={REASON_LABELS[reason]}
          value="Change"
          onPress={() => setReason(undefined)}
        />
      </RowGroup>
      {reason === 'child_safety' && (
        <Notice
          tone="warning"
          message="If someone is in danger now, call your local emergency number and tell an adult you trust."
        />
      )}
      <TextField
        label="Details (optional)"
        multiline
        value={details}
        onChangeText={setDetails}
        error={isTooLong ? describeMaxLength(LIMITS.reportDetailsMaxLength) : undefined}
      />
      <AppText variant="small" color="textSecondary">
        {CONSEQUENCES[target.targetType]}
      </AppText>
      <SheetFooter>
        <ErrorNotice error={report.error} />
        <Button
          label="Send report"
          variant="destructive"
          isBusy={report.isPending}
          isDisabled={isTooLong}
          onPress={() => report.mutate({ ...target, reason, details })}
        />
      </SheetFooter>
    </>
  );
}
