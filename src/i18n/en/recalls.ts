export const recalls = {
  title: 'Recalls',
  addendum: 'Addendum',
  needs: 'Still to type: {{fields}}',
  needsDetail: 'Recalls are searched by year, make and model. The search then starts by itself.',
  afterSigning: 'after signing',
  name: {
    choose: 'Choose the name',
    title: 'Which name is this model?',
    detail: 'Recalls for this make and year are filed under these. The report says that you chose.',
    search: 'Search the names',
    noMatch: 'No name matches. Try fewer letters.',
    none: 'None fits',
    chosen: 'The name that you chose',
    waiting: 'The name that you chose, not searched yet',
  },
  resend: {
    badge: 'Recall after signing: resend',
    doNotDrive: 'Recall found after signing: do not drive',
    parkOutside: 'Recall found after signing: park outside',
    detail:
      'Tell the buyer, and share the full report or the summary again. Both now show it on page 1.',
    open: 'See the recall',
  },
  tile: {
    notLookedUp: 'No lookup',
    pending: 'pending',
    failed: 'failed',
    unmatched: 'Unknown',
    noneFound: '0 found',
    found: '{{count}} found',
    similar: '{{count}} similar',
  },
};
