import { SEVERITIES } from '../../src/domain/basics/severity';
import { patchEntry } from '../../src/domain/inspection/edits';
import { patchAnswer } from '../../src/domain/inspection/itemEdits';
import { section, startingTemplate } from '../../src/domain/templates/starting/assemble';
import { readyToSign } from '../drafts';
import type { Scenario } from './printJob';
import { itemsOf, wreck } from './vehicles';

export const BUSINESS = {
  businessName: 'Sample Auto Inspections',
  businessPhone: '+1 (614) 555-0142 ext. 2041',
  businessEmail: 'pre-purchase.reports@sample-auto-inspections.example.com',
};

const checks = itemsOf(wreck.template).filter(({ kind }) => kind === 'check');
const papers = itemsOf(wreck.template).find(({ unit }) => unit === 'mi')!;

/** Sixty findings and every alert, for a client with questions. */
export const writeOff: Scenario = {
  ...wreck,
  settings: { ...wreck.settings, ...BUSINESS },
  edits: [
    ...wreck.edits,
    ...checks
      .filter((_, index) => index > 4 && index % 6 !== 1)
      .slice(0, 39)
      .map((item, index) =>
        patchAnswer(item, { result: 'fail', severity: SEVERITIES[index % 3], estimate: 90 }),
      ),
    patchAnswer(papers, { figures: [174_200] }),
    patchEntry('details', { askingPrice: 21_900, stockNumber: 'A-1042' }),
    patchEntry('question:abs', {
      order: 9,
      text: 'هل يعمل نظام ABS جيدا؟',
      answer: 'مصباح ABS مضاء.',
    }),
  ],
};

const appraised = checks.slice(0, 20);

/** A dealer's short list, with no surveys and no photos. */
export const tradeIn: Scenario = {
  template: {
    ...startingTemplate('sedan', 'Trade-in', [section('Appraisal', 'list', 1, appraised)]),
    surveys: [],
  },
  signed: true,
  settings: BUSINESS,
  edits: [
    readyToSign,
    patchEntry('details', { odometer: 91_300, stockNumber: 'T-2207' }),
    ...appraised.map((item) => patchAnswer(item, { result: 'pass' })),
    ...appraised
      .slice(-2)
      .map((item) =>
        patchAnswer(item, { result: 'fail', note: 'Seen from the curb. Needs a shop.' }),
      ),
  ],
};
