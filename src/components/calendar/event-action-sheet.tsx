import { useState, type ReactElement } from 'react';

import { ScopeSelect } from '@/components/calendar/scope-select';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useShowToast } from '@/context/toast-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import { hasEnded } from '@/domain/calendar/event-days';
import { formatDayAndTime } from '@/domain/calendar/format-day';
import {
  type EventScope,
  useDeleteEvent,
  useUpdateEvent,
} from '@/hooks/calendar/use-event-mutations';
import { getErrorMessage } from '@/services/api/error-messages';

export type EventAction = 'cancel' | 'restore' | 'delete';

const ACTION_TEXTS = {
  cancel: {
    verb: 'Cancel',
    result: 'cancelled',
    effect: 'It stays on the calendar, marked as cancelled.',
  },
  restore: {
    verb: 'Restore',
    result: 'restored',
    effect: 'It’s back on, with the answers it had.',
  },
  delete: {
    verb: 'Delete',
    result: 'deleted',
    effect: 'It’s removed for good, with everyone’s answers.',
  },
} as const;

interface EventActionSheetProps {
  event: CalendarEvent;
  /** Null while the sheet is closed. */
  action: EventAction | null;
  onClose: () => void;
  onDeleted: () => void;
}

export function EventActionSheet(props: EventActionSheetProps): ReactElement {
  const { event, action, onClose, onDeleted } = props;
  const updateEvent = useUpdateEvent();
  const deleteEvent = useDeleteEvent();
  const showToast = useShowToast();
  const [scope, setScope] = useState<EventScope>('this');
  const mutation = action === 'delete' ? deleteEvent : updateEvent;
  const { verb, result, effect } = ACTION_TEXTS[action ?? 'cancel'];
  const isAnnounced = !hasEnded(event, new Date()) && !(action === 'delete' && event.isCancelled);

  function closeSheet(): void {
    mutation.reset();
    setScope('this');
    onClose();
  }

  function handleSuccess(): void {
    showToast(`${scope === 'this' ? 'Event' : 'Events'} ${result}`);
    closeSheet();
    if (action === 'delete') onDeleted();
  }

  function confirmAction(): void {
    const changes = { isCancelled: action === 'cancel' };
    if (action === 'delete') deleteEvent.mutate({ event, scope }, { onSuccess: handleSuccess });
    else updateEvent.mutate({ event, scope, changes }, { onSuccess: handleSuccess });
  }

  return (
    <ConfirmSheet
      isOpen={action !== null}
      onClose={closeSheet}
      title={`${verb} “${event.title}”?`}
      message={`${formatDayAndTime(event.localStartsAt)}. ${effect}${isAnnounced ? ' The team is notified.' : ''}`}
      confirmLabel={`${verb} ${scope === 'this' ? 'event' : 'events'}`}
      cancelLabel="Go back"
      isDestructive={action !== 'restore'}
      isBusy={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={confirmAction}
    >
      {event.seriesId ? <ScopeSelect value={scope} onChange={setScope} /> : null}
    </ConfirmSheet>
  );
}
