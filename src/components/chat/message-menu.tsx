import { useState, type ReactElement } from 'react';

import { BlockSheet } from '@/components/moderation/block-sheet';
import { ReportSheet } from '@/components/moderation/report-sheet';
import { ActionMenu } from '@/components/ui/action-menu';
import { MutationConfirmSheet } from '@/components/ui/mutation-confirm-sheet';
import type { Team } from '@/contracts/api.gen';
import type { ChatRow } from '@/domain/chat/chat-rows';
import { formatDayLabel } from '@/domain/chat/message-text';
import { formatTimeOfDay } from '@/domain/format-time';
import { isTeamCoach } from '@/domain/teams/roles';
import { useMessageActions } from '@/hooks/chat/use-message-actions';
import { useCopyText } from '@/hooks/use-copy-text';
import { getCodeMessage } from '@/services/api/error-messages';

interface MessageMenuProps {
  team: Team;
  row: ChatRow;
  isOpen: boolean;
  onClose: () => void;
  onOpenCalendar: () => void;
}

function describeDelivery({ status, errorCode, sentAt }: ChatRow): string {
  if (errorCode) return getCodeMessage(errorCode);
  if (status === 'pending') return 'It will be sent as soon as you’re connected.';
  return `${formatDayLabel(sentAt, new Date())} at ${formatTimeOfDay(sentAt)}`;
}

export function MessageMenu({
  team,
  row,
  onOpenCalendar,
  ...menuProps
}: MessageMenuProps): ReactElement {
  const copyText = useCopyText();
  const { retryMessage, discardMessage, deletion } = useMessageActions(team.id);
  const [openSheet, setOpenSheet] = useState<'delete' | 'report' | 'block' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isReportable = row.isStored && !row.isOwn;
  const isRefused = row.status === 'refused';
  const title = row.isOwn ? 'Your message' : `${row.authorName}’s message`;

  return (
    <>
      <ActionMenu
        {...menuProps}
        title={row.kind === 'notice' ? 'Schedule change' : title}
        subtitle={describeDelivery(row)}
        actions={[
          row.kind === 'notice' && {
            label: 'Open the calendar',
            icon: 'calendar-outline',
            onPress: onOpenCalendar,
          },
          isRefused && {
            label: 'Try again',
            icon: 'refresh',
            onPress: () => retryMessage(row.clientId),
          },
          row.body !== '' && {
            label: 'Copy text',
            icon: 'copy-outline',
            onPress: () => void copyText(row.body, 'Copied'),
          },
          row.status !== 'sent' && {
            label: 'Discard',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => discardMessage(row.clientId),
          },
          isReportable && {
            label: 'Report',
            icon: 'flag-outline',
            onPress: () => setOpenSheet('report'),
          },
          isReportable &&
            row.authorId !== null && {
              label: `Block ${row.authorName}`,
              icon: 'ban-outline',
              onPress: () => setOpenSheet('block'),
            },
          row.isStored &&
            (row.isOwn || isTeamCoach(team)) && {
              label: 'Delete',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
        ]}
      />
      <ReportSheet
        targetType="message"
        targetId={row.id}
        subject={title}
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
      />
      {row.authorId !== null && (
        <BlockSheet
          user={{ userId: row.authorId, displayName: row.authorName }}
          isOpen={openSheet === 'block'}
          onClose={closeSheet}
        />
      )}
      <MutationConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={row.isOwn ? 'Delete your message?' : `Delete ${title}?`}
        message="It will be removed for everyone on the team."
        confirmLabel="Delete message"
        mutation={deletion}
        variables={row.id}
      />
    </>
  );
}
