import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { SkeletonRows } from '@/components/ui/skeleton';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { isUnavailableError } from '@/services/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';
import type { QueryState } from '@/types/query-state';

const SLOW_REQUEST_THRESHOLD_MS = 15_000;

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** A placeholder in the shape of the content. */
  skeleton?: ReactNode;
  /** The message for an unavailable resource, after a 403, 404 or 410. */
  unavailableMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or the state that explains why there is none. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  unavailableMessage = 'It was deleted, or it isn’t shared with you any more.',
  children,
}: QueryViewProps<Data>): ReactElement {
  const retry = { label: 'Retry', onPress: () => void query.refetch() };
  const hasFailed = Boolean(query.error) && query.fetchStatus === 'idle';

  if (isUnavailableError(query.error)) {
    return (
      <EmptyView icon="eye-off-outline" title="No longer available" message={unavailableMessage} />
    );
  }
  if (query.data !== undefined) {
    return (
      <>
        {hasFailed && <RetryPrompt message="Couldn’t refresh." onRetry={retry.onPress} />}
        {children(query.data)}
      </>
    );
  }
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        title="You’re offline"
        message="This isn’t saved on your phone yet. It will load as soon as you’re back online."
      />
    );
  }
  if (hasFailed) {
    const message = getErrorMessage(query.error);
    return (
      <EmptyView
        icon="warning-outline"
        title="Couldn’t load this"
        message={message}
        action={retry}
      />
    );
  }
  return <PendingView>{skeleton}</PendingView>;
}

function PendingView({ children }: { children: ReactNode }): ReactElement {
  const queryClient = useQueryClient();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (isSlow) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  function retryQuery(): void {
    setIsSlow(false);
    // A refetch would join the stalled request; a reset cancels it and sends a new one.
    void queryClient.resetQueries({
      type: 'active',
      predicate: ({ state }) => state.data === undefined,
    });
  }

  return (
    <>
      {isSlow && <RetryPrompt message="This is taking longer than usual." onRetry={retryQuery} />}
      <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
        {children}
      </View>
    </>
  );
}

function RetryPrompt({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  return (
    <View style={styles.prompt}>
      <AppText aria-live="polite" variant="small" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <Button label="Retry" icon="refresh" variant="secondary" size="compact" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, flexShrink: 1, gap: SPACING.lg, overflow: 'hidden' },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.xs,
  },
  message: { flexShrink: 1 },
});
