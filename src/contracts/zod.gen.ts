// Generated from server/openapi.json by `npm run generate`. Do not edit.

import * as z from 'zod';

export const zSportInput = z.enum([
    'hockey',
    'lacrosse',
    'soccer',
    'basketball'
]);

export const zLevelInput = z.enum([
    'youth',
    'high_school',
    'club',
    'junior',
    'college'
]);

export const zErrorCodeInput = z.enum([
    'validation_failed',
    'unauthenticated',
    'forbidden',
    'not_found',
    'conflict',
    'payload_too_large',
    'unsupported_media_type',
    'rate_limited',
    'internal_error',
    'service_unavailable',
    'challenge_invalid',
    'passkey_invalid',
    'passkey_unknown',
    'coach_account_required',
    'email_taken',
    'passkey_already_registered',
    'passkey_limit_reached',
    'last_passkey',
    'account_coaches_team',
    'account_owns_team',
    'team_membership_required',
    'team_coach_required',
    'team_owner_required',
    'removed_from_team',
    'invite_code_not_found',
    'team_full',
    'ownership_transfer_required',
    'member_not_coach_account',
    'too_many_wrong_codes',
    'item_deleted',
    'upload_not_owned',
    'source_video_forbidden',
    'source_video_not_found',
    'source_video_failed',
    'upload_offset_mismatch',
    'media_not_ready',
    'upload_too_large',
    'upload_too_long',
    'storage_quota_exceeded',
    'server_storage_full',
    'plan_not_linkable',
    'event_series_empty',
    'event_series_too_long'
]);

export const zProblemInput = z.object({
    status: z.int().gte(-9007199254740991).lte(9007199254740991),
    code: zErrorCodeInput,
    detail: z.string(),
    requestId: z.string(),
    errors: z.array(z.object({
        path: z.string(),
        message: z.string()
    })).optional()
});

export const zPasskeyCreationOptionsInput = z.object({
    challenge: z.string(),
    rp: z.object({
        id: z.string(),
        name: z.string()
    }),
    user: z.object({
        id: z.string(),
        name: z.string(),
        displayName: z.string()
    }),
    pubKeyCredParams: z.array(z.object({
        alg: z.int().gte(-9007199254740991).lte(9007199254740991),
        type: z.literal('public-key')
    })),
    timeout: z.int().gte(-9007199254740991).lte(9007199254740991).optional(),
    excludeCredentials: z.array(z.object({
        id: z.string(),
        type: z.literal('public-key')
    })).optional(),
    authenticatorSelection: z.object({
        residentKey: z.enum([
            'discouraged',
            'preferred',
            'required'
        ]).optional(),
        requireResidentKey: z.boolean().optional(),
        userVerification: z.enum([
            'discouraged',
            'preferred',
            'required'
        ]).optional()
    }).optional(),
    attestation: z.enum([
        'none',
        'indirect',
        'direct',
        'enterprise'
    ]).optional()
});

export const zPasskeyRequestOptionsInput = z.object({
    challenge: z.string(),
    rpId: z.string(),
    timeout: z.int().gte(-9007199254740991).lte(9007199254740991).optional(),
    allowCredentials: z.array(z.object({
        id: z.string(),
        type: z.literal('public-key')
    })).optional(),
    userVerification: z.enum([
        'discouraged',
        'preferred',
        'required'
    ]).optional()
});

export const zRegistrationCredentialInput = z.object({
    id: z.string().regex(/^[\w-]{1,1364}$/),
    rawId: z.string().regex(/^[\w-]{1,1364}$/),
    type: z.literal('public-key'),
    response: z.object({
        clientDataJSON: z.string().min(1).max(32768),
        attestationObject: z.string().min(1).max(32768)
    })
});

export const zAuthenticationCredentialInput = z.object({
    id: z.string().regex(/^[\w-]{1,1364}$/),
    rawId: z.string().regex(/^[\w-]{1,1364}$/),
    type: z.literal('public-key'),
    response: z.object({
        clientDataJSON: z.string().min(1).max(32768),
        authenticatorData: z.string().min(1).max(32768),
        signature: z.string().min(1).max(32768)
    })
});

export const zUserRoleInput = z.enum(['coach', 'player']);

export const zUserInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    email: z.string(),
    displayName: z.string(),
    role: zUserRoleInput,
    createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/)
});

export const zSessionInput = z.object({
    token: z.string(),
    user: zUserInput
});

export const zUpdateUserBodyInput = z.object({
    displayName: z.string().min(1).max(40).optional(),
    role: zUserRoleInput.optional()
});

export const zSignInOptionsInput = z.union([
    z.object({
        challengeId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        options: zPasskeyCreationOptionsInput,
        mode: z.literal('register')
    }),
    z.object({
        mode: z.literal('login'),
        challengeId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        options: zPasskeyRequestOptionsInput
    })
]);

export const zPasskeyInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    name: z.string().nullable(),
    createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    lastUsedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/).nullable()
});

export const zTeamRoleInput = z.enum([
    'owner',
    'staff',
    'player'
]);

export const zTeamInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    name: z.string(),
    sport: zSportInput,
    level: zLevelInput,
    timeZone: z.string(),
    requiresApproval: z.boolean(),
    inviteCode: z.string().optional(),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    role: zTeamRoleInput,
    memberCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/)
});

export const zCreateTeamBodyInput = z.object({
    name: z.string().min(1).max(60),
    sport: zSportInput,
    level: zLevelInput,
    timeZone: z.string().max(64).optional()
});

export const zUpdateTeamBodyInput = z.object({
    name: z.string().min(1).max(60).optional(),
    level: zLevelInput.optional(),
    timeZone: z.string().max(64).optional(),
    requiresApproval: z.boolean().optional()
});

export const zPendingJoinInput = z.object({
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    teamName: z.string(),
    requestedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/)
});

export const zStaffInviteInput = z.object({
    code: z.string(),
    expiresAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/)
});

export const zMembershipInput = z.object({
    userId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    displayName: z.string(),
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    role: zTeamRoleInput,
    accountRole: zUserRoleInput,
    jerseyNumber: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    joinedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/)
});

export const zUpdateMemberBodyInput = z.object({
    role: z.enum(['staff', 'player']).optional(),
    jerseyNumber: z.int().gte(0).lte(99).nullish()
});

export const zJoinRequestInput = z.object({
    userId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    displayName: z.string(),
    requestedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/)
});

export const zRemovedMemberInput = z.object({
    userId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    displayName: z.string(),
    removedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/)
});

export const zTeamSummaryInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    name: z.string(),
    sport: zSportInput,
    level: zLevelInput,
    timeZone: z.string(),
    requiresApproval: z.boolean(),
    inviteCode: z.string().optional(),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    role: zTeamRoleInput,
    memberCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/)
});

export const zHubInput = z.object({
    team: zTeamInput,
    joinRequestCount: z.int().gte(-9007199254740991).lte(9007199254740991)
});

export const zUploadKindInput = z.enum([
    'video',
    'voiceover',
    'thumbnail'
]);

export const zUploadStatusInput = z.enum([
    'uploading',
    'processing',
    'ready',
    'failed'
]);

export const zMediaFailureCodeInput = z.enum([
    'unsupported_format',
    'unsupported_codec',
    'missing_track',
    'damaged_file',
    'too_long',
    'source_unavailable',
    'range_out_of_bounds'
]);

export const zUploadInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    status: zUploadStatusInput,
    storageKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    sizeBytes: z.int().gte(-9007199254740991).lte(9007199254740991),
    durationMs: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    failureCode: zMediaFailureCodeInput.nullable()
});

export const zSourceVideoInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    status: zUploadStatusInput,
    storageKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    sizeBytes: z.int().gte(-9007199254740991).lte(9007199254740991),
    durationMs: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    failureCode: zMediaFailureCodeInput.nullable(),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    fileName: z.string().nullable(),
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    width: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    height: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    thumbnailUrl: z.string().nullable(),
    createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/)
});

export const zMediaUrlInput = z.object({
    url: z.string(),
    expiresAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    contentType: z.string(),
    sizeBytes: z.int().gte(-9007199254740991).lte(9007199254740991)
});

export const zStorageUsageInput = z.object({
    usedBytes: z.int().gte(-9007199254740991).lte(9007199254740991),
    quotaBytes: z.int().gte(-9007199254740991).lte(9007199254740991)
});

export const zSport = z.enum([
    'hockey',
    'lacrosse',
    'soccer',
    'basketball'
]);

export const zLevel = z.enum([
    'youth',
    'high_school',
    'club',
    'junior',
    'college'
]);

export const zErrorCode = z.enum([
    'validation_failed',
    'unauthenticated',
    'forbidden',
    'not_found',
    'conflict',
    'payload_too_large',
    'unsupported_media_type',
    'rate_limited',
    'internal_error',
    'service_unavailable',
    'challenge_invalid',
    'passkey_invalid',
    'passkey_unknown',
    'coach_account_required',
    'email_taken',
    'passkey_already_registered',
    'passkey_limit_reached',
    'last_passkey',
    'account_coaches_team',
    'account_owns_team',
    'team_membership_required',
    'team_coach_required',
    'team_owner_required',
    'removed_from_team',
    'invite_code_not_found',
    'team_full',
    'ownership_transfer_required',
    'member_not_coach_account',
    'too_many_wrong_codes',
    'item_deleted',
    'upload_not_owned',
    'source_video_forbidden',
    'source_video_not_found',
    'source_video_failed',
    'upload_offset_mismatch',
    'media_not_ready',
    'upload_too_large',
    'upload_too_long',
    'storage_quota_exceeded',
    'server_storage_full',
    'plan_not_linkable',
    'event_series_empty',
    'event_series_too_long'
]);

export const zProblem = z.object({
    status: z.int().gte(-9007199254740991).lte(9007199254740991),
    code: zErrorCode,
    detail: z.string(),
    requestId: z.string(),
    errors: z.array(z.object({
        path: z.string(),
        message: z.string()
    })).optional()
});

export const zPasskeyCreationOptions = z.object({
    challenge: z.string(),
    rp: z.object({
        id: z.string(),
        name: z.string()
    }),
    user: z.object({
        id: z.string(),
        name: z.string(),
        displayName: z.string()
    }),
    pubKeyCredParams: z.array(z.object({
        alg: z.int().gte(-9007199254740991).lte(9007199254740991),
        type: z.literal('public-key')
    })),
    timeout: z.int().gte(-9007199254740991).lte(9007199254740991).optional(),
    excludeCredentials: z.array(z.object({
        id: z.string(),
        type: z.literal('public-key')
    })).optional(),
    authenticatorSelection: z.object({
        residentKey: z.enum([
            'discouraged',
            'preferred',
            'required'
        ]).optional(),
        requireResidentKey: z.boolean().optional(),
        userVerification: z.enum([
            'discouraged',
            'preferred',
            'required'
        ]).optional()
    }).optional(),
    attestation: z.enum([
        'none',
        'indirect',
        'direct',
        'enterprise'
    ]).optional()
});

export const zPasskeyRequestOptions = z.object({
    challenge: z.string(),
    rpId: z.string(),
    timeout: z.int().gte(-9007199254740991).lte(9007199254740991).optional(),
    allowCredentials: z.array(z.object({
        id: z.string(),
        type: z.literal('public-key')
    })).optional(),
    userVerification: z.enum([
        'discouraged',
        'preferred',
        'required'
    ]).optional()
});

export const zRegistrationCredential = z.object({
    id: z.string().regex(/^[\w-]{1,1364}$/),
    rawId: z.string().regex(/^[\w-]{1,1364}$/),
    type: z.literal('public-key'),
    response: z.object({
        clientDataJSON: z.string().min(1).max(32768),
        attestationObject: z.string().min(1).max(32768)
    })
});

export const zAuthenticationCredential = z.object({
    id: z.string().regex(/^[\w-]{1,1364}$/),
    rawId: z.string().regex(/^[\w-]{1,1364}$/),
    type: z.literal('public-key'),
    response: z.object({
        clientDataJSON: z.string().min(1).max(32768),
        authenticatorData: z.string().min(1).max(32768),
        signature: z.string().min(1).max(32768)
    })
});

export const zUserRole = z.enum(['coach', 'player']);

export const zUser = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    email: z.string(),
    displayName: z.string(),
    role: zUserRole,
    createdAt: z.iso.datetime()
});

export const zSession = z.object({
    token: z.string(),
    user: zUser
});

export const zUpdateUserBody = z.object({
    displayName: z.string().min(1).max(40).optional(),
    role: zUserRole.optional()
});

export const zSignInOptions = z.union([
    z.object({
        challengeId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        options: zPasskeyCreationOptions,
        mode: z.literal('register')
    }),
    z.object({
        mode: z.literal('login'),
        challengeId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        options: zPasskeyRequestOptions
    })
]);

export const zPasskey = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    name: z.string().nullable(),
    createdAt: z.iso.datetime(),
    lastUsedAt: z.iso.datetime().nullable()
});

export const zTeamRole = z.enum([
    'owner',
    'staff',
    'player'
]);

export const zTeam = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    name: z.string(),
    sport: zSport,
    level: zLevel,
    timeZone: z.string(),
    requiresApproval: z.boolean(),
    inviteCode: z.string().optional(),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    role: zTeamRole,
    memberCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    createdAt: z.iso.datetime()
});

export const zCreateTeamBody = z.object({
    name: z.string().min(1).max(60),
    sport: zSport,
    level: zLevel,
    timeZone: z.string().max(64).optional()
});

export const zUpdateTeamBody = z.object({
    name: z.string().min(1).max(60).optional(),
    level: zLevel.optional(),
    timeZone: z.string().max(64).optional(),
    requiresApproval: z.boolean().optional()
});

export const zPendingJoin = z.object({
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    teamName: z.string(),
    requestedAt: z.iso.datetime()
});

export const zStaffInvite = z.object({
    code: z.string(),
    expiresAt: z.iso.datetime()
});

export const zMembership = z.object({
    userId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    displayName: z.string(),
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    role: zTeamRole,
    accountRole: zUserRole,
    jerseyNumber: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    joinedAt: z.iso.datetime()
});

export const zUpdateMemberBody = z.object({
    role: z.enum(['staff', 'player']).optional(),
    jerseyNumber: z.int().gte(0).lte(99).nullish()
});

export const zJoinRequest = z.object({
    userId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    displayName: z.string(),
    requestedAt: z.iso.datetime()
});

export const zRemovedMember = z.object({
    userId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    displayName: z.string(),
    removedAt: z.iso.datetime()
});

export const zTeamSummary = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    name: z.string(),
    sport: zSport,
    level: zLevel,
    timeZone: z.string(),
    requiresApproval: z.boolean(),
    inviteCode: z.string().optional(),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    role: zTeamRole,
    memberCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    createdAt: z.iso.datetime()
});

export const zHub = z.object({
    team: zTeam,
    joinRequestCount: z.int().gte(-9007199254740991).lte(9007199254740991)
});

export const zUploadKind = z.enum([
    'video',
    'voiceover',
    'thumbnail'
]);

export const zUploadStatus = z.enum([
    'uploading',
    'processing',
    'ready',
    'failed'
]);

export const zMediaFailureCode = z.enum([
    'unsupported_format',
    'unsupported_codec',
    'missing_track',
    'damaged_file',
    'too_long',
    'source_unavailable',
    'range_out_of_bounds'
]);

export const zUpload = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    status: zUploadStatus,
    storageKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    sizeBytes: z.int().gte(-9007199254740991).lte(9007199254740991),
    durationMs: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    failureCode: zMediaFailureCode.nullable()
});

export const zSourceVideo = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    status: zUploadStatus,
    storageKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    sizeBytes: z.int().gte(-9007199254740991).lte(9007199254740991),
    durationMs: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    failureCode: zMediaFailureCode.nullable(),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    fileName: z.string().nullable(),
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    width: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    height: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    thumbnailUrl: z.string().nullable(),
    createdAt: z.iso.datetime()
});

export const zMediaUrl = z.object({
    url: z.string(),
    expiresAt: z.iso.datetime(),
    contentType: z.string(),
    sizeBytes: z.int().gte(-9007199254740991).lte(9007199254740991)
});

export const zStorageUsage = z.object({
    usedBytes: z.int().gte(-9007199254740991).lte(9007199254740991),
    quotaBytes: z.int().gte(-9007199254740991).lte(9007199254740991)
});
