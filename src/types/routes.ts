import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AttendanceStatus } from '@/constants/calendar';
import type { CalendarEvent, DrawingKind, ItemType, PolicyId, Sport } from '@/contracts/api.gen';

/** The tabs of both tab bars; each navigator registers its own subset. */
export type TabParams = {
  Home: undefined;
  Library: { category?: DrawingKind | Exclude<ItemType, 'drawing'> } | undefined;
  Discover: undefined;
  Profile: undefined;

  Hub: undefined;
  /** `day` is the selected day, as YYYY-MM-DD; today without it. */
  Calendar: { day?: string } | undefined;
  Chat: undefined;
  Roster: undefined;
  TeamLibrary: undefined;
};

export type RootStackParams = {
  SignIn: undefined;
  /** A coach's own tabs, or the tabs of a player's current team. */
  Main: NavigatorScreenParams<TabParams> | undefined;

  Team: { teamId: string } & Partial<NavigatorScreenParams<TabParams>>;
  CreateTeam: undefined;
  JoinTeam: { code?: string } | undefined;

  Videos: undefined;
  VideoReview: { videoId: string; startMs?: number };
  /** Edits `itemId`, or starts `newClip`. */
  ClipEditor: {
    itemId?: string;
    /** Opens in Voice, and starts the countdown unless the clip has a voiceover. */
    isNarrating?: boolean;
    newClip?: { videoId: string; sport: Sport; range: { startMs: number; endMs: number } };
  };
  ClipViewer: { itemId: string };
  /** Edits `itemId`, or starts a playlist from the other fields. */
  PlaylistBuilder: { itemId?: string; sport?: Sport; title?: string; clipIds?: string[] };
  /** Without `clipId`, it starts at the first clip that is left to watch. */
  PlaylistViewer: { itemId: string; clipId?: string };
  WatchedGrid: { itemId: string; teamId: string };
  Downloads: undefined;

  /** `eventId` is the event that a plan is opened from. */
  EventDetail: { teamId: string; eventId: string };
  Attendance: { teamId: string; eventId: string; status?: AttendanceStatus };
  NewEvent: { teamId: string; day?: string };
  /** With `isCopy`, the form creates a new event from this one. */
  EditEvent: { teamId: string; eventId: string; isCopy?: boolean };

  ItemDetail: { itemId: string; eventId?: string };
  ItemHistory: { itemId: string };
  PlanBuilder: {
    itemId?: string;
    sport?: Sport;
    /** A new plan is made for this event and linked to it. */
    newPlanEvent?: CalendarEvent;
    /** A new plan starts with this plan's blocks. */
    sourcePlanId?: string;
    /** A new plan starts with a block for this drawing. */
    firstDrill?: { id: string; title: string };
  };
  PublishedItem: { itemId: string };
  PracticeTimer: undefined;

  /** Without `itemId`, a new drawing for `sport`, or else for the current team's sport. */
  DrawingEditor: { itemId?: string; kind?: DrawingKind; sport?: Sport } | undefined;
  TeamSettings: { teamId: string };
  ReadOnlyRoster: { teamId: string };
  BlockedUsers: undefined;
  Policy: { policyId: PolicyId };
  Support: undefined;
  Passkeys: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<RootStackParams>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
