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
