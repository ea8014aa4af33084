export const recalls = {
  title: 'Recalls',
  addendum: 'Addendum',
  needs: 'Still to type: {{fields}}',
  needsDetail: 'Recalls are searched by year, make and model. The search then starts by itself.',
  tile: {
    notLookedUp: 'No lookup',
    pending: 'pending',
    failed: 'failed',
    unmatched: 'No match',
    noneFound: '0 found',
    found: '{{count}} found',
    similar: '{{count}} similar',
  },
};
