/** Every `code` of an error response, with its HTTP status. The app maps each code to a message. */
export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Accounts
  challenge_invalid: 400,
  passkey_invalid: 400,
  passkey_unknown: 401,
  coach_account_required: 403,
  account_suspended: 403,
  email_taken: 409,
  passkey_already_registered: 409,
  passkey_limit_reached: 409,
  last_passkey: 409,
  account_coaches_team: 409,
  account_owns_team: 409,

  // Teams
  team_membership_required: 403,
  team_coach_required: 403,
  team_owner_required: 403,
  removed_from_team: 403,
  invite_code_not_found: 404,
  team_full: 409,
  ownership_transfer_required: 409,
  member_not_coach_account: 409,
  too_many_wrong_codes: 429,

  // Items
  video_consent_required: 400,
  clip_not_publishable: 403,
  item_taken_down: 403,
  child_not_editable: 409,
  item_deleted: 410,

  // Media
  upload_not_owned: 403,
  source_video_forbidden: 403,
  source_video_not_found: 404,
  source_video_failed: 409,
  upload_offset_mismatch: 409,
  media_not_ready: 409,
  precondition_failed: 412,
  upload_too_large: 413,
  upload_too_long: 413,
  storage_quota_exceeded: 413,
  range_not_satisfiable: 416,
  server_storage_full: 507,

  // Calendar
  plan_not_linkable: 400,
  event_series_empty: 400,
  event_series_too_long: 400,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;
