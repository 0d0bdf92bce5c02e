CREATE TABLE "share_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"locale" text NOT NULL,
	"time_zone" text NOT NULL,
	"uses_24_hour_clock" boolean,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "share_links_user_index" ON "share_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "share_links_session_index" ON "share_links" USING btree ("session_id");