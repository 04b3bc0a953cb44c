const MEBIBYTE = 1024 ** 2;
const GIBIBYTE = 1024 ** 3;

/** Published in openapi.json as `info['x-limits']`, from which the app generates its copy. */
export const LIMITS = {
  emailMaxLength: 254,
  displayNameMaxLength: 40,
  passkeyMaxCount: 20,
  passkeyNameMaxLength: 60,
  passkeyChallengeLifetimeMinutes: 15,
  sessionIdleDays: 90,

  teamNameMaxLength: 60,
  teamMemberMaxCount: 200,
  jerseyNumberMax: 99,
  inviteCodeLength: 6,
  staffInviteLifetimeDays: 7,
  wrongInviteCodeWindowMinutes: 15,

  titleMaxLength: 120,
  descriptionMaxLength: 4000,
  notesMaxLength: 4000,
  tagMaxCount: 20,
  tagMaxLength: 30,
  revisionMaxCount: 20,
  elementIdMaxLength: 64,
  searchMaxLength: 200,
  reportDetailsMaxLength: 1000,

  frameMaxCount: 30,
  frameShapeMaxCount: 200,
  pathPointMaxCount: 500,
  shapeLabelMaxLength: 120,

  planBlockMinCount: 1,
  planBlockMaxCount: 40,
  blockMinMinutes: 1,
  blockMaxMinutes: 120,
  planTargetMaxMinutes: 4800,

  clipMinDurationMs: 1000,
  clipMaxDurationMs: 90_000,
  freezeFrameMaxCount: 20,
  freezeFrameMaxHoldMs: 15_000,
  playlistClipMaxCount: 100,

  videoMaxBytes: 2 * GIBIBYTE,
  videoMaxDurationMs: 60 * 60_000,
  /** A 60-minute recording can measure a few frames longer. */
  videoDurationToleranceMs: 500,
  voiceoverMaxBytes: 32 * MEBIBYTE,
  thumbnailMaxBytes: 5 * MEBIBYTE,
  fileNameMaxLength: 255,
  uploadChunkMaxBytes: 16 * MEBIBYTE,
  unusedUploadRetentionDays: 7,
  mediaUrlLifetimeMinutes: 15,

  eventLocationMaxLength: 200,
  eventSeriesMaxCount: 200,
  messageMaxLength: 4000,
  unreadCountMax: 999,
  chatFrameMaxBytes: 64 * 1024,
  chatHeartbeatIntervalMs: 20_000,

  jsonBodyMaxBytes: MEBIBYTE,
  pageDefaultSize: 50,
  pageMaxSize: 100,

  // Defaults of the settings with the same names in config.ts.
  storageQuotaBytes: 100 * GIBIBYTE,
  signInRequestsPerMinute: 300,
  requestsPerMinute: 1200,
  chatMessagesPerMinute: 600,
  wrongInviteCodesPerAccount: 10,
  wrongInviteCodesPerAddress: 100,
} as const;
