import type { Inspector } from './inspector';

export const MODEL_3 = '5YJ3E1EB4MF912345';
export const CREW_CAB = '1FT7W2B65GEA12345';
export const ABOUT = /^About this vehicle/;
export const LEFT_OUT = /^\d+ items? do(es)?n’t apply/;

/** On the open sheet. */
export async function chooseFacts(app: Inspector, ...values: string[]) {
  for (const value of values) await app.option(value, app.dialog).click();
}
