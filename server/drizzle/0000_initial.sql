CREATE TYPE "public"."end_reason" AS ENUM('user', 'kiosk', 'replaced', 'takeover', 'timeout');--> statement-breakpoint
CREATE TYPE "public"."exercise" AS ENUM('squat', 'deadlift');--> statement-breakpoint
CREATE TYPE "public"."export_format" AS ENUM('csv', 'json');--> statement-breakpoint
CREATE TYPE "public"."training_mode" AS ENUM('squat', 'deadlift', 'pt');--> statement-breakpoint
CREATE TYPE "public"."unit" AS ENUM('kg', 'lb');--> statement-breakpoint
CREATE TABLE "export_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"family_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"format" "export_format" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kiosks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"location" text NOT NULL,
	"key_hash" text,
	"created_at" timestamp with time zone NOT NULL,
	"last_seen_at" timestamp with time zone,
	CONSTRAINT "kiosks_key_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"kiosk_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pairings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pairings_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kiosk_id" uuid NOT NULL,
	"workout_id" uuid NOT NULL,
	"family_id" uuid NOT NULL,
	"request_id" uuid,
	"mode" "training_mode",
	"exercise" "exercise",
	"load_kg" double precision NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"last_heartbeat_at" timestamp with time zone NOT NULL,
	"last_phone_heartbeat_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"end_reason" "end_reason"
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sessions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kiosk_id" uuid NOT NULL,
	"workout_id" uuid NOT NULL,
	"mode" "training_mode" NOT NULL,
	"coach_note" text
);
--> statement-breakpoint
CREATE TABLE "set_frames" (
	"set_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"compressed_frames" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sets_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL,
	"exercise" "exercise" NOT NULL,
	"load_kg" double precision NOT NULL,
	"reps" integer NOT NULL,
	"is_warmup" boolean NOT NULL,
	"overview" json NOT NULL,
	"rep_boundaries" json NOT NULL,
	"analysis" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "token_families" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_token_hash" text
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"refresh_token_hash" text PRIMARY KEY NOT NULL,
	"access_token_hash" text NOT NULL,
	"parent_token_hash" text,
	"family_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"access_expires_at" timestamp with time zone NOT NULL,
	"refresh_expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "token_pairs_access_token_unique" UNIQUE("access_token_hash")
);
--> statement-breakpoint
CREATE TABLE "upload_receipts" (
	"kiosk_id" uuid NOT NULL,
	"upload_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"set_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "upload_receipts_kiosk_id_upload_id_pk" PRIMARY KEY("kiosk_id","upload_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text,
	"unit" "unit" NOT NULL,
	"body_weight_kg" double precision,
	"created_at" timestamp with time zone NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "export_links" ADD CONSTRAINT "export_links_family_id_token_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."token_families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nonces" ADD CONSTRAINT "nonces_kiosk_id_kiosks_id_fk" FOREIGN KEY ("kiosk_id") REFERENCES "public"."kiosks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairings" ADD CONSTRAINT "pairings_kiosk_id_kiosks_id_fk" FOREIGN KEY ("kiosk_id") REFERENCES "public"."kiosks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairings" ADD CONSTRAINT "pairings_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_kiosk_id_kiosks_id_fk" FOREIGN KEY ("kiosk_id") REFERENCES "public"."kiosks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_frames" ADD CONSTRAINT "set_frames_set_id_sets_id_fk" FOREIGN KEY ("set_id") REFERENCES "public"."sets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sets" ADD CONSTRAINT "sets_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_families" ADD CONSTRAINT "token_families_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_family_id_token_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."token_families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_receipts" ADD CONSTRAINT "upload_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "pairings_open_user_unique" ON "pairings" USING btree ("user_id") WHERE "pairings"."ended_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "pairings_open_kiosk_unique" ON "pairings" USING btree ("kiosk_id") WHERE "pairings"."ended_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "pairings_request_unique" ON "pairings" USING btree ("request_id","user_id");--> statement-breakpoint
CREATE INDEX "pairings_user_index" ON "pairings" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "pairings_kiosk_index" ON "pairings" USING btree ("kiosk_id","sequence");--> statement-breakpoint
CREATE INDEX "pairings_workout_index" ON "pairings" USING btree ("workout_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_workout_mode_unique" ON "sessions" USING btree ("workout_id","mode");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "sets_user_index" ON "sets" USING btree ("user_id","recorded_at","sequence");--> statement-breakpoint
CREATE INDEX "sets_user_exercise_index" ON "sets" USING btree ("user_id","exercise","recorded_at","sequence");--> statement-breakpoint
CREATE INDEX "sets_session_index" ON "sets" USING btree ("session_id","recorded_at","sequence");--> statement-breakpoint
CREATE INDEX "token_families_user_index" ON "token_families" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "token_pairs_family_index" ON "token_pairs" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "upload_receipts_user_index" ON "upload_receipts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_deletion_index" ON "users" USING btree ("deletion_requested_at") WHERE "users"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "workouts_user_index" ON "workouts" USING btree ("user_id");