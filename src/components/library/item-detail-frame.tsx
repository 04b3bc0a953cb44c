import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { QueryView } from '@/components/ui/query-view';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS, SPACING } from '@/constants/theme';
import type { Item } from '@/contracts/api.gen';
import { describeSportCategory } from '@/domain/library/item-labels';
import type { QueryState } from '@/types/query-state';

interface ItemDetailFrameProps<Data> extends Pick<ScreenProps, 'onBack' | 'action' | 'footer'> {
  query: QueryState<Data>;
  /** The top bar's text while there is no item. */
  fallbackTitle: string;
  unavailableMessage?: string;
  children: (item: Data) => ReactNode;
}

/** The screen around one item. Its title is part of the content, where any length can wrap. */
export function ItemDetailFrame<Data extends Item>({
  query,
  fallbackTitle,
  unavailableMessage,
  children,
  ...screenProps
}: ItemDetailFrameProps<Data>): ReactElement {
  const { data: item } = query;
  return (
    <Screen
      {...screenProps}
      title={item ? describeSportCategory(item) : fallbackTitle}
      titleVariant="bodyStrong"
    >
      <QueryView
        query={query}
        skeleton={<DetailSkeleton />}
        unavailableMessage={unavailableMessage}
      >
        {(loadedItem) => (
          <>
            <AppText role="heading" variant="title" style={styles.title}>
              {loadedItem.title}
            </AppText>
            {children(loadedItem)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function DetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="60%" height={24} />
      <Skeleton height={320} radius={RADIUS.card} />
      <Skeleton height={96} radius={RADIUS.card} />
    </>
  );
}

const styles = StyleSheet.create({ title: { marginVertical: -SPACING.xs } });
