import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChatSeparator } from '@/components/chat/chat-separator';
import { MessageCard } from '@/components/chat/message-card';
import { NoticeRow } from '@/components/chat/notice-row';
import { TextBubble } from '@/components/chat/text-bubble';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { ChatRow } from '@/domain/chat/chat-rows';
import { getCodeMessage } from '@/services/api/error-messages';

const AVATAR_SIZE = 32;

export interface MessageCallbacks {
  onOpenMenu: (rowKey: string) => void;
  onOpenItem: (itemId: string) => void;
}

interface MessageContentProps extends MessageCallbacks {
  row: ChatRow;
}

function MessageContent({ row, onOpenMenu, onOpenItem }: MessageContentProps): ReactElement {
  const styles = useStyles();
  if (row.isDeleted) {
    return (
      <AppText variant="small" color="textSecondary" style={styles.deleted}>
        Message deleted
      </AppText>
    );
  }
  return (
    <>
      {row.itemRef && <MessageCard itemRef={row.itemRef} onOpenItem={onOpenItem} />}
      <TextBubble row={row} onPress={() => onOpenMenu(row.rowKey)} />
      {row.isReported && <Badge tone="error" icon="flag" label="Reported" />}
      {row.errorCode && (
        <AppText role="alert" variant="caption" color="error" align="right">
          {getCodeMessage(row.errorCode)} Tap it to try again or discard it.
        </AppText>
      )}
    </>
  );
}

/** Takes the row's fields as props, so that `memo` skips a row whose object was only rebuilt. */
export const MessageRow = memo(function MessageRow({
  onOpenMenu,
  onOpenItem,
  ...row
}: ChatRow & MessageCallbacks): ReactElement {
  const styles = useStyles();
  const showsAuthor = !row.isOwn && row.startsGroup;
  return (
    <View style={styles.row}>
      {row.dayLabel !== undefined && <ChatSeparator label={row.dayLabel} />}
      {row.startsUnread && <ChatSeparator label="New messages" isHighlighted />}
      {row.kind === 'notice' && !row.isDeleted ? (
        <NoticeRow row={row} onPress={() => onOpenMenu(row.rowKey)} />
      ) : (
        <View style={[styles.message, row.startsGroup && styles.groupStart]}>
          <View style={styles.avatar}>
            {showsAuthor && <Avatar name={row.authorName} size={AVATAR_SIZE} />}
          </View>
          <View style={[styles.column, row.isOwn ? styles.ownColumn : styles.otherColumn]}>
            {showsAuthor && (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.author}
              >
                {row.authorName}
              </AppText>
            )}
            <MessageContent row={row} onOpenMenu={onOpenMenu} onOpenItem={onOpenItem} />
          </View>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: SCREEN_GUTTER },
  message: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.xs },
  groupStart: { paddingTop: SPACING.md },
  avatar: { width: AVATAR_SIZE },
  column: { flex: 1, gap: SPACING.xs },
  ownColumn: { alignItems: 'flex-end', paddingLeft: SPACING.lg },
  otherColumn: { alignItems: 'flex-start', paddingRight: SPACING.xl },
  author: { maxWidth: '100%' },
  deleted: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.card,
    borderStyle: 'dashed',
    borderWidth: StyleSheet.hairlineWidth,
  },
}));
