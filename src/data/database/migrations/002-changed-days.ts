/**
 * Version 1 counted the entries dated after the last export or dismissal. To carry that count over, this marks
 * the 366 days that follow. It reads no entry table, where a corrupt page would fail the migration.
 */
export const CHANGED_DAYS = `
CREATE TABLE changed_days (day TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

WITH RECURSIVE offsets (dayCount) AS (SELECT 1 UNION ALL SELECT dayCount + 1 FROM offsets WHERE dayCount < 366)
INSERT INTO changed_days
SELECT date(
  max(date(disclaimerAcceptedAt, '-1 day'), coalesce(date(lastExportedAt), ''), coalesce(exportSuggestionDismissedOn, '')),
  dayCount || ' days'
)
FROM settings, offsets
WHERE disclaimerAcceptedAt IS NOT NULL;

ALTER TABLE settings DROP COLUMN exportSuggestionDismissedOn;
`;
