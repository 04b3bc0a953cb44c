import { useState, type ReactElement } from 'react';

import { AttendanceCard } from '@/components/calendar/attendance-card';
import { AttendanceNames } from '@/components/calendar/attendance-names';
import { type EventAction, EventActionSheet } from '@/components/calendar/event-action-sheet';
import { EventFacts } from '@/components/calendar/event-facts';
import { EventHero } from '@/components/calendar/event-hero';
import { EventPlanSection } from '@/components/calendar/event-plan-section';
import { ActionMenu } from '@/components/ui/action-menu';
import { LinkedText } from '@/components/chat/linked-text';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import type { AttendanceStatus } from '@/constants/calendar';
import { countPlayers } from '@/domain/calendar/attendance';
import { isTeamCoach } from '@/domain/teams/roles';
import { type TeamEvent, useTeamEvent } from '@/hooks/calendar/use-team-event';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { useNow } from '@/hooks/use-now';
import type { RootScreenProps } from '@/types/routes';

export function EventDetailScreen({
  navigation,
  route,
}: RootScreenProps<'EventDetail'>): ReactElement {
  const { teamId, eventId } = route.params;
  const query = useTeamEvent(teamId, eventId);
  const now = useNow();
  const { refreshTeams } = useTeamCache();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [action, setAction] = useState<EventAction | null>(null);
  const isCoach = query.data !== undefined && isTeamCoach(query.data.team);

  function openAttendance(status?: AttendanceStatus): void {
    navigation.navigate('Attendance', { teamId, eventId, status });
  }

  function renderEvent({ team, event }: TeamEvent): ReactElement {
    const restore = { label: 'Restore event', onPress: () => setAction('restore') };
    return (
      <>
        {event.isCancelled && (
          <Notice
            tone="error"
            message="This event is cancelled."
            action={isCoach ? restore : undefined}
          />
        )}
        <EventFacts event={event} now={now} />
        <AttendanceCard event={event} now={now} onOpenList={isCoach ? openAttendance : undefined} />
        <EventPlanSection
          event={event}
          team={team}
          onOpenPlan={(itemId) => navigation.navigate('ItemDetail', { itemId, eventId })}
          onCreatePlan={(sourcePlanId) =>
            navigation.navigate('PlanBuilder', { newPlanEvent: event, sourcePlanId })
          }
        />
        {event.notes ? (
          <Section title="Notes">
            <Card>
              <LinkedText selectable>{event.notes}</LinkedText>
            </Card>
          </Section>
        ) : null}
        {isCoach && countPlayers(event.rsvpCounts) > 0 && (
          <AttendanceNames event={event} onOpenList={openAttendance} />
        )}
        <ActionMenu
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          title={event.title}
          actions={[
            {
              label: 'Edit event',
              icon: 'pencil-outline',
              onPress: () => navigation.navigate('EditEvent', { teamId, eventId }),
            },
            {
              label: 'Duplicate event',
              icon: 'copy-outline',
              onPress: () => navigation.navigate('EditEvent', { teamId, eventId, isCopy: true }),
            },
            event.isCancelled
              ? { ...restore, icon: 'arrow-undo-outline' }
              : { label: 'Cancel event', icon: 'ban-outline', onPress: () => setAction('cancel') },
            {
              label: 'Delete event',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setAction('delete'),
            },
          ]}
        />
        <EventActionSheet
          event={event}
          action={action}
          onClose={() => setAction(null)}
          onDeleted={navigation.goBack}
        />
      </>
    );
  }

  return (
    <Screen
      title={query.data ? undefined : 'Event'}
      onBack={navigation.goBack}
      hero={
        query.data && (
          <EventHero
            {...query.data}
            now={now}
            onBack={navigation.goBack}
            onOpenOptions={isCoach ? () => setIsMenuOpen(true) : undefined}
          />
        )
      }
      onRefresh={refreshTeams}
    >
      <QueryView
        query={query}
        unavailableMessage="This event was deleted, or you’re no longer in its team."
      >
        {renderEvent}
      </QueryView>
    </Screen>
  );
}
