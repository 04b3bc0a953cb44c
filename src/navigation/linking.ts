import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootStackParams } from '@/types/routes';

export function createLinkingOptions(): LinkingOptions<RootStackParams> {
  return {
    prefixes: [createURL('/')],
    config: {
      initialRouteName: 'Main',
      screens: {
        EventDetail: 'teams/:teamId/events/:eventId',
        ItemDetail: 'items/:itemId',
        JoinTeam: 'join/:code?',
        PublishedItem: 'discover/:itemId',
        Team: 'teams/:teamId',
        VideoReview: 'videos/:videoId',
        Videos: 'videos',
      },
    },
  };
}
