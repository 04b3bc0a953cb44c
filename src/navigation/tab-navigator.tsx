import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/icon';
import { FONT_FAMILY } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import type { TabParams } from '@/types/routes';

const TAB_BAR_HEIGHT = 56;

const TABS = {
  Home: { title: 'Home', icon: 'home' },
  Library: { title: 'Library', icon: 'albums' },
  Discover: { title: 'Discover', icon: 'compass' },
  Profile: { title: 'Profile', icon: 'person-circle' },
  Hub: { title: 'Hub', icon: 'shield' },
  Calendar: { title: 'Calendar', icon: 'calendar' },
  Chat: { title: 'Chat', icon: 'chatbubbles' },
  Roster: { title: 'Roster', icon: 'people' },
  TeamLibrary: { title: 'Library', icon: 'albums' },
} as const satisfies Record<keyof TabParams, { title: string; icon: IconName }>;

export const Tab = createBottomTabNavigator<TabParams>();

type GetTabOptions = (props: { route: { name: keyof TabParams } }) => BottomTabNavigationOptions;

export function useTabOptions(): GetTabOptions {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return ({ route }) => {
    const { title, icon } = TABS[route.name];
    return {
      title,
      headerShown: false,
      tabBarActiveTintColor: colors.text,
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: { fontFamily: FONT_FAMILY.medium, fontSize: 11, lineHeight: 15 },
      tabBarBadgeStyle: {
        backgroundColor: colors.info,
        color: colors.onPrimary,
        fontFamily: FONT_FAMILY.semibold,
        fontSize: 11,
      },
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      tabBarIcon: ({ focused, color }) => (
        <Icon name={focused ? icon : `${icon}-outline`} size={23} tintColor={color} />
      ),
    };
  };
}
