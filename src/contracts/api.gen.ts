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
    "/auth/passkey/options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createSignInOptions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["registerUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["logInUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getCurrentUser"];
        put?: never;
        post?: never;
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch: operations["updateCurrentUser"];
        trace?: never;
    };
    "/me/passkeys": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPasskeys"];
        put?: never;
        post: operations["addPasskey"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/passkeys/options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createAddPasskeyOptions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/passkeys/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["removePasskey"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTeams"];
        put?: never;
        post: operations["createTeam"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getTeam"];
        put?: never;
        post?: never;
        delete: operations["deleteTeam"];
        options?: never;
        head?: never;
        patch: operations["updateTeam"];
        trace?: never;
    };
    "/teams/{id}/invite-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["replaceInviteCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/staff-invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listStaffInvites"];
        put?: never;
        post: operations["createStaffInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/staff-invites/{code}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["revokeStaffInvite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["joinTeam"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/join-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPendingJoins"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/join-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listJoinRequests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/join-requests/{userId}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["approveJoinRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/join-requests/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteJoinRequest"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        patch: operations["updateMember"];
        trace?: never;
    };
    "/teams/{id}/transfer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["transferTeam"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/removed-members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listRemovedMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/removed-members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["allowRemovedMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/hub": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getHub"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/read-cursor": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["updateReadCursor"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteMessage"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["registerPushToken"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/notification-settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getNotificationSettings"];
        put: operations["updateNotificationSettings"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listEvents"];
        put?: never;
        post: operations["createEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getEvent"];
        put: operations["updateEvent"];
        post?: never;
        delete: operations["deleteEvent"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/planned-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPlannedEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/plan": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["linkPlan"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/rsvp": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["setRsvp"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/rsvps": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listRsvps"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/calendar-feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createCalendarFeed"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar-feeds/{token}/events.ics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getCalendarFeed"];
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
        /** @description The Upload-Offset header is the number of bytes stored. */
        head: operations["getUploadOffset-head"];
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
    "/playlists/{id}/views/{clipId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["markClipWatched"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/playlists/{id}/views": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The caller's own marks, or for a coach of teamId those of its members. */
        get: operations["listPlaylistViews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/playlists/{id}/progress": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Every player and their marks, for a coach who may edit the playlist. */
        get: operations["getPlaylistProgress"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getItem"];
        put: operations["saveItem"];
        post?: never;
        delete: operations["deleteItem"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}/duplicate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["duplicateItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}/revisions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listRevisions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}/revisions/{revisionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getRevisionBody"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}/revisions/{revisionId}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreRevision"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listItems"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getLibraryCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/tags": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTags"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/videos/{id}/clips": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSourceClips"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{id}/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTeamItems"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}/sharing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getItemSharing"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shares": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["saveShare"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shares/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteShare"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/discover": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPublishedItems"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/discover/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPublishedItem"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/discover/{id}/save": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["savePublishedItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["withdrawReport"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listBlockedUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["blockUser"];
        post?: never;
        delete: operations["unblockUser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPolicies"];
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
        ErrorCodeInput: "validation_failed" | "unauthenticated" | "forbidden" | "not_found" | "conflict" | "payload_too_large" | "unsupported_media_type" | "rate_limited" | "internal_error" | "service_unavailable" | "challenge_invalid" | "passkey_invalid" | "passkey_unknown" | "coach_account_required" | "account_suspended" | "email_taken" | "passkey_already_registered" | "passkey_limit_reached" | "last_passkey" | "account_coaches_team" | "account_owns_team" | "team_membership_required" | "team_coach_required" | "team_owner_required" | "removed_from_team" | "invite_code_not_found" | "team_full" | "ownership_transfer_required" | "member_not_coach_account" | "too_many_wrong_codes" | "video_consent_required" | "clip_not_publishable" | "item_taken_down" | "child_not_editable" | "item_deleted" | "upload_not_owned" | "source_video_forbidden" | "source_video_not_found" | "source_video_failed" | "upload_offset_mismatch" | "media_not_ready" | "precondition_failed" | "upload_too_large" | "upload_too_long" | "storage_quota_exceeded" | "range_not_satisfiable" | "server_storage_full" | "plan_not_linkable" | "event_series_empty" | "event_series_too_long";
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
        PasskeyCreationOptionsInput: {
            challenge: string;
            rp: {
                id: string;
                name: string;
            };
            user: {
                id: string;
                name: string;
                displayName: string;
            };
            pubKeyCredParams: {
                alg: number;
                /** @constant */
                type: "public-key";
            }[];
            timeout?: number;
            excludeCredentials?: {
                id: string;
                /** @constant */
                type: "public-key";
            }[];
            authenticatorSelection?: {
                /** @enum {string} */
                residentKey?: "discouraged" | "preferred" | "required";
                requireResidentKey?: boolean;
                /** @enum {string} */
                userVerification?: "discouraged" | "preferred" | "required";
            };
            /** @enum {string} */
            attestation?: "none" | "indirect" | "direct" | "enterprise";
        };
        PasskeyRequestOptionsInput: {
            challenge: string;
            rpId: string;
            timeout?: number;
            allowCredentials?: {
                id: string;
                /** @constant */
                type: "public-key";
            }[];
            /** @enum {string} */
            userVerification?: "discouraged" | "preferred" | "required";
        };
        RegistrationCredentialInput: {
            id: string;
            rawId: string;
            /** @constant */
            type: "public-key";
            response: {
                clientDataJSON: string;
                attestationObject: string;
            };
        };
        AuthenticationCredentialInput: {
            id: string;
            rawId: string;
            /** @constant */
            type: "public-key";
            response: {
                clientDataJSON: string;
                authenticatorData: string;
                signature: string;
            };
        };
        /** @enum {string} */
        UserRoleInput: "coach" | "player";
        UserInput: {
            /** Format: uuid */
            id: string;
            email: string;
            displayName: string;
            role: components["schemas"]["UserRoleInput"];
            /** Format: date-time */
            createdAt: string;
        };
        SessionInput: {
            token: string;
            user: components["schemas"]["UserInput"];
        };
        UpdateUserBodyInput: {
            displayName?: string;
            role?: components["schemas"]["UserRoleInput"];
        };
        SignInOptionsInput: {
            /** Format: uuid */
            challengeId: string;
            options: components["schemas"]["PasskeyCreationOptionsInput"];
            /** @constant */
            mode: "register";
        } | {
            /** @constant */
            mode: "login";
            /** Format: uuid */
            challengeId: string;
            options: components["schemas"]["PasskeyRequestOptionsInput"];
        };
        PasskeyInput: {
            /** Format: uuid */
            id: string;
            name: string | null;
            /** Format: date-time */
            createdAt: string;
            lastUsedAt: string | null;
        };
        /** @enum {string} */
        TeamRoleInput: "owner" | "staff" | "player";
        TeamInput: {
            /** Format: uuid */
            id: string;
            name: string;
            sport: components["schemas"]["SportInput"];
            level: components["schemas"]["LevelInput"];
            timeZone: string;
            requiresApproval: boolean;
            /** @description Only for owner and staff */
            inviteCode?: string;
            /** Format: uuid */
            ownerId: string;
            role: components["schemas"]["TeamRoleInput"];
            memberCount: number;
            /** Format: date-time */
            createdAt: string;
        };
        CreateTeamBodyInput: {
            /**
             * Format: uuid
             * @description Repeating the request with this id creates no second team
             */
            id?: string;
            name: string;
            sport: components["schemas"]["SportInput"];
            level: components["schemas"]["LevelInput"];
            timeZone?: string;
        };
        UpdateTeamBodyInput: {
            name?: string;
            level?: components["schemas"]["LevelInput"];
            timeZone?: string;
            requiresApproval?: boolean;
        };
        PendingJoinInput: {
            /** Format: uuid */
            teamId: string;
            teamName: string;
            /** Format: date-time */
            requestedAt: string;
        };
        StaffInviteInput: {
            code: string;
            /** Format: date-time */
            expiresAt: string;
        };
        MembershipInput: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            /** Format: uuid */
            teamId: string;
            role: components["schemas"]["TeamRoleInput"];
            accountRole: components["schemas"]["UserRoleInput"];
            jerseyNumber: number | null;
            /** Format: date-time */
            joinedAt: string;
        };
        UpdateMemberBodyInput: {
            /** @enum {string} */
            role?: "staff" | "player";
            jerseyNumber?: number | null;
        };
        JoinRequestInput: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            /** Format: date-time */
            requestedAt: string;
        };
        RemovedMemberInput: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            /** Format: date-time */
            removedAt: string;
        };
        /** @enum {string} */
        EventTypeInput: "practice" | "game" | "meeting" | "other";
        /** @enum {string} */
        RsvpStatusInput: "yes" | "no" | "maybe";
        CalendarEventInput: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            teamId: string;
            seriesId: string | null;
            title: string;
            type: components["schemas"]["EventTypeInput"];
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            /** @description YYYY-MM-DDTHH:mm in the team's time zone */
            localStartsAt: string;
            /** @description YYYY-MM-DDTHH:mm in the team's time zone */
            localEndsAt: string;
            timeZone: string;
            location: string | null;
            notes: string | null;
            planId: string | null;
            /** @description Null unless the caller may read the linked plan */
            planTitle: string | null;
            isCancelled: boolean;
            /** @description The caller's answer */
            rsvpStatus: components["schemas"]["RsvpStatusInput"] | null;
            /** @description Of the team's players */
            rsvpCounts: {
                yes: number;
                no: number;
                maybe: number;
                unanswered: number;
            };
        };
        EventBodyInput: {
            title: string;
            type: components["schemas"]["EventTypeInput"];
            /** @description ISO 8601. Without Z or an offset, it is a wall-clock time in the team's time zone. */
            startsAt: string;
            /** @description ISO 8601. Without Z or an offset, it is a wall-clock time in the team's time zone. */
            endsAt: string;
            location?: string | null;
            notes?: string | null;
            planId?: string | null;
            isCancelled?: boolean;
        };
        RecurrenceInput: {
            /** @description ISO weekdays; Monday is 1 */
            weekdays: number[];
            /**
             * Format: date
             * @description The last day on which an event may start
             */
            until: string;
        };
        CreateEventBodyInput: {
            title: string;
            type: components["schemas"]["EventTypeInput"];
            /** @description ISO 8601. Without Z or an offset, it is a wall-clock time in the team's time zone. */
            startsAt: string;
            /** @description ISO 8601. Without Z or an offset, it is a wall-clock time in the team's time zone. */
            endsAt: string;
            location?: string | null;
            notes?: string | null;
            planId?: string | null;
            isCancelled?: boolean;
            /**
             * Format: uuid
             * @description Repeating the request with this id updates the events that it created
             */
            id?: string;
            recurrence?: components["schemas"]["RecurrenceInput"];
        };
        RsvpInput: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            role: components["schemas"]["TeamRoleInput"];
            jerseyNumber: number | null;
            status: components["schemas"]["RsvpStatusInput"] | null;
        };
        PointInput: {
            x: number;
            y: number;
        };
        /** @enum {string} */
        ShapeTypeInput: "player" | "ball" | "cone" | "net" | "arrow" | "pen" | "text" | "zone" | "circle" | "spotlight";
        /** @enum {string} */
        ShapeStyleInput: "home" | "away" | "goalie" | "coach" | "run" | "pass" | "shot" | "carry" | "backward" | "stop" | "screen" | "default";
        /** @description Coordinates are fractions of the surface, with x along its length, or of the displayed video picture. */
        ShapeInput: {
            /** @description Stable across frames. */
            id: string;
            type: components["schemas"]["ShapeTypeInput"];
            x: number;
            y: number;
            points?: components["schemas"]["PointInput"][];
            style: components["schemas"]["ShapeStyleInput"];
            label?: string;
            /** @description Degrees, clockwise. */
            rotation?: number;
        };
        FrameInput: {
            shapes: components["schemas"]["ShapeInput"][];
        };
        /** @enum {string} */
        ItemTypeInput: "drawing" | "plan" | "clip" | "playlist";
        /** @enum {string} */
        DrawingKindInput: "drill" | "system";
        /** @enum {string} */
        SurfaceInput: "full" | "half";
        /**
         * @description Lacrosse markings. Absent means mens.
         * @enum {string}
         */
        FieldVariantInput: "mens" | "womens";
        PlanBlockInput: {
            id: string;
            name: string;
            minutes: number;
            drawingId?: string | null;
            clipId?: string | null;
            /** @default  */
            notes?: string;
            leaderName?: string | null;
            playerCount?: number | null;
        };
        /** @description A freeze-frame with its drawing. */
        AnnotationInput: {
            /** @description Offset from the start of the clip. */
            atMs: number;
            holdMs: number;
            shapes: components["schemas"]["ShapeInput"][];
        };
        NotificationSettingsInput: {
            isMuted: boolean;
        };
        /** @description What a notification is about. FCM allows only strings */
        PushDataInput: {
            /** @constant */
            subject: "message";
            /** Format: uuid */
            teamId: string;
        } | {
            /** @constant */
            subject: "event";
            /** Format: uuid */
            teamId: string;
            /** Format: uuid */
            eventId?: string;
        } | {
            /** @constant */
            subject: "item";
            /** Format: uuid */
            teamId: string;
            /** Format: uuid */
            itemId: string;
            itemType: components["schemas"]["ItemTypeInput"];
        } | {
            /** @enum {string} */
            subject: "join" | "join_request";
            /** Format: uuid */
            teamId: string;
        };
        ItemRefInput: {
            itemType: components["schemas"]["ItemTypeInput"];
            /** Format: uuid */
            itemId: string;
        };
        MessageInput: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            teamId: string;
            /** Format: uuid */
            clientId: string;
            sequenceNumber: number;
            /**
             * @description The server writes a notice about an event
             * @enum {string}
             */
            kind: "text" | "notice";
            /** @description Null once the account is deleted */
            authorId: string | null;
            authorName: string;
            body: string;
            itemRef: components["schemas"]["ItemRefInput"] | null;
            /** Format: date-time */
            sentAt: string;
            isDeleted: boolean;
            /** @description True only for the team's coaches */
            isReported: boolean;
        };
        /** @description Messages are oldest first in either direction */
        MessagePageInput: {
            data: components["schemas"]["MessageInput"][];
            nextCursor: string | null;
            /** @description With `after`: the messages up to it that were deleted after `afterDeletion` */
            deletedIds: string[];
            /** @description With `after`, for a coach: all of the team's messages that have an open report */
            reportedIds: string[];
            latestSequenceNumber: number;
            latestDeletionNumber: number;
            readSequenceNumber: number;
        };
        MessageSendFrameInput: {
            /** @constant */
            type: "message:send";
            /** Format: uuid */
            clientId: string;
            /** @default  */
            body?: string;
            itemRef?: components["schemas"]["ItemRefInput"] | null;
        };
        MessageAckFrameInput: {
            /** @constant */
            type: "message:ack";
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            id: string;
            sequenceNumber: number;
            /** Format: date-time */
            sentAt: string;
        };
        MessageErrorFrameInput: {
            /** @constant */
            type: "message:error";
            /** @description Null when the frame had none */
            clientId: string | null;
            /** @enum {string} */
            code: "validation_failed" | "message_too_long" | "team_membership_required";
            detail: string;
        };
        MessageNewFrameInput: {
            /** @constant */
            type: "message:new";
            message: components["schemas"]["MessageInput"];
        };
        MessageDeletedFrameInput: {
            /** @constant */
            type: "message:deleted";
            /** Format: uuid */
            id: string;
            deletionNumber: number;
        };
        TeamChangedFrameInput: {
            /** @constant */
            type: "team:changed";
        };
        RsvpsChangedFrameInput: {
            /** @constant */
            type: "rsvps:changed";
            /** Format: uuid */
            eventId: string;
            /** @description Of the team's players */
            rsvpCounts: {
                yes: number;
                no: number;
                maybe: number;
                unanswered: number;
            };
        };
        ReportsChangedFrameInput: {
            /** @constant */
            type: "reports:changed";
        };
        HeartbeatFrameInput: {
            /** @constant */
            type: "heartbeat";
            sequenceNumber: number;
            deletionNumber: number;
        };
        ServerFrameInput: components["schemas"]["MessageAckFrameInput"] | components["schemas"]["MessageErrorFrameInput"] | components["schemas"]["MessageNewFrameInput"] | components["schemas"]["MessageDeletedFrameInput"] | components["schemas"]["TeamChangedFrameInput"] | components["schemas"]["RsvpsChangedFrameInput"] | components["schemas"]["ReportsChangedFrameInput"] | components["schemas"]["HeartbeatFrameInput"];
        /** @enum {string} */
        UploadKindInput: "video" | "voiceover" | "thumbnail";
        /** @enum {string} */
        UploadStatusInput: "uploading" | "processing" | "ready" | "failed";
        /** @enum {string} */
        MediaFailureCodeInput: "unsupported_format" | "unsupported_codec" | "missing_track" | "damaged_file" | "too_long" | "source_unavailable" | "range_out_of_bounds" | "quota_reached";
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
        DrawingBodyInput: {
            /** @constant */
            itemType: "drawing";
            kind: components["schemas"]["DrawingKindInput"];
            surface: components["schemas"]["SurfaceInput"];
            fieldVariant?: components["schemas"]["FieldVariantInput"];
            frames: components["schemas"]["FrameInput"][];
            title: string;
            sport: components["schemas"]["SportInput"];
            /** @default  */
            description?: string;
            /** @default [] */
            tags?: string[];
            /** @description The updatedAt of the version that this edit started from. */
            baseUpdatedAt?: string | null;
        };
        PlanBodyInput: {
            /** @constant */
            itemType: "plan";
            /** @default null */
            date?: string | null;
            targetMinutes: number;
            blocks: components["schemas"]["PlanBlockInput"][];
            title: string;
            sport: components["schemas"]["SportInput"];
            /** @default  */
            description?: string;
            /** @default [] */
            tags?: string[];
            /** @description The updatedAt of the version that this edit started from. */
            baseUpdatedAt?: string | null;
        };
        ClipBodyInput: {
            /** @constant */
            itemType: "clip";
            /** @description Offset in the source video. */
            startMs: number;
            /** @description Offset in the source video. */
            endMs: number;
            /** @default [] */
            annotations?: components["schemas"]["AnnotationInput"][];
            /** @default null */
            voiceoverMs?: number | null;
            title: string;
            sport: components["schemas"]["SportInput"];
            /** @default  */
            description?: string;
            /** @default [] */
            tags?: string[];
            /** @description The updatedAt of the version that this edit started from. */
            baseUpdatedAt?: string | null;
            /**
             * @description Null for a copy.
             * @default null
             */
            sourceVideoId?: string | null;
            /** @default null */
            voiceoverKey?: string | null;
            /** @default null */
            thumbnailKey?: string | null;
        };
        PlaylistBodyInput: {
            /** @constant */
            itemType: "playlist";
            clipIds: string[];
            title: string;
            sport: components["schemas"]["SportInput"];
            /** @default  */
            description?: string;
            /** @default [] */
            tags?: string[];
            /** @description The updatedAt of the version that this edit started from. */
            baseUpdatedAt?: string | null;
        };
        ItemBodyInput: components["schemas"]["DrawingBodyInput"] | components["schemas"]["PlanBodyInput"] | components["schemas"]["ClipBodyInput"] | components["schemas"]["PlaylistBodyInput"];
        /** @enum {string} */
        VideoStatusInput: "processing" | "ready" | "failed";
        DrawingSummaryInput: {
            /** @constant */
            itemType: "drawing";
            kind: components["schemas"]["DrawingKindInput"];
            surface: components["schemas"]["SurfaceInput"];
            fieldVariant?: components["schemas"]["FieldVariantInput"];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            firstFrame: components["schemas"]["Frame"];
            frameCount: number;
        };
        PlanSummaryInput: {
            /** @constant */
            itemType: "plan";
            /** @default null */
            date?: string | null;
            targetMinutes: number;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            totalMinutes: number;
            blockMinutes: number[];
            /** @description The first few that the caller may read. */
            drawings: components["schemas"]["DrawingSummaryInput"][];
        };
        ClipSummaryInput: {
            /** @constant */
            itemType: "clip";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            /** @description As played, with freeze-frames. */
            durationMs: number;
            freezeFrameCount: number;
            hasVoiceover: boolean;
            videoStatus: components["schemas"]["VideoStatusInput"];
            thumbnailKey: string | null;
            /** @description Signed, expiring, and relative to the address of the API. */
            thumbnailUrl: string | null;
        };
        PlaylistSummaryInput: {
            /** @constant */
            itemType: "playlist";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            /** @description The clips that the caller may read. */
            clipCount: number;
            /** @description Those of them that the caller has watched. */
            watchedCount: number;
            /** @description As played, with freeze-frames. */
            durationMs: number;
            thumbnailKey: string | null;
            /** @description Signed, expiring, and relative to the address of the API. */
            thumbnailUrl: string | null;
        };
        ItemSummaryInput: components["schemas"]["DrawingSummaryInput"] | components["schemas"]["PlanSummaryInput"] | components["schemas"]["ClipSummaryInput"] | components["schemas"]["PlaylistSummaryInput"];
        RevisionInput: {
            /** Format: uuid */
            id: string;
            title: string;
            editorId: string | null;
            /** @description Null when the account was deleted. */
            editorName: string | null;
            /** Format: date-time */
            editedAt: string;
            overwrittenById: string | null;
            /** @description Null when the account was deleted. */
            overwrittenByName: string | null;
            /** Format: date-time */
            overwrittenAt: string;
        };
        /** @description The author of the item that this one was copied from. */
        CreditInput: {
            /** @description Null when the account was deleted. */
            authorName: string | null;
        };
        /** @enum {string} */
        ChildStatusInput: "readable" | "removed" | "coaches_only" | "not_shared";
        ItemChildInput: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["ChildStatusInput"];
        };
        DrawingInput: {
            /** @constant */
            itemType: "drawing";
            kind: components["schemas"]["DrawingKindInput"];
            surface: components["schemas"]["SurfaceInput"];
            fieldVariant?: components["schemas"]["FieldVariantInput"];
            frames: components["schemas"]["Frame"][];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["CreditInput"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["RevisionInput"];
        };
        /** @description The file of videoKey. Its size is known once it is ready. */
        ClipVideoInput: {
            width: number | null;
            height: number | null;
            sizeBytes: number;
            failureCode: components["schemas"]["MediaFailureCodeInput"] | null;
        };
        ClipInput: {
            /** @constant */
            itemType: "clip";
            /** @description Offset in the source video. */
            startMs: number;
            /** @description Offset in the source video. */
            endMs: number;
            /** @default [] */
            annotations?: components["schemas"]["AnnotationInput"][];
            /** @default null */
            voiceoverMs?: number | null;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["CreditInput"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["RevisionInput"];
            /**
             * @description Null for a copy.
             * @default null
             */
            sourceVideoId?: string | null;
            /** @default null */
            voiceoverKey?: string | null;
            /** @default null */
            thumbnailKey?: string | null;
            videoKey: string | null;
            videoStatus: components["schemas"]["VideoStatusInput"];
            video: components["schemas"]["ClipVideoInput"];
            /** @description Signed, expiring, and relative to the address of the API. */
            thumbnailUrl: string | null;
        };
        PlanInput: {
            /** @constant */
            itemType: "plan";
            /** @default null */
            date?: string | null;
            targetMinutes: number;
            blocks: components["schemas"]["PlanBlockInput"][];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["CreditInput"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["RevisionInput"];
            /** @description The readable drawings of the blocks. */
            drawings: components["schemas"]["DrawingInput"][];
            /** @description The readable clips of the blocks. */
            clips: components["schemas"]["ClipInput"][];
            /** @description Every drawingId and clipId, with its status. */
            children: components["schemas"]["ItemChildInput"][];
        };
        PlaylistInput: {
            /** @constant */
            itemType: "playlist";
            clipIds: string[];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["CreditInput"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["RevisionInput"];
            /** @description The readable clips, in the order of clipIds. */
            clips: components["schemas"]["ClipInput"][];
            /** @description Every id of clipIds, with its status. */
            children: components["schemas"]["ItemChildInput"][];
        };
        ItemInput: components["schemas"]["DrawingInput"] | components["schemas"]["PlanInput"] | components["schemas"]["ClipInput"] | components["schemas"]["PlaylistInput"];
        ItemPageInput: {
            data: components["schemas"]["ItemSummaryInput"][];
            nextCursor: string | null;
        };
        TagCountInput: {
            tag: string;
            itemCount: number;
        };
        LibraryCountsInput: {
            drills: number;
            systems: number;
            plans: number;
            clips: number;
            playlists: number;
        };
        SourceClipInput: {
            /** Format: uuid */
            id: string;
            title: string;
            startMs: number;
            endMs: number;
            voiceoverKey: string | null;
            thumbnailKey: string | null;
            /** @description Signed, expiring, and relative to the address of the API. */
            thumbnailUrl: string | null;
        };
        PublicationInput: {
            level: components["schemas"]["LevelInput"];
            saveCount: number;
            /** Format: date-time */
            publishedAt: string;
            /** @description Part of Drillside's own starter library. */
            isStarter: boolean;
            /** @description The caller's copy, or the item itself for its owner. */
            savedItemId: string | null;
        };
        DiscoverSummaryInput: {
            /** @constant */
            itemType: "drawing";
            kind: components["schemas"]["DrawingKindInput"];
            surface: components["schemas"]["SurfaceInput"];
            fieldVariant?: components["schemas"]["FieldVariantInput"];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            firstFrame: components["schemas"]["Frame"];
            frameCount: number;
            publication: components["schemas"]["PublicationInput"];
        } | {
            /** @constant */
            itemType: "plan";
            /** @default null */
            date?: string | null;
            targetMinutes: number;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            totalMinutes: number;
            blockMinutes: number[];
            /** @description The first few that the caller may read. */
            drawings: components["schemas"]["DrawingSummaryInput"][];
            publication: components["schemas"]["PublicationInput"];
        } | {
            /** @constant */
            itemType: "clip";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            /** @description As played, with freeze-frames. */
            durationMs: number;
            freezeFrameCount: number;
            hasVoiceover: boolean;
            videoStatus: components["schemas"]["VideoStatusInput"];
            thumbnailKey: string | null;
            /** @description Signed, expiring, and relative to the address of the API. */
            thumbnailUrl: string | null;
            publication: components["schemas"]["PublicationInput"];
        } | {
            /** @constant */
            itemType: "playlist";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            /** @description The clips that the caller may read. */
            clipCount: number;
            /** @description Those of them that the caller has watched. */
            watchedCount: number;
            /** @description As played, with freeze-frames. */
            durationMs: number;
            thumbnailKey: string | null;
            /** @description Signed, expiring, and relative to the address of the API. */
            thumbnailUrl: string | null;
            publication: components["schemas"]["PublicationInput"];
        };
        DiscoverPageInput: {
            data: components["schemas"]["DiscoverSummaryInput"][];
            nextCursor: string | null;
        };
        DiscoverItemInput: {
            /** @constant */
            itemType: "drawing";
            kind: components["schemas"]["DrawingKindInput"];
            surface: components["schemas"]["SurfaceInput"];
            fieldVariant?: components["schemas"]["FieldVariantInput"];
            frames: components["schemas"]["Frame"][];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["CreditInput"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["RevisionInput"];
            publication: components["schemas"]["PublicationInput"];
        } | {
            /** @constant */
            itemType: "plan";
            /** @default null */
            date?: string | null;
            targetMinutes: number;
            blocks: components["schemas"]["PlanBlockInput"][];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["CreditInput"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["RevisionInput"];
            /** @description The readable drawings of the blocks. */
            drawings: components["schemas"]["DrawingInput"][];
            /** @description The readable clips of the blocks. */
            clips: components["schemas"]["ClipInput"][];
            /** @description Every drawingId and clipId, with its status. */
            children: components["schemas"]["ItemChildInput"][];
            publication: components["schemas"]["PublicationInput"];
        } | {
            /** @constant */
            itemType: "clip";
            /** @description Offset in the source video. */
            startMs: number;
            /** @description Offset in the source video. */
            endMs: number;
            /** @default [] */
            annotations?: components["schemas"]["AnnotationInput"][];
            /** @default null */
            voiceoverMs?: number | null;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["CreditInput"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["RevisionInput"];
            /**
             * @description Null for a copy.
             * @default null
             */
            sourceVideoId?: string | null;
            /** @default null */
            voiceoverKey?: string | null;
            /** @default null */
            thumbnailKey?: string | null;
            videoKey: string | null;
            videoStatus: components["schemas"]["VideoStatusInput"];
            video: components["schemas"]["ClipVideoInput"];
            /** @description Signed, expiring, and relative to the address of the API. */
            thumbnailUrl: string | null;
            publication: components["schemas"]["PublicationInput"];
        } | {
            /** @constant */
            itemType: "playlist";
            clipIds: string[];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["SportInput"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["CreditInput"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["RevisionInput"];
            /** @description The readable clips, in the order of clipIds. */
            clips: components["schemas"]["ClipInput"][];
            /** @description Every id of clipIds, with its status. */
            children: components["schemas"]["ItemChildInput"][];
            publication: components["schemas"]["PublicationInput"];
        };
        TeamSummaryInput: {
            /** Format: uuid */
            id: string;
            name: string;
            sport: components["schemas"]["SportInput"];
            level: components["schemas"]["LevelInput"];
            timeZone: string;
            requiresApproval: boolean;
            /** @description Only for owner and staff */
            inviteCode?: string;
            /** Format: uuid */
            ownerId: string;
            role: components["schemas"]["TeamRoleInput"];
            memberCount: number;
            /** Format: date-time */
            createdAt: string;
            nextEvent: components["schemas"]["CalendarEventInput"] | null;
            /** @description Unread chat messages */
            unreadCount: number;
        };
        HubInput: {
            team: components["schemas"]["TeamInput"];
            /** @description Unread chat messages */
            unreadCount: number;
            /** @description Always 0 for a player */
            joinRequestCount: number;
            upcomingEvents: components["schemas"]["CalendarEventInput"][];
            /** @description Null unless the caller may read it */
            nextEventPlan: components["schemas"]["ItemSummaryInput"] | null;
            recentItems: components["schemas"]["ItemSummaryInput"][];
        };
        /** @enum {string} */
        ReportReasonInput: "child_safety" | "harassment" | "inappropriate" | "privacy" | "copyright" | "spam" | "other";
        ReportBodyInput: {
            /** @enum {string} */
            targetType: "item" | "message";
            /** Format: uuid */
            targetId: string;
            reason: components["schemas"]["ReportReasonInput"];
            /** @default  */
            details?: string;
        };
        ReportInput: {
            /** Format: uuid */
            id: string;
            reason: components["schemas"]["ReportReasonInput"];
            /** Format: date-time */
            createdAt: string;
        };
        BlockedUserInput: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            /** Format: date-time */
            blockedAt: string;
        };
        PlaylistViewInput: {
            /** Format: uuid */
            playlistId: string;
            /** Format: uuid */
            userId: string;
            /** Format: uuid */
            clipId: string;
            /** Format: date-time */
            watchedAt: string;
        };
        PlayerProgressInput: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            jerseyNumber: number | null;
            /** @description Ascending indexes into the team's clipIds. */
            watchedIndexes: number[];
        };
        TeamProgressInput: {
            /** Format: uuid */
            teamId: string;
            teamName: string;
            /** @description The clips that this team's players can watch, in order. */
            clipIds: string[];
            /** @description By jersey number, then by name. */
            players: components["schemas"]["PlayerProgressInput"][];
        };
        PlaylistProgressInput: {
            teams: components["schemas"]["TeamProgressInput"][];
        };
        /** @enum {string} */
        PolicyIdInput: "community-rules" | "privacy" | "delete-account";
        /** @description Plain text. Its web page is /policies/{id}. */
        PolicyInput: {
            id: components["schemas"]["PolicyIdInput"];
            title: string;
            introduction: string;
            sections: {
                heading: string;
                paragraphs: string[];
            }[];
        };
        PoliciesInput: {
            /** @description Null when the operator has set none. */
            supportEmail: string | null;
            policies: components["schemas"]["PolicyInput"][];
        };
        /** @enum {string} */
        AudienceInput: "staff" | "team" | "public";
        ShareBodyInput: {
            itemType: components["schemas"]["ItemTypeInput"];
            /** Format: uuid */
            itemId: string;
            /** @enum {string} */
            audience: "staff" | "team";
            /** Format: uuid */
            teamId: string;
        } | {
            itemType: components["schemas"]["ItemTypeInput"];
            /** Format: uuid */
            itemId: string;
            /** @constant */
            audience: "public";
            level: components["schemas"]["LevelInput"];
            /** @description Confirms that everyone in the video, or their guardian, agreed to publication. */
            hasVideoConsent?: boolean;
        };
        ShareInput: {
            /** Format: uuid */
            id: string;
            itemType: components["schemas"]["ItemTypeInput"];
            /** Format: uuid */
            itemId: string;
            teamId: string | null;
            audience: components["schemas"]["AudienceInput"];
            level: components["schemas"]["LevelInput"] | null;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        ChildVisibilityInput: "visible" | "coaches_only" | "needs_own_share" | "not_publishable";
        /** @description What a share of the parent with audience team or public shows of this child. */
        SharedChildInput: {
            /** Format: uuid */
            id: string;
            itemType: components["schemas"]["ItemTypeInput"];
            /** @description Null when the caller may not read the child. */
            title: string | null;
            visibility: components["schemas"]["ChildVisibilityInput"];
        };
        /** @description A shared plan or playlist from which the item inherits access. */
        SharingParentInput: {
            /** Format: uuid */
            id: string;
            itemType: components["schemas"]["ItemTypeInput"];
            title: string;
            audience: components["schemas"]["AudienceInput"];
        };
        TeamSharingInput: {
            /** Format: uuid */
            teamId: string;
            teamName: string;
            sport: components["schemas"]["SportInput"];
            level: components["schemas"]["LevelInput"];
            coachCount: number;
            playerCount: number;
            share: components["schemas"]["ShareInput"] | null;
            children: components["schemas"]["SharedChildInput"][];
            parents: components["schemas"]["SharingParentInput"][];
        };
        PublicSharingInput: {
            refusal: ("clip_not_publishable" | "item_taken_down") | null;
            /** @description It has video that stays out of Discover until a share with hasVideoConsent. */
            needsVideoConsent: boolean;
            share: components["schemas"]["ShareInput"] | null;
            children: components["schemas"]["SharedChildInput"][];
            parents: components["schemas"]["SharingParentInput"][];
        };
        ItemSharingInput: {
            /** @description The teams whose share the caller may change. */
            teams: components["schemas"]["TeamSharingInput"][];
            /** @description Null unless the caller owns the item. */
            discover: components["schemas"]["PublicSharingInput"] | null;
        };
        /** @enum {string} */
        Sport: "hockey" | "lacrosse" | "soccer" | "basketball";
        /** @enum {string} */
        Level: "youth" | "high_school" | "club" | "junior" | "college";
        /** @enum {string} */
        ErrorCode: "validation_failed" | "unauthenticated" | "forbidden" | "not_found" | "conflict" | "payload_too_large" | "unsupported_media_type" | "rate_limited" | "internal_error" | "service_unavailable" | "challenge_invalid" | "passkey_invalid" | "passkey_unknown" | "coach_account_required" | "account_suspended" | "email_taken" | "passkey_already_registered" | "passkey_limit_reached" | "last_passkey" | "account_coaches_team" | "account_owns_team" | "team_membership_required" | "team_coach_required" | "team_owner_required" | "removed_from_team" | "invite_code_not_found" | "team_full" | "ownership_transfer_required" | "member_not_coach_account" | "too_many_wrong_codes" | "video_consent_required" | "clip_not_publishable" | "item_taken_down" | "child_not_editable" | "item_deleted" | "upload_not_owned" | "source_video_forbidden" | "source_video_not_found" | "source_video_failed" | "upload_offset_mismatch" | "media_not_ready" | "precondition_failed" | "upload_too_large" | "upload_too_long" | "storage_quota_exceeded" | "range_not_satisfiable" | "server_storage_full" | "plan_not_linkable" | "event_series_empty" | "event_series_too_long";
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
        PasskeyCreationOptions: {
            challenge: string;
            rp: {
                id: string;
                name: string;
            };
            user: {
                id: string;
                name: string;
                displayName: string;
            };
            pubKeyCredParams: {
                alg: number;
                /** @constant */
                type: "public-key";
            }[];
            timeout?: number;
            excludeCredentials?: {
                id: string;
                /** @constant */
                type: "public-key";
            }[];
            authenticatorSelection?: {
                /** @enum {string} */
                residentKey?: "discouraged" | "preferred" | "required";
                requireResidentKey?: boolean;
                /** @enum {string} */
                userVerification?: "discouraged" | "preferred" | "required";
            };
            /** @enum {string} */
            attestation?: "none" | "indirect" | "direct" | "enterprise";
        };
        PasskeyRequestOptions: {
            challenge: string;
            rpId: string;
            timeout?: number;
            allowCredentials?: {
                id: string;
                /** @constant */
                type: "public-key";
            }[];
            /** @enum {string} */
            userVerification?: "discouraged" | "preferred" | "required";
        };
        RegistrationCredential: {
            id: string;
            rawId: string;
            /** @constant */
            type: "public-key";
            response: {
                clientDataJSON: string;
                attestationObject: string;
            };
        };
        AuthenticationCredential: {
            id: string;
            rawId: string;
            /** @constant */
            type: "public-key";
            response: {
                clientDataJSON: string;
                authenticatorData: string;
                signature: string;
            };
        };
        /** @enum {string} */
        UserRole: "coach" | "player";
        User: {
            /** Format: uuid */
            id: string;
            email: string;
            displayName: string;
            role: components["schemas"]["UserRole"];
            /** Format: date-time */
            createdAt: string;
        };
        Session: {
            token: string;
            user: components["schemas"]["User"];
        };
        UpdateUserBody: {
            displayName?: string;
            role?: components["schemas"]["UserRole"];
        };
        SignInOptions: {
            /** Format: uuid */
            challengeId: string;
            options: components["schemas"]["PasskeyCreationOptions"];
            /** @constant */
            mode: "register";
        } | {
            /** @constant */
            mode: "login";
            /** Format: uuid */
            challengeId: string;
            options: components["schemas"]["PasskeyRequestOptions"];
        };
        Passkey: {
            /** Format: uuid */
            id: string;
            name: string | null;
            /** Format: date-time */
            createdAt: string;
            lastUsedAt: string | null;
        };
        /** @enum {string} */
        TeamRole: "owner" | "staff" | "player";
        Team: {
            /** Format: uuid */
            id: string;
            name: string;
            sport: components["schemas"]["Sport"];
            level: components["schemas"]["Level"];
            timeZone: string;
            requiresApproval: boolean;
            /** @description Only for owner and staff */
            inviteCode?: string;
            /** Format: uuid */
            ownerId: string;
            role: components["schemas"]["TeamRole"];
            memberCount: number;
            /** Format: date-time */
            createdAt: string;
        };
        CreateTeamBody: {
            /**
             * Format: uuid
             * @description Repeating the request with this id creates no second team
             */
            id?: string;
            name: string;
            sport: components["schemas"]["Sport"];
            level: components["schemas"]["Level"];
            timeZone?: string;
        };
        UpdateTeamBody: {
            name?: string;
            level?: components["schemas"]["Level"];
            timeZone?: string;
            requiresApproval?: boolean;
        };
        PendingJoin: {
            /** Format: uuid */
            teamId: string;
            teamName: string;
            /** Format: date-time */
            requestedAt: string;
        };
        StaffInvite: {
            code: string;
            /** Format: date-time */
            expiresAt: string;
        };
        Membership: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            /** Format: uuid */
            teamId: string;
            role: components["schemas"]["TeamRole"];
            accountRole: components["schemas"]["UserRole"];
            jerseyNumber: number | null;
            /** Format: date-time */
            joinedAt: string;
        };
        UpdateMemberBody: {
            /** @enum {string} */
            role?: "staff" | "player";
            jerseyNumber?: number | null;
        };
        JoinRequest: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            /** Format: date-time */
            requestedAt: string;
        };
        RemovedMember: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            /** Format: date-time */
            removedAt: string;
        };
        /** @enum {string} */
        EventType: "practice" | "game" | "meeting" | "other";
        /** @enum {string} */
        RsvpStatus: "yes" | "no" | "maybe";
        CalendarEvent: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            teamId: string;
            seriesId: string | null;
            title: string;
            type: components["schemas"]["EventType"];
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            /** @description YYYY-MM-DDTHH:mm in the team's time zone */
            localStartsAt: string;
            /** @description YYYY-MM-DDTHH:mm in the team's time zone */
            localEndsAt: string;
            timeZone: string;
            location: string | null;
            notes: string | null;
            planId: string | null;
            /** @description Null unless the caller may read the linked plan */
            planTitle: string | null;
            isCancelled: boolean;
            /** @description The caller's answer */
            rsvpStatus: components["schemas"]["RsvpStatus"] | null;
            /** @description Of the team's players */
            rsvpCounts: {
                yes: number;
                no: number;
                maybe: number;
                unanswered: number;
            };
        };
        EventBody: {
            title: string;
            type: components["schemas"]["EventType"];
            /** @description ISO 8601. Without Z or an offset, it is a wall-clock time in the team's time zone. */
            startsAt: string;
            /** @description ISO 8601. Without Z or an offset, it is a wall-clock time in the team's time zone. */
            endsAt: string;
            location?: string | null;
            notes?: string | null;
            planId?: string | null;
            isCancelled?: boolean;
        };
        Recurrence: {
            /** @description ISO weekdays; Monday is 1 */
            weekdays: number[];
            /**
             * Format: date
             * @description The last day on which an event may start
             */
            until: string;
        };
        CreateEventBody: {
            title: string;
            type: components["schemas"]["EventType"];
            /** @description ISO 8601. Without Z or an offset, it is a wall-clock time in the team's time zone. */
            startsAt: string;
            /** @description ISO 8601. Without Z or an offset, it is a wall-clock time in the team's time zone. */
            endsAt: string;
            location?: string | null;
            notes?: string | null;
            planId?: string | null;
            isCancelled?: boolean;
            /**
             * Format: uuid
             * @description Repeating the request with this id updates the events that it created
             */
            id?: string;
            recurrence?: components["schemas"]["Recurrence"];
        };
        Rsvp: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            role: components["schemas"]["TeamRole"];
            jerseyNumber: number | null;
            status: components["schemas"]["RsvpStatus"] | null;
        };
        Point: {
            x: number;
            y: number;
        };
        /** @enum {string} */
        ShapeType: "player" | "ball" | "cone" | "net" | "arrow" | "pen" | "text" | "zone" | "circle" | "spotlight";
        /** @enum {string} */
        ShapeStyle: "home" | "away" | "goalie" | "coach" | "run" | "pass" | "shot" | "carry" | "backward" | "stop" | "screen" | "default";
        /** @description Coordinates are fractions of the surface, with x along its length, or of the displayed video picture. */
        Shape: {
            /** @description Stable across frames. */
            id: string;
            type: components["schemas"]["ShapeType"];
            x: number;
            y: number;
            points?: components["schemas"]["Point"][];
            style: components["schemas"]["ShapeStyle"];
            label?: string;
            /** @description Degrees, clockwise. */
            rotation?: number;
        };
        Frame: {
            shapes: components["schemas"]["Shape"][];
        };
        /** @enum {string} */
        ItemType: "drawing" | "plan" | "clip" | "playlist";
        /** @enum {string} */
        DrawingKind: "drill" | "system";
        /** @enum {string} */
        Surface: "full" | "half";
        /**
         * @description Lacrosse markings. Absent means mens.
         * @enum {string}
         */
        FieldVariant: "mens" | "womens";
        PlanBlock: {
            id: string;
            name: string;
            minutes: number;
            drawingId?: string | null;
            clipId?: string | null;
            /** @default  */
            notes: string;
            leaderName?: string | null;
            playerCount?: number | null;
        };
        /** @description A freeze-frame with its drawing. */
        Annotation: {
            /** @description Offset from the start of the clip. */
            atMs: number;
            holdMs: number;
            shapes: components["schemas"]["Shape"][];
        };
        NotificationSettings: {
            isMuted: boolean;
        };
        /** @description What a notification is about. FCM allows only strings */
        PushData: {
            /** @constant */
            subject: "message";
            /** Format: uuid */
            teamId: string;
        } | {
            /** @constant */
            subject: "event";
            /** Format: uuid */
            teamId: string;
            /** Format: uuid */
            eventId?: string;
        } | {
            /** @constant */
            subject: "item";
            /** Format: uuid */
            teamId: string;
            /** Format: uuid */
            itemId: string;
            itemType: components["schemas"]["ItemType"];
        } | {
            /** @enum {string} */
            subject: "join" | "join_request";
            /** Format: uuid */
            teamId: string;
        };
        ItemRef: {
            itemType: components["schemas"]["ItemType"];
            /** Format: uuid */
            itemId: string;
        };
        Message: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            teamId: string;
            /** Format: uuid */
            clientId: string;
            sequenceNumber: number;
            /**
             * @description The server writes a notice about an event
             * @enum {string}
             */
            kind: "text" | "notice";
            /** @description Null once the account is deleted */
            authorId: string | null;
            authorName: string;
            body: string;
            itemRef: components["schemas"]["ItemRef"] | null;
            /** Format: date-time */
            sentAt: string;
            isDeleted: boolean;
            /** @description True only for the team's coaches */
            isReported: boolean;
        };
        /** @description Messages are oldest first in either direction */
        MessagePage: {
            data: components["schemas"]["Message"][];
            nextCursor: string | null;
            /** @description With `after`: the messages up to it that were deleted after `afterDeletion` */
            deletedIds: string[];
            /** @description With `after`, for a coach: all of the team's messages that have an open report */
            reportedIds: string[];
            latestSequenceNumber: number;
            latestDeletionNumber: number;
            readSequenceNumber: number;
        };
        MessageSendFrame: {
            /** @constant */
            type: "message:send";
            /** Format: uuid */
            clientId: string;
            /** @default  */
            body: string;
            itemRef?: components["schemas"]["ItemRef"] | null;
        };
        MessageAckFrame: {
            /** @constant */
            type: "message:ack";
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            id: string;
            sequenceNumber: number;
            /** Format: date-time */
            sentAt: string;
        };
        MessageErrorFrame: {
            /** @constant */
            type: "message:error";
            /** @description Null when the frame had none */
            clientId: string | null;
            /** @enum {string} */
            code: "validation_failed" | "message_too_long" | "team_membership_required";
            detail: string;
        };
        MessageNewFrame: {
            /** @constant */
            type: "message:new";
            message: components["schemas"]["Message"];
        };
        MessageDeletedFrame: {
            /** @constant */
            type: "message:deleted";
            /** Format: uuid */
            id: string;
            deletionNumber: number;
        };
        TeamChangedFrame: {
            /** @constant */
            type: "team:changed";
        };
        RsvpsChangedFrame: {
            /** @constant */
            type: "rsvps:changed";
            /** Format: uuid */
            eventId: string;
            /** @description Of the team's players */
            rsvpCounts: {
                yes: number;
                no: number;
                maybe: number;
                unanswered: number;
            };
        };
        ReportsChangedFrame: {
            /** @constant */
            type: "reports:changed";
        };
        HeartbeatFrame: {
            /** @constant */
            type: "heartbeat";
            sequenceNumber: number;
            deletionNumber: number;
        };
        ServerFrame: components["schemas"]["MessageAckFrame"] | components["schemas"]["MessageErrorFrame"] | components["schemas"]["MessageNewFrame"] | components["schemas"]["MessageDeletedFrame"] | components["schemas"]["TeamChangedFrame"] | components["schemas"]["RsvpsChangedFrame"] | components["schemas"]["ReportsChangedFrame"] | components["schemas"]["HeartbeatFrame"];
        /** @enum {string} */
        UploadKind: "video" | "voiceover" | "thumbnail";
        /** @enum {string} */
        UploadStatus: "uploading" | "processing" | "ready" | "failed";
        /** @enum {string} */
        MediaFailureCode: "unsupported_format" | "unsupported_codec" | "missing_track" | "damaged_file" | "too_long" | "source_unavailable" | "range_out_of_bounds" | "quota_reached";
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
        DrawingBody: {
            /** @constant */
            itemType: "drawing";
            kind: components["schemas"]["DrawingKind"];
            surface: components["schemas"]["Surface"];
            fieldVariant?: components["schemas"]["FieldVariant"];
            frames: components["schemas"]["Frame"][];
            title: string;
            sport: components["schemas"]["Sport"];
            /** @default  */
            description: string;
            /** @default [] */
            tags: string[];
            /** @description The updatedAt of the version that this edit started from. */
            baseUpdatedAt?: string | null;
        };
        PlanBody: {
            /** @constant */
            itemType: "plan";
            /** @default null */
            date: string | null;
            targetMinutes: number;
            blocks: components["schemas"]["PlanBlock"][];
            title: string;
            sport: components["schemas"]["Sport"];
            /** @default  */
            description: string;
            /** @default [] */
            tags: string[];
            /** @description The updatedAt of the version that this edit started from. */
            baseUpdatedAt?: string | null;
        };
        ClipBody: {
            /** @constant */
            itemType: "clip";
            /** @description Offset in the source video. */
            startMs: number;
            /** @description Offset in the source video. */
            endMs: number;
            /** @default [] */
            annotations: components["schemas"]["Annotation"][];
            /** @default null */
            voiceoverMs: number | null;
            title: string;
            sport: components["schemas"]["Sport"];
            /** @default  */
            description: string;
            /** @default [] */
            tags: string[];
            /** @description The updatedAt of the version that this edit started from. */
            baseUpdatedAt?: string | null;
            /**
             * @description Null for a copy.
             * @default null
             */
            sourceVideoId: string | null;
            /** @default null */
            voiceoverKey: string | null;
            /** @default null */
            thumbnailKey: string | null;
        };
        PlaylistBody: {
            /** @constant */
            itemType: "playlist";
            clipIds: string[];
            title: string;
            sport: components["schemas"]["Sport"];
            /** @default  */
            description: string;
            /** @default [] */
            tags: string[];
            /** @description The updatedAt of the version that this edit started from. */
            baseUpdatedAt?: string | null;
        };
        ItemBody: components["schemas"]["DrawingBody"] | components["schemas"]["PlanBody"] | components["schemas"]["ClipBody"] | components["schemas"]["PlaylistBody"];
        /** @enum {string} */
        VideoStatus: "processing" | "ready" | "failed";
        DrawingSummary: {
            /** @constant */
            itemType: "drawing";
            kind: components["schemas"]["DrawingKind"];
            surface: components["schemas"]["Surface"];
            fieldVariant?: components["schemas"]["FieldVariant"];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            firstFrame: components["schemas"]["Frame"];
            frameCount: number;
        };
        PlanSummary: {
            /** @constant */
            itemType: "plan";
            /** @default null */
            date: string | null;
            targetMinutes: number;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            totalMinutes: number;
            blockMinutes: number[];
            /** @description The first few that the caller may read. */
            drawings: components["schemas"]["DrawingSummary"][];
        };
        ClipSummary: {
            /** @constant */
            itemType: "clip";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            /** @description As played, with freeze-frames. */
            durationMs: number;
            freezeFrameCount: number;
            hasVoiceover: boolean;
            videoStatus: components["schemas"]["VideoStatus"];
            thumbnailKey: string | null;
            /** @description Signed, expiring, and relative to the address of the API. */
            thumbnailUrl: string | null;
        };
        PlaylistSummary: {
            /** @constant */
            itemType: "playlist";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            /** @description The clips that the caller may read. */
            clipCount: number;
            /** @description Those of them that the caller has watched. */
            watchedCount: number;
            /** @description As played, with freeze-frames. */
            durationMs: number;
            thumbnailKey: string | null;
            /** @description Signed, expiring, and relative to the address of the API. */
            thumbnailUrl: string | null;
        };
        ItemSummary: components["schemas"]["DrawingSummary"] | components["schemas"]["PlanSummary"] | components["schemas"]["ClipSummary"] | components["schemas"]["PlaylistSummary"];
        Revision: {
            /** Format: uuid */
            id: string;
            title: string;
            editorId: string | null;
            /** @description Null when the account was deleted. */
            editorName: string | null;
            /** Format: date-time */
            editedAt: string;
            overwrittenById: string | null;
            /** @description Null when the account was deleted. */
            overwrittenByName: string | null;
            /** Format: date-time */
            overwrittenAt: string;
        };
        /** @description The author of the item that this one was copied from. */
        Credit: {
            /** @description Null when the account was deleted. */
            authorName: string | null;
        };
        /** @enum {string} */
        ChildStatus: "readable" | "removed" | "coaches_only" | "not_shared";
        ItemChild: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["ChildStatus"];
        };
        Drawing: {
            /** @constant */
            itemType: "drawing";
            kind: components["schemas"]["DrawingKind"];
            surface: components["schemas"]["Surface"];
            fieldVariant?: components["schemas"]["FieldVariant"];
            frames: components["schemas"]["Frame"][];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["Credit"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["Revision"];
        };
        /** @description The file of videoKey. Its size is known once it is ready. */
        ClipVideo: {
            width: number | null;
            height: number | null;
            sizeBytes: number;
            failureCode: components["schemas"]["MediaFailureCode"] | null;
        };
        Clip: {
            /** @constant */
            itemType: "clip";
            /** @description Offset in the source video. */
            startMs: number;
            /** @description Offset in the source video. */
            endMs: number;
            /** @default [] */
            annotations: components["schemas"]["Annotation"][];
            /** @default null */
            voiceoverMs: number | null;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["Credit"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["Revision"];
            /**
             * @description Null for a copy.
             * @default null
             */
            sourceVideoId: string | null;
            /** @default null */
            voiceoverKey: string | null;
            /** @default null */
            thumbnailKey: string | null;
            videoKey: string | null;
            videoStatus: components["schemas"]["VideoStatus"];
            video: components["schemas"]["ClipVideo"];
            /** @description Signed, expiring, and relative to the address of the API. */
            thumbnailUrl: string | null;
        };
        Plan: {
            /** @constant */
            itemType: "plan";
            /** @default null */
            date: string | null;
            targetMinutes: number;
            blocks: components["schemas"]["PlanBlock"][];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["Credit"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["Revision"];
            /** @description The readable drawings of the blocks. */
            drawings: components["schemas"]["Drawing"][];
            /** @description The readable clips of the blocks. */
            clips: components["schemas"]["Clip"][];
            /** @description Every drawingId and clipId, with its status. */
            children: components["schemas"]["ItemChild"][];
        };
        Playlist: {
            /** @constant */
            itemType: "playlist";
            clipIds: string[];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["Credit"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["Revision"];
            /** @description The readable clips, in the order of clipIds. */
            clips: components["schemas"]["Clip"][];
            /** @description Every id of clipIds, with its status. */
            children: components["schemas"]["ItemChild"][];
        };
        Item: components["schemas"]["Drawing"] | components["schemas"]["Plan"] | components["schemas"]["Clip"] | components["schemas"]["Playlist"];
        ItemPage: {
            data: components["schemas"]["ItemSummary"][];
            nextCursor: string | null;
        };
        TagCount: {
            tag: string;
            itemCount: number;
        };
        LibraryCounts: {
            drills: number;
            systems: number;
            plans: number;
            clips: number;
            playlists: number;
        };
        SourceClip: {
            /** Format: uuid */
            id: string;
            title: string;
            startMs: number;
            endMs: number;
            voiceoverKey: string | null;
            thumbnailKey: string | null;
            /** @description Signed, expiring, and relative to the address of the API. */
            thumbnailUrl: string | null;
        };
        Publication: {
            level: components["schemas"]["Level"];
            saveCount: number;
            /** Format: date-time */
            publishedAt: string;
            /** @description Part of Drillside's own starter library. */
            isStarter: boolean;
            /** @description The caller's copy, or the item itself for its owner. */
            savedItemId: string | null;
        };
        DiscoverSummary: {
            /** @constant */
            itemType: "drawing";
            kind: components["schemas"]["DrawingKind"];
            surface: components["schemas"]["Surface"];
            fieldVariant?: components["schemas"]["FieldVariant"];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            firstFrame: components["schemas"]["Frame"];
            frameCount: number;
            publication: components["schemas"]["Publication"];
        } | {
            /** @constant */
            itemType: "plan";
            /** @default null */
            date: string | null;
            targetMinutes: number;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            totalMinutes: number;
            blockMinutes: number[];
            /** @description The first few that the caller may read. */
            drawings: components["schemas"]["DrawingSummary"][];
            publication: components["schemas"]["Publication"];
        } | {
            /** @constant */
            itemType: "clip";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            /** @description As played, with freeze-frames. */
            durationMs: number;
            freezeFrameCount: number;
            hasVoiceover: boolean;
            videoStatus: components["schemas"]["VideoStatus"];
            thumbnailKey: string | null;
            /** @description Signed, expiring, and relative to the address of the API. */
            thumbnailUrl: string | null;
            publication: components["schemas"]["Publication"];
        } | {
            /** @constant */
            itemType: "playlist";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            /** @description The clips that the caller may read. */
            clipCount: number;
            /** @description Those of them that the caller has watched. */
            watchedCount: number;
            /** @description As played, with freeze-frames. */
            durationMs: number;
            thumbnailKey: string | null;
            /** @description Signed, expiring, and relative to the address of the API. */
            thumbnailUrl: string | null;
            publication: components["schemas"]["Publication"];
        };
        DiscoverPage: {
            data: components["schemas"]["DiscoverSummary"][];
            nextCursor: string | null;
        };
        DiscoverItem: {
            /** @constant */
            itemType: "drawing";
            kind: components["schemas"]["DrawingKind"];
            surface: components["schemas"]["Surface"];
            fieldVariant?: components["schemas"]["FieldVariant"];
            frames: components["schemas"]["Frame"][];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["Credit"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["Revision"];
            publication: components["schemas"]["Publication"];
        } | {
            /** @constant */
            itemType: "plan";
            /** @default null */
            date: string | null;
            targetMinutes: number;
            blocks: components["schemas"]["PlanBlock"][];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["Credit"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["Revision"];
            /** @description The readable drawings of the blocks. */
            drawings: components["schemas"]["Drawing"][];
            /** @description The readable clips of the blocks. */
            clips: components["schemas"]["Clip"][];
            /** @description Every drawingId and clipId, with its status. */
            children: components["schemas"]["ItemChild"][];
            publication: components["schemas"]["Publication"];
        } | {
            /** @constant */
            itemType: "clip";
            /** @description Offset in the source video. */
            startMs: number;
            /** @description Offset in the source video. */
            endMs: number;
            /** @default [] */
            annotations: components["schemas"]["Annotation"][];
            /** @default null */
            voiceoverMs: number | null;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["Credit"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["Revision"];
            /**
             * @description Null for a copy.
             * @default null
             */
            sourceVideoId: string | null;
            /** @default null */
            voiceoverKey: string | null;
            /** @default null */
            thumbnailKey: string | null;
            videoKey: string | null;
            videoStatus: components["schemas"]["VideoStatus"];
            video: components["schemas"]["ClipVideo"];
            /** @description Signed, expiring, and relative to the address of the API. */
            thumbnailUrl: string | null;
            publication: components["schemas"]["Publication"];
        } | {
            /** @constant */
            itemType: "playlist";
            clipIds: string[];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            title: string;
            sport: components["schemas"]["Sport"];
            tags: string[];
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            description: string;
            /** Format: date-time */
            createdAt: string;
            credit: components["schemas"]["Credit"] | null;
            /** @description After a save with a stale baseUpdatedAt: the version that it replaced. */
            overwrittenEdit?: components["schemas"]["Revision"];
            /** @description The readable clips, in the order of clipIds. */
            clips: components["schemas"]["Clip"][];
            /** @description Every id of clipIds, with its status. */
            children: components["schemas"]["ItemChild"][];
            publication: components["schemas"]["Publication"];
        };
        TeamSummary: {
            /** Format: uuid */
            id: string;
            name: string;
            sport: components["schemas"]["Sport"];
            level: components["schemas"]["Level"];
            timeZone: string;
            requiresApproval: boolean;
            /** @description Only for owner and staff */
            inviteCode?: string;
            /** Format: uuid */
            ownerId: string;
            role: components["schemas"]["TeamRole"];
            memberCount: number;
            /** Format: date-time */
            createdAt: string;
            nextEvent: components["schemas"]["CalendarEvent"] | null;
            /** @description Unread chat messages */
            unreadCount: number;
        };
        Hub: {
            team: components["schemas"]["Team"];
            /** @description Unread chat messages */
            unreadCount: number;
            /** @description Always 0 for a player */
            joinRequestCount: number;
            upcomingEvents: components["schemas"]["CalendarEvent"][];
            /** @description Null unless the caller may read it */
            nextEventPlan: components["schemas"]["ItemSummary"] | null;
            recentItems: components["schemas"]["ItemSummary"][];
        };
        /** @enum {string} */
        ReportReason: "child_safety" | "harassment" | "inappropriate" | "privacy" | "copyright" | "spam" | "other";
        ReportBody: {
            /** @enum {string} */
            targetType: "item" | "message";
            /** Format: uuid */
            targetId: string;
            reason: components["schemas"]["ReportReason"];
            /** @default  */
            details: string;
        };
        Report: {
            /** Format: uuid */
            id: string;
            reason: components["schemas"]["ReportReason"];
            /** Format: date-time */
            createdAt: string;
        };
        BlockedUser: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            /** Format: date-time */
            blockedAt: string;
        };
        PlaylistView: {
            /** Format: uuid */
            playlistId: string;
            /** Format: uuid */
            userId: string;
            /** Format: uuid */
            clipId: string;
            /** Format: date-time */
            watchedAt: string;
        };
        PlayerProgress: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            jerseyNumber: number | null;
            /** @description Ascending indexes into the team's clipIds. */
            watchedIndexes: number[];
        };
        TeamProgress: {
            /** Format: uuid */
            teamId: string;
            teamName: string;
            /** @description The clips that this team's players can watch, in order. */
            clipIds: string[];
            /** @description By jersey number, then by name. */
            players: components["schemas"]["PlayerProgress"][];
        };
        PlaylistProgress: {
            teams: components["schemas"]["TeamProgress"][];
        };
        /** @enum {string} */
        PolicyId: "community-rules" | "privacy" | "delete-account";
        /** @description Plain text. Its web page is /policies/{id}. */
        Policy: {
            id: components["schemas"]["PolicyId"];
            title: string;
            introduction: string;
            sections: {
                heading: string;
                paragraphs: string[];
            }[];
        };
        Policies: {
            /** @description Null when the operator has set none. */
            supportEmail: string | null;
            policies: components["schemas"]["Policy"][];
        };
        /** @enum {string} */
        Audience: "staff" | "team" | "public";
        ShareBody: {
            itemType: components["schemas"]["ItemType"];
            /** Format: uuid */
            itemId: string;
            /** @enum {string} */
            audience: "staff" | "team";
            /** Format: uuid */
            teamId: string;
        } | {
            itemType: components["schemas"]["ItemType"];
            /** Format: uuid */
            itemId: string;
            /** @constant */
            audience: "public";
            level: components["schemas"]["Level"];
            /** @description Confirms that everyone in the video, or their guardian, agreed to publication. */
            hasVideoConsent?: boolean;
        };
        Share: {
            /** Format: uuid */
            id: string;
            itemType: components["schemas"]["ItemType"];
            /** Format: uuid */
            itemId: string;
            teamId: string | null;
            audience: components["schemas"]["Audience"];
            level: components["schemas"]["Level"] | null;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        ChildVisibility: "visible" | "coaches_only" | "needs_own_share" | "not_publishable";
        /** @description What a share of the parent with audience team or public shows of this child. */
        SharedChild: {
            /** Format: uuid */
            id: string;
            itemType: components["schemas"]["ItemType"];
            /** @description Null when the caller may not read the child. */
            title: string | null;
            visibility: components["schemas"]["ChildVisibility"];
        };
        /** @description A shared plan or playlist from which the item inherits access. */
        SharingParent: {
            /** Format: uuid */
            id: string;
            itemType: components["schemas"]["ItemType"];
            title: string;
            audience: components["schemas"]["Audience"];
        };
        TeamSharing: {
            /** Format: uuid */
            teamId: string;
            teamName: string;
            sport: components["schemas"]["Sport"];
            level: components["schemas"]["Level"];
            coachCount: number;
            playerCount: number;
            share: components["schemas"]["Share"] | null;
            children: components["schemas"]["SharedChild"][];
            parents: components["schemas"]["SharingParent"][];
        };
        PublicSharing: {
            refusal: ("clip_not_publishable" | "item_taken_down") | null;
            /** @description It has video that stays out of Discover until a share with hasVideoConsent. */
            needsVideoConsent: boolean;
            share: components["schemas"]["Share"] | null;
            children: components["schemas"]["SharedChild"][];
            parents: components["schemas"]["SharingParent"][];
        };
        ItemSharing: {
            /** @description The teams whose share the caller may change. */
            teams: components["schemas"]["TeamSharing"][];
            /** @description Null unless the caller owns the item. */
            discover: components["schemas"]["PublicSharing"] | null;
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
export type PasskeyCreationOptionsInput = components['schemas']['PasskeyCreationOptionsInput'];
export type PasskeyRequestOptionsInput = components['schemas']['PasskeyRequestOptionsInput'];
export type RegistrationCredentialInput = components['schemas']['RegistrationCredentialInput'];
export type AuthenticationCredentialInput = components['schemas']['AuthenticationCredentialInput'];
export type UserRoleInput = components['schemas']['UserRoleInput'];
export type UserInput = components['schemas']['UserInput'];
export type SessionInput = components['schemas']['SessionInput'];
export type UpdateUserBodyInput = components['schemas']['UpdateUserBodyInput'];
export type SignInOptionsInput = components['schemas']['SignInOptionsInput'];
export type PasskeyInput = components['schemas']['PasskeyInput'];
export type TeamRoleInput = components['schemas']['TeamRoleInput'];
export type TeamInput = components['schemas']['TeamInput'];
export type CreateTeamBodyInput = components['schemas']['CreateTeamBodyInput'];
export type UpdateTeamBodyInput = components['schemas']['UpdateTeamBodyInput'];
export type PendingJoinInput = components['schemas']['PendingJoinInput'];
export type StaffInviteInput = components['schemas']['StaffInviteInput'];
export type MembershipInput = components['schemas']['MembershipInput'];
export type UpdateMemberBodyInput = components['schemas']['UpdateMemberBodyInput'];
export type JoinRequestInput = components['schemas']['JoinRequestInput'];
export type RemovedMemberInput = components['schemas']['RemovedMemberInput'];
export type EventTypeInput = components['schemas']['EventTypeInput'];
export type RsvpStatusInput = components['schemas']['RsvpStatusInput'];
export type CalendarEventInput = components['schemas']['CalendarEventInput'];
export type EventBodyInput = components['schemas']['EventBodyInput'];
export type RecurrenceInput = components['schemas']['RecurrenceInput'];
export type CreateEventBodyInput = components['schemas']['CreateEventBodyInput'];
export type RsvpInput = components['schemas']['RsvpInput'];
export type PointInput = components['schemas']['PointInput'];
export type ShapeTypeInput = components['schemas']['ShapeTypeInput'];
export type ShapeStyleInput = components['schemas']['ShapeStyleInput'];
export type ShapeInput = components['schemas']['ShapeInput'];
export type FrameInput = components['schemas']['FrameInput'];
export type ItemTypeInput = components['schemas']['ItemTypeInput'];
export type DrawingKindInput = components['schemas']['DrawingKindInput'];
export type SurfaceInput = components['schemas']['SurfaceInput'];
export type FieldVariantInput = components['schemas']['FieldVariantInput'];
export type PlanBlockInput = components['schemas']['PlanBlockInput'];
export type AnnotationInput = components['schemas']['AnnotationInput'];
export type NotificationSettingsInput = components['schemas']['NotificationSettingsInput'];
export type PushDataInput = components['schemas']['PushDataInput'];
export type ItemRefInput = components['schemas']['ItemRefInput'];
export type MessageInput = components['schemas']['MessageInput'];
export type MessagePageInput = components['schemas']['MessagePageInput'];
export type MessageSendFrameInput = components['schemas']['MessageSendFrameInput'];
export type MessageAckFrameInput = components['schemas']['MessageAckFrameInput'];
export type MessageErrorFrameInput = components['schemas']['MessageErrorFrameInput'];
export type MessageNewFrameInput = components['schemas']['MessageNewFrameInput'];
export type MessageDeletedFrameInput = components['schemas']['MessageDeletedFrameInput'];
export type TeamChangedFrameInput = components['schemas']['TeamChangedFrameInput'];
export type RsvpsChangedFrameInput = components['schemas']['RsvpsChangedFrameInput'];
export type ReportsChangedFrameInput = components['schemas']['ReportsChangedFrameInput'];
export type HeartbeatFrameInput = components['schemas']['HeartbeatFrameInput'];
export type ServerFrameInput = components['schemas']['ServerFrameInput'];
export type UploadKindInput = components['schemas']['UploadKindInput'];
export type UploadStatusInput = components['schemas']['UploadStatusInput'];
export type MediaFailureCodeInput = components['schemas']['MediaFailureCodeInput'];
export type UploadInput = components['schemas']['UploadInput'];
export type SourceVideoInput = components['schemas']['SourceVideoInput'];
export type MediaUrlInput = components['schemas']['MediaUrlInput'];
export type StorageUsageInput = components['schemas']['StorageUsageInput'];
export type DrawingBodyInput = components['schemas']['DrawingBodyInput'];
export type PlanBodyInput = components['schemas']['PlanBodyInput'];
export type ClipBodyInput = components['schemas']['ClipBodyInput'];
export type PlaylistBodyInput = components['schemas']['PlaylistBodyInput'];
export type ItemBodyInput = components['schemas']['ItemBodyInput'];
export type VideoStatusInput = components['schemas']['VideoStatusInput'];
export type DrawingSummaryInput = components['schemas']['DrawingSummaryInput'];
export type PlanSummaryInput = components['schemas']['PlanSummaryInput'];
export type ClipSummaryInput = components['schemas']['ClipSummaryInput'];
export type PlaylistSummaryInput = components['schemas']['PlaylistSummaryInput'];
export type ItemSummaryInput = components['schemas']['ItemSummaryInput'];
export type RevisionInput = components['schemas']['RevisionInput'];
export type CreditInput = components['schemas']['CreditInput'];
export type ChildStatusInput = components['schemas']['ChildStatusInput'];
export type ItemChildInput = components['schemas']['ItemChildInput'];
export type DrawingInput = components['schemas']['DrawingInput'];
export type ClipVideoInput = components['schemas']['ClipVideoInput'];
export type ClipInput = components['schemas']['ClipInput'];
export type PlanInput = components['schemas']['PlanInput'];
export type PlaylistInput = components['schemas']['PlaylistInput'];
export type ItemInput = components['schemas']['ItemInput'];
export type ItemPageInput = components['schemas']['ItemPageInput'];
export type TagCountInput = components['schemas']['TagCountInput'];
export type LibraryCountsInput = components['schemas']['LibraryCountsInput'];
export type SourceClipInput = components['schemas']['SourceClipInput'];
export type PublicationInput = components['schemas']['PublicationInput'];
export type DiscoverSummaryInput = components['schemas']['DiscoverSummaryInput'];
export type DiscoverPageInput = components['schemas']['DiscoverPageInput'];
export type DiscoverItemInput = components['schemas']['DiscoverItemInput'];
export type TeamSummaryInput = components['schemas']['TeamSummaryInput'];
export type HubInput = components['schemas']['HubInput'];
export type ReportReasonInput = components['schemas']['ReportReasonInput'];
export type ReportBodyInput = components['schemas']['ReportBodyInput'];
export type ReportInput = components['schemas']['ReportInput'];
export type BlockedUserInput = components['schemas']['BlockedUserInput'];
export type PlaylistViewInput = components['schemas']['PlaylistViewInput'];
export type PlayerProgressInput = components['schemas']['PlayerProgressInput'];
export type TeamProgressInput = components['schemas']['TeamProgressInput'];
export type PlaylistProgressInput = components['schemas']['PlaylistProgressInput'];
export type PolicyIdInput = components['schemas']['PolicyIdInput'];
export type PolicyInput = components['schemas']['PolicyInput'];
export type PoliciesInput = components['schemas']['PoliciesInput'];
export type AudienceInput = components['schemas']['AudienceInput'];
export type ShareBodyInput = components['schemas']['ShareBodyInput'];
export type ShareInput = components['schemas']['ShareInput'];
export type ChildVisibilityInput = components['schemas']['ChildVisibilityInput'];
export type SharedChildInput = components['schemas']['SharedChildInput'];
export type SharingParentInput = components['schemas']['SharingParentInput'];
export type TeamSharingInput = components['schemas']['TeamSharingInput'];
export type PublicSharingInput = components['schemas']['PublicSharingInput'];
export type ItemSharingInput = components['schemas']['ItemSharingInput'];
export type Sport = components['schemas']['Sport'];
export type Level = components['schemas']['Level'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type Problem = components['schemas']['Problem'];
export type PasskeyCreationOptions = components['schemas']['PasskeyCreationOptions'];
export type PasskeyRequestOptions = components['schemas']['PasskeyRequestOptions'];
export type RegistrationCredential = components['schemas']['RegistrationCredential'];
export type AuthenticationCredential = components['schemas']['AuthenticationCredential'];
export type UserRole = components['schemas']['UserRole'];
export type User = components['schemas']['User'];
export type Session = components['schemas']['Session'];
export type UpdateUserBody = components['schemas']['UpdateUserBody'];
export type SignInOptions = components['schemas']['SignInOptions'];
export type Passkey = components['schemas']['Passkey'];
export type TeamRole = components['schemas']['TeamRole'];
export type Team = components['schemas']['Team'];
export type CreateTeamBody = components['schemas']['CreateTeamBody'];
export type UpdateTeamBody = components['schemas']['UpdateTeamBody'];
export type PendingJoin = components['schemas']['PendingJoin'];
export type StaffInvite = components['schemas']['StaffInvite'];
export type Membership = components['schemas']['Membership'];
export type UpdateMemberBody = components['schemas']['UpdateMemberBody'];
export type JoinRequest = components['schemas']['JoinRequest'];
export type RemovedMember = components['schemas']['RemovedMember'];
export type EventType = components['schemas']['EventType'];
export type RsvpStatus = components['schemas']['RsvpStatus'];
export type CalendarEvent = components['schemas']['CalendarEvent'];
export type EventBody = components['schemas']['EventBody'];
export type Recurrence = components['schemas']['Recurrence'];
export type CreateEventBody = components['schemas']['CreateEventBody'];
export type Rsvp = components['schemas']['Rsvp'];
export type Point = components['schemas']['Point'];
export type ShapeType = components['schemas']['ShapeType'];
export type ShapeStyle = components['schemas']['ShapeStyle'];
export type Shape = components['schemas']['Shape'];
export type Frame = components['schemas']['Frame'];
export type ItemType = components['schemas']['ItemType'];
export type DrawingKind = components['schemas']['DrawingKind'];
export type Surface = components['schemas']['Surface'];
export type FieldVariant = components['schemas']['FieldVariant'];
export type PlanBlock = components['schemas']['PlanBlock'];
export type Annotation = components['schemas']['Annotation'];
export type NotificationSettings = components['schemas']['NotificationSettings'];
export type PushData = components['schemas']['PushData'];
export type ItemRef = components['schemas']['ItemRef'];
export type Message = components['schemas']['Message'];
export type MessagePage = components['schemas']['MessagePage'];
export type MessageSendFrame = components['schemas']['MessageSendFrame'];
export type MessageAckFrame = components['schemas']['MessageAckFrame'];
export type MessageErrorFrame = components['schemas']['MessageErrorFrame'];
export type MessageNewFrame = components['schemas']['MessageNewFrame'];
export type MessageDeletedFrame = components['schemas']['MessageDeletedFrame'];
export type TeamChangedFrame = components['schemas']['TeamChangedFrame'];
export type RsvpsChangedFrame = components['schemas']['RsvpsChangedFrame'];
export type ReportsChangedFrame = components['schemas']['ReportsChangedFrame'];
export type HeartbeatFrame = components['schemas']['HeartbeatFrame'];
export type ServerFrame = components['schemas']['ServerFrame'];
export type UploadKind = components['schemas']['UploadKind'];
export type UploadStatus = components['schemas']['UploadStatus'];
export type MediaFailureCode = components['schemas']['MediaFailureCode'];
export type Upload = components['schemas']['Upload'];
export type SourceVideo = components['schemas']['SourceVideo'];
export type MediaUrl = components['schemas']['MediaUrl'];
export type StorageUsage = components['schemas']['StorageUsage'];
export type DrawingBody = components['schemas']['DrawingBody'];
export type PlanBody = components['schemas']['PlanBody'];
export type ClipBody = components['schemas']['ClipBody'];
export type PlaylistBody = components['schemas']['PlaylistBody'];
export type ItemBody = components['schemas']['ItemBody'];
export type VideoStatus = components['schemas']['VideoStatus'];
export type DrawingSummary = components['schemas']['DrawingSummary'];
export type PlanSummary = components['schemas']['PlanSummary'];
export type ClipSummary = components['schemas']['ClipSummary'];
export type PlaylistSummary = components['schemas']['PlaylistSummary'];
export type ItemSummary = components['schemas']['ItemSummary'];
export type Revision = components['schemas']['Revision'];
export type Credit = components['schemas']['Credit'];
export type ChildStatus = components['schemas']['ChildStatus'];
export type ItemChild = components['schemas']['ItemChild'];
export type Drawing = components['schemas']['Drawing'];
export type ClipVideo = components['schemas']['ClipVideo'];
export type Clip = components['schemas']['Clip'];
export type Plan = components['schemas']['Plan'];
export type Playlist = components['schemas']['Playlist'];
export type Item = components['schemas']['Item'];
export type ItemPage = components['schemas']['ItemPage'];
export type TagCount = components['schemas']['TagCount'];
export type LibraryCounts = components['schemas']['LibraryCounts'];
export type SourceClip = components['schemas']['SourceClip'];
export type Publication = components['schemas']['Publication'];
export type DiscoverSummary = components['schemas']['DiscoverSummary'];
export type DiscoverPage = components['schemas']['DiscoverPage'];
export type DiscoverItem = components['schemas']['DiscoverItem'];
export type TeamSummary = components['schemas']['TeamSummary'];
export type Hub = components['schemas']['Hub'];
export type ReportReason = components['schemas']['ReportReason'];
export type ReportBody = components['schemas']['ReportBody'];
export type Report = components['schemas']['Report'];
export type BlockedUser = components['schemas']['BlockedUser'];
export type PlaylistView = components['schemas']['PlaylistView'];
export type PlayerProgress = components['schemas']['PlayerProgress'];
export type TeamProgress = components['schemas']['TeamProgress'];
export type PlaylistProgress = components['schemas']['PlaylistProgress'];
export type PolicyId = components['schemas']['PolicyId'];
export type Policy = components['schemas']['Policy'];
export type Policies = components['schemas']['Policies'];
export type Audience = components['schemas']['Audience'];
export type ShareBody = components['schemas']['ShareBody'];
export type Share = components['schemas']['Share'];
export type ChildVisibility = components['schemas']['ChildVisibility'];
export type SharedChild = components['schemas']['SharedChild'];
export type SharingParent = components['schemas']['SharingParent'];
export type TeamSharing = components['schemas']['TeamSharing'];
export type PublicSharing = components['schemas']['PublicSharing'];
export type ItemSharing = components['schemas']['ItemSharing'];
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
    createSignInOptions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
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
                    "application/json": components["schemas"]["SignInOptions"];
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
    registerUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    challengeId: string;
                    credential: components["schemas"]["RegistrationCredentialInput"];
                    passkeyName?: string;
                    displayName: string;
                    role: components["schemas"]["UserRoleInput"];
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
                    "application/json": components["schemas"]["Session"];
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
    logInUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    challengeId: string;
                    credential: components["schemas"]["AuthenticationCredentialInput"];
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
                    "application/json": components["schemas"]["Session"];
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
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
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
    getCurrentUser: {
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
                    "application/json": components["schemas"]["User"];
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
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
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
    updateCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateUserBodyInput"];
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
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
    listPasskeys: {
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
                        data: components["schemas"]["Passkey"][];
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
    addPasskey: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    challengeId: string;
                    credential: components["schemas"]["RegistrationCredentialInput"];
                    passkeyName?: string;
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
                    "application/json": components["schemas"]["Passkey"];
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
    createAddPasskeyOptions: {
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
                        /** Format: uuid */
                        challengeId: string;
                        options: components["schemas"]["PasskeyCreationOptions"];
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
    removePasskey: {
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
    listTeams: {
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
                        data: components["schemas"]["TeamSummary"][];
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
    createTeam: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateTeamBodyInput"];
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Team"];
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
    getTeam: {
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
                    "application/json": components["schemas"]["Team"];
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
    deleteTeam: {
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
    updateTeam: {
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
                "application/json": components["schemas"]["UpdateTeamBodyInput"];
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Team"];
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
    replaceInviteCode: {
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
                    "application/json": components["schemas"]["Team"];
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
    listStaffInvites: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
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
                    "application/json": {
                        data: components["schemas"]["StaffInvite"][];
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
    createStaffInvite: {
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
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffInvite"];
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
    revokeStaffInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                code: string;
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
    joinTeam: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    code: string;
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
                    "application/json": components["schemas"]["Team"];
                };
            };
            /** @description Default Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PendingJoin"];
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
    listPendingJoins: {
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
                        data: components["schemas"]["PendingJoin"][];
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
    listJoinRequests: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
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
                    "application/json": {
                        data: components["schemas"]["JoinRequest"][];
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
    approveJoinRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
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
                    "application/json": components["schemas"]["Membership"];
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
    deleteJoinRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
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
    listMembers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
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
                    "application/json": {
                        data: components["schemas"]["Membership"][];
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
    removeMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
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
    updateMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateMemberBodyInput"];
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Membership"];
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
    transferTeam: {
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
                    /** Format: uuid */
                    userId: string;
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
                    "application/json": components["schemas"]["Team"];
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
    listRemovedMembers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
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
                    "application/json": {
                        data: components["schemas"]["RemovedMember"][];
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
    allowRemovedMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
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
    getHub: {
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
                    "application/json": components["schemas"]["Hub"];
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
    listMessages: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                /** @description Pages forward from this sequence number */
                after?: number;
                /** @description Pages backward from this sequence number */
                before?: number;
                /** @description The last deletion already applied */
                afterDeletion?: number;
            };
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
                    "application/json": components["schemas"]["MessagePage"];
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
    updateReadCursor: {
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
                    sequenceNumber: number;
                };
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
    deleteMessage: {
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
    registerPushToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    token: string;
                    /** @enum {string} */
                    platform: "ios" | "android";
                };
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
    getNotificationSettings: {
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
                    "application/json": components["schemas"]["NotificationSettings"];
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
    updateNotificationSettings: {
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
                "application/json": components["schemas"]["NotificationSettingsInput"];
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettings"];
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
    listEvents: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                /** @description ISO 8601. A date alone is the start of that day in the team's time zone. */
                from?: string;
                /** @description ISO 8601. A date alone is the start of that day in the team's time zone. */
                to?: string;
            };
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
                    "application/json": {
                        data: components["schemas"]["CalendarEvent"][];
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
    createEvent: {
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
                "application/json": components["schemas"]["CreateEventBodyInput"];
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalendarEvent"];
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
    getEvent: {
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
                    "application/json": components["schemas"]["CalendarEvent"];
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
    updateEvent: {
        parameters: {
            query?: {
                scope?: "this" | "following";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EventBodyInput"];
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalendarEvent"];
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
    deleteEvent: {
        parameters: {
            query?: {
                scope?: "this" | "following";
            };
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
    listPlannedEvents: {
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
                        data: components["schemas"]["CalendarEvent"][];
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
    linkPlan: {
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
                    /** Format: uuid */
                    planId: string;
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
                    "application/json": components["schemas"]["CalendarEvent"];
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
    setRsvp: {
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
                    status: components["schemas"]["RsvpStatusInput"];
                    /** Format: uuid */
                    userId?: string;
                };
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
    listRsvps: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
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
                    "application/json": {
                        data: components["schemas"]["Rsvp"][];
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
    createCalendarFeed: {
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
                    "application/json": {
                        url: string;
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
    getCalendarFeed: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description iCalendar */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/calendar": string;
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
    "getUploadOffset-head": {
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
            200: {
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
    markClipWatched: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                clipId: string;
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
    listPlaylistViews: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                teamId?: string;
            };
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
                    "application/json": {
                        data: components["schemas"]["PlaylistView"][];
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
    getPlaylistProgress: {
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
                    "application/json": components["schemas"]["PlaylistProgress"];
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
    getItem: {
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
                    "application/json": components["schemas"]["Item"];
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
    saveItem: {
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
                "application/json": components["schemas"]["ItemBodyInput"];
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Item"];
                };
            };
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Item"];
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
    deleteItem: {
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
    duplicateItem: {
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
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Item"];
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
    listRevisions: {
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
                    "application/json": {
                        data: components["schemas"]["Revision"][];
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
    getRevisionBody: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                revisionId: string;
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
                    "application/json": components["schemas"]["ItemBody"];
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
    restoreRevision: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                revisionId: string;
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
                    "application/json": components["schemas"]["Item"];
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
    listItems: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                itemType?: components["schemas"]["ItemTypeInput"];
                kind?: components["schemas"]["DrawingKindInput"];
                sport?: components["schemas"]["SportInput"];
                tag?: string;
                search?: string;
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
                    "application/json": components["schemas"]["ItemPage"];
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
    getLibraryCounts: {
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
                    "application/json": components["schemas"]["LibraryCounts"];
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
    listTags: {
        parameters: {
            query?: {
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
                        data: components["schemas"]["TagCount"][];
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
    listSourceClips: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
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
                    "application/json": {
                        data: components["schemas"]["SourceClip"][];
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
    listTeamItems: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                itemType?: components["schemas"]["ItemTypeInput"];
                kind?: components["schemas"]["DrawingKindInput"];
                sport?: components["schemas"]["SportInput"];
                tag?: string;
                search?: string;
            };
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
                    "application/json": components["schemas"]["ItemPage"];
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
    getItemSharing: {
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
                    "application/json": components["schemas"]["ItemSharing"];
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
    saveShare: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShareBodyInput"];
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Share"];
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
    deleteShare: {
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
    listPublishedItems: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                itemType?: components["schemas"]["ItemTypeInput"];
                kind?: components["schemas"]["DrawingKindInput"];
                sport?: components["schemas"]["SportInput"];
                tag?: string;
                search?: string;
                level?: components["schemas"]["LevelInput"];
                sort?: "newest" | "most_saved";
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
                    "application/json": components["schemas"]["DiscoverPage"];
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
    getPublishedItem: {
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
                    "application/json": components["schemas"]["DiscoverItem"];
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
    savePublishedItem: {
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
                    "application/json": components["schemas"]["Item"];
                };
            };
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Item"];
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
    createReport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportBodyInput"];
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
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
    withdrawReport: {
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
    listBlockedUsers: {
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
                        data: components["schemas"]["BlockedUser"][];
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
    blockUser: {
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
    unblockUser: {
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
    getPolicies: {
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
                    "application/json": components["schemas"]["Policies"];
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
