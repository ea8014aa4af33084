import type { Inspector } from './inspector';

export const ABOUT = /^About this vehicle/;
export const LEFT_OUT = /^\d+ items? do(es)?n’t apply/;

/** On the open sheet. */
export async function chooseFacts(app: Inspector, ...values: string[]) {
  for (const value of values) await app.option(value, app.dialog).click();
}
