import type { ReactElement } from 'react';

import { Tab, useTabOptions } from '@/navigation/tab-navigator';
import { ProfileScreen } from '@/screens/account/profile-screen';
import { DiscoverScreen } from '@/screens/discover/discover-screen';
import { LibraryScreen } from '@/screens/library/library-screen';
import { HomeScreen } from '@/screens/teams/home-screen';

export function CoachTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
