import { z } from 'zod';

/** What the inspector can say about any subject that may become a finding. */
export const remarksSchema = z.object({
  note: z.string().default(''),
  /** The quick notes within `note` that describe its finding, and print only with it. */
  findingNotes: z.array(z.string()).default([]),
  /** In dollars. It counts only while the subject is a finding. */
  estimate: z.number().nullable().default(null),
});
export type Remarks = z.infer<typeof remarksSchema>;

export const LARGEST_ESTIMATE = 1_000_000;

export function isEstimate(dollars: number): boolean {
  return dollars >= 0 && dollars <= LARGEST_ESTIMATE;
}

function asSentence(phrase: string): string {
  return /[.!?]$/.test(phrase) ? phrase : `${phrase}.`;
}

/** Where the phrase stands as a sentence of its own, or -1. */
function sentenceIndex(note: string, phrase: string): number {
  return `. ${note.replace(/[!?]/g, '.').replace(/\s/g, ' ')}`.indexOf(
    `. ${asSentence(phrase).replace(/[!?]/g, '.')}`,
  );
}

export function hasQuickNote(note: string, phrase: string): boolean {
  // Few notes hold the phrase at all, and its first letter rules out most.
  return note.includes(phrase.charAt(0)) && sentenceIndex(note, phrase) >= 0;
}

/** Appends the phrase as a sentence, or takes it out again if it is there. */
export function toggleQuickNote(note: string, phrase: string): string {
  const sentence = asSentence(phrase);
  const at = sentenceIndex(note, phrase);
  if (at >= 0) return (note.slice(0, at) + note.slice(at + sentence.length).trimStart()).trim();
  return note.trim() === '' ? sentence : `${asSentence(note.trim())} ${sentence}`;
}

export function quickNotesIn(note: string, phrases: string[]): string[] {
  return phrases.filter((phrase) => hasQuickNote(note, phrase));
}

export function withoutQuickNotes(note: string, phrases: string[]): string {
  if (phrases.length === 0) return note;
  return quickNotesIn(note, [...new Set(phrases)]).reduce(toggleQuickNote, note);
}

export function printedNote({ note, findingNotes }: Remarks, isFinding: boolean): string {
  return (isFinding ? note : withoutQuickNotes(note, findingNotes)).trim();
}
