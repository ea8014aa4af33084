import { test } from '@playwright/test';
import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Choice, lotOf } from './crawl';

const SHARE_PRESSED_TWICE = 0.1;

/** True for the first in this run to ask, in any worker. */
function claim(control: string) {
  const name = createHash('sha256').update(control).digest('hex');
  return !!mkdirSync(join(test.info().project.outputDir, 'pressed', name), { recursive: true });
}

/** A control that recurs in several states is pressed in the first, or with EVERYWHERE in each. */
export const everyControl: Choice = {
  once: (controls) => (process.env.EVERYWHERE ? controls : controls.filter(claim)),
  twice: (control) => lotOf(control) < SHARE_PRESSED_TWICE,
};
