import { catalogue, check, measure } from './authoring';

export const papers = catalogue('papers', {
  vinMatch: check(
    'VIN matches on dash, door and title',
    ['Numbers differ', 'Door label missing', 'Plate disturbed'],
    { severity: 'major' },
  ),
  title: check(
    'Title and registration',
    ['Branded title', 'Lien shown', 'Not in the seller’s name', 'Copy only'],
    { severity: 'major' },
  ),
  advert: check('Trim and options match the advert', [
    'Lower trim than advertised',
    'Option missing',
    'Mileage differs',
  ]),
  service: check('Service records', ['None offered', 'Long gaps', 'Major service overdue'], {
    severity: 'minor',
  }),
  documentedOdometer: measure('Latest documented odometer', 'mi', {
    plausible: [0, 1_999_999],
    severity: 'major',
    hint: 'From the title or newest invoice. Fail it if above today’s reading, unless papers explain why.',
    notes: ['Higher than the odometer', 'Cluster replaced'],
  }),
  keys: measure('Working keys or fobs', 'key(s)', {
    plausible: [0, 10],
    pass: [2, null],
    failOutside: [1, null],
    hint: 'Count those that both unlock and start it.',
    notes: ['No spare key', 'Remote buttons dead'],
  }),
  airTemperature: measure('Air temperature', '°F', {
    plausible: [-40, 130],
    hint: 'In the shade beside the vehicle. It gives the other temperatures their context.',
  }),
  history: check(
    'History report agrees with the seller',
    ['Accident recorded', 'Total loss recorded', 'More owners than stated', 'Rental or fleet use'],
    { hint: 'Leave it not inspected if no report was seen.' },
  ),
  emissionsTest: check(
    'Emissions or safety certificate',
    ['Expired', 'Failed its last test', 'None offered'],
    { severity: 'minor', hint: 'N/A where none is required.' },
  ),
});
