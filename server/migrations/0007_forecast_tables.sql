CREATE TABLE "cached_results" (
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"version" text NOT NULL,
	"result" json NOT NULL,
	CONSTRAINT "cached_results_user_id_name_pk" PRIMARY KEY("user_id","name")
);
--> statement-breakpoint
CREATE TABLE "forecast_snapshots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"computed_at" timestamp with time zone NOT NULL,
	"tdee_kcal" integer NOT NULL,
	"trend_kg" double precision NOT NULL,
	"trend_kg_per_week" double precision NOT NULL,
	"goal_date" date,
	"success_probability" double precision NOT NULL,
	"adherence" double precision NOT NULL,
	"points" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "intake_targets" (
	"user_id" uuid NOT NULL,
	"effective_date" date NOT NULL,
	"goal_id" uuid NOT NULL,
	"goal_weight_kg" numeric(6, 3) NOT NULL,
	"kcal" integer NOT NULL,
	"floor_kcal" integer NOT NULL,
	"allowance_kcal" integer NOT NULL,
	"allowance_weekdays" smallint[] NOT NULL,
	CONSTRAINT "intake_targets_user_id_effective_date_pk" PRIMARY KEY("user_id","effective_date")
);
--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "reached_date" date;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "celebrated_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "cached_results" ADD CONSTRAINT "cached_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forecast_snapshots" ADD CONSTRAINT "forecast_snapshots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intake_targets" ADD CONSTRAINT "intake_targets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "forecast_snapshots_date_key" ON "forecast_snapshots" USING btree ("user_id","local_date");