import { LIMITS } from '@/contracts/limits.gen';
import { formatBytes } from '@/domain/video/format-media';
import { ApiError } from '@/services/api/api-error';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';
const UNAVAILABLE_MESSAGE = 'This is no longer available.';
const SPLIT_VIDEO_HINT = 'Trim it in your gallery and import one period at a time.';
const VIDEO_TOO_LONG_MESSAGE = `This video is over the ${LIMITS.videoMaxDurationMs / 60_000}-minute limit. ${SPLIT_VIDEO_HINT}`;
const SOURCE_FAILED_MESSAGE = 'The video that this clip comes from didn’t finish uploading.';

/** Keyed by the `code` of the server's problem documents and of the app's own errors. */
const MESSAGES_BY_CODE: Record<string, string> = {
  network_error: 'Can’t reach Drillside. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  storage_full:
    'Your phone’s storage is full, so this couldn’t be saved. Free up space and try again.',
  message_too_long: 'This message is too long.',

  passkey_cancelled:
    'The passkey prompt was closed. Try again, or choose the device that holds your passkey.',
  passkey_unsupported:
    'This phone can’t use passkeys yet. Set up a screen lock and update the system, then try again.',
  passkey_not_found:
    'This phone has no passkey for that address. Check the address, or use the device you signed up on.',
  passkey_failed: 'The passkey didn’t work. Try again.',

  challenge_invalid: 'That took too long, so the sign-in expired. Try again.',
  passkey_invalid: 'That passkey couldn’t be verified. Try again.',
  passkey_unknown:
    'That passkey doesn’t belong to this account. Check the address, or choose another passkey.',
  passkey_already_registered:
    'This phone already holds a passkey for your account. Choose another device or password manager.',
  passkey_limit_reached: `An account holds up to ${LIMITS.passkeyMaxCount} passkeys. Remove one first.`,
  last_passkey: 'This is your only passkey. Add another before you remove it.',
  email_taken: 'That address already has an account. Go back and sign in.',
  account_suspended: 'This account is suspended for breaking the community rules.',
  coach_account_required: 'This needs a coach account. You can switch in Profile.',
  account_coaches_team: 'You still coach a team. Leave it before you switch to a player account.',
  account_owns_team: 'You own a team that has other members. Transfer or delete it first.',

  team_membership_required: 'You’re no longer a member of this team.',
  team_coach_required: 'Only this team’s coaches can do that.',
  team_owner_required: 'Only the team’s owner can do that.',
  removed_from_team: 'You were removed from this team. Ask its owner to let you back in.',
  invite_code_not_found: 'Code not found',
  too_many_wrong_codes: `Too many wrong codes. Try again in ${LIMITS.wrongInviteCodeWindowMinutes} minutes.`,
  team_full: `This team has reached its limit of ${LIMITS.teamMemberMaxCount} members.`,
  ownership_transfer_required: 'Hand the team to another coach first.',
  member_not_coach_account:
    'This member needs to switch to a coach account in their Profile first.',

  item_deleted: 'This item was deleted.',
  item_taken_down: 'This was removed from Discover and can’t be published again.',
  child_not_editable:
    'It uses a drill or clip that you can’t add here. Remove that and save again.',
  clip_not_publishable: 'Only clips from video that you uploaded yourself can be published.',
  video_consent_required: 'Confirm that everyone in the video agreed before you publish it.',

  upload_too_large: `This video is over the ${formatBytes(LIMITS.videoMaxBytes)} limit. ${SPLIT_VIDEO_HINT}`,
  upload_too_long: VIDEO_TOO_LONG_MESSAGE,
  too_long: VIDEO_TOO_LONG_MESSAGE,
  storage_quota_exceeded:
    'Your video storage is full. Delete a video you’ve finished clipping, then try again.',
  unsupported_format: 'This file isn’t a video that Drillside can read. Choose an MP4 or MOV.',
  unsupported_codec:
    'This video is in a format that some phones can’t play. Export it as H.264 and import that.',
  missing_track: 'This file has sound but no picture. Choose a video.',
  damaged_file:
    'This video is damaged or incomplete. Copy it from the camera again, then import it.',
  local_file_unreadable:
    'The video is no longer on this phone. Delete it here and import it again.',
  download_failed:
    'The download stopped. Check your connection and your phone’s free space, then try again.',
  media_not_ready: 'This video isn’t ready yet. Try again in a moment.',
  upload_not_owned:
    'Its voiceover or picture didn’t upload. Check your video storage and save it again.',
  source_video_forbidden:
    'You need access to the full video to change where this clip starts or ends.',
  source_video_not_found: 'The video that this clip comes from was deleted.',
  source_video_failed: SOURCE_FAILED_MESSAGE,
  source_unavailable: SOURCE_FAILED_MESSAGE,
  quota_reached:
    'Video storage is full. Delete a video you’ve finished clipping, then save this clip again.',
  range_out_of_bounds: 'This clip runs past the end of its video. Move its end earlier.',

  plan_full: `That plan already has ${LIMITS.planBlockMaxCount} blocks. Choose another, or start a new one.`,
  playlist_full: `A playlist can have up to ${LIMITS.playlistClipMaxCount} clips.`,
  clip_in_playlist: 'This clip is already in that playlist.',
  plan_not_linkable: 'Only a plan by one of this team’s coaches can be linked.',
  event_series_empty: 'None of those days falls before the end date.',
  event_series_too_long: `A series holds up to ${LIMITS.eventSeriesMaxCount} events. Choose an earlier end date.`,
};

/** Used for a code that has no message of its own. */
const MESSAGES_BY_STATUS: Record<number, string> = {
  400: 'Something you entered isn’t valid. Check it and try again.',
  401: 'Your session has ended. Sign in again.',
  403: 'You don’t have access to this.',
  404: UNAVAILABLE_MESSAGE,
  409: 'This changed in the meantime. Refresh and try again.',
  410: UNAVAILABLE_MESSAGE,
  413: 'This is too large to save.',
  429: 'Too many attempts. Wait a few minutes and try again.',
  503: 'Drillside is unavailable right now. Try again in a moment.',
};

/** The user-facing message for a failure that was stored as its code, with its HTTP status when it had one. */
export function getCodeMessage(code: string, status = 0): string {
  return MESSAGES_BY_CODE[code] ?? MESSAGES_BY_STATUS[status] ?? FALLBACK_MESSAGE;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return getCodeMessage(error.code, error.status);
  return error instanceof Error && 'code' in error
    ? getCodeMessage(String(error.code))
    : FALLBACK_MESSAGE;
}
