CREATE TABLE "photos" (
	"user_id" uuid NOT NULL,
	"photo_url" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone,
	CONSTRAINT "photos_user_id_photo_url_pk" PRIMARY KEY("user_id","photo_url")
);
--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "photos_expires_at_idx" ON "photos" USING btree ("expires_at") WHERE "photos"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "meal_logs_photo_idx" ON "meal_logs" USING btree ("user_id","photo_url") WHERE "meal_logs"."photo_url" is not null;