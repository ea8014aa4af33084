import { section, startingTemplate } from '../src/domain/templates/starting/assemble';
import { itemsOf, newItem } from '../src/domain/templates/template';

const band = (min = null, max = null) => ({ min, max });
const other = (itemId, readings = []) => ({ kind: 'item', itemId, readings });
const measure = (id, unit, rules = {}) =>
  newItem({ id, label: id, kind: 'measure', unit, decimals: 0, ...rules });
const compared = (source, as, pass, failOutside = band()) => ({
  with: source,
  as,
  name: '',
  pass,
  failOutside,
});

/** Every kind of rule, within a section and across two. Each item's label is its id. */
export const ruledTemplate = startingTemplate('sedan', 'Rules', [
  section('First', 'list', 1, [
    measure('Air', '°F', { reference: true }),
    measure('Placard', 'psi', { reference: true, readings: ['Front', 'Rear'] }),
    measure('Pressure', 'psi', {
      readings: ['LF', 'RF', 'LR', 'RR'],
      comparison: compared(other('Placard', [0, 0, 1, 1]), 'percent', band(85), band(75)),
    }),
  ]),
  section('Second', 'list', 1, [
    measure('Vent', '°F', {
      pass: band(null, 70),
      comparison: compared(other('Air'), 'difference', band(null, -15), band(null, -8)),
      validWhen: [
        {
          anyOf: [
            { figure: other('Air'), range: band(68) },
            { figure: { kind: 'compared' }, range: band(null, -15) },
          ],
          otherwise: 'Too cold',
        },
        { anyOf: [{ figure: { kind: 'modelYear' }, range: band(1994) }], otherwise: 'Too old' },
      ],
    }),
    measure('Papers', 'mi', {
      comparison: compared({ kind: 'odometer' }, 'difference', band(null, 100)),
    }),
    measure('Cylinders', 'psi', {
      readings: ['1', '2'],
      comparison: compared({ kind: 'highest' }, 'percent', band(), band(70)),
    }),
    measure('Idle', 'rpm', {
      makersRule: {
        gives: 'range',
        perReading: false,
        as: 'difference',
        advisoryPast: 0,
        failPast: 200,
      },
    }),
  ]),
]);

export const itemIn = (template, itemId) => itemsOf(template).find(({ id }) => id === itemId);
