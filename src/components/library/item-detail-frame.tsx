import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { QueryView } from '@/components/ui/query-view';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { SPORT_LABELS } from '@/constants/teams';
import { RADIUS } from '@/constants/theme';
import type { Item } from '@/contracts/api.gen';
import { CATEGORY_LABELS, getCategory } from '@/domain/library/item-labels';
import type { QueryState } from '@/types/query-state';

/** The top bar's two buttons, with their gutters and gaps. */
const BAR_CONTROLS_WIDTH = 144;
/** An average over titles, in the top bar's font. */
const TITLE_CHARACTER_WIDTH = 12;

interface ItemDetailFrameProps<Data> extends Pick<ScreenProps, 'onBack' | 'action' | 'footer'> {
  query: QueryState<Data>;
  /** The title while there is no item. */
  fallbackTitle: string;
  unavailableMessage?: string;
  children: (item: Data) => ReactNode;
}

/** The screen around one item: its title, and its loading and error states. */
export function ItemDetailFrame<Data extends Item>({
  query,
  fallbackTitle,
  unavailableMessage,
  children,
  ...screenProps
}: ItemDetailFrameProps<Data>): ReactElement {
  const { data: item } = query;
  const categoryLabel = item ? CATEGORY_LABELS[getCategory(item)].singular : fallbackTitle;
  const { width, fontScale } = useWindowDimensions();
  // The top bar has one line. A longer title is shown in full above the content instead.
  const maxTitleLength = (width - BAR_CONTROLS_WIDTH) / (TITLE_CHARACTER_WIDTH * fontScale);
  const isTitleInBar = item !== undefined && item.title.length <= maxTitleLength;
  const subtitleParts = [isTitleInBar && categoryLabel, item && SPORT_LABELS[item.sport]];

  return (
    <Screen
      {...screenProps}
      title={isTitleInBar ? item.title : categoryLabel}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
    >
      <QueryView
        query={query}
        skeleton={<DetailSkeleton />}
        unavailableMessage={unavailableMessage}
      >
        {(loadedItem) => (
          <>
            {!isTitleInBar && (
              <AppText role="heading" variant="heading">
                {loadedItem.title}
              </AppText>
            )}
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
      <Skeleton height={320} radius={RADIUS.card} />
      <Skeleton height={96} radius={RADIUS.card} />
    </>
  );
}
