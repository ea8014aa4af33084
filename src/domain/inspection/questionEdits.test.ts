import { draftWith, onceSigned, readyToSign, reportWith } from '../../../test/drafts';
import { searchSubjects } from '../report/searchSubjects';
import { signingChecks } from '../report/signingChecks';
import { patchEntry } from './edits';
import { addQuestions, withdrawQuestions } from './questionEdits';

const ASKED = [
  { id: 'rust', text: 'Any rust?' },
  { id: 'towing', text: 'Has it towed?' },
];
const edits = [readyToSign, addQuestions(ASKED), patchEntry('question:rust', { answer: 'No. ' })];

test('questions keep their order, and are frozen with their answers', () => {
  const report = reportWith([...edits, addQuestions([{ id: 'a', text: 'Keys?' }])]);
  expect(onceSigned(report).questions.map(({ title, answer }) => [title, answer])).toEqual([
    ['Any rust?', 'No.'],
    ['Has it towed?', ''],
    ['Keys?', ''],
  ]);
});

test('questions cost no points and do not count in coverage', () => {
  const { score, coverage, breakdown, findings } = reportWith([readyToSign]);
  expect(reportWith(edits)).toMatchObject({ score, coverage, breakdown, findings });
});

test('Finish lists those unanswered, and a search finds them', () => {
  const towing = { subject: 'question:towing', title: 'Has it towed?' };
  expect(signingChecks(reportWith(edits), draftWith(edits))).toContainEqual({
    kind: 'unanswered',
    questions: [towing],
  });
  expect(searchSubjects(reportWith(edits), 'towed')).toMatchObject([towing]);
});

test('undoing a paste keeps a question that has been answered since', () => {
  expect(reportWith([...edits, withdrawQuestions(ASKED)]).questions).toMatchObject([
    { title: 'Any rust?' },
  ]);
});
