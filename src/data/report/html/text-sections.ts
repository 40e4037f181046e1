import type { ReportNote } from '../report';
import { renderEmptySection, renderSection, renderTable } from './elements';
import { markup, type Content, type Markup } from './markup';
import { formatReportDay, type ReportView } from './report-view';

const QUESTIONS_TITLE = 'Questions for my appointment';
const NOTES_TITLE = 'Notes';

function renderList(questions: readonly string[]): Content {
  return questions.length > 0 && markup`<ol>${questions.map((question) => markup`<li>${question}</li>`)}</ol>`;
}

export function renderQuestions({ questions: { upcoming, earlier } }: ReportView): Markup {
  if (upcoming.length + earlier.length === 0) return renderEmptySection(QUESTIONS_TITLE, 'questions saved');
  return renderSection(QUESTIONS_TITLE, [
    renderList(upcoming),
    earlier.length > 0 && markup`<h3>From other appointments in this period</h3>`,
    renderList(earlier),
  ]);
}

export function renderNotes(view: ReportView): Markup {
  // A note from before the range can only be a flare's, so it would reveal one.
  const notes = view.notes.filter(({ day }) => day !== null || view.sections.has('flares'));
  if (notes.length === 0) return renderEmptySection(NOTES_TITLE, 'notes');
  const getSourceLabel = ({ source }: ReportNote): string | null =>
    view.sections.has(source.section) ? source.label : null;
  return renderSection(
    NOTES_TITLE,
    renderTable(notes, [
      {
        heading: 'Date',
        kind: 'key',
        renderCell: ({ day }) => (day === null ? 'Before this period' : formatReportDay(view, day)),
      },
      { heading: 'Note', kind: 'text', renderCell: (note) => note.text },
      notes.some(getSourceLabel) && { heading: 'From', kind: 'source', renderCell: getSourceLabel },
    ]),
  );
}
