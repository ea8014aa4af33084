import type { Assessment, Fault } from '../basics/assessment';
import { DEFECT_SEVERITIES } from '../basics/defects';
import { quickNotesIn, withoutQuickNotes } from '../basics/remarks';
import { both, midSentence, sentenceStart } from '../basics/text/phrases';
import type { Evidence, Finding } from './finding';

type Cause = Omit<Fault, 'severity' | 'detail'>;

const LONGEST_EXCERPT = 60;

/** The note's first sentence, or as many of its words as fit. */
function excerpt(note: string): string {
  const end = note.search(/[.!?](?:\s+(?=[\p{Lu}\p{Lo}])|$)|[\n。]/u);
  const sentence = (end < 0 ? note : note.slice(0, end)).trim();
  const letters = [...sentence];
  if (letters.length <= LONGEST_EXCERPT) return sentence;
  return `${letters
    .slice(0, LONGEST_EXCERPT)
    .join('')
    .replace(/[,;:]?\s+\S*$/, '')}…`;
}

function whatIsWrong(fault: Cause, wholeNote: string, offered: string[]): string {
  // "Inner pad not seen" is worth a note, but it is not what is wrong.
  const asides = fault.defects ? offered.filter((phrase) => !DEFECT_SEVERITIES[phrase]) : [];
  const note = withoutQuickNotes(wholeNote, asides);
  const defects = fault.defects?.length ? fault.defects : null;
  const phrases = defects ?? quickNotesIn(note, offered);
  const tapped = phrases.length > 0 ? phrases.slice(0, 2).map(midSentence).join(', ') : '';
  if (fault.problem && !defects && !fault.raised) return both(fault.problem, '; ', tapped);
  const said = tapped || midSentence(excerpt(note));
  if (fault.problem) return both(said, '; ', fault.problem);
  if (tapped && !fault.titleMayReassure) return tapped;
  // A typed note can say anything, so it never stands in for the result.
  const failed = fault.advisory === false;
  return both(failed ? 'failed' : 'needs attention', ', ', said);
}

function lead(name: string): string {
  return `${name.replace(/[\s:.?!]+$/, '')}: `;
}

/** Says what is wrong, whatever the label: "Flood damage: silt under the carpet". */
export function headline(
  { title, quickNotes = [] }: Pick<Assessment<unknown>, 'title' | 'quickNotes'>,
  fault: Cause,
  note: string,
): string {
  return lead(fault.name ?? title) + whatIsWrong(fault, note, quickNotes);
}

/** What a headline drops: the full stop, and the field names of "Level low, condition dark." */
const UNSAID = /\.$|\b(?:level|condition) /g;

/** Only whole clauses match, so that "Paint not broken" never swallows "Broken". */
function asClauses(text: string): string {
  return `|${text
    .trim()
    .toLowerCase()
    .replace(UNSAID, '')
    .replace(/[:;,] | and /g, '|')}|`;
}

/** A finding's detail or note, less each sentence that its headline has said in full. */
export function beyondHeadline({ title }: Pick<Finding, 'title'>, text: string): string {
  const said = asClauses(title);
  return text
    .replace(/\S.*?(?:[.!?](?=\s)|$)\s*/gm, (sentence) =>
      said.includes(asClauses(sentence)) ? '' : sentence,
    )
    .trim();
}

/** The headline and the rest of the note, for a place where the subject is already named. */
export function wordsUnderName({ title, note, finding }: Evidence): string {
  if (!finding) return note;
  const wrong = sentenceStart(finding.title.replace(lead(title), ''));
  const rest = beyondHeadline(finding, note);
  // A headline that cut the note short would only repeat its start.
  return wrong.endsWith('…') ? note : `${wrong}. ${rest}`.trim();
}
