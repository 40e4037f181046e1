import { buildAppointment, buildCompression } from '@dev/testing/records';
import { toCareDraft, toCareEntry } from './care-draft';

test('a draft keeps only the fields of its type', () => {
  const draft = { ...toCareDraft(buildCompression()), type: 'physio' };

  expect(toCareEntry(draft)).toMatchObject({ type: 'physio', garment: null, hoursWorn: null, comfort: null });
});

test('blank questions are dropped', () => {
  expect(toCareEntry(toCareDraft(buildAppointment({ questions: [' ', 'Why? '] }))).questions).toEqual(['Why?']);
});

test('a change of type is refused while the draft has questions', () => {
  const draft = { ...toCareDraft(buildAppointment({ questions: ['Why?'] })), type: 'physio' };

  expect(() => toCareEntry(draft)).toThrow('Only an appointment keeps questions');
});
