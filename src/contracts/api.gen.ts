// Generated from server/openapi.json by `npm run generate`. Do not edit.

export interface paths {
    "/health/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getLiveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @enum {string} */
        SportInput: "hockey" | "lacrosse" | "soccer" | "basketball";
        /** @enum {string} */
        LevelInput: "youth" | "high_school" | "club" | "junior" | "college";
        /** @enum {string} */
        ErrorCodeInput: "validation_failed" | "unauthenticated" | "forbidden" | "not_found" | "conflict" | "payload_too_large" | "unsupported_media_type" | "rate_limited" | "internal_error" | "service_unavailable" | "challenge_invalid" | "passkey_invalid" | "passkey_unknown" | "coach_account_required" | "email_taken" | "passkey_already_registered" | "passkey_limit_reached" | "last_passkey" | "account_coaches_team" | "account_owns_team" | "team_membership_required" | "team_coach_required" | "team_owner_required" | "removed_from_team" | "invite_code_not_found" | "team_full" | "ownership_transfer_required" | "member_not_coach_account" | "too_many_wrong_codes" | "item_deleted" | "plan_not_linkable" | "event_series_empty" | "event_series_too_long";
        ProblemInput: {
            status: number;
            code: components["schemas"]["ErrorCodeInput"];
            detail: string;
            requestId: string;
            errors?: {
                path: string;
                message: string;
            }[];
        };
        /** @enum {string} */
        Sport: "hockey" | "lacrosse" | "soccer" | "basketball";
        /** @enum {string} */
        Level: "youth" | "high_school" | "club" | "junior" | "college";
        /** @enum {string} */
        ErrorCode: "validation_failed" | "unauthenticated" | "forbidden" | "not_found" | "conflict" | "payload_too_large" | "unsupported_media_type" | "rate_limited" | "internal_error" | "service_unavailable" | "challenge_invalid" | "passkey_invalid" | "passkey_unknown" | "coach_account_required" | "email_taken" | "passkey_already_registered" | "passkey_limit_reached" | "last_passkey" | "account_coaches_team" | "account_owns_team" | "team_membership_required" | "team_coach_required" | "team_owner_required" | "removed_from_team" | "invite_code_not_found" | "team_full" | "ownership_transfer_required" | "member_not_coach_account" | "too_many_wrong_codes" | "item_deleted" | "plan_not_linkable" | "event_series_empty" | "event_series_too_long";
        Problem: {
            status: number;
            code: components["schemas"]["ErrorCode"];
            detail: string;
            requestId: string;
            errors?: {
                path: string;
                message: string;
            }[];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type SportInput = components['schemas']['SportInput'];
export type LevelInput = components['schemas']['LevelInput'];
export type ErrorCodeInput = components['schemas']['ErrorCodeInput'];
export type ProblemInput = components['schemas']['ProblemInput'];
export type Sport = components['schemas']['Sport'];
export type Level = components['schemas']['Level'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type Problem = components['schemas']['Problem'];
export type $defs = Record<string, never>;
export interface operations {
    getLiveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
}
