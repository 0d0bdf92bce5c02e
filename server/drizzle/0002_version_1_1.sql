CREATE TYPE "public"."zone_source" AS ENUM('measured', 'estimated');--> statement-breakpoint
CREATE TABLE "tags" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key" text
);
--> statement-breakpoint
ALTER TABLE "export_links" ADD COLUMN "options" json DEFAULT '{}'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "kiosks" ADD COLUMN "health" json;--> statement-breakpoint
ALTER TABLE "pairings" ADD COLUMN "is_warmup" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "pairings" ADD COLUMN "tag_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "pairings" ADD COLUMN "utc_offset_minutes" integer;--> statement-breakpoint
ALTER TABLE "pairings" ADD COLUMN "body_weight_kg" double precision;--> statement-breakpoint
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
ALTER TABLE "tags" ADD CONSTRAINT "tags_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "tags_user_key_unique" ON "tags" USING btree ("user_id","key");--> statement-breakpoint
CREATE INDEX "sets_outdated_overview_index" ON "sets" USING btree ("sequence") WHERE "sets"."overview_version" < 2;