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
    "/uploads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createUpload"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getUpload"];
        /** @description The Upload-Offset header of a 204 or 409 response is where the next chunk starts. */
        put: operations["appendUploadChunk"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/videos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The caller's videos and those open to a team that they coach, newest first. */
        get: operations["listSourceVideos"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/videos/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSourceVideo"];
        put?: never;
        post?: never;
        delete: operations["deleteSourceVideo"];
        options?: never;
        head?: never;
        patch: operations["updateSourceVideo"];
        trace?: never;
    };
    "/me/storage": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getStorageUsage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getMediaUrl"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{key}/content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The target of a signed URL. Responds with the file, or with 206 and a Range of it. */
        get: operations["getMediaContent"];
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
        ErrorCodeInput: "validation_failed" | "unauthenticated" | "forbidden" | "not_found" | "conflict" | "payload_too_large" | "unsupported_media_type" | "rate_limited" | "internal_error" | "service_unavailable" | "challenge_invalid" | "passkey_invalid" | "passkey_unknown" | "coach_account_required" | "email_taken" | "passkey_already_registered" | "passkey_limit_reached" | "last_passkey" | "account_coaches_team" | "account_owns_team" | "team_membership_required" | "team_coach_required" | "team_owner_required" | "removed_from_team" | "invite_code_not_found" | "team_full" | "ownership_transfer_required" | "member_not_coach_account" | "too_many_wrong_codes" | "item_deleted" | "upload_not_owned" | "source_video_forbidden" | "source_video_not_found" | "source_video_failed" | "upload_offset_mismatch" | "media_not_ready" | "upload_too_large" | "upload_too_long" | "storage_quota_exceeded" | "server_storage_full" | "plan_not_linkable" | "event_series_empty" | "event_series_too_long";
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
        UploadKindInput: "video" | "voiceover" | "thumbnail";
        /** @enum {string} */
        UploadStatusInput: "uploading" | "processing" | "ready" | "failed";
        /** @enum {string} */
        MediaFailureCodeInput: "unsupported_format" | "unsupported_codec" | "missing_track" | "damaged_file" | "too_long" | "source_unavailable" | "range_out_of_bounds";
        UploadInput: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["UploadStatusInput"];
            /** Format: uuid */
            storageKey: string;
            sizeBytes: number;
            durationMs: number | null;
            failureCode: components["schemas"]["MediaFailureCodeInput"] | null;
        };
        SourceVideoInput: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["UploadStatusInput"];
            /** Format: uuid */
            storageKey: string;
            sizeBytes: number;
            durationMs: number | null;
            failureCode: components["schemas"]["MediaFailureCodeInput"] | null;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            fileName: string | null;
            teamId: string | null;
            width: number | null;
            height: number | null;
            thumbnailKey: string | null;
            thumbnailUrl: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        MediaUrlInput: {
            /** @description Relative to the API's address. Serves Range requests. */
            url: string;
            /** Format: date-time */
            expiresAt: string;
            contentType: string;
            sizeBytes: number;
        };
        StorageUsageInput: {
            usedBytes: number;
            quotaBytes: number;
        };
        /** @enum {string} */
        Sport: "hockey" | "lacrosse" | "soccer" | "basketball";
        /** @enum {string} */
        Level: "youth" | "high_school" | "club" | "junior" | "college";
        /** @enum {string} */
        ErrorCode: "validation_failed" | "unauthenticated" | "forbidden" | "not_found" | "conflict" | "payload_too_large" | "unsupported_media_type" | "rate_limited" | "internal_error" | "service_unavailable" | "challenge_invalid" | "passkey_invalid" | "passkey_unknown" | "coach_account_required" | "email_taken" | "passkey_already_registered" | "passkey_limit_reached" | "last_passkey" | "account_coaches_team" | "account_owns_team" | "team_membership_required" | "team_coach_required" | "team_owner_required" | "removed_from_team" | "invite_code_not_found" | "team_full" | "ownership_transfer_required" | "member_not_coach_account" | "too_many_wrong_codes" | "item_deleted" | "upload_not_owned" | "source_video_forbidden" | "source_video_not_found" | "source_video_failed" | "upload_offset_mismatch" | "media_not_ready" | "upload_too_large" | "upload_too_long" | "storage_quota_exceeded" | "server_storage_full" | "plan_not_linkable" | "event_series_empty" | "event_series_too_long";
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
        /** @enum {string} */
        UploadKind: "video" | "voiceover" | "thumbnail";
        /** @enum {string} */
        UploadStatus: "uploading" | "processing" | "ready" | "failed";
        /** @enum {string} */
        MediaFailureCode: "unsupported_format" | "unsupported_codec" | "missing_track" | "damaged_file" | "too_long" | "source_unavailable" | "range_out_of_bounds";
        Upload: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["UploadStatus"];
            /** Format: uuid */
            storageKey: string;
            sizeBytes: number;
            durationMs: number | null;
            failureCode: components["schemas"]["MediaFailureCode"] | null;
        };
        SourceVideo: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["UploadStatus"];
            /** Format: uuid */
            storageKey: string;
            sizeBytes: number;
            durationMs: number | null;
            failureCode: components["schemas"]["MediaFailureCode"] | null;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            fileName: string | null;
            teamId: string | null;
            width: number | null;
            height: number | null;
            thumbnailKey: string | null;
            thumbnailUrl: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        MediaUrl: {
            /** @description Relative to the API's address. Serves Range requests. */
            url: string;
            /** Format: date-time */
            expiresAt: string;
            contentType: string;
            sizeBytes: number;
        };
        StorageUsage: {
            usedBytes: number;
            quotaBytes: number;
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
export type UploadKindInput = components['schemas']['UploadKindInput'];
export type UploadStatusInput = components['schemas']['UploadStatusInput'];
export type MediaFailureCodeInput = components['schemas']['MediaFailureCodeInput'];
export type UploadInput = components['schemas']['UploadInput'];
export type SourceVideoInput = components['schemas']['SourceVideoInput'];
export type MediaUrlInput = components['schemas']['MediaUrlInput'];
export type StorageUsageInput = components['schemas']['StorageUsageInput'];
export type Sport = components['schemas']['Sport'];
export type Level = components['schemas']['Level'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type Problem = components['schemas']['Problem'];
export type UploadKind = components['schemas']['UploadKind'];
export type UploadStatus = components['schemas']['UploadStatus'];
export type MediaFailureCode = components['schemas']['MediaFailureCode'];
export type Upload = components['schemas']['Upload'];
export type SourceVideo = components['schemas']['SourceVideo'];
export type MediaUrl = components['schemas']['MediaUrl'];
export type StorageUsage = components['schemas']['StorageUsage'];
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
    createUpload: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * Format: uuid
                     * @description Makes the request idempotent, and becomes the storage key.
                     */
                    id?: string;
                    kind: components["schemas"]["UploadKindInput"];
                    sizeBytes: number;
                    durationMs?: number | null;
                    fileName?: string | null;
                    /** @description Opens a video to this team's coaches. */
                    teamId?: string | null;
                    /** @description A thumbnail upload that shows this video. */
                    thumbnailKey?: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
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
    getUpload: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
                    "application/json": components["schemas"]["Upload"];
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
    appendUploadChunk: {
        parameters: {
            query?: never;
            header: {
                "content-range": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listSourceVideos: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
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
                        data: components["schemas"]["SourceVideo"][];
                        nextCursor: string | null;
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
    getSourceVideo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
                    "application/json": components["schemas"]["SourceVideo"];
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
    deleteSourceVideo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    updateSourceVideo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    fileName?: string;
                    /** @description Null makes the video private again. */
                    teamId?: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SourceVideo"];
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
    getStorageUsage: {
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
                    "application/json": components["schemas"]["StorageUsage"];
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
    getMediaUrl: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
            };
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
                    "application/json": components["schemas"]["MediaUrl"];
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
    getMediaContent: {
        parameters: {
            query: {
                expires: number;
                signature: string;
            };
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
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
