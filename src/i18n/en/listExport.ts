export const listExport = {
  open: 'Export list',
  title: 'Export the list',
  subtitle: 'One CSV, a row for each vehicle',
  heading: 'Which inspections?',
  scopes: {
    search: 'Matches for “{{search}}”',
    today: 'Today',
    week: 'Last 7 days',
    month: 'Last 30 days',
  },
  count_zero: 'No inspections to export',
  count_one: '{{count}} inspection',
  count_other: '{{figure}} inspections',
  holds: 'Opens in any spreadsheet',
  holdsDetail:
    'Each row has the vehicle, price, score, findings, estimate and recommendation. Drafts are marked DRAFT. Replaced reports are left out.',
  making: 'Writing the list… {{percent}}%',
  unreadable: 'Unreadable',
  notes: {
    corrects: {
      signed: 'Replaces the report signed {{date}}.',
      draft: 'An unsigned correction of the report signed {{date}}.',
    },
    namedLater: 'The year, make or model was looked up after signing.',
    partlyLost: 'Part of this draft could not be read or saved.',
    unreadable: 'This inspection could not be read.',
    unreadableVehicle: 'The inspection of this {{title}} could not be read.',
  },
};
