import { hasQuickNote, toggleQuickNote } from '../../basics/remarks';
import type { BrakeEntry } from './brakeEntry';

export const BRAKE_TYPES = ['disc', 'drum'] as const;
export type BrakeType = (typeof BRAKE_TYPES)[number];

export const BRAKE_PARTS: Record<BrakeType, { lining: string; surface: string }> = {
  disc: { lining: 'Pad', surface: 'Rotor' },
  drum: { lining: 'Shoe', surface: 'Drum' },
};

const NOTES: Record<BrakeType, string>[] = [
  { disc: 'Uneven pad wear', drum: 'Uneven shoe wear' },
  { disc: 'Inner pad not seen', drum: 'One shoe not seen' },
  { disc: 'Heat spots', drum: 'Heat spots' },
  { disc: 'Rusty rotor face', drum: 'Rusty drum' },
  { disc: 'Leaking fluid', drum: 'Leaking fluid' },
];

export const BRAKE_NOTES: Record<BrakeType, string[]> = {
  disc: NOTES.map(({ disc }) => disc),
  drum: NOTES.map(({ drum }) => drum),
};

/** Rewords the tapped quick notes, and nothing that was typed. The same entry if there are none. */
export function withNotesFor(type: BrakeType, entry: BrakeEntry): BrakeEntry {
  return NOTES.reduce((before, wording) => {
    const [from, to] = [wording[type === 'drum' ? 'disc' : 'drum'], wording[type]];
    const written = hasQuickNote(before.note, from);
    if (from === to || !(written || before.defects.includes(from))) return before;
    const reword = (phrase: string): string => (phrase === from ? to : phrase);
    const toggled = hasQuickNote(before.note, to) ? [from] : [from, to];
    return {
      ...before,
      note: written ? toggled.reduce(toggleQuickNote, before.note) : before.note,
      findingNotes: before.findingNotes.map(reword),
      defects: before.defects.map(reword),
    };
  }, entry);
}
