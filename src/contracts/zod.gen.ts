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
    'account_suspended',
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
    'video_consent_required',
    'clip_not_publishable',
    'item_taken_down',
    'child_not_editable',
    'item_deleted',
    'upload_not_owned',
    'source_video_forbidden',
    'source_video_not_found',
    'source_video_failed',
    'upload_offset_mismatch',
    'media_not_ready',
    'precondition_failed',
    'upload_too_large',
    'upload_too_long',
    'storage_quota_exceeded',
    'range_not_satisfiable',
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
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).optional(),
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

export const zEventTypeInput = z.enum([
    'practice',
    'game',
    'meeting',
    'other'
]);

export const zRsvpStatusInput = z.enum([
    'yes',
    'no',
    'maybe'
]);

export const zCalendarEventInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    seriesId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    title: z.string(),
    type: zEventTypeInput,
    startsAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    endsAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    localStartsAt: z.string(),
    localEndsAt: z.string(),
    timeZone: z.string(),
    location: z.string().nullable(),
    notes: z.string().nullable(),
    planId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    planTitle: z.string().nullable(),
    isCancelled: z.boolean(),
    rsvpStatus: zRsvpStatusInput.nullable(),
    rsvpCounts: z.object({
        yes: z.int().gte(-9007199254740991).lte(9007199254740991),
        no: z.int().gte(-9007199254740991).lte(9007199254740991),
        maybe: z.int().gte(-9007199254740991).lte(9007199254740991),
        unanswered: z.int().gte(-9007199254740991).lte(9007199254740991)
    })
});

export const zEventBodyInput = z.object({
    title: z.string().min(1).max(120),
    type: zEventTypeInput,
    startsAt: z.string(),
    endsAt: z.string(),
    location: z.string().max(200).nullish(),
    notes: z.string().max(4000).nullish(),
    planId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish(),
    isCancelled: z.boolean().optional()
});

export const zRecurrenceInput = z.object({
    weekdays: z.array(z.int().gte(1).lte(7)).min(1).max(7),
    until: z.iso.date().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$/)
});

export const zCreateEventBodyInput = z.object({
    title: z.string().min(1).max(120),
    type: zEventTypeInput,
    startsAt: z.string(),
    endsAt: z.string(),
    location: z.string().max(200).nullish(),
    notes: z.string().max(4000).nullish(),
    planId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish(),
    isCancelled: z.boolean().optional(),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).optional(),
    recurrence: zRecurrenceInput.optional()
});

export const zRsvpInput = z.object({
    userId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    displayName: z.string(),
    role: zTeamRoleInput,
    jerseyNumber: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    status: zRsvpStatusInput.nullable()
});

export const zPointInput = z.object({
    x: z.number().gte(0).lte(1),
    y: z.number().gte(0).lte(1)
});

export const zShapeTypeInput = z.enum([
    'player',
    'ball',
    'cone',
    'net',
    'arrow',
    'pen',
    'text',
    'zone',
    'circle',
    'spotlight'
]);

export const zShapeStyleInput = z.enum([
    'home',
    'away',
    'goalie',
    'coach',
    'run',
    'pass',
    'shot',
    'carry',
    'backward',
    'stop',
    'screen',
    'default'
]);

/**
 * Coordinates are fractions of the surface, with x along its length, or of the displayed video picture.
 */
export const zShapeInput = z.object({
    id: z.string().min(1).max(64),
    type: zShapeTypeInput,
    x: z.number().gte(0).lte(1),
    y: z.number().gte(0).lte(1),
    points: z.array(zPointInput).max(500).optional(),
    style: zShapeStyleInput,
    label: z.string().max(120).optional(),
    rotation: z.number().gte(-360).lte(360).optional()
});

export const zFrameInput = z.object({
    shapes: z.array(zShapeInput).max(200)
});

export const zItemTypeInput = z.enum([
    'drawing',
    'plan',
    'clip',
    'playlist'
]);

export const zDrawingKindInput = z.enum(['drill', 'system']);

export const zSurfaceInput = z.enum(['full', 'half']);

/**
 * Lacrosse markings. Absent means mens.
 */
export const zFieldVariantInput = z.enum(['mens', 'womens']);

export const zPlanBlockInput = z.object({
    id: z.string().min(1).max(64),
    name: z.string().max(120),
    minutes: z.int().gte(1).lte(120),
    drawingId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish(),
    clipId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish(),
    notes: z.string().max(4000).optional().default(''),
    leaderName: z.string().max(40).nullish(),
    playerCount: z.int().gte(1).lte(200).nullish()
});

/**
 * A freeze-frame with its drawing.
 */
export const zAnnotationInput = z.object({
    atMs: z.int().gte(0).lte(90000),
    holdMs: z.int().gte(0).lte(15000),
    shapes: z.array(zShapeInput).max(200)
});

export const zNotificationSettingsInput = z.object({
    isMuted: z.boolean()
});

/**
 * What a notification is about. FCM allows only strings
 */
export const zPushDataInput = z.union([
    z.object({
        subject: z.literal('message'),
        teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)
    }),
    z.object({
        subject: z.literal('event'),
        teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        eventId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).optional()
    }),
    z.object({
        subject: z.literal('item'),
        teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        itemId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        itemType: zItemTypeInput
    }),
    z.object({
        subject: z.enum(['join', 'join_request']),
        teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)
    })
]);

export const zItemRefInput = z.object({
    itemType: zItemTypeInput,
    itemId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)
});

export const zMessageInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    clientId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    sequenceNumber: z.int().gte(0).lte(2147483647),
    kind: z.enum(['text', 'notice']),
    authorId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    authorName: z.string(),
    body: z.string(),
    itemRef: zItemRefInput.nullable(),
    sentAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$/),
    isDeleted: z.boolean(),
    isReported: z.boolean()
});

/**
 * Messages are oldest first in either direction
 */
export const zMessagePageInput = z.object({
    data: z.array(zMessageInput),
    nextCursor: z.string().nullable(),
    deletedIds: z.array(z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)),
    reportedIds: z.array(z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)),
    latestSequenceNumber: z.int().gte(0).lte(2147483647),
    latestDeletionNumber: z.int().gte(0).lte(2147483647),
    readSequenceNumber: z.int().gte(0).lte(2147483647)
});

export const zMessageSendFrameInput = z.object({
    type: z.literal('message:send'),
    clientId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    body: z.string().max(4000).optional().default(''),
    itemRef: zItemRefInput.nullish()
});

export const zMessageAckFrameInput = z.object({
    type: z.literal('message:ack'),
    clientId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    sequenceNumber: z.int().gte(0).lte(2147483647),
    sentAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$/)
});

export const zMessageErrorFrameInput = z.object({
    type: z.literal('message:error'),
    clientId: z.string().nullable(),
    code: z.enum([
        'validation_failed',
        'message_too_long',
        'team_membership_required'
    ]),
    detail: z.string()
});

export const zMessageNewFrameInput = z.object({
    type: z.literal('message:new'),
    message: zMessageInput
});

export const zMessageDeletedFrameInput = z.object({
    type: z.literal('message:deleted'),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    deletionNumber: z.int().gte(0).lte(2147483647)
});

export const zTeamChangedFrameInput = z.object({
    type: z.literal('team:changed')
});

export const zRsvpsChangedFrameInput = z.object({
    type: z.literal('rsvps:changed'),
    eventId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    rsvpCounts: z.object({
        yes: z.int().gte(-9007199254740991).lte(9007199254740991),
        no: z.int().gte(-9007199254740991).lte(9007199254740991),
        maybe: z.int().gte(-9007199254740991).lte(9007199254740991),
        unanswered: z.int().gte(-9007199254740991).lte(9007199254740991)
    })
});

export const zReportsChangedFrameInput = z.object({
    type: z.literal('reports:changed')
});

export const zHeartbeatFrameInput = z.object({
    type: z.literal('heartbeat'),
    sequenceNumber: z.int().gte(0).lte(2147483647),
    deletionNumber: z.int().gte(0).lte(2147483647)
});

export const zServerFrameInput = z.union([
    zMessageAckFrameInput,
    zMessageErrorFrameInput,
    zMessageNewFrameInput,
    zMessageDeletedFrameInput,
    zTeamChangedFrameInput,
    zRsvpsChangedFrameInput,
    zReportsChangedFrameInput,
    zHeartbeatFrameInput
]);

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
    'range_out_of_bounds',
    'quota_reached'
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

export const zDrawingBodyInput = z.object({
    itemType: z.literal('drawing'),
    kind: zDrawingKindInput,
    surface: zSurfaceInput,
    fieldVariant: zFieldVariantInput.optional(),
    frames: z.array(zFrameInput).min(1).max(30),
    title: z.string().min(1).max(120),
    sport: zSportInput,
    description: z.string().max(4000).optional().default(''),
    tags: z.array(z.string().min(1).max(30)).max(20).optional().default([]),
    baseUpdatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/).nullish()
});

export const zPlanBodyInput = z.object({
    itemType: z.literal('plan'),
    date: z.iso.date().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$/).nullish().default(null),
    targetMinutes: z.int().gte(1).lte(4800),
    blocks: z.array(zPlanBlockInput).min(1).max(40),
    title: z.string().min(1).max(120),
    sport: zSportInput,
    description: z.string().max(4000).optional().default(''),
    tags: z.array(z.string().min(1).max(30)).max(20).optional().default([]),
    baseUpdatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/).nullish()
});

export const zClipBodyInput = z.object({
    itemType: z.literal('clip'),
    startMs: z.int().gte(0).lte(2147483647),
    endMs: z.int().gte(0).lte(2147483647),
    annotations: z.array(zAnnotationInput).max(20).optional().default([]),
    voiceoverMs: z.int().gte(1).lte(2147483647).nullish().default(null),
    title: z.string().min(1).max(120),
    sport: zSportInput,
    description: z.string().max(4000).optional().default(''),
    tags: z.array(z.string().min(1).max(30)).max(20).optional().default([]),
    baseUpdatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/).nullish(),
    sourceVideoId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish().default(null),
    voiceoverKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish().default(null),
    thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish().default(null)
});

export const zPlaylistBodyInput = z.object({
    itemType: z.literal('playlist'),
    clipIds: z.array(z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)).max(100),
    title: z.string().min(1).max(120),
    sport: zSportInput,
    description: z.string().max(4000).optional().default(''),
    tags: z.array(z.string().min(1).max(30)).max(20).optional().default([]),
    baseUpdatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/).nullish()
});

export const zItemBodyInput = z.union([
    zDrawingBodyInput,
    zPlanBodyInput,
    zClipBodyInput,
    zPlaylistBodyInput
]);

export const zVideoStatusInput = z.enum([
    'processing',
    'ready',
    'failed'
]);

export const zClipSummaryInput = z.object({
    itemType: z.literal('clip'),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSportInput,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    canEdit: z.boolean(),
    durationMs: z.int().gte(-9007199254740991).lte(9007199254740991),
    freezeFrameCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    hasVoiceover: z.boolean(),
    videoStatus: zVideoStatusInput,
    thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    thumbnailUrl: z.string().nullable()
});

export const zPlaylistSummaryInput = z.object({
    itemType: z.literal('playlist'),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSportInput,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    canEdit: z.boolean(),
    clipCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    watchedCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    durationMs: z.int().gte(-9007199254740991).lte(9007199254740991),
    thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    thumbnailUrl: z.string().nullable()
});

export const zRevisionInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    title: z.string(),
    editorId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    editorName: z.string().nullable(),
    editedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    overwrittenById: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    overwrittenByName: z.string().nullable(),
    overwrittenAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/)
});

/**
 * The author of the item that this one was copied from.
 */
export const zCreditInput = z.object({
    authorName: z.string().nullable()
});

export const zChildStatusInput = z.enum([
    'readable',
    'removed',
    'coaches_only',
    'not_shared'
]);

export const zItemChildInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    status: zChildStatusInput
});

/**
 * The file of videoKey. Its size is known once it is ready.
 */
export const zClipVideoInput = z.object({
    width: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    height: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    sizeBytes: z.int().gte(-9007199254740991).lte(9007199254740991),
    failureCode: zMediaFailureCodeInput.nullable()
});

export const zClipInput = z.object({
    itemType: z.literal('clip'),
    startMs: z.int().gte(0).lte(2147483647),
    endMs: z.int().gte(0).lte(2147483647),
    annotations: z.array(zAnnotationInput).max(20).optional().default([]),
    voiceoverMs: z.int().gte(1).lte(2147483647).nullish().default(null),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSportInput,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    canEdit: z.boolean(),
    description: z.string(),
    createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    credit: zCreditInput.nullable(),
    overwrittenEdit: zRevisionInput.optional(),
    sourceVideoId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish().default(null),
    voiceoverKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish().default(null),
    thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish().default(null),
    videoKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    videoStatus: zVideoStatusInput,
    video: zClipVideoInput,
    thumbnailUrl: z.string().nullable()
});

export const zPlaylistInput = z.object({
    itemType: z.literal('playlist'),
    clipIds: z.array(z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)).max(100),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSportInput,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    canEdit: z.boolean(),
    description: z.string(),
    createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    credit: zCreditInput.nullable(),
    overwrittenEdit: zRevisionInput.optional(),
    clips: z.array(zClipInput),
    children: z.array(zItemChildInput)
});

export const zTagCountInput = z.object({
    tag: z.string(),
    itemCount: z.int().gte(-9007199254740991).lte(9007199254740991)
});

export const zLibraryCountsInput = z.object({
    drills: z.int().gte(-9007199254740991).lte(9007199254740991),
    systems: z.int().gte(-9007199254740991).lte(9007199254740991),
    plans: z.int().gte(-9007199254740991).lte(9007199254740991),
    clips: z.int().gte(-9007199254740991).lte(9007199254740991),
    playlists: z.int().gte(-9007199254740991).lte(9007199254740991)
});

export const zSourceClipInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    title: z.string(),
    startMs: z.int().gte(-9007199254740991).lte(9007199254740991),
    endMs: z.int().gte(-9007199254740991).lte(9007199254740991),
    voiceoverKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    thumbnailUrl: z.string().nullable()
});

export const zPublicationInput = z.object({
    level: zLevelInput,
    saveCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    publishedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    isStarter: z.boolean(),
    savedItemId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable()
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
    createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    nextEvent: zCalendarEventInput.nullable(),
    unreadCount: z.int().gte(-9007199254740991).lte(999)
});

export const zReportReasonInput = z.enum([
    'child_safety',
    'harassment',
    'inappropriate',
    'privacy',
    'copyright',
    'spam',
    'other'
]);

export const zReportBodyInput = z.object({
    targetType: z.enum(['item', 'message']),
    targetId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    reason: zReportReasonInput,
    details: z.string().max(1000).optional().default('')
});

export const zReportInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    reason: zReportReasonInput,
    createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/)
});

export const zBlockedUserInput = z.object({
    userId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    displayName: z.string(),
    blockedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/)
});

export const zPlaylistViewInput = z.object({
    playlistId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    userId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    clipId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    watchedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/)
});

export const zPlayerProgressInput = z.object({
    userId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    displayName: z.string(),
    jerseyNumber: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    watchedIndexes: z.array(z.int().gte(-9007199254740991).lte(9007199254740991))
});

export const zTeamProgressInput = z.object({
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    teamName: z.string(),
    clipIds: z.array(z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)),
    players: z.array(zPlayerProgressInput)
});

export const zPlaylistProgressInput = z.object({
    teams: z.array(zTeamProgressInput)
});

export const zPolicyIdInput = z.enum([
    'community-rules',
    'privacy',
    'delete-account'
]);

/**
 * Plain text. Its web page is /policies/{id}.
 */
export const zPolicyInput = z.object({
    id: zPolicyIdInput,
    title: z.string(),
    introduction: z.string(),
    sections: z.array(z.object({
        heading: z.string(),
        paragraphs: z.array(z.string())
    }))
});

export const zPoliciesInput = z.object({
    supportEmail: z.string().nullable(),
    policies: z.array(zPolicyInput)
});

export const zAudienceInput = z.enum([
    'staff',
    'team',
    'public'
]);

export const zShareBodyInput = z.union([
    z.object({
        itemType: zItemTypeInput,
        itemId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        audience: z.enum(['staff', 'team']),
        teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)
    }),
    z.object({
        itemType: zItemTypeInput,
        itemId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        audience: z.literal('public'),
        level: zLevelInput,
        hasVideoConsent: z.boolean().optional()
    })
]);

export const zShareInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    itemType: zItemTypeInput,
    itemId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    audience: zAudienceInput,
    level: zLevelInput.nullable(),
    createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/)
});

export const zChildVisibilityInput = z.enum([
    'visible',
    'coaches_only',
    'needs_own_share',
    'not_publishable'
]);

/**
 * What a share of the parent with audience team or public shows of this child.
 */
export const zSharedChildInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    itemType: zItemTypeInput,
    title: z.string().nullable(),
    visibility: zChildVisibilityInput
});

/**
 * A shared plan or playlist from which the item inherits access.
 */
export const zSharingParentInput = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    itemType: zItemTypeInput,
    title: z.string(),
    audience: zAudienceInput
});

export const zTeamSharingInput = z.object({
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    teamName: z.string(),
    sport: zSportInput,
    level: zLevelInput,
    coachCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    playerCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    share: zShareInput.nullable(),
    children: z.array(zSharedChildInput),
    parents: z.array(zSharingParentInput)
});

export const zPublicSharingInput = z.object({
    refusal: z.enum(['clip_not_publishable', 'item_taken_down']).nullable(),
    needsVideoConsent: z.boolean(),
    share: zShareInput.nullable(),
    children: z.array(zSharedChildInput),
    parents: z.array(zSharingParentInput)
});

export const zItemSharingInput = z.object({
    teams: z.array(zTeamSharingInput),
    discover: zPublicSharingInput.nullable()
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
    'account_suspended',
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
    'video_consent_required',
    'clip_not_publishable',
    'item_taken_down',
    'child_not_editable',
    'item_deleted',
    'upload_not_owned',
    'source_video_forbidden',
    'source_video_not_found',
    'source_video_failed',
    'upload_offset_mismatch',
    'media_not_ready',
    'precondition_failed',
    'upload_too_large',
    'upload_too_long',
    'storage_quota_exceeded',
    'range_not_satisfiable',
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
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).optional(),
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

export const zEventType = z.enum([
    'practice',
    'game',
    'meeting',
    'other'
]);

export const zRsvpStatus = z.enum([
    'yes',
    'no',
    'maybe'
]);

export const zCalendarEvent = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    seriesId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    title: z.string(),
    type: zEventType,
    startsAt: z.iso.datetime(),
    endsAt: z.iso.datetime(),
    localStartsAt: z.string(),
    localEndsAt: z.string(),
    timeZone: z.string(),
    location: z.string().nullable(),
    notes: z.string().nullable(),
    planId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    planTitle: z.string().nullable(),
    isCancelled: z.boolean(),
    rsvpStatus: zRsvpStatus.nullable(),
    rsvpCounts: z.object({
        yes: z.int().gte(-9007199254740991).lte(9007199254740991),
        no: z.int().gte(-9007199254740991).lte(9007199254740991),
        maybe: z.int().gte(-9007199254740991).lte(9007199254740991),
        unanswered: z.int().gte(-9007199254740991).lte(9007199254740991)
    })
});

export const zEventBody = z.object({
    title: z.string().min(1).max(120),
    type: zEventType,
    startsAt: z.string(),
    endsAt: z.string(),
    location: z.string().max(200).nullish(),
    notes: z.string().max(4000).nullish(),
    planId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish(),
    isCancelled: z.boolean().optional()
});

export const zRecurrence = z.object({
    weekdays: z.array(z.int().gte(1).lte(7)).min(1).max(7),
    until: z.iso.date().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$/)
});

export const zCreateEventBody = z.object({
    title: z.string().min(1).max(120),
    type: zEventType,
    startsAt: z.string(),
    endsAt: z.string(),
    location: z.string().max(200).nullish(),
    notes: z.string().max(4000).nullish(),
    planId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish(),
    isCancelled: z.boolean().optional(),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).optional(),
    recurrence: zRecurrence.optional()
});

export const zRsvp = z.object({
    userId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    displayName: z.string(),
    role: zTeamRole,
    jerseyNumber: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    status: zRsvpStatus.nullable()
});

export const zPoint = z.object({
    x: z.number().gte(0).lte(1),
    y: z.number().gte(0).lte(1)
});

export const zShapeType = z.enum([
    'player',
    'ball',
    'cone',
    'net',
    'arrow',
    'pen',
    'text',
    'zone',
    'circle',
    'spotlight'
]);

export const zShapeStyle = z.enum([
    'home',
    'away',
    'goalie',
    'coach',
    'run',
    'pass',
    'shot',
    'carry',
    'backward',
    'stop',
    'screen',
    'default'
]);

/**
 * Coordinates are fractions of the surface, with x along its length, or of the displayed video picture.
 */
export const zShape = z.object({
    id: z.string().min(1).max(64),
    type: zShapeType,
    x: z.number().gte(0).lte(1),
    y: z.number().gte(0).lte(1),
    points: z.array(zPoint).max(500).optional(),
    style: zShapeStyle,
    label: z.string().max(120).optional(),
    rotation: z.number().gte(-360).lte(360).optional()
});

export const zFrame = z.object({
    shapes: z.array(zShape).max(200)
});

export const zDrawingSummaryInput = z.object({
    itemType: z.literal('drawing'),
    kind: zDrawingKindInput,
    surface: zSurfaceInput,
    fieldVariant: zFieldVariantInput.optional(),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSportInput,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    canEdit: z.boolean(),
    firstFrame: zFrame,
    frameCount: z.int().gte(-9007199254740991).lte(9007199254740991)
});

export const zPlanSummaryInput = z.object({
    itemType: z.literal('plan'),
    date: z.iso.date().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$/).nullish().default(null),
    targetMinutes: z.int().gte(1).lte(4800),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSportInput,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    canEdit: z.boolean(),
    totalMinutes: z.int().gte(-9007199254740991).lte(9007199254740991),
    blockMinutes: z.array(z.int().gte(-9007199254740991).lte(9007199254740991)),
    drawings: z.array(zDrawingSummaryInput)
});

export const zItemSummaryInput = z.union([
    zDrawingSummaryInput,
    zPlanSummaryInput,
    zClipSummaryInput,
    zPlaylistSummaryInput
]);

export const zDrawingInput = z.object({
    itemType: z.literal('drawing'),
    kind: zDrawingKindInput,
    surface: zSurfaceInput,
    fieldVariant: zFieldVariantInput.optional(),
    frames: z.array(zFrame),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSportInput,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    canEdit: z.boolean(),
    description: z.string(),
    createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    credit: zCreditInput.nullable(),
    overwrittenEdit: zRevisionInput.optional()
});

export const zPlanInput = z.object({
    itemType: z.literal('plan'),
    date: z.iso.date().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$/).nullish().default(null),
    targetMinutes: z.int().gte(1).lte(4800),
    blocks: z.array(zPlanBlockInput).min(1).max(40),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSportInput,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    canEdit: z.boolean(),
    description: z.string(),
    createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
    credit: zCreditInput.nullable(),
    overwrittenEdit: zRevisionInput.optional(),
    drawings: z.array(zDrawingInput),
    clips: z.array(zClipInput),
    children: z.array(zItemChildInput)
});

export const zItemInput = z.union([
    zDrawingInput,
    zPlanInput,
    zClipInput,
    zPlaylistInput
]);

export const zItemPageInput = z.object({
    data: z.array(zItemSummaryInput),
    nextCursor: z.string().nullable()
});

export const zDiscoverSummaryInput = z.union([
    z.object({
        itemType: z.literal('drawing'),
        kind: zDrawingKindInput,
        surface: zSurfaceInput,
        fieldVariant: zFieldVariantInput.optional(),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSportInput,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
        canEdit: z.boolean(),
        firstFrame: zFrame,
        frameCount: z.int().gte(-9007199254740991).lte(9007199254740991),
        publication: zPublicationInput
    }),
    z.object({
        itemType: z.literal('plan'),
        date: z.iso.date().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$/).nullish().default(null),
        targetMinutes: z.int().gte(1).lte(4800),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSportInput,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
        canEdit: z.boolean(),
        totalMinutes: z.int().gte(-9007199254740991).lte(9007199254740991),
        blockMinutes: z.array(z.int().gte(-9007199254740991).lte(9007199254740991)),
        drawings: z.array(zDrawingSummaryInput),
        publication: zPublicationInput
    }),
    z.object({
        itemType: z.literal('clip'),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSportInput,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
        canEdit: z.boolean(),
        durationMs: z.int().gte(-9007199254740991).lte(9007199254740991),
        freezeFrameCount: z.int().gte(-9007199254740991).lte(9007199254740991),
        hasVoiceover: z.boolean(),
        videoStatus: zVideoStatusInput,
        thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
        thumbnailUrl: z.string().nullable(),
        publication: zPublicationInput
    }),
    z.object({
        itemType: z.literal('playlist'),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSportInput,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
        canEdit: z.boolean(),
        clipCount: z.int().gte(-9007199254740991).lte(9007199254740991),
        watchedCount: z.int().gte(-9007199254740991).lte(9007199254740991),
        durationMs: z.int().gte(-9007199254740991).lte(9007199254740991),
        thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
        thumbnailUrl: z.string().nullable(),
        publication: zPublicationInput
    })
]);

export const zDiscoverPageInput = z.object({
    data: z.array(zDiscoverSummaryInput),
    nextCursor: z.string().nullable()
});

export const zDiscoverItemInput = z.union([
    z.object({
        itemType: z.literal('drawing'),
        kind: zDrawingKindInput,
        surface: zSurfaceInput,
        fieldVariant: zFieldVariantInput.optional(),
        frames: z.array(zFrame),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSportInput,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
        canEdit: z.boolean(),
        description: z.string(),
        createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
        credit: zCreditInput.nullable(),
        overwrittenEdit: zRevisionInput.optional(),
        publication: zPublicationInput
    }),
    z.object({
        itemType: z.literal('plan'),
        date: z.iso.date().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$/).nullish().default(null),
        targetMinutes: z.int().gte(1).lte(4800),
        blocks: z.array(zPlanBlockInput).min(1).max(40),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSportInput,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
        canEdit: z.boolean(),
        description: z.string(),
        createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
        credit: zCreditInput.nullable(),
        overwrittenEdit: zRevisionInput.optional(),
        drawings: z.array(zDrawingInput),
        clips: z.array(zClipInput),
        children: z.array(zItemChildInput),
        publication: zPublicationInput
    }),
    z.object({
        itemType: z.literal('clip'),
        startMs: z.int().gte(0).lte(2147483647),
        endMs: z.int().gte(0).lte(2147483647),
        annotations: z.array(zAnnotationInput).max(20).optional().default([]),
        voiceoverMs: z.int().gte(1).lte(2147483647).nullish().default(null),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSportInput,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
        canEdit: z.boolean(),
        description: z.string(),
        createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
        credit: zCreditInput.nullable(),
        overwrittenEdit: zRevisionInput.optional(),
        sourceVideoId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish().default(null),
        voiceoverKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish().default(null),
        thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish().default(null),
        videoKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
        videoStatus: zVideoStatusInput,
        video: zClipVideoInput,
        thumbnailUrl: z.string().nullable(),
        publication: zPublicationInput
    }),
    z.object({
        itemType: z.literal('playlist'),
        clipIds: z.array(z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)).max(100),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSportInput,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
        canEdit: z.boolean(),
        description: z.string(),
        createdAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/),
        credit: zCreditInput.nullable(),
        overwrittenEdit: zRevisionInput.optional(),
        clips: z.array(zClipInput),
        children: z.array(zItemChildInput),
        publication: zPublicationInput
    })
]);

export const zHubInput = z.object({
    team: zTeamInput,
    unreadCount: z.int().gte(-9007199254740991).lte(999),
    joinRequestCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    upcomingEvents: z.array(zCalendarEventInput),
    nextEventPlan: zItemSummaryInput.nullable(),
    recentItems: z.array(zItemSummaryInput)
});

export const zItemType = z.enum([
    'drawing',
    'plan',
    'clip',
    'playlist'
]);

export const zDrawingKind = z.enum(['drill', 'system']);

export const zSurface = z.enum(['full', 'half']);

/**
 * Lacrosse markings. Absent means mens.
 */
export const zFieldVariant = z.enum(['mens', 'womens']);

export const zPlanBlock = z.object({
    id: z.string().min(1).max(64),
    name: z.string().max(120),
    minutes: z.int().gte(1).lte(120),
    drawingId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish(),
    clipId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullish(),
    notes: z.string().max(4000).default(''),
    leaderName: z.string().max(40).nullish(),
    playerCount: z.int().gte(1).lte(200).nullish()
});

/**
 * A freeze-frame with its drawing.
 */
export const zAnnotation = z.object({
    atMs: z.int().gte(0).lte(90000),
    holdMs: z.int().gte(0).lte(15000),
    shapes: z.array(zShape).max(200)
});

export const zNotificationSettings = z.object({
    isMuted: z.boolean()
});

/**
 * What a notification is about. FCM allows only strings
 */
export const zPushData = z.union([
    z.object({
        subject: z.literal('message'),
        teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)
    }),
    z.object({
        subject: z.literal('event'),
        teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        eventId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).optional()
    }),
    z.object({
        subject: z.literal('item'),
        teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        itemId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        itemType: zItemType
    }),
    z.object({
        subject: z.enum(['join', 'join_request']),
        teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)
    })
]);

export const zItemRef = z.object({
    itemType: zItemType,
    itemId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)
});

export const zMessage = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    clientId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    sequenceNumber: z.int().gte(0).lte(2147483647),
    kind: z.enum(['text', 'notice']),
    authorId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    authorName: z.string(),
    body: z.string(),
    itemRef: zItemRef.nullable(),
    sentAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$/),
    isDeleted: z.boolean(),
    isReported: z.boolean()
});

/**
 * Messages are oldest first in either direction
 */
export const zMessagePage = z.object({
    data: z.array(zMessage),
    nextCursor: z.string().nullable(),
    deletedIds: z.array(z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)),
    reportedIds: z.array(z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)),
    latestSequenceNumber: z.int().gte(0).lte(2147483647),
    latestDeletionNumber: z.int().gte(0).lte(2147483647),
    readSequenceNumber: z.int().gte(0).lte(2147483647)
});

export const zMessageSendFrame = z.object({
    type: z.literal('message:send'),
    clientId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    body: z.string().max(4000).default(''),
    itemRef: zItemRef.nullish()
});

export const zMessageAckFrame = z.object({
    type: z.literal('message:ack'),
    clientId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    sequenceNumber: z.int().gte(0).lte(2147483647),
    sentAt: z.iso.datetime().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$/)
});

export const zMessageErrorFrame = z.object({
    type: z.literal('message:error'),
    clientId: z.string().nullable(),
    code: z.enum([
        'validation_failed',
        'message_too_long',
        'team_membership_required'
    ]),
    detail: z.string()
});

export const zMessageNewFrame = z.object({
    type: z.literal('message:new'),
    message: zMessage
});

export const zMessageDeletedFrame = z.object({
    type: z.literal('message:deleted'),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    deletionNumber: z.int().gte(0).lte(2147483647)
});

export const zTeamChangedFrame = z.object({
    type: z.literal('team:changed')
});

export const zRsvpsChangedFrame = z.object({
    type: z.literal('rsvps:changed'),
    eventId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    rsvpCounts: z.object({
        yes: z.int().gte(-9007199254740991).lte(9007199254740991),
        no: z.int().gte(-9007199254740991).lte(9007199254740991),
        maybe: z.int().gte(-9007199254740991).lte(9007199254740991),
        unanswered: z.int().gte(-9007199254740991).lte(9007199254740991)
    })
});

export const zReportsChangedFrame = z.object({
    type: z.literal('reports:changed')
});

export const zHeartbeatFrame = z.object({
    type: z.literal('heartbeat'),
    sequenceNumber: z.int().gte(0).lte(2147483647),
    deletionNumber: z.int().gte(0).lte(2147483647)
});

export const zServerFrame = z.union([
    zMessageAckFrame,
    zMessageErrorFrame,
    zMessageNewFrame,
    zMessageDeletedFrame,
    zTeamChangedFrame,
    zRsvpsChangedFrame,
    zReportsChangedFrame,
    zHeartbeatFrame
]);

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
    'range_out_of_bounds',
    'quota_reached'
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

export const zDrawingBody = z.object({
    itemType: z.literal('drawing'),
    kind: zDrawingKind,
    surface: zSurface,
    fieldVariant: zFieldVariant.optional(),
    frames: z.array(zFrame).min(1).max(30),
    title: z.string().min(1).max(120),
    sport: zSport,
    description: z.string().max(4000).default(''),
    tags: z.array(z.string().min(1).max(30)).max(20).default([]),
    baseUpdatedAt: z.iso.datetime().nullish()
});

export const zPlanBody = z.object({
    itemType: z.literal('plan'),
    date: z.iso.date().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$/).nullable().default(null),
    targetMinutes: z.int().gte(1).lte(4800),
    blocks: z.array(zPlanBlock).min(1).max(40),
    title: z.string().min(1).max(120),
    sport: zSport,
    description: z.string().max(4000).default(''),
    tags: z.array(z.string().min(1).max(30)).max(20).default([]),
    baseUpdatedAt: z.iso.datetime().nullish()
});

export const zClipBody = z.object({
    itemType: z.literal('clip'),
    startMs: z.int().gte(0).lte(2147483647),
    endMs: z.int().gte(0).lte(2147483647),
    annotations: z.array(zAnnotation).max(20).default([]),
    voiceoverMs: z.int().gte(1).lte(2147483647).nullable().default(null),
    title: z.string().min(1).max(120),
    sport: zSport,
    description: z.string().max(4000).default(''),
    tags: z.array(z.string().min(1).max(30)).max(20).default([]),
    baseUpdatedAt: z.iso.datetime().nullish(),
    sourceVideoId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable().default(null),
    voiceoverKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable().default(null),
    thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable().default(null)
});

export const zPlaylistBody = z.object({
    itemType: z.literal('playlist'),
    clipIds: z.array(z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)).max(100),
    title: z.string().min(1).max(120),
    sport: zSport,
    description: z.string().max(4000).default(''),
    tags: z.array(z.string().min(1).max(30)).max(20).default([]),
    baseUpdatedAt: z.iso.datetime().nullish()
});

export const zItemBody = z.union([
    zDrawingBody,
    zPlanBody,
    zClipBody,
    zPlaylistBody
]);

export const zVideoStatus = z.enum([
    'processing',
    'ready',
    'failed'
]);

export const zDrawingSummary = z.object({
    itemType: z.literal('drawing'),
    kind: zDrawingKind,
    surface: zSurface,
    fieldVariant: zFieldVariant.optional(),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSport,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime(),
    canEdit: z.boolean(),
    firstFrame: zFrame,
    frameCount: z.int().gte(-9007199254740991).lte(9007199254740991)
});

export const zPlanSummary = z.object({
    itemType: z.literal('plan'),
    date: z.iso.date().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$/).nullable().default(null),
    targetMinutes: z.int().gte(1).lte(4800),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSport,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime(),
    canEdit: z.boolean(),
    totalMinutes: z.int().gte(-9007199254740991).lte(9007199254740991),
    blockMinutes: z.array(z.int().gte(-9007199254740991).lte(9007199254740991)),
    drawings: z.array(zDrawingSummary)
});

export const zClipSummary = z.object({
    itemType: z.literal('clip'),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSport,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime(),
    canEdit: z.boolean(),
    durationMs: z.int().gte(-9007199254740991).lte(9007199254740991),
    freezeFrameCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    hasVoiceover: z.boolean(),
    videoStatus: zVideoStatus,
    thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    thumbnailUrl: z.string().nullable()
});

export const zPlaylistSummary = z.object({
    itemType: z.literal('playlist'),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSport,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime(),
    canEdit: z.boolean(),
    clipCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    watchedCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    durationMs: z.int().gte(-9007199254740991).lte(9007199254740991),
    thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    thumbnailUrl: z.string().nullable()
});

export const zItemSummary = z.union([
    zDrawingSummary,
    zPlanSummary,
    zClipSummary,
    zPlaylistSummary
]);

export const zRevision = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    title: z.string(),
    editorId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    editorName: z.string().nullable(),
    editedAt: z.iso.datetime(),
    overwrittenById: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    overwrittenByName: z.string().nullable(),
    overwrittenAt: z.iso.datetime()
});

/**
 * The author of the item that this one was copied from.
 */
export const zCredit = z.object({
    authorName: z.string().nullable()
});

export const zChildStatus = z.enum([
    'readable',
    'removed',
    'coaches_only',
    'not_shared'
]);

export const zItemChild = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    status: zChildStatus
});

export const zDrawing = z.object({
    itemType: z.literal('drawing'),
    kind: zDrawingKind,
    surface: zSurface,
    fieldVariant: zFieldVariant.optional(),
    frames: z.array(zFrame),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSport,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime(),
    canEdit: z.boolean(),
    description: z.string(),
    createdAt: z.iso.datetime(),
    credit: zCredit.nullable(),
    overwrittenEdit: zRevision.optional()
});

/**
 * The file of videoKey. Its size is known once it is ready.
 */
export const zClipVideo = z.object({
    width: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    height: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    sizeBytes: z.int().gte(-9007199254740991).lte(9007199254740991),
    failureCode: zMediaFailureCode.nullable()
});

export const zClip = z.object({
    itemType: z.literal('clip'),
    startMs: z.int().gte(0).lte(2147483647),
    endMs: z.int().gte(0).lte(2147483647),
    annotations: z.array(zAnnotation).max(20).default([]),
    voiceoverMs: z.int().gte(1).lte(2147483647).nullable().default(null),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSport,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime(),
    canEdit: z.boolean(),
    description: z.string(),
    createdAt: z.iso.datetime(),
    credit: zCredit.nullable(),
    overwrittenEdit: zRevision.optional(),
    sourceVideoId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable().default(null),
    voiceoverKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable().default(null),
    thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable().default(null),
    videoKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    videoStatus: zVideoStatus,
    video: zClipVideo,
    thumbnailUrl: z.string().nullable()
});

export const zPlan = z.object({
    itemType: z.literal('plan'),
    date: z.iso.date().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$/).nullable().default(null),
    targetMinutes: z.int().gte(1).lte(4800),
    blocks: z.array(zPlanBlock).min(1).max(40),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSport,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime(),
    canEdit: z.boolean(),
    description: z.string(),
    createdAt: z.iso.datetime(),
    credit: zCredit.nullable(),
    overwrittenEdit: zRevision.optional(),
    drawings: z.array(zDrawing),
    clips: z.array(zClip),
    children: z.array(zItemChild)
});

export const zPlaylist = z.object({
    itemType: z.literal('playlist'),
    clipIds: z.array(z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)).max(100),
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    ownerName: z.string(),
    title: z.string(),
    sport: zSport,
    tags: z.array(z.string()),
    updatedAt: z.iso.datetime(),
    canEdit: z.boolean(),
    description: z.string(),
    createdAt: z.iso.datetime(),
    credit: zCredit.nullable(),
    overwrittenEdit: zRevision.optional(),
    clips: z.array(zClip),
    children: z.array(zItemChild)
});

export const zItem = z.union([
    zDrawing,
    zPlan,
    zClip,
    zPlaylist
]);

export const zItemPage = z.object({
    data: z.array(zItemSummary),
    nextCursor: z.string().nullable()
});

export const zTagCount = z.object({
    tag: z.string(),
    itemCount: z.int().gte(-9007199254740991).lte(9007199254740991)
});

export const zLibraryCounts = z.object({
    drills: z.int().gte(-9007199254740991).lte(9007199254740991),
    systems: z.int().gte(-9007199254740991).lte(9007199254740991),
    plans: z.int().gte(-9007199254740991).lte(9007199254740991),
    clips: z.int().gte(-9007199254740991).lte(9007199254740991),
    playlists: z.int().gte(-9007199254740991).lte(9007199254740991)
});

export const zSourceClip = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    title: z.string(),
    startMs: z.int().gte(-9007199254740991).lte(9007199254740991),
    endMs: z.int().gte(-9007199254740991).lte(9007199254740991),
    voiceoverKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    thumbnailUrl: z.string().nullable()
});

export const zPublication = z.object({
    level: zLevel,
    saveCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    publishedAt: z.iso.datetime(),
    isStarter: z.boolean(),
    savedItemId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable()
});

export const zDiscoverSummary = z.union([
    z.object({
        itemType: z.literal('drawing'),
        kind: zDrawingKind,
        surface: zSurface,
        fieldVariant: zFieldVariant.optional(),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSport,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime(),
        canEdit: z.boolean(),
        firstFrame: zFrame,
        frameCount: z.int().gte(-9007199254740991).lte(9007199254740991),
        publication: zPublication
    }),
    z.object({
        itemType: z.literal('plan'),
        date: z.iso.date().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$/).nullable().default(null),
        targetMinutes: z.int().gte(1).lte(4800),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSport,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime(),
        canEdit: z.boolean(),
        totalMinutes: z.int().gte(-9007199254740991).lte(9007199254740991),
        blockMinutes: z.array(z.int().gte(-9007199254740991).lte(9007199254740991)),
        drawings: z.array(zDrawingSummary),
        publication: zPublication
    }),
    z.object({
        itemType: z.literal('clip'),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSport,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime(),
        canEdit: z.boolean(),
        durationMs: z.int().gte(-9007199254740991).lte(9007199254740991),
        freezeFrameCount: z.int().gte(-9007199254740991).lte(9007199254740991),
        hasVoiceover: z.boolean(),
        videoStatus: zVideoStatus,
        thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
        thumbnailUrl: z.string().nullable(),
        publication: zPublication
    }),
    z.object({
        itemType: z.literal('playlist'),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSport,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime(),
        canEdit: z.boolean(),
        clipCount: z.int().gte(-9007199254740991).lte(9007199254740991),
        watchedCount: z.int().gte(-9007199254740991).lte(9007199254740991),
        durationMs: z.int().gte(-9007199254740991).lte(9007199254740991),
        thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
        thumbnailUrl: z.string().nullable(),
        publication: zPublication
    })
]);

export const zDiscoverPage = z.object({
    data: z.array(zDiscoverSummary),
    nextCursor: z.string().nullable()
});

export const zDiscoverItem = z.union([
    z.object({
        itemType: z.literal('drawing'),
        kind: zDrawingKind,
        surface: zSurface,
        fieldVariant: zFieldVariant.optional(),
        frames: z.array(zFrame),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSport,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime(),
        canEdit: z.boolean(),
        description: z.string(),
        createdAt: z.iso.datetime(),
        credit: zCredit.nullable(),
        overwrittenEdit: zRevision.optional(),
        publication: zPublication
    }),
    z.object({
        itemType: z.literal('plan'),
        date: z.iso.date().regex(/^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$/).nullable().default(null),
        targetMinutes: z.int().gte(1).lte(4800),
        blocks: z.array(zPlanBlock).min(1).max(40),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSport,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime(),
        canEdit: z.boolean(),
        description: z.string(),
        createdAt: z.iso.datetime(),
        credit: zCredit.nullable(),
        overwrittenEdit: zRevision.optional(),
        drawings: z.array(zDrawing),
        clips: z.array(zClip),
        children: z.array(zItemChild),
        publication: zPublication
    }),
    z.object({
        itemType: z.literal('clip'),
        startMs: z.int().gte(0).lte(2147483647),
        endMs: z.int().gte(0).lte(2147483647),
        annotations: z.array(zAnnotation).max(20).default([]),
        voiceoverMs: z.int().gte(1).lte(2147483647).nullable().default(null),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSport,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime(),
        canEdit: z.boolean(),
        description: z.string(),
        createdAt: z.iso.datetime(),
        credit: zCredit.nullable(),
        overwrittenEdit: zRevision.optional(),
        sourceVideoId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable().default(null),
        voiceoverKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable().default(null),
        thumbnailKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable().default(null),
        videoKey: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
        videoStatus: zVideoStatus,
        video: zClipVideo,
        thumbnailUrl: z.string().nullable(),
        publication: zPublication
    }),
    z.object({
        itemType: z.literal('playlist'),
        clipIds: z.array(z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)).max(100),
        id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        ownerName: z.string(),
        title: z.string(),
        sport: zSport,
        tags: z.array(z.string()),
        updatedAt: z.iso.datetime(),
        canEdit: z.boolean(),
        description: z.string(),
        createdAt: z.iso.datetime(),
        credit: zCredit.nullable(),
        overwrittenEdit: zRevision.optional(),
        clips: z.array(zClip),
        children: z.array(zItemChild),
        publication: zPublication
    })
]);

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
    createdAt: z.iso.datetime(),
    nextEvent: zCalendarEvent.nullable(),
    unreadCount: z.int().gte(-9007199254740991).lte(999)
});

export const zHub = z.object({
    team: zTeam,
    unreadCount: z.int().gte(-9007199254740991).lte(999),
    joinRequestCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    upcomingEvents: z.array(zCalendarEvent),
    nextEventPlan: zItemSummary.nullable(),
    recentItems: z.array(zItemSummary)
});

export const zReportReason = z.enum([
    'child_safety',
    'harassment',
    'inappropriate',
    'privacy',
    'copyright',
    'spam',
    'other'
]);

export const zReportBody = z.object({
    targetType: z.enum(['item', 'message']),
    targetId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    reason: zReportReason,
    details: z.string().max(1000).default('')
});

export const zReport = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    reason: zReportReason,
    createdAt: z.iso.datetime()
});

export const zBlockedUser = z.object({
    userId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    displayName: z.string(),
    blockedAt: z.iso.datetime()
});

export const zPlaylistView = z.object({
    playlistId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    userId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    clipId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    watchedAt: z.iso.datetime()
});

export const zPlayerProgress = z.object({
    userId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    displayName: z.string(),
    jerseyNumber: z.int().gte(-9007199254740991).lte(9007199254740991).nullable(),
    watchedIndexes: z.array(z.int().gte(-9007199254740991).lte(9007199254740991))
});

export const zTeamProgress = z.object({
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    teamName: z.string(),
    clipIds: z.array(z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)),
    players: z.array(zPlayerProgress)
});

export const zPlaylistProgress = z.object({
    teams: z.array(zTeamProgress)
});

export const zPolicyId = z.enum([
    'community-rules',
    'privacy',
    'delete-account'
]);

/**
 * Plain text. Its web page is /policies/{id}.
 */
export const zPolicy = z.object({
    id: zPolicyId,
    title: z.string(),
    introduction: z.string(),
    sections: z.array(z.object({
        heading: z.string(),
        paragraphs: z.array(z.string())
    }))
});

export const zPolicies = z.object({
    supportEmail: z.string().nullable(),
    policies: z.array(zPolicy)
});

export const zAudience = z.enum([
    'staff',
    'team',
    'public'
]);

export const zShareBody = z.union([
    z.object({
        itemType: zItemType,
        itemId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        audience: z.enum(['staff', 'team']),
        teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/)
    }),
    z.object({
        itemType: zItemType,
        itemId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
        audience: z.literal('public'),
        level: zLevel,
        hasVideoConsent: z.boolean().optional()
    })
]);

export const zShare = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    itemType: zItemType,
    itemId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/).nullable(),
    audience: zAudience,
    level: zLevel.nullable(),
    createdAt: z.iso.datetime()
});

export const zChildVisibility = z.enum([
    'visible',
    'coaches_only',
    'needs_own_share',
    'not_publishable'
]);

/**
 * What a share of the parent with audience team or public shows of this child.
 */
export const zSharedChild = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    itemType: zItemType,
    title: z.string().nullable(),
    visibility: zChildVisibility
});

/**
 * A shared plan or playlist from which the item inherits access.
 */
export const zSharingParent = z.object({
    id: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    itemType: zItemType,
    title: z.string(),
    audience: zAudience
});

export const zTeamSharing = z.object({
    teamId: z.uuid().regex(/^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$/),
    teamName: z.string(),
    sport: zSport,
    level: zLevel,
    coachCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    playerCount: z.int().gte(-9007199254740991).lte(9007199254740991),
    share: zShare.nullable(),
    children: z.array(zSharedChild),
    parents: z.array(zSharingParent)
});

export const zPublicSharing = z.object({
    refusal: z.enum(['clip_not_publishable', 'item_taken_down']).nullable(),
    needsVideoConsent: z.boolean(),
    share: zShare.nullable(),
    children: z.array(zSharedChild),
    parents: z.array(zSharingParent)
});

export const zItemSharing = z.object({
    teams: z.array(zTeamSharing),
    discover: zPublicSharing.nullable()
});
