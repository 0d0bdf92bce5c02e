CREATE TYPE "public"."unconfirmed_reason" AS ENUM('other_pairing', 'closed_pairing', 'absent_phone');--> statement-breakpoint
CREATE TYPE "public"."zone_source" AS ENUM('measured', 'estimated');--> statement-breakpoint
CREATE TABLE "pairing_changes" (
	"pairing_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pairing_changes_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"previous_setup" json NOT NULL,
	"changed_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone,
	CONSTRAINT "pairing_changes_pairing_id_sequence_pk" PRIMARY KEY("pairing_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key" text
);
--> statement-breakpoint
CREATE TABLE "unconfirmed_sets" (
	"set_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"pairing_id" uuid NOT NULL,
	"reason" "unconfirmed_reason" NOT NULL,
	"kiosk_id" uuid NOT NULL,
	"upload_id" uuid NOT NULL,
	"workout_id" uuid NOT NULL,
	"mode" "training_mode" NOT NULL,
	"new_session_id" uuid NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL,
	"utc_offset_minutes" integer,
	"exercise" "exercise" NOT NULL,
	"load_kg" double precision NOT NULL,
	"reps" integer NOT NULL,
	"excluded_rep_indexes" integer[] DEFAULT '{}' NOT NULL,
	"missed_rep_count" integer DEFAULT 0 NOT NULL,
	"is_warmup" boolean NOT NULL,
	"is_excluded_from_trends" boolean DEFAULT false NOT NULL,
	"tag_ids" uuid[] DEFAULT '{}' NOT NULL,
	"zone_source" "zone_source" DEFAULT 'measured' NOT NULL,
	"has_sensor_fault" boolean DEFAULT false NOT NULL,
	"system_mass_kg" double precision,
	"body_mass_kg" double precision,
	"measured_load_kg" double precision,
	"overview_version" integer DEFAULT 1 NOT NULL,
	"overview" json NOT NULL,
	"rep_boundaries" json NOT NULL,
	"analysis" json NOT NULL,
	"compressed_frames" "bytea" NOT NULL,
	CONSTRAINT "unconfirmed_sets_set_id_user_id_pk" PRIMARY KEY("set_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "upload_receipts" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "export_links" ADD COLUMN "options" json DEFAULT '{}'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "kiosks" ADD COLUMN "health" json;--> statement-breakpoint
ALTER TABLE "pairings" ADD COLUMN "is_warmup" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "pairings" ADD COLUMN "tag_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "pairings" ADD COLUMN "utc_offset_minutes" integer;--> statement-breakpoint
ALTER TABLE "pairings" ADD COLUMN "body_weight_kg" double precision;--> statement-breakpoint
ALTER TABLE "pairings" ADD COLUMN "phone_heartbeat_gaps" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "pairings" ADD COLUMN "end_read_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sets" ADD COLUMN "utc_offset_minutes" integer;--> statement-breakpoint
ALTER TABLE "sets" ADD COLUMN "excluded_rep_indexes" integer[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "sets" ADD COLUMN "missed_rep_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sets" ADD COLUMN "is_excluded_from_trends" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sets" ADD COLUMN "tag_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "sets" ADD COLUMN "zone_source" "zone_source" DEFAULT 'measured' NOT NULL;--> statement-breakpoint
ALTER TABLE "sets" ADD COLUMN "has_sensor_fault" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sets" ADD COLUMN "system_mass_kg" double precision;--> statement-breakpoint
ALTER TABLE "sets" ADD COLUMN "body_mass_kg" double precision;--> statement-breakpoint
ALTER TABLE "sets" ADD COLUMN "measured_load_kg" double precision;--> statement-breakpoint
ALTER TABLE "sets" ADD COLUMN "overview_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "focus" json;--> statement-breakpoint
ALTER TABLE "pairing_changes" ADD CONSTRAINT "pairing_changes_pairing_id_pairings_id_fk" FOREIGN KEY ("pairing_id") REFERENCES "public"."pairings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unconfirmed_sets" ADD CONSTRAINT "unconfirmed_sets_pairing_id_pairings_id_fk" FOREIGN KEY ("pairing_id") REFERENCES "public"."pairings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "tags_user_key_unique" ON "tags" USING btree ("user_id","key");--> statement-breakpoint
CREATE INDEX "unconfirmed_sets_user_index" ON "unconfirmed_sets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "unconfirmed_sets_pairing_index" ON "unconfirmed_sets" USING btree ("pairing_id");--> statement-breakpoint
CREATE INDEX "sets_outdated_overview_index" ON "sets" USING btree ("sequence") WHERE "sets"."overview_version" < 2;--> statement-breakpoint
UPDATE "pairings" SET "body_weight_kg" = "users"."body_weight_kg" FROM "users" WHERE "users"."id" = "pairings"."user_id" AND "pairings"."ended_at" IS NULL;
