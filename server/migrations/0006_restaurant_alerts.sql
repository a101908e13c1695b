CREATE TABLE "restaurant_alerts" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"place_id" text NOT NULL,
	"chain_id" text,
	"fired_at" timestamp with time zone NOT NULL,
	CONSTRAINT "restaurant_alerts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "restaurant_alerts" ADD CONSTRAINT "restaurant_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "restaurant_alerts_fired_at_idx" ON "restaurant_alerts" USING btree ("user_id","fired_at","id");