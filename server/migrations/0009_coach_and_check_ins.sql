CREATE TYPE "public"."check_in_channel" AS ENUM('sms', 'call');--> statement-breakpoint
CREATE TYPE "public"."coach_role" AS ENUM('user', 'assistant');--> statement-breakpoint
CREATE TABLE "check_in_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider_event_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"pending_text" text,
	"received_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_in_opt_outs" (
	"phone" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "check_in_opt_outs_phone_user_id_pk" PRIMARY KEY("phone","user_id")
);
--> statement-breakpoint
CREATE TABLE "check_in_schedules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"channel" "check_in_channel" NOT NULL,
	"phone" text NOT NULL,
	"times" text[] NOT NULL,
	"days" smallint[] NOT NULL,
	"active" boolean NOT NULL,
	"is_verified" boolean DEFAULT false NOT NULL,
	"last_sent_at" timestamp with time zone,
	"effective_from" timestamp with time zone NOT NULL,
	"next_due_at" timestamp with time zone NOT NULL,
	"time_zone" text NOT NULL,
	CONSTRAINT "check_in_schedules_user_id_key" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"occurrence_key" text,
	"asks_for_weight" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_messages" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"exchange_id" uuid NOT NULL,
	"role" "coach_role" NOT NULL,
	"text" text NOT NULL,
	"meal_id" uuid,
	"is_model_exchange" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "coach_messages_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "check_in_events" ADD CONSTRAINT "check_in_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_in_opt_outs" ADD CONSTRAINT "check_in_opt_outs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_in_schedules" ADD CONSTRAINT "check_in_schedules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_messages" ADD CONSTRAINT "coach_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "check_in_events_provider_key" ON "check_in_events" USING btree ("user_id","provider_event_id");--> statement-breakpoint
CREATE UNIQUE INDEX "check_in_schedules_verified_phone_key" ON "check_in_schedules" USING btree ("phone") WHERE "check_in_schedules"."is_verified";--> statement-breakpoint
CREATE UNIQUE INDEX "check_ins_occurrence_key" ON "check_ins" USING btree ("user_id","occurrence_key");--> statement-breakpoint
CREATE INDEX "coach_messages_created_at_idx" ON "coach_messages" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "coach_messages_exchange_key" ON "coach_messages" USING btree ("user_id","exchange_id","role");