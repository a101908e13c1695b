CREATE TABLE "daily_steps" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"count" integer NOT NULL,
	"source_app" text NOT NULL,
	"source_icon" text NOT NULL,
	CONSTRAINT "daily_steps_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"source_app" text NOT NULL,
	"source_icon" text NOT NULL,
	"type" text NOT NULL,
	"display_name" text NOT NULL,
	"category" text NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"local_date" date NOT NULL,
	"duration_min" double precision NOT NULL,
	"kcal" double precision
);
--> statement-breakpoint
ALTER TABLE "daily_steps" ADD CONSTRAINT "daily_steps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "workouts_external_id_key" ON "workouts" USING btree ("user_id","external_id");--> statement-breakpoint
CREATE INDEX "workouts_start_idx" ON "workouts" USING btree ("user_id","start","id");