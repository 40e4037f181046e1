export const INITIAL_SCHEMA = `
CREATE TABLE symptom_entries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
  pain INTEGER CHECK (pain BETWEEN 0 AND 10),
  swelling INTEGER CHECK (swelling BETWEEN 0 AND 10),
  heaviness INTEGER CHECK (heaviness BETWEEN 0 AND 10),
  tenderness INTEGER CHECK (tenderness BETWEEN 0 AND 10),
  fatigue INTEGER CHECK (fatigue BETWEEN 0 AND 10),
  energy INTEGER CHECK (energy BETWEEN 0 AND 10),
  impact INTEGER CHECK (impact BETWEEN 0 AND 10),
  mood INTEGER CHECK (mood BETWEEN 1 AND 5),
  bruising INTEGER NOT NULL CHECK (bruising IN (0, 1)),
  areas TEXT NOT NULL CHECK (json_type(areas) = 'array'),
  triggers TEXT NOT NULL CHECK (json_type(triggers) = 'array'),
  note TEXT NOT NULL CHECK (length(note) <= 1000),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE flares (
  id TEXT PRIMARY KEY,
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
  endDate TEXT CHECK (endDate IS date(endDate) AND endDate >= startDate),
  intensity INTEGER NOT NULL CHECK (intensity BETWEEN 1 AND 5),
  areas TEXT NOT NULL CHECK (json_type(areas) = 'array'),
  triggers TEXT NOT NULL CHECK (json_type(triggers) = 'array'),
  otherTrigger TEXT CHECK (length(otherTrigger) <= 200),
  careSteps TEXT NOT NULL CHECK (json_type(careSteps) = 'array'),
  note TEXT NOT NULL CHECK (length(note) <= 1000),
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX flares_by_start_date ON flares (startDate);
CREATE INDEX flares_by_end_date ON flares (endDate);
CREATE UNIQUE INDEX one_active_flare ON flares ((endDate IS NULL)) WHERE endDate IS NULL;

CREATE TABLE care_entries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL CHECK (date IS strftime('%Y-%m-%dT%H:%M', date)),
  day TEXT GENERATED ALWAYS AS (substr(date, 1, 10)) STORED,
  type TEXT NOT NULL CHECK (type IN (
    'compression', 'movement', 'elevation', 'physio', 'mld', 'pump', 'water_exercise', 'appointment', 'note'
  )),
  durationMin INTEGER CHECK (durationMin BETWEEN 0 AND 1440),
  garment TEXT CHECK (length(garment) <= 200),
  garmentId TEXT,
  area TEXT CHECK (area IN ('thighs', 'knees', 'calves', 'ankles', 'hips', 'arms')),
  hoursWorn REAL CHECK (hoursWorn BETWEEN 0 AND 24 AND hoursWorn * 2 = round(hoursWorn * 2)),
  comfort INTEGER CHECK (comfort BETWEEN 1 AND 5),
  routineId TEXT,
  questions TEXT NOT NULL CHECK (json_array_length(questions) <= 30),
  note TEXT NOT NULL CHECK (length(note) <= 1000),
  CHECK (type <> 'compression' OR (garment NOTNULL AND area NOTNULL AND hoursWorn NOTNULL AND comfort NOTNULL)),
  CHECK (type = 'compression' OR hoursWorn IS NULL)
) STRICT;
CREATE INDEX care_entries_by_day ON care_entries (day);
CREATE INDEX appointments_by_date ON care_entries (date) WHERE type = 'appointment';

CREATE TRIGGER daily_compression_cap_on_insert AFTER INSERT ON care_entries
WHEN (SELECT sum(hoursWorn) FROM care_entries WHERE day = NEW.day) > 24
BEGIN SELECT RAISE(ABORT, 'sum of hoursWorn for one day exceeds 24'); END;

CREATE TRIGGER daily_compression_cap_on_update AFTER UPDATE ON care_entries
WHEN (SELECT sum(hoursWorn) FROM care_entries WHERE day = NEW.day) > 24
BEGIN SELECT RAISE(ABORT, 'sum of hoursWorn for one day exceeds 24'); END;

CREATE TABLE garments (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 200),
  area TEXT NOT NULL CHECK (area IN ('thighs', 'knees', 'calves', 'ankles', 'hips', 'arms')),
  compressionClass TEXT CHECK (length(compressionClass) <= 200),
  firstWornOn TEXT NOT NULL CHECK (firstWornOn IS date(firstWornOn)),
  replacementMonths INTEGER NOT NULL CHECK (replacementMonths BETWEEN 1 AND 36),
  retired INTEGER NOT NULL CHECK (retired IN (0, 1)),
  dismissedDueDate TEXT
) STRICT;

CREATE TABLE wear_timer (
  id TEXT PRIMARY KEY,
  startedAt TEXT NOT NULL,
  garmentId TEXT NOT NULL,
  garment TEXT NOT NULL,
  area TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX one_wear_timer ON wear_timer ((id IS NOT NULL));

CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL CHECK (type IN ('checkin', 'compression', 'elevation', 'appointment_prep')),
  time TEXT NOT NULL CHECK (time IS strftime('%H:%M', time)),
  weekdays TEXT NOT NULL CHECK ((json_array_length(weekdays) = 0) = (type = 'appointment_prep')),
  enabled INTEGER NOT NULL CHECK (enabled IN (0, 1))
) STRICT;

CREATE TABLE report_configs (
  id TEXT PRIMARY KEY,
  start TEXT NOT NULL CHECK (start IS date(start)),
  "end" TEXT NOT NULL CHECK (julianday("end") - julianday(start) BETWEEN 0 AND 364),
  sections TEXT NOT NULL CHECK (json_array_length(sections) > 0),
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  disclaimerAcceptedAt TEXT,
  onboardingCompletedAt TEXT,
  status TEXT CHECK (status IN ('diagnosed', 'suspected', 'undisclosed')),
  hoursFormat TEXT NOT NULL DEFAULT 'decimal' CHECK (hoursFormat IN ('decimal', 'hoursAndMinutes')),
  spokenCues INTEGER NOT NULL DEFAULT 1 CHECK (spokenCues IN (0, 1)),
  appLock INTEGER NOT NULL DEFAULT 0 CHECK (appLock IN (0, 1)),
  lastPlayedRoutineId TEXT,
  lastExportedAt TEXT,
  exportSuggestionDismissedOn TEXT
) STRICT;
INSERT INTO settings (id) VALUES (1);

CREATE TABLE routine_catalog (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  routines TEXT NOT NULL CHECK (json_type(routines) = 'array')
) STRICT;

CREATE TABLE routine_downloads (
  id TEXT PRIMARY KEY,
  routine TEXT NOT NULL CHECK (json_type(routine) = 'object'),
  videoFileName TEXT NOT NULL,
  thumbnailFileName TEXT NOT NULL
) STRICT;
`;
