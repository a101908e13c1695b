-- users.input_version changes with every write to an input of the forecast, so a stored forecast
-- is current exactly when its version matches. The triggers run once a statement, not once a row.
CREATE FUNCTION increment_input_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET input_version = input_version + 1
  WHERE id = ANY (ARRAY(SELECT DISTINCT user_id FROM changed_rows));
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER input_version_on_insert AFTER INSERT ON weigh_ins
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION increment_input_version();
--> statement-breakpoint
CREATE TRIGGER input_version_on_update AFTER UPDATE ON weigh_ins
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION increment_input_version();
--> statement-breakpoint
CREATE TRIGGER input_version_on_delete AFTER DELETE ON weigh_ins
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION increment_input_version();
--> statement-breakpoint
CREATE TRIGGER input_version_on_insert AFTER INSERT ON meal_logs
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION increment_input_version();
--> statement-breakpoint
CREATE TRIGGER input_version_on_update AFTER UPDATE ON meal_logs
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION increment_input_version();
--> statement-breakpoint
CREATE TRIGGER input_version_on_delete AFTER DELETE ON meal_logs
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION increment_input_version();
--> statement-breakpoint
CREATE TRIGGER input_version_on_insert AFTER INSERT ON day_overrides
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION increment_input_version();
--> statement-breakpoint
CREATE TRIGGER input_version_on_update AFTER UPDATE ON day_overrides
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION increment_input_version();
--> statement-breakpoint
CREATE TRIGGER input_version_on_delete AFTER DELETE ON day_overrides
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION increment_input_version();
--> statement-breakpoint
CREATE TRIGGER input_version_on_insert AFTER INSERT ON goals
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION increment_input_version();
--> statement-breakpoint
CREATE TRIGGER input_version_on_update AFTER UPDATE ON goals
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION increment_input_version();
--> statement-breakpoint
CREATE TRIGGER input_version_on_delete AFTER DELETE ON goals
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION increment_input_version();
