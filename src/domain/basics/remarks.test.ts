import { hasQuickNote, toggleQuickNote } from './remarks';

it('appends a quick note as a sentence and takes it out again', () => {
  const note = toggleQuickNote('At the rear corner', 'Seeping');
  expect(note).toBe('At the rear corner. Seeping.');
  expect(toggleQuickNote(toggleQuickNote(note, 'Oil dripping'), 'Seeping')).toBe(
    'At the rear corner. Oil dripping.',
  );
});

it('never cuts a phrase out of the inspector’s own sentence', () => {
  expect(hasQuickNote('Not Cracked.', 'Cracked')).toBe(false);
  expect(toggleQuickNote('Not Cracked.', 'Cracked')).toBe('Not Cracked. Cracked.');
});
