export const settings = {
  inspector: 'Inspector',
  addName: 'Add your name',
  printsOnCover: 'Prints on the cover',
  name: 'Name',
  credentials: 'Credentials',
  credentialsHint: 'Such as Master technician',
  inspectorNote:
    'These print on the cover and the signature page. Drafts follow them; signed reports keep what they were signed with.',

  business: {
    title: 'Business',
    add: 'Add your business',
    purpose: 'Logo, phone, email and terms',
    name: 'Business name',
    phone: 'Phone',
    email: 'Email',
    emailFormat: 'Check the address: it should look like name@example.com.',
    note: 'These head the report. Drafts follow them; signed reports keep what they were signed with.',
    logo: 'Logo',
    addLogo: 'Add logo',
    replaceLogo: 'Replace logo',
    removeLogo: 'Remove logo',
    logoReplaced: 'Logo replaced',
    logoRemoved: 'Logo removed',
    logoFailed: 'The logo was not added',
    terms: 'Terms',
    noTerms: 'With none here, the report prints no terms.',
    resetTerms: 'Reset to the standard terms',
    termsReset: 'Terms reset',
    termsNote:
      'The terms print in the report, and tell the buyer what an inspection does and does not cover.',
  },

  measuring: 'Measuring',
  units: 'Units',
  unitSystem: { us: 'US', metric: 'Metric' },
  unitExamples: { us: 'mi, °F, psi', metric: 'km, °C, kPa' },
  treadUnit: 'Tread unit',
  treadUnits: { '32nds': '32nds', mm: 'mm' },
  treadThreshold: 'Flag tread below',
  motorcycleTreadThreshold: 'Flag motorcycle tread below',
  measuringNote:
    'Units are for new inspections. Drafts follow the tread limits. Signed reports never change.',

  yourData: 'Your data',
  app: 'App',
  plan: 'Plan and purchases',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },

  about: 'About and privacy',
  appName: 'Treadmark',
  version: 'Version {{version}}',
  privacy: 'Privacy',
  credits: 'Credits',
  statements: {
    onPhone: {
      title: 'Your work stays on this phone',
      detail:
        'There is no account, no advertising and no Treadmark server. Inspections and photos leave only in the files that you share or back up, and in the phone’s own backups and transfers.',
    },
    lookups: {
      title: 'The VIN and model go to NHTSA',
      detail:
        'To decode a vehicle and list its recall campaigns, its VIN, make, model and year are sent to the US National Highway Traffic Safety Administration.',
    },
    reading: {
      title: 'VINs are read on the phone',
      detail:
        'No picture is sent anywhere to be read. An iPhone uses Apple’s built-in readers. Android uses Google’s ML Kit, with the part that uploads usage metrics turned off.',
    },
    vehicleData: {
      title: 'Vehicle data',
      detail:
        'Maker codes and decoded details come from NHTSA’s vPIC database, and campaigns from its recall database. Both are public US government data. NHTSA does not endorse Treadmark.',
    },
    artwork: {
      title: 'Type and icons',
      detail:
        'Inter, by the Inter Project Authors (SIL Open Font License). Material Design Icons, by Pictogrammers (Apache License 2.0).',
    },
  },
};
