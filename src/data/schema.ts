// A released migration never changes, so its enumerations are literals and not imported constants.
export const SCHEMA_V1 = `
CREATE TABLE attacks (
  id TEXT NOT NULL PRIMARY KEY,
  started_at_ms INTEGER NOT NULL,
  utc_offset_minutes INTEGER NOT NULL CHECK (utc_offset_minutes BETWEEN -1080 AND 1080),
  local_day INTEGER NOT NULL,
  created_at_ms INTEGER NOT NULL,
  updated_at_ms INTEGER NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('phone', 'watch')),
  incomplete INTEGER NOT NULL CHECK (incomplete IN (0, 1)),
  watch_revision INTEGER,
  zone_mask INTEGER NOT NULL CHECK (zone_mask >= 0),
  color_mask INTEGER NOT NULL CHECK (color_mask BETWEEN 0 AND 8),
  duration_band TEXT CHECK (duration_band IN
    ('under_5_min', '5_to_15_min', '15_to_30_min', '30_to_60_min', '1_to_2_h', 'over_2_h')),
  rewarm_band TEXT CHECK (rewarm_band IN
    ('under_5_min', '5_to_15_min', '15_to_30_min', '30_to_60_min', 'over_60_min', 'still_cold')),
  severity INTEGER CHECK (severity BETWEEN 0 AND 10),
  numbness INTEGER CHECK (numbness BETWEEN 0 AND 10),
  function_loss INTEGER CHECK (function_loss BETWEEN 0 AND 10),
  temp_c REAL CHECK (temp_c BETWEEN -60 AND 60),
  temp_status TEXT NOT NULL CHECK (temp_status IN
    ('captured', 'manual', 'pending', 'offline', 'failed', 'denied', 'off')),
  temp_failure TEXT CHECK (temp_failure IN ('too_old', 'timeout', 'no_location', 'source_error')),
  temp_requested_at_ms INTEGER,
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lon REAL CHECK (lon BETWEEN -180 AND 180),
  notes TEXT NOT NULL CHECK (length(notes) <= 10000),
  CHECK ((temp_c IS NOT NULL) = (temp_status IN ('captured', 'manual'))),
  CHECK ((lat IS NULL) = (lon IS NULL))
) STRICT;
CREATE INDEX attacks_by_time ON attacks (local_day, started_at_ms, id);
-- Covers the statistics, which would otherwise read each attack's whole row several times.
CREATE INDEX attacks_statistics ON attacks (local_day, severity, temp_c, zone_mask, color_mask,
  numbness, function_loss, started_at_ms, utc_offset_minutes, duration_band, rewarm_band);
CREATE INDEX attacks_incomplete ON attacks (local_day, started_at_ms, id) WHERE incomplete = 1;
CREATE INDEX attacks_pending ON attacks (temp_requested_at_ms) WHERE temp_status = 'pending';

CREATE TABLE triggers (
  id TEXT NOT NULL PRIMARY KEY,
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 60),
  label_key TEXT NOT NULL UNIQUE,
  built_in INTEGER NOT NULL CHECK (built_in IN (0, 1)),
  archived INTEGER NOT NULL CHECK (archived IN (0, 1))
) STRICT;

CREATE TABLE medications (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  dose TEXT NOT NULL CHECK (length(dose) <= 60),
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  start_day INTEGER,
  stop_day INTEGER CHECK (stop_day >= start_day),
  updated_at_ms INTEGER NOT NULL
) STRICT;

-- The next 3 tables repeat their attack's local_day, so that statistics over a range need no join.
CREATE TABLE relief_entries (
  attack_id TEXT NOT NULL REFERENCES attacks (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  local_day INTEGER NOT NULL,
  id TEXT NOT NULL,
  measure TEXT NOT NULL CHECK (measure IN
    ('warm_water', 'gloves', 'moving_indoors', 'arm_swinging', 'massage', 'medication', 'other')),
  outcome TEXT NOT NULL CHECK (outcome IN ('helped', 'no_help', 'unsure')),
  PRIMARY KEY (attack_id, measure)
) STRICT, WITHOUT ROWID;
CREATE INDEX relief_entries_by_measure ON relief_entries (measure, outcome, local_day, position);

CREATE TABLE attack_triggers (
  attack_id TEXT NOT NULL REFERENCES attacks (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  local_day INTEGER NOT NULL,
  trigger_id TEXT NOT NULL REFERENCES triggers (id),
  PRIMARY KEY (attack_id, trigger_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX attack_triggers_by_trigger ON attack_triggers (trigger_id, local_day, position);

CREATE TABLE attack_medications (
  attack_id TEXT NOT NULL REFERENCES attacks (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  local_day INTEGER NOT NULL,
  medication_id TEXT NOT NULL REFERENCES medications (id),
  PRIMARY KEY (attack_id, medication_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX attack_medications_by_medication ON attack_medications (medication_id, local_day, position);

CREATE TABLE photos (
  attack_id TEXT NOT NULL REFERENCES attacks (id) ON DELETE CASCADE,
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 5),
  id TEXT NOT NULL UNIQUE,
  file_path TEXT NOT NULL UNIQUE,
  width INTEGER NOT NULL CHECK (width > 0),
  height INTEGER NOT NULL CHECK (height > 0),
  created_at_ms INTEGER NOT NULL,
  PRIMARY KEY (attack_id, position)
) STRICT, WITHOUT ROWID;

CREATE TABLE check_ins (
  day INTEGER NOT NULL PRIMARY KEY,
  score INTEGER NOT NULL CHECK (score BETWEEN 0 AND 10),
  has_sore INTEGER NOT NULL CHECK (has_sore IN (0, 1)),
  updated_at_ms INTEGER NOT NULL
) STRICT;

CREATE TABLE reports (
  id TEXT NOT NULL PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('pdf', 'csv')),
  start_day INTEGER NOT NULL,
  end_day INTEGER NOT NULL CHECK (end_day >= start_day),
  file_path TEXT NOT NULL UNIQUE,
  created_at_ms INTEGER NOT NULL
) STRICT;

CREATE TABLE settings (
  id INTEGER NOT NULL PRIMARY KEY CHECK (id = 1),
  unit TEXT NOT NULL CHECK (unit IN ('C', 'F')),
  week_start INTEGER NOT NULL CHECK (week_start BETWEEN 0 AND 6),
  location_on INTEGER NOT NULL CHECK (location_on IN (0, 1)),
  condition_type TEXT CHECK (condition_type IN ('primary', 'secondary', 'unsure')),
  analytics_on INTEGER NOT NULL CHECK (analytics_on IN (0, 1)),
  disclaimer_accepted INTEGER NOT NULL CHECK (disclaimer_accepted IN (0, 1)),
  appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
  daily_score_on INTEGER NOT NULL CHECK (daily_score_on IN (0, 1)),
  reminder_on INTEGER NOT NULL CHECK (reminder_on IN (0, 1)),
  reminder_minute_of_day INTEGER NOT NULL CHECK (reminder_minute_of_day BETWEEN 0 AND 1439),
  app_lock_on INTEGER NOT NULL CHECK (app_lock_on IN (0, 1))
) STRICT;

CREATE TABLE app_state (
  name TEXT NOT NULL PRIMARY KEY,
  json TEXT NOT NULL
) STRICT;

-- A resend from the watch must not restore an entry that the user deleted.
CREATE TABLE deleted_watch_entries (
  id TEXT NOT NULL PRIMARY KEY,
  local_day INTEGER NOT NULL
) STRICT;
CREATE TRIGGER watch_attack_deleted AFTER DELETE ON attacks WHEN old.source = 'watch' BEGIN
  INSERT OR IGNORE INTO deleted_watch_entries VALUES (old.id, old.local_day);
END;

-- Files that may exist on disk while no row refers to them. The triggers update this list in the
-- transaction that changes the row, so an interruption leaves no untracked file.
CREATE TABLE unreferenced_files (
  file_path TEXT NOT NULL PRIMARY KEY
) STRICT;
CREATE TRIGGER photo_inserted AFTER INSERT ON photos BEGIN
  DELETE FROM unreferenced_files WHERE file_path = new.file_path;
END;
CREATE TRIGGER photo_deleted AFTER DELETE ON photos BEGIN
  INSERT OR IGNORE INTO unreferenced_files VALUES (old.file_path);
END;
CREATE TRIGGER report_inserted AFTER INSERT ON reports BEGIN
  DELETE FROM unreferenced_files WHERE file_path = new.file_path;
END;
CREATE TRIGGER report_deleted AFTER DELETE ON reports BEGIN
  INSERT OR IGNORE INTO unreferenced_files VALUES (old.file_path);
END;
`;
