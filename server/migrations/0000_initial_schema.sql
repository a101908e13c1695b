CREATE TYPE "public"."goal_status" AS ENUM('active', 'reached', 'abandoned');--> statement-breakpoint
CREATE TYPE "public"."goal_type" AS ENUM('lose', 'gain', 'maintain');--> statement-breakpoint
CREATE TYPE "public"."meal_method" AS ENUM('photo', 'menu', 'chat', 'voice', 'checkin', 'restaurant', 'import');--> statement-breakpoint
CREATE TYPE "public"."meal_status" AS ENUM('draft', 'saved');--> statement-breakpoint
CREATE TYPE "public"."activity" AS ENUM('low', 'moderate', 'high');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('free', 'pro');--> statement-breakpoint
CREATE TYPE "public"."sex" AS ENUM('f', 'm', 'other');--> statement-breakpoint
CREATE TYPE "public"."weight_unit" AS ENUM('kg', 'lb');--> statement-breakpoint
CREATE TYPE "public"."weigh_in_source" AS ENUM('manual', 'health', 'checkin', 'import');--> statement-breakpoint
CREATE TYPE "public"."weigh_in_status" AS ENUM('accepted', 'pending_review', 'ignored');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"phone" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email"),
	CONSTRAINT "accounts_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_hash" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"redeemed_token_hash" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"purpose" text NOT NULL,
	"destination_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "one_time_codes_purpose_destination_hash_pk" PRIMARY KEY("purpose","destination_hash")
);
--> statement-breakpoint
CREATE TABLE "day_overrides" (
	"user_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"is_complete" boolean NOT NULL,
	CONSTRAINT "day_overrides_user_id_local_date_pk" PRIMARY KEY("user_id","local_date")
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "goal_type" NOT NULL,
	"start_weight_kg" numeric(6, 3) NOT NULL,
	"target_weight_kg" numeric(6, 3) NOT NULL,
	"target_date" date,
	"status" "goal_status" DEFAULT 'active' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"replaced_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "meal_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"meal_log_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"name" text NOT NULL,
	"portion" text NOT NULL,
	"quantity" double precision NOT NULL,
	"grams" double precision,
	"kcal" double precision,
	"protein_g" double precision,
	"carbs_g" double precision,
	"fat_g" double precision
);
--> statement-breakpoint
CREATE TABLE "meal_logs" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"eaten_at" timestamp with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"local_date" date NOT NULL,
	"method" "meal_method" NOT NULL,
	"status" "meal_status" NOT NULL,
	"text" text,
	"photo_url" text,
	"total_kcal" double precision NOT NULL,
	"counts_to_quota" boolean NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "meal_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "quotas" (
	"user_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL,
	CONSTRAINT "quotas_user_id_week_start_pk" PRIMARY KEY("user_id","week_start")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" uuid NOT NULL,
	"username" text NOT NULL,
	"sex" "sex" NOT NULL,
	"birth_date" date NOT NULL,
	"height_cm" numeric(5, 2) NOT NULL,
	"unit" "weight_unit" NOT NULL,
	"activity" "activity" NOT NULL,
	"plan" "plan" DEFAULT 'free' NOT NULL,
	"time_zone" text NOT NULL,
	"allowance_kcal" integer DEFAULT 0 NOT NULL,
	"allowance_weekdays" smallint[] DEFAULT '{6,7}' NOT NULL,
	"has_model_consent" boolean DEFAULT false NOT NULL,
	"input_version" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_auth_id_key" UNIQUE("auth_id")
);
--> statement-breakpoint
CREATE TABLE "weigh_ins" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"weight_kg" numeric(6, 3) NOT NULL,
	"taken_at" timestamp with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"local_date" date NOT NULL,
	"source" "weigh_in_source" NOT NULL,
	"status" "weigh_in_status" DEFAULT 'accepted' NOT NULL,
	"external_id" text,
	"source_app" text,
	"edited_at" timestamp with time zone,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "weigh_ins_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_overrides" ADD CONSTRAINT "day_overrides_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_items" ADD CONSTRAINT "meal_items_meal_log_fk" FOREIGN KEY ("user_id","meal_log_id") REFERENCES "public"."meal_logs"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_logs" ADD CONSTRAINT "meal_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotas" ADD CONSTRAINT "quotas_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_auth_id_accounts_id_fk" FOREIGN KEY ("auth_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weigh_ins" ADD CONSTRAINT "weigh_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_idx" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_account_idx" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "goals_user_idx" ON "goals" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "goals_current_key" ON "goals" USING btree ("user_id") WHERE "goals"."replaced_at" IS NULL;--> statement-breakpoint
CREATE INDEX "meal_items_meal_log_idx" ON "meal_items" USING btree ("user_id","meal_log_id");--> statement-breakpoint
CREATE INDEX "meal_logs_eaten_at_idx" ON "meal_logs" USING btree ("user_id","eaten_at","id");--> statement-breakpoint
CREATE INDEX "meal_logs_local_date_idx" ON "meal_logs" USING btree ("user_id","local_date");--> statement-breakpoint
CREATE INDEX "meal_logs_draft_idx" ON "meal_logs" USING btree ("user_id") WHERE "meal_logs"."status" = 'draft';--> statement-breakpoint
CREATE UNIQUE INDEX "users_username_key" ON "users" USING btree (lower("username"));--> statement-breakpoint
CREATE INDEX "weigh_ins_taken_at_idx" ON "weigh_ins" USING btree ("user_id","taken_at","id");--> statement-breakpoint
CREATE INDEX "weigh_ins_local_date_idx" ON "weigh_ins" USING btree ("user_id","local_date");--> statement-breakpoint
CREATE INDEX "weigh_ins_pending_idx" ON "weigh_ins" USING btree ("user_id") WHERE "weigh_ins"."status" = 'pending_review';--> statement-breakpoint
CREATE UNIQUE INDEX "weigh_ins_external_id_key" ON "weigh_ins" USING btree ("user_id","external_id");