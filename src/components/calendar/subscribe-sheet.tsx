import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useAdapters } from '@/context/services-context';
import type { Team } from '@/contracts/api.gen';
import { useCalendarFeed } from '@/hooks/calendar/use-calendar-feed';
import { useCopyText } from '@/hooks/use-copy-text';

interface SubscribeSheetProps {
  team: Team;
  isOpen: boolean;
  onClose: () => void;
}

export function SubscribeSheet({ team, ...sheetProps }: SubscribeSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} title="Add to your calendar" subtitle={team.name}>
      <AppText color="textSecondary">
        Every practice and game appears in your own calendar. Changes follow when it next refreshes,
        which can take some hours.
      </AppText>
      <SubscribeOptions team={team} />
    </Sheet>
  );
}

function SubscribeOptions({ team }: { team: Team }): ReactElement {
  const { externalApps, shareText } = useAdapters();
  const copyText = useCopyText();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function showOpenFailure(): void {
    setHasOpenFailed(true);
  }

  return (
    <QueryView query={useCalendarFeed(team.id)} skeleton={<SkeletonRows rowCount={3} />}>
      {({ url }) => (
        <>
          {hasOpenFailed && (
            <Notice
              tone="error"
              message="No app on this phone could open the link. Copy it instead."
            />
          )}
          <RowGroup footnote="Anyone with your link can see where and when the team meets, so keep it in the family. It stops working if you leave the team.">
            <ListRow
              icon="calendar-outline"
              title="Subscribe on this phone"
              subtitle="Opens your calendar app"
              onPress={() => void externalApps.subscribeToCalendar(url).catch(showOpenFailure)}
            />
            <ListRow
              icon="copy-outline"
              title="Copy the link"
              subtitle="For Google Calendar or Outlook: on their website, add a calendar from a URL"
              trailing={null}
              onPress={() => void copyText(url, 'Link copied')}
            />
            <ListRow
              icon="share-outline"
              title="Send the link"
              subtitle="To a parent, or to your computer"
              trailing={null}
              onPress={() => void shareText(`${team.name} calendar: ${url}`).catch(showOpenFailure)}
            />
          </RowGroup>
        </>
      )}
    </QueryView>
  );
}
