import type { Condition, Requirement } from '../measureRules';
import {
  catalogue,
  check,
  COMPARED,
  differenceFrom,
  measure,
  MODEL_YEAR,
  ODOMETER,
  outside,
  reference,
  ungraded,
} from './authoring';
import { has } from './has';

const INVOICE_ROUNDING = 100;

/** Papers above a five-digit odometer prove nothing. */
export function rolledOver(...alsoWhen: Requirement[]): Condition {
  return ungraded(
    'A five-digit odometer may have rolled over',
    outside(COMPARED, [null, INVOICE_ROUNDING]),
    outside(ODOMETER, [100_000, null]),
    ...alsoWhen,
  );
}

export const papers = catalogue('papers', {
  vinMatch: check(
    'VIN on dash, door and title',
    ['Numbers differ', 'Door label missing', 'Plate tampered with'],
    { severity: 'major', hint: 'Windshield, driver’s door and title must all agree.' },
  ),
  title: check(
    'Title brand',
    ['Salvage or rebuilt', 'Flood title', 'Lemon buyback', 'Not actual mileage'],
    {
      severity: 'major',
      hint: 'Read the title. Pass if not salvage, flood or lemon.',
      searchTerms: ['salvage', 'rebuilt', 'pink slip'],
    },
  ),
  ownership: check(
    'Liens and ownership papers',
    ['Lien not released', 'Title or registration missing', 'Not in the seller’s name', 'Copy only'],
    { hint: 'Pass if the title names the seller and no lender.' },
  ),
  advert: check(
    'Advertised trim and options',
    ['Lower trim than advertised', 'Option missing', 'Mileage differs'],
    { severity: 'minor', hint: 'Compare the ad with the badges and equipment.' },
  ),
  service: check('Service records', ['None offered', 'Long gaps', 'Major service overdue'], {
    severity: 'minor',
    hint: 'Ask for invoices. Look for gaps of over a year.',
  }),
  documentedOdometer: measure('Latest documented odometer', 'mi', {
    plausible: [0, 1_999_999],
    comparison: differenceFrom(ODOMETER, 'odometer', {
      pass: [null, INVOICE_ROUNDING],
      failOutside: [null, 1000],
    }),
    validWhen: [rolledOver(outside(MODEL_YEAR, [1995, null]))],
    severity: 'major',
    hint: 'From the title, the history report or the newest invoice.',
    notes: ['Higher than the odometer', 'Cluster replaced'],
    searchTerms: ['mileage', 'rollback'],
  }),
  keys: measure('Working keys or fobs', '', {
    plausible: [0, 10],
    pass: [2, null],
    failOutside: [1, null],
    hint: 'Count those that both unlock and start it.',
    notes: ['No spare key', 'Remote buttons dead'],
  }),
  airTemperature: reference('Air temperature', '°F', {
    plausible: [-40, 130],
    hint: 'In the shade beside the vehicle. It gives the other temperatures their context.',
  }),
  history: check(
    'History report',
    ['Accident recorded', 'Total loss recorded', 'More owners than stated', 'Rental or fleet use'],
    {
      hint: 'Look for crashes or a total loss. No report? Skip it.',
      searchTerms: ['Carfax', 'accidents', 'wreck'],
    },
  ),
  emissionsTest: check(
    'Emissions or safety certificate',
    ['Expired', 'Failed its last test', 'None offered'],
    {
      severity: 'minor',
      hint: 'Read its result and end date. N/A if not required.',
      only: [has.engine],
      searchTerms: ['cat', 'smog'],
    },
  ),
});
