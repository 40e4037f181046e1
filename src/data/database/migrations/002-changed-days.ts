/** Version 1 does not record when a care entry was saved, so the entry's own day stands for that. */
export const CHANGED_DAYS = `
CREATE TABLE changed_days (day TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

INSERT INTO changed_days
SELECT DISTINCT day FROM (
  SELECT date AS day, date(updatedAt) AS savedOn FROM symptom_entries
  UNION ALL SELECT startDate, date(updatedAt) FROM flares
  UNION ALL SELECT day, day FROM care_entries
)
WHERE savedOn > (
  SELECT max(coalesce(date(lastExportedAt), ''), coalesce(exportSuggestionDismissedOn, '')) FROM settings
);

ALTER TABLE settings DROP COLUMN exportSuggestionDismissedOn;
`;
