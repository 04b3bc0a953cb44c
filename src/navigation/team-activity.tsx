import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { useChatConnections } from '@/hooks/chat/use-chat-connections';
import { useIncomingNotifications } from '@/hooks/notifications/use-incoming-notifications';
import { usePushRegistration } from '@/hooks/notifications/use-push-registration';
import type { RootStackParams } from '@/types/routes';

const TAB_BY_SUBJECT = {
  message: 'Chat',
  event: 'Calendar',
  join: 'Roster',
  join_request: 'Roster',
} as const;

/** Runs the chat sockets and notifications while a user is signed in. Mount it after the navigator. */
export function TeamActivity(): null {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParams>>();
  useChatConnections();
  usePushRegistration();
  useIncomingNotifications((data) => {
    if (data.subject === 'item') {
      navigation.navigate('ItemDetail', { itemId: data.itemId });
    } else if (data.subject === 'event' && data.eventId) {
      navigation.navigate('EventDetail', { teamId: data.teamId, eventId: data.eventId });
    } else {
      const screen = TAB_BY_SUBJECT[data.subject];
      navigation.navigate('Team', { teamId: data.teamId, screen }, { pop: true });
    }
  });
  return null;
}
