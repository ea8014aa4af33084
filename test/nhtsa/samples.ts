/** Invented for Treadmark. The campaigns are not real, and their texts say so. */

export const SAMPLE_SOURCE = 'Sample data, not from NHTSA';

interface SampleVehicle {
  vin: string;
  template: string;
  /** In the decode service's own field names. */
  decoded: Record<string, string>;
}

function vehicle(vin: string, template: string, name: string, more: object): SampleVehicle {
  const [ModelYear = '', Make = '', ...model] = name.split(' ');
  const usual = { VehicleType: 'PASSENGER CAR', FuelTypePrimary: 'Gasoline' };
  return { vin, template, decoded: { ...usual, ModelYear, Make, Model: model.join(' '), ...more } };
}

function engine(DisplacementL: string, layout: string, EngineCylinders: string, EngineHP = '') {
  return { DisplacementL, EngineConfiguration: layout, EngineCylinders, EngineHP };
}

const FRONT = 'FWD/Front-Wheel Drive';
const REAR = 'RWD/Rear-Wheel Drive';
const ALL = 'AWD/All-Wheel Drive';
const CREW_CAB_4X4 = {
  BodyClass: 'Pickup',
  VehicleType: 'TRUCK ',
  BodyCabType: 'Crew/Super Crew/Crew Max',
  DriveType: '4WD/4-Wheel Drive/4x4',
};

/** Like real replies, most leave some fact out. */
export const SAMPLE_VEHICLES = [
  vehicle('2HGFC2F61KH541938', 'Sedan', '2019 HONDA Civic', {
    BodyClass: 'Sedan/Saloon',
    ...engine('2', 'In-Line', '4', '158'),
    EngineModel: 'K20C2',
    TransmissionStyle: 'Automatic',
    DriveType: FRONT,
  }),
  vehicle('1HGCM82633A004352', 'Sedan', '2003 HONDA Accord', {
    BodyClass: 'Coupe',
    ...engine('2.998832712', 'V-Shaped', '6', '240'),
    TransmissionStyle: 'Automatic',
    DriveType: '4x2',
  }),
  vehicle('1FT8W3BT7KEC12345', 'Pickup', '2019 FORD F-350', {
    ...CREW_CAB_4X4,
    ...engine('6.7', 'V-Shaped', '8'),
    Turbo: 'Yes',
    FuelTypePrimary: 'Diesel',
  }),
  vehicle('5YJ3E1EB4MF912345', 'EV', '2021 TESLA Model 3', {
    BodyClass: 'Sedan/Saloon',
    FuelTypePrimary: 'Electric',
    ElectrificationLevel: 'BEV (Battery Electric Vehicle)',
    EVDriveUnit: 'Dual Motor',
    DriveType: ALL,
  }),
  vehicle('1G1YY2187H5112345', 'Classic', '1987 CHEVROLET Corvette', {
    BodyClass: 'Coupe',
    ...engine('5.7', 'V-Shaped', '8'),
    DriveType: REAR,
  }),
  vehicle('JH2PC400X8M112345', 'Motorcycle', '2008 HONDA CBR600RR', {
    BodyClass: 'Motorcycle - Sport',
    VehicleType: 'MOTORCYCLE',
    ...engine('0.599000', '', '4'),
    DisplacementCC: '599',
  }),
  vehicle('JN1AR54F99M212345', 'Import', '2009 NISSAN GT-R', {
    BodyClass: 'Coupe',
    ...engine('3.8', 'V-Shaped', '6', '480'),
    Turbo: 'Yes',
    TransmissionStyle: 'Dual-clutch Transmission (DCT)',
    DriveType: ALL,
  }),
  vehicle('JTDKARFU7K3012345', 'Sedan', '2019 TOYOTA Prius', {
    BodyClass: 'Hatchback/Liftback/Notchback',
    ...engine('1.8', 'In-Line', '4'),
    FuelTypeSecondary: 'Electric',
    ElectrificationLevel: 'Strong HEV (Hybrid Electric Vehicle)',
    TransmissionStyle: 'Electronic Continuously Variable (e-CVT)',
    DriveType: '4x2',
  }),
  vehicle('1FTYR2CM1KKA12345', 'Pickup', '2019 FORD Transit', {
    BodyClass: 'Cargo Van',
    VehicleType: 'TRUCK ',
    ...engine('3.7', 'V-Shaped', '6', '275'),
    DriveType: REAR,
  }),
  vehicle('1FT7W2B65GEA12345', 'Pickup', '2016 FORD F-250', {
    ...CREW_CAB_4X4,
    ...engine('6.2', 'V-Shaped', '8', '385'),
    TransmissionStyle: 'Automatic',
  }),
  vehicle('1G1FW6S09N4112345', 'EV', '2022 CHEVROLET Bolt', {
    BodyClass: 'Hatchback/Liftback/Notchback',
    FuelTypePrimary: 'Electric',
    ElectrificationLevel: 'BEV (Battery Electric Vehicle)',
    DriveType: FRONT,
  }),
];

function campaign(number: number, date: string, Component: string, fault: string, more = {}) {
  return {
    NHTSACampaignNumber: `SAMPLE-00${number}`,
    parkIt: false,
    parkOutSide: false,
    overTheAirUpdate: false,
    ReportReceivedDate: date,
    Component,
    Summary: `This is a sample, not a real recall.  On some of these vehicles, ${fault}.`,
    Consequence: 'Sample text: left as it is, the fault raises the risk of a crash or a fire.',
    Remedy: 'Sample text: dealers will inspect & replace the part at no cost to the owner.',
    Notes: null,
    ...more,
  };
}

const FUEL_PUMP = campaign(
  1,
  '01/02/2021',
  'FUEL SYSTEM, GASOLINE:DELIVERY:FUEL PUMP',
  'the fuel pump can stop while driving',
);

/** By the name that they are filed under, which is not always the decoded one. */
export const SAMPLE_CAMPAIGNS = new Map([
  [
    '2019/HONDA/CIVIC',
    [FUEL_PUMP, campaign(2, '18/12/2023', 'STEERING:COLUMN', 'a column bolt can work loose')],
  ],
  [
    '2003/HONDA/ACCORD',
    [
      campaign(3, '09/11/2020', 'VISIBILITY:WINDSHIELD WIPER', 'the wipers can stall on "low"'),
      campaign(4, '05/06/2015', 'AIR BAGS:FRONTAL', 'the driver’s inflator can burst', {
        parkIt: true,
      }),
    ],
  ],
  [
    '2019/FORD/F-350 SD',
    [
      campaign(5, '03/04/2019', 'ENGINE:BLOCK HEATER', 'the heater cable can overheat', {
        parkOutSide: true,
      }),
    ],
  ],
  [
    '2019/FORD/F-350 CHASSIS CAB',
    [campaign(6, '27/08/2020', 'POWER TRAIN:DRIVELINE', 'the driveshaft can crack')],
  ],
  ['2021/TESLA/MODEL 3', [campaign(7, '12/01/2022', 'SEAT BELTS', 'the belt chime can fail')]],
  ['2008/HONDA/CBR600RR', [campaign(8, '30/06/2009', 'SERVICE BRAKES', 'a brake hose can chafe')]],
  [
    '2022/CHEVROLET/BOLT EV',
    [
      campaign(
        9,
        '20/08/2021',
        'ELECTRICAL SYSTEM:TRACTION BATTERY',
        'the battery can catch fire',
        { parkOutSide: true },
      ),
    ],
  ],
  // The source also lists names that have no campaigns.
  ...[
    '1987/CHEVROLET/CORVETTE',
    '2009/NISSAN/GT-R',
    '2016/FORD/F-250 SD',
    '2019/FORD/TRANSIT',
    '2019/TOYOTA/PRIUS',
    ...['BLAZER', 'BOLT EUV', 'CAMARO', 'EQUINOX', 'MALIBU', 'TAHOE'].map(
      (model) => `2022/CHEVROLET/${model}`,
    ),
  ].map((name): [string, never[]] => [name, []]),
]);
