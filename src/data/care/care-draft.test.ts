import { buildAppointment, buildCareEntry, buildCompression } from '@dev/testing/records';
import { toCareDraft, toCareEntry } from './care-draft';

test('a draft keeps only the fields of its type', () => {
  const storedEntry = buildCompression();
  const draft = { ...toCareDraft(storedEntry), type: 'physio' };

  expect(toCareEntry(draft, storedEntry)).toMatchObject({
    type: 'physio',
    garment: null,
    hoursWorn: null,
    comfort: null,
  });
});

test('blank questions are dropped', () => {
  expect(toCareEntry(toCareDraft(buildAppointment({ questions: [' ', 'Why? '] })), null).questions).toEqual(['Why?']);
});

test('a change of type is refused while the draft has questions', () => {
  const draft = { ...toCareDraft(buildAppointment({ questions: ['Why?'] })), type: 'physio' };

  expect(() => toCareEntry(draft, null)).toThrow('Only an appointment keeps questions');
});

test.each([
  ['elevation with an area and a comfort', buildCareEntry({ area: 'calves', comfort: 4 })],
  ['physio with questions', buildCareEntry({ type: 'physio', questions: ['How often?'] })],
  ['compression with minutes', buildCompression({ durationMin: 30 })],
])('editing a restored entry of %s keeps the fields that the editor does not show', (_name, storedEntry) => {
  const draft = { ...toCareDraft(storedEntry), note: 'Edited' };

  expect(toCareEntry(draft, storedEntry)).toEqual({ ...storedEntry, note: 'Edited' });
});

test('a question typed while a stored entry was shown as an appointment is refused', () => {
  const storedEntry = buildCareEntry({ type: 'physio' });
  const draft = { ...toCareDraft(storedEntry), questions: ['Why?'] };

  expect(() => toCareEntry(draft, storedEntry)).toThrow('Only an appointment keeps questions');
});
