import { type Inspector, startsWith } from './inspector';

/** Taps each depth on the open grid of 32nds. */
export async function pickDepths(app: Inspector, ...depths: number[]) {
  for (const depth of depths) await app.tap(String(depth), app.group('Number pad'));
}

/** A tire's row or a brake's corner card, whose name sums it up. */
export function wheel(app: Inspector, name: string) {
  return app.button(startsWith(`${name} · `));
}
