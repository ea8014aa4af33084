import type { Inspector } from './inspector';

const PASTED = '1. Is the mileage genuine?\n2. Is there rust on the frame? Has it towed?';

export function openQuestions(app: Inspector) {
  return app.tap(/^Client’s questions/);
}

/** On the questions screen: leaves the dialog up. */
export async function pasteQuestions(app: Inspector, text = PASTED) {
  await app.tap('Add questions');
  await app.field('Questions').fill(text);
}
