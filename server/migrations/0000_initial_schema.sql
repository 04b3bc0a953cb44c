CREATE TYPE "public"."challenge_mode" AS ENUM('register', 'login', 'add');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('coach', 'player');--> statement-breakpoint
CREATE TYPE "public"."event_type" AS ENUM('practice', 'game', 'meeting', 'other');--> statement-breakpoint
CREATE TYPE "public"."rsvp_status" AS ENUM('yes', 'no', 'maybe');--> statement-breakpoint
CREATE TYPE "public"."message_kind" AS ENUM('text', 'notice');--> statement-breakpoint
CREATE TYPE "public"."drawing_kind" AS ENUM('drill', 'system');--> statement-breakpoint
CREATE TYPE "public"."item_type" AS ENUM('drawing', 'plan', 'clip', 'playlist');--> statement-breakpoint
CREATE TYPE "public"."media_failure_code" AS ENUM('unsupported_format', 'unsupported_codec', 'missing_track', 'damaged_file', 'too_long', 'source_unavailable', 'range_out_of_bounds', 'quota_reached');--> statement-breakpoint
CREATE TYPE "public"."media_kind" AS ENUM('video', 'voiceover', 'thumbnail', 'cut');--> statement-breakpoint
CREATE TYPE "public"."media_status" AS ENUM('uploading', 'processing', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('child_safety', 'harassment', 'inappropriate', 'privacy', 'copyright', 'spam', 'other');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."audience" AS ENUM('staff', 'team', 'public');--> statement-breakpoint
CREATE TYPE "public"."level" AS ENUM('youth', 'high_school', 'club', 'junior', 'college');--> statement-breakpoint
CREATE TYPE "public"."sport" AS ENUM('hockey', 'lacrosse', 'soccer', 'basketball');--> statement-breakpoint
CREATE TYPE "public"."team_role" AS ENUM('owner', 'staff', 'player');--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mode" "challenge_mode" NOT NULL,
	"email" text NOT NULL,
	"user_id" uuid NOT NULL,
	"challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"name" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credential_id_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "user_role" NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "calendar_feeds_team_id_user_id_pk" PRIMARY KEY("team_id","user_id"),
	CONSTRAINT "calendar_feeds_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"series_id" uuid,
	"title" text NOT NULL,
	"type" "event_type" NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"location" text,
	"notes" text,
	"plan_id" uuid,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "events_end_after_start" CHECK (ends_at > starts_at)
);
--> statement-breakpoint
CREATE TABLE "rsvps" (
	"event_id" uuid NOT NULL,
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" "rsvp_status" NOT NULL,
	CONSTRAINT "rsvps_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"team_id" uuid PRIMARY KEY NOT NULL,
	"sequence_number" integer DEFAULT 0 NOT NULL,
	"deletion_number" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"sequence_number" integer NOT NULL,
	"client_id" uuid NOT NULL,
	"author_id" uuid,
	"kind" "message_kind" DEFAULT 'text' NOT NULL,
	"body" text NOT NULL,
	"item_type" "item_type",
	"item_id" uuid,
	"sent_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"deletion_number" integer
);
--> statement-breakpoint
CREATE TABLE "read_cursors" (
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence_number" integer NOT NULL,
	CONSTRAINT "read_cursors_team_id_user_id_pk" PRIMARY KEY("team_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "item_children" (
	"parent_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"child_type" "item_type" NOT NULL,
	"position" smallint NOT NULL,
	CONSTRAINT "item_children_parent_id_child_type_child_id_pk" PRIMARY KEY("parent_id","child_type","child_id")
);
--> statement-breakpoint
CREATE TABLE "item_revisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"title" text NOT NULL,
	"sport" "sport" NOT NULL,
	"description" text NOT NULL,
	"tags" text[] NOT NULL,
	"content" json NOT NULL,
	"source_video_id" uuid,
	"video_key" uuid,
	"voiceover_key" uuid,
	"thumbnail_key" uuid,
	"video_uploader_id" uuid,
	"updated_by_id" uuid,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"overwritten_by_id" uuid,
	"overwritten_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "item_tombstones" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"item_type" "item_type" NOT NULL,
	"title" text NOT NULL,
	"sport" "sport" NOT NULL,
	"description" text NOT NULL,
	"tags" text[] NOT NULL,
	"content" json NOT NULL,
	"source_video_id" uuid,
	"video_key" uuid,
	"voiceover_key" uuid,
	"thumbnail_key" uuid,
	"video_uploader_id" uuid,
	"updated_by_id" uuid,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"kind" "drawing_kind",
	"preview" json NOT NULL,
	"first_frame" json,
	"folded_tags" text[] NOT NULL,
	"search_vector" "tsvector" NOT NULL,
	"has_credit" boolean DEFAULT false NOT NULL,
	"credited_user_id" uuid,
	"ancestor_ids" uuid[] DEFAULT '{}' NOT NULL,
	"video_consent_at" timestamp (3) with time zone,
	"taken_down_at" timestamp (3) with time zone,
	CONSTRAINT "items_kind_check" CHECK ((item_type = 'drawing') = (kind is not null))
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"share_id" uuid NOT NULL,
	"level" "level" NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"save_count" integer NOT NULL,
	"item_type" "item_type" NOT NULL,
	"kind" "drawing_kind",
	"sport" "sport" NOT NULL,
	"folded_tags" text[] NOT NULL,
	"search_vector" "tsvector" NOT NULL,
	CONSTRAINT "listings_share_id_unique" UNIQUE("share_id")
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "media_kind" NOT NULL,
	"owner_id" uuid,
	"status" "media_status" NOT NULL,
	"failure_code" "media_failure_code",
	"size_bytes" bigint NOT NULL,
	"content_type" text,
	"duration_ms" integer,
	"width" integer,
	"height" integer,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"retained_until" timestamp (3) with time zone,
	"file_name" text,
	"team_id" uuid,
	"thumbnail_key" uuid,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"source_id" uuid,
	"start_ms" integer,
	"end_ms" integer,
	CONSTRAINT "media_files_failure_check" CHECK ((status = 'failed') = (failure_code is not null)),
	CONSTRAINT "media_files_range_check" CHECK (kind <> 'cut' or coalesce(start_ms < end_ms, false))
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"author_id" uuid,
	"excerpt" text NOT NULL,
	"item_id" uuid,
	"message_id" uuid,
	"reason" "report_reason" NOT NULL,
	"details" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "reports_target_check" CHECK (num_nonnulls(item_id, message_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "user_blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "user_blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "user_blocks_self_check" CHECK (blocker_id <> blocked_id)
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"platform" "push_platform" NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "team_mutes" (
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "team_mutes_team_id_user_id_pk" PRIMARY KEY("team_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "playlist_views" (
	"playlist_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"clip_id" uuid NOT NULL,
	"watched_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "playlist_views_playlist_id_user_id_clip_id_pk" PRIMARY KEY("playlist_id","user_id","clip_id")
);
--> statement-breakpoint
CREATE TABLE "saved_copies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"origin_item_id" uuid NOT NULL,
	"copy_item_id" uuid,
	"saved_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"team_id" uuid,
	"audience" "audience" NOT NULL,
	"level" "level",
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "shares_team_check" CHECK ((audience = 'public') = (team_id is null)),
	CONSTRAINT "shares_level_check" CHECK ((audience = 'public') = (level is not null))
);
--> statement-breakpoint
CREATE TABLE "invite_code_failures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"address_hash" text NOT NULL,
	"failed_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "join_requests" (
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"requested_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "join_requests_team_id_user_id_pk" PRIMARY KEY("team_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "team_role" NOT NULL,
	"jersey_number" smallint,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "memberships_team_id_user_id_pk" PRIMARY KEY("team_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "removed_members" (
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"removed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "removed_members_team_id_user_id_pk" PRIMARY KEY("team_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "staff_invites" (
	"code" text PRIMARY KEY NOT NULL,
	"team_id" uuid NOT NULL,
	"redeemed_by_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"sport" "sport" NOT NULL,
	"level" "level" NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"invite_code" text NOT NULL,
	"requires_approval" boolean DEFAULT false NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "teams_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_membership_fk" FOREIGN KEY ("team_id","user_id") REFERENCES "public"."memberships"("team_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_plan_id_items_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rsvps" ADD CONSTRAINT "rsvps_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rsvps" ADD CONSTRAINT "rsvps_membership_fk" FOREIGN KEY ("team_id","user_id") REFERENCES "public"."memberships"("team_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_cursors" ADD CONSTRAINT "read_cursors_membership_fk" FOREIGN KEY ("team_id","user_id") REFERENCES "public"."memberships"("team_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_children" ADD CONSTRAINT "item_children_parent_id_items_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_revisions" ADD CONSTRAINT "item_revisions_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_revisions" ADD CONSTRAINT "item_revisions_video_key_media_files_id_fk" FOREIGN KEY ("video_key") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_revisions" ADD CONSTRAINT "item_revisions_voiceover_key_media_files_id_fk" FOREIGN KEY ("voiceover_key") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_revisions" ADD CONSTRAINT "item_revisions_thumbnail_key_media_files_id_fk" FOREIGN KEY ("thumbnail_key") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_revisions" ADD CONSTRAINT "item_revisions_video_uploader_id_users_id_fk" FOREIGN KEY ("video_uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_revisions" ADD CONSTRAINT "item_revisions_updated_by_id_users_id_fk" FOREIGN KEY ("updated_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_revisions" ADD CONSTRAINT "item_revisions_overwritten_by_id_users_id_fk" FOREIGN KEY ("overwritten_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_video_key_media_files_id_fk" FOREIGN KEY ("video_key") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_voiceover_key_media_files_id_fk" FOREIGN KEY ("voiceover_key") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_thumbnail_key_media_files_id_fk" FOREIGN KEY ("thumbnail_key") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_video_uploader_id_users_id_fk" FOREIGN KEY ("video_uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_updated_by_id_users_id_fk" FOREIGN KEY ("updated_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_credited_user_id_users_id_fk" FOREIGN KEY ("credited_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_thumbnail_key_media_files_id_fk" FOREIGN KEY ("thumbnail_key") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_source_id_media_files_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."media_files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_mutes" ADD CONSTRAINT "team_mutes_membership_fk" FOREIGN KEY ("team_id","user_id") REFERENCES "public"."memberships"("team_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playlist_views" ADD CONSTRAINT "playlist_views_playlist_id_items_id_fk" FOREIGN KEY ("playlist_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playlist_views" ADD CONSTRAINT "playlist_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playlist_views" ADD CONSTRAINT "playlist_views_clip_id_items_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_copies" ADD CONSTRAINT "saved_copies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_copies" ADD CONSTRAINT "saved_copies_origin_item_id_items_id_fk" FOREIGN KEY ("origin_item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_copies" ADD CONSTRAINT "saved_copies_copy_item_id_items_id_fk" FOREIGN KEY ("copy_item_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_code_failures" ADD CONSTRAINT "invite_code_failures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_requests" ADD CONSTRAINT "join_requests_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_requests" ADD CONSTRAINT "join_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_members" ADD CONSTRAINT "removed_members_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_members" ADD CONSTRAINT "removed_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_invites" ADD CONSTRAINT "staff_invites_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_invites" ADD CONSTRAINT "staff_invites_redeemed_by_id_users_id_fk" FOREIGN KEY ("redeemed_by_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passkeys_user_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "events_team_start_index" ON "events" USING btree ("team_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "events_team_end_index" ON "events" USING btree ("team_id","ends_at");--> statement-breakpoint
CREATE INDEX "events_series_index" ON "events" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "events_plan_index" ON "events" USING btree ("plan_id");--> statement-breakpoint
CREATE INDEX "rsvps_membership_index" ON "rsvps" USING btree ("team_id","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sequence_index" ON "messages" USING btree ("team_id","sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_index" ON "messages" USING btree ("author_id","client_id","team_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_deletion_index" ON "messages" USING btree ("team_id","deletion_number") WHERE deletion_number is not null;--> statement-breakpoint
CREATE INDEX "item_children_child_index" ON "item_children" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "item_revisions_item_index" ON "item_revisions" USING btree ("item_id","updated_at");--> statement-breakpoint
CREATE INDEX "item_revisions_updated_by_index" ON "item_revisions" USING btree ("updated_by_id");--> statement-breakpoint
CREATE INDEX "item_revisions_overwritten_by_index" ON "item_revisions" USING btree ("overwritten_by_id");--> statement-breakpoint
CREATE INDEX "item_revisions_video_uploader_index" ON "item_revisions" USING btree ("video_uploader_id") WHERE "item_revisions"."video_uploader_id" is not null;--> statement-breakpoint
CREATE INDEX "item_revisions_source_video_index" ON "item_revisions" USING btree ("source_video_id") WHERE "item_revisions"."source_video_id" is not null;--> statement-breakpoint
CREATE INDEX "item_revisions_video_key_index" ON "item_revisions" USING btree ("video_key") WHERE "item_revisions"."video_key" is not null;--> statement-breakpoint
CREATE INDEX "item_revisions_voiceover_key_index" ON "item_revisions" USING btree ("voiceover_key") WHERE "item_revisions"."voiceover_key" is not null;--> statement-breakpoint
CREATE INDEX "item_revisions_thumbnail_key_index" ON "item_revisions" USING btree ("thumbnail_key") WHERE "item_revisions"."thumbnail_key" is not null;--> statement-breakpoint
CREATE INDEX "items_library_index" ON "items" USING btree ("owner_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "items_library_type_index" ON "items" USING btree ("owner_id","item_type","kind");--> statement-breakpoint
CREATE INDEX "items_updated_by_index" ON "items" USING btree ("updated_by_id");--> statement-breakpoint
CREATE INDEX "items_credited_user_index" ON "items" USING btree ("credited_user_id") WHERE "items"."credited_user_id" is not null;--> statement-breakpoint
CREATE INDEX "items_video_uploader_index" ON "items" USING btree ("video_uploader_id") WHERE "items"."video_uploader_id" is not null;--> statement-breakpoint
CREATE INDEX "items_source_video_index" ON "items" USING btree ("source_video_id") WHERE "items"."source_video_id" is not null;--> statement-breakpoint
CREATE INDEX "items_video_key_index" ON "items" USING btree ("video_key") WHERE "items"."video_key" is not null;--> statement-breakpoint
CREATE INDEX "items_voiceover_key_index" ON "items" USING btree ("voiceover_key") WHERE "items"."voiceover_key" is not null;--> statement-breakpoint
CREATE INDEX "items_thumbnail_key_index" ON "items" USING btree ("thumbnail_key") WHERE "items"."thumbnail_key" is not null;--> statement-breakpoint
CREATE INDEX "listings_newest_index" ON "listings" USING btree ("published_at","item_id");--> statement-breakpoint
CREATE INDEX "listings_most_saved_index" ON "listings" USING btree ("save_count","published_at","item_id");--> statement-breakpoint
CREATE INDEX "listings_type_index" ON "listings" USING btree ("item_type","sport","published_at","item_id");--> statement-breakpoint
CREATE INDEX "listings_kind_index" ON "listings" USING btree ("kind","sport","published_at","item_id");--> statement-breakpoint
CREATE INDEX "listings_level_index" ON "listings" USING btree ("level","published_at","item_id");--> statement-breakpoint
CREATE INDEX "listings_tags_index" ON "listings" USING gin ("folded_tags");--> statement-breakpoint
CREATE INDEX "listings_search_index" ON "listings" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "media_files_owner_index" ON "media_files" USING btree ("owner_id","kind","created_at","id");--> statement-breakpoint
CREATE INDEX "media_files_team_index" ON "media_files" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "media_files_thumbnail_index" ON "media_files" USING btree ("thumbnail_key");--> statement-breakpoint
CREATE INDEX "media_files_source_index" ON "media_files" USING btree ("source_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_item_index" ON "reports" USING btree ("item_id","reporter_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_message_index" ON "reports" USING btree ("message_id","reporter_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_author_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "user_blocks_blocked_index" ON "user_blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "playlist_views_user_index" ON "playlist_views" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "playlist_views_clip_index" ON "playlist_views" USING btree ("clip_id");--> statement-breakpoint
CREATE UNIQUE INDEX "saved_copies_origin_user_index" ON "saved_copies" USING btree ("origin_item_id","user_id");--> statement-breakpoint
CREATE INDEX "saved_copies_user_index" ON "saved_copies" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "saved_copies_copy_index" ON "saved_copies" USING btree ("copy_item_id");--> statement-breakpoint
CREATE INDEX "saved_copies_saved_at_index" ON "saved_copies" USING btree ("saved_at");--> statement-breakpoint
CREATE UNIQUE INDEX "shares_item_team_index" ON "shares" USING btree ("item_id","team_id");--> statement-breakpoint
CREATE UNIQUE INDEX "shares_item_public_index" ON "shares" USING btree ("item_id") WHERE team_id is null;--> statement-breakpoint
CREATE INDEX "shares_team_library_index" ON "shares" USING btree ("team_id","created_at","item_id") WHERE team_id is not null;--> statement-breakpoint
CREATE INDEX "invite_code_failures_user_index" ON "invite_code_failures" USING btree ("user_id","failed_at");--> statement-breakpoint
CREATE INDEX "invite_code_failures_address_index" ON "invite_code_failures" USING btree ("address_hash","failed_at");--> statement-breakpoint
CREATE INDEX "join_requests_user_index" ON "join_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_user_index" ON "memberships" USING btree ("user_id","joined_at","team_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_owner_index" ON "memberships" USING btree ("team_id") WHERE role = 'owner';--> statement-breakpoint
CREATE INDEX "removed_members_user_index" ON "removed_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "staff_invites_team_index" ON "staff_invites" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "teams_owner_index" ON "teams" USING btree ("owner_id");