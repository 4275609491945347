CREATE TABLE "alert_receipts" (
	"sender_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"acknowledged_at" timestamp (3) with time zone,
	"seen_at" timestamp (3) with time zone,
	CONSTRAINT "alert_receipts_sender_id_alert_id_recipient_id_pk" PRIMARY KEY("sender_id","alert_id","recipient_id")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"sender_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"region" text,
	"country_code" text,
	"region_at" timestamp (3) with time zone,
	"note" text,
	"tapped_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "alerts_sender_id_id_pk" PRIMARY KEY("sender_id","id")
);
--> statement-breakpoint
CREATE TABLE "early_resolutions" (
	"sender_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	"resolves_through" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "early_resolutions_sender_id_alert_id_pk" PRIMARY KEY("sender_id","alert_id")
);
--> statement-breakpoint
CREATE TABLE "check_in_ids" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "check_in_ids_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "code_attempts" (
	"user_id" uuid NOT NULL,
	"attempted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "friend_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "friend_codes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"user_id" uuid NOT NULL,
	"friend_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"nudged_at" timestamp (3) with time zone,
	CONSTRAINT "friendships_user_id_friend_id_pk" PRIMARY KEY("user_id","friend_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"recipient_id" uuid NOT NULL,
	"about_user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	"clears_id" uuid,
	"check_in_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"acknowledged_at" timestamp (3) with time zone,
	CONSTRAINT "notices_recipient_id_about_user_id_kind_pk" PRIMARY KEY("recipient_id","about_user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "trial_purchases" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"receipt" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alert_receipts" ADD CONSTRAINT "alert_receipts_alert_fk" FOREIGN KEY ("sender_id","alert_id") REFERENCES "public"."alerts"("sender_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_receipts" ADD CONSTRAINT "alert_receipts_friendship_fk" FOREIGN KEY ("recipient_id","sender_id") REFERENCES "public"."friendships"("user_id","friend_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_sender_id_profiles_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "early_resolutions" ADD CONSTRAINT "early_resolutions_sender_id_profiles_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_in_ids" ADD CONSTRAINT "check_in_ids_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "code_attempts" ADD CONSTRAINT "code_attempts_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_codes" ADD CONSTRAINT "friend_codes_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_friend_id_profiles_id_fk" FOREIGN KEY ("friend_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_friendship_fk" FOREIGN KEY ("recipient_id","about_user_id") REFERENCES "public"."friendships"("user_id","friend_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trial_purchases" ADD CONSTRAINT "trial_purchases_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_receipts_recipient_id_sender_id_index" ON "alert_receipts" USING btree ("recipient_id","sender_id");--> statement-breakpoint
CREATE INDEX "alert_receipts_recipient_id_index" ON "alert_receipts" USING btree ("recipient_id") WHERE "alert_receipts"."acknowledged_at" is null;--> statement-breakpoint
CREATE INDEX "check_in_ids_received_at_index" ON "check_in_ids" USING brin ("received_at");--> statement-breakpoint
CREATE INDEX "code_attempts_user_id_index" ON "code_attempts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "friendships_friend_id_index" ON "friendships" USING btree ("friend_id");--> statement-breakpoint
CREATE INDEX "notices_about_user_id_index" ON "notices" USING btree ("about_user_id");