DROP INDEX "workouts_external_id_key";--> statement-breakpoint
CREATE UNIQUE INDEX "workouts_external_id_key" ON "workouts" USING btree ("external_id","user_id");