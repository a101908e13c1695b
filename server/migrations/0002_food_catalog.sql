CREATE TABLE "fndds_foods" (
	"food_code" integer PRIMARY KEY NOT NULL,
	"import_id" uuid NOT NULL,
	"description" text NOT NULL,
	"additional_description" text NOT NULL,
	"report_count" integer NOT NULL,
	"nutrients" jsonb NOT NULL,
	"portions" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "food_corrections" (
	"user_id" uuid NOT NULL,
	"food_key" text NOT NULL,
	"phrase" text NOT NULL,
	"item" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "food_corrections_user_id_food_key_pk" PRIMARY KEY("user_id","food_key")
);
--> statement-breakpoint
ALTER TABLE "food_corrections" ADD CONSTRAINT "food_corrections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;