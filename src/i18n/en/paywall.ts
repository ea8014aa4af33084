export const paywall = {
  title: 'Unlock Treadmark',
  unlockedTitle: 'Treadmark is unlocked',
  benefits: {
    inspections: 'Unlimited inspections',
    reports: 'Full and summary PDF reports',
    files: 'Photo ZIP and CSV exports',
  },
  choose: 'Choose a plan',
  change: 'Change plan',
  chooseFor: {
    inspection: 'Choose a plan to start another inspection',
    export: 'Choose a plan to export',
  },
  product: { weekly: 'Weekly', yearly: 'Yearly', lifetime: 'Lifetime' },
  pitch: {
    weekly: 'For buying one car',
    yearly: 'For inspecting all year',
    lifetime: 'Never renews',
  },
  aboutPerWeek: 'About {{price}} a week',
  period: { week: 'per week', year: 'per year', once: 'once' },
  buy: {
    week: 'Subscribe for {{price}} per week',
    year: 'Subscribe for {{price}} per year',
    once: 'Buy for {{price}}',
  },
  terms: {
    week: 'Renews weekly until you cancel in the store.',
    year: 'Renews yearly until you cancel in the store.',
    once: 'One payment. It never renews.',
  },
  cancelSubscription: 'One payment. Cancel your subscription in the store.',
  promise: 'No account and no advertising. Your drafts stay readable with or without a plan.',
  restore: 'Restore purchase',
  purchased: 'Purchase complete',
  restored: 'Purchase restored',

  noPlan: 'No plan · exports need one',
  ended: '{{product}} plan ended',
  endedDetail: 'You can still read, edit, sign and back up your inspections.',
  renews: '{{product}} · renews {{date}}',
  active: 'Your plan is active',

  outcome: {
    cancelled: { title: 'Purchase canceled', detail: 'Nothing was bought.' },
    refused: {
      title: 'The store refused the payment',
      detail: 'Check your payment method in the store, then try again.',
    },
    nothingToRestore: {
      title: 'No purchase to restore',
      detail: 'This store account has no active Treadmark plan.',
    },
    unreachable: {
      title: 'The store could not be reached',
      detail: 'Your plan is unchanged. Try again in a moment.',
    },
    offline: { title: 'No signal', detail: 'Buying or restoring a plan needs a connection.' },
    unavailable: {
      title: 'Purchases are unavailable in this build',
      detail: 'You can still carry out and sign one inspection, and back it up.',
    },
  },
};
