import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { type MessageCallbacks, MessageRow } from '@/components/chat/message-row';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { MIN_TOUCH_TARGET, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import type { ChatRow } from '@/domain/chat/chat-rows';
import type { ChatThread } from '@/hooks/chat/use-chat-thread';

/** Within this fraction of its height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.25;
const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
};

export interface MessageListHandle {
  scrollToNewest: () => void;
}

interface MessageListProps extends MessageCallbacks, Pick<ChatThread, 'rows' | 'olderMessages'> {
  hasOlderMessages: boolean;
  ref: Ref<MessageListHandle>;
}

function isNearEnd({ contentSize, contentOffset, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= layoutMeasurement.height * FOLLOW_THRESHOLD;
}

export function MessageList({
  rows,
  olderMessages,
  hasOlderMessages,
  ref,
  ...callbacks
}: MessageListProps): ReactElement {
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);

  function scrollToNewest(): void {
    listRef.current?.scrollToEnd({ animated: false });
  }

  function loadOlderMessages(): void {
    if (hasOlderMessages && !olderMessages.isPending) olderMessages.mutate();
  }

  useImperativeHandle(ref, () => ({ scrollToNewest }));

  return (
    // The keyboard and the composer shrink the list; the newest message has to stay in view.
    <View style={styles.container} onLayout={() => isAtEnd && scrollToNewest()}>
      <FlashList
        ref={listRef}
        aria-label="Messages"
        data={rows}
        keyExtractor={(row) => row.rowKey}
        getItemType={(row) => (row.itemRef ? 'card' : row.kind)}
        renderItem={({ item, index }) => (
          <View style={index === rows.length - 1 && styles.lastRow}>
            <MessageRow {...item} {...callbacks} />
          </View>
        )}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          hasOlderMessages ? (
            <View style={styles.header}>
              {olderMessages.isPending ? (
                <ActivityIndicator
                  aria-label="Loading earlier messages"
                  color={colors.textSecondary}
                />
              ) : (
                <Button
                  label={
                    olderMessages.isError ? 'Couldn’t load. Try again' : 'Show earlier messages'
                  }
                  variant="ghost"
                  size="compact"
                  onPress={loadOlderMessages}
                />
              )}
            </View>
          ) : null
        }
      />
      {!isAtEnd && (
        <IconButton
          icon="chevron-down"
          label="Go to the newest message"
          onPress={scrollToNewest}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // FlashList ignores the content container's padding when it aligns a short list to the bottom.
  lastRow: { paddingBottom: SPACING.md },
  header: { alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
  jumpButton: { position: 'absolute', right: SCREEN_GUTTER, bottom: SPACING.md },
});
