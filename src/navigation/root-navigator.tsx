import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { User } from '@/contracts/api.gen';
import { CoachTabs } from '@/navigation/coach-tabs';
import { DarkLayout, EDITOR_OPTIONS } from '@/navigation/screen-options';
import { CoachTeamRoute, PlayerMainRoute, PlayerTeamRoute } from '@/navigation/team-routes';
import { DeleteAccountScreen } from '@/screens/account/delete-account-screen';
import { PasskeysScreen } from '@/screens/account/passkeys-screen';
import { SignInScreen } from '@/screens/account/sign-in-screen';
import { PublishedItemScreen } from '@/screens/discover/published-item-screen';
import { AttendanceScreen } from '@/screens/calendar/attendance-screen';
import { EventDetailScreen } from '@/screens/calendar/event-detail-screen';
import { EditEventRoute, NewEventRoute } from '@/screens/calendar/event-form-routes';
import { DrawingEditorScreen } from '@/screens/drawing/drawing-editor-screen';
import { BlockedUsersScreen } from '@/screens/moderation/blocked-users-screen';
import { PolicyScreen } from '@/screens/moderation/policy-screen';
import { SupportScreen } from '@/screens/moderation/support-screen';
import { ReadOnlyRosterScreen } from '@/screens/roster/read-only-roster-screen';
import { ItemDetailScreen } from '@/screens/library/item-detail-screen';
import { ItemHistoryScreen } from '@/screens/library/item-history-screen';
import { PlanBuilderScreen } from '@/screens/plans/plan-builder-screen';
import { DownloadsScreen } from '@/screens/playlists/downloads-screen';
import { PlaylistBuilderScreen } from '@/screens/playlists/playlist-builder-screen';
import { PlaylistViewerScreen } from '@/screens/playlists/playlist-viewer-screen';
import { WatchedGridScreen } from '@/screens/playlists/watched-grid-screen';
import { CreateTeamScreen } from '@/screens/teams/create-team-screen';
import { JoinTeamScreen } from '@/screens/teams/join-team-screen';
import { TeamSettingsScreen } from '@/screens/teams/team-settings-screen';
import { PracticeTimerScreen } from '@/screens/timer/practice-timer-screen';
import { ClipEditorScreen } from '@/screens/video/clip-editor-screen';
import { ClipViewerScreen } from '@/screens/video/clip-viewer-screen';
import { VideoReviewScreen } from '@/screens/video/video-review-screen';
import { VideosScreen } from '@/screens/video/videos-screen';
import type { RootStackParams } from '@/types/routes';

const Stack = createNativeStackNavigator<RootStackParams>();

interface RootNavigatorProps {
  user: User | null;
  signInFooter?: ReactNode;
}

export function RootNavigator({ user, signInFooter }: RootNavigatorProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isCoach = user?.role === 'coach';
  return (
    <Stack.Navigator
      // A link that was opened while signed out is followed after sign-in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      {user ? (
        // The key resets the stack when the account changes between coach and player.
        <Stack.Group navigationKey={user.role}>
          <Stack.Screen name="Main" component={isCoach ? CoachTabs : PlayerMainRoute} />
          <Stack.Screen name="Team" component={isCoach ? CoachTeamRoute : PlayerTeamRoute} />
          <Stack.Screen name="CreateTeam" component={CreateTeamScreen} />
          <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />
          <Stack.Screen name="TeamSettings" component={TeamSettingsScreen} />
          <Stack.Screen name="ReadOnlyRoster" component={ReadOnlyRosterScreen} />
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen name="Attendance" component={AttendanceScreen} />
          <Stack.Screen name="Passkeys" component={PasskeysScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="PracticeTimer" component={PracticeTimerScreen} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
          <Stack.Screen name="PublishedItem" component={PublishedItemScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="ItemHistory" component={ItemHistoryScreen} />
          <Stack.Screen name="Videos" component={VideosScreen} />
          <Stack.Screen name="WatchedGrid" component={WatchedGridScreen} />
          <Stack.Screen name="Downloads" component={DownloadsScreen} />
          <Stack.Group screenOptions={EDITOR_OPTIONS}>
            <Stack.Screen name="NewEvent" component={NewEventRoute} />
            <Stack.Screen name="EditEvent" component={EditEventRoute} />
            <Stack.Screen name="DrawingEditor" component={DrawingEditorScreen} />
            <Stack.Screen name="PlanBuilder" component={PlanBuilderScreen} />
            <Stack.Screen name="PlaylistBuilder" component={PlaylistBuilderScreen} />
          </Stack.Group>
          <Stack.Group screenOptions={EDITOR_OPTIONS} screenLayout={DarkLayout}>
            <Stack.Screen name="VideoReview" component={VideoReviewScreen} />
            <Stack.Screen name="ClipEditor" component={ClipEditorScreen} />
            <Stack.Screen name="ClipViewer" component={ClipViewerScreen} />
            <Stack.Screen name="PlaylistViewer" component={PlaylistViewerScreen} />
          </Stack.Group>
        </Stack.Group>
      ) : (
        <Stack.Screen name="SignIn">
          {({ navigation }) => <SignInScreen navigation={navigation} footer={signInFooter} />}
        </Stack.Screen>
      )}
      <Stack.Group navigationKey={user?.role ?? 'signedOut'}>
        <Stack.Screen name="Policy" component={PolicyScreen} />
        <Stack.Screen name="Support" component={SupportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
