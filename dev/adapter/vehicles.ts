export interface ControlUnit {
  /** A CAN identifier, or the source address on an older protocol. */
  address: string;
  stored: string[];
  /** Null for a unit that ignores the request. */
  pending: string[] | null;
  /** The data of each mode 01 answer, by parameter. */
  parameters: Partial<Record<string, string>>;
}

export interface Vehicle {
  protocol: '3' | '5' | '6' | '7';
  units: ControlUnit[];
}

function engine(
  parameters: ControlUnit['parameters'],
  more: Partial<ControlUnit> = {},
): ControlUnit {
  const usual = { '00': 'BE1FA813', '20': '80018000', '21': '0000', '30': 'FF', '31': '3A98' };
  return {
    address: '7E8',
    stored: [],
    pending: [],
    parameters: { ...usual, ...parameters },
    ...more,
  };
}

function gearbox(address: string, stored: string[] = []): ControlUnit {
  const parameters = { '00': '80000000', '01': `0${stored.length}040000` };
  return { address, stored, pending: [], parameters };
}

export const VEHICLES = {
  healthy: { protocol: '6', units: [engine({ '01': '0007E500' }), gearbox('7E9')] },
  codes: {
    protocol: '6',
    units: [
      gearbox('7E9', ['P0741']),
      engine(
        { '01': '8407E500', '21': '015E' },
        { stored: ['P0301', 'P0420', 'P0456', 'P1456'], pending: ['P0171'] },
      ),
    ],
  },
  fewWarmUps: { protocol: '6', units: [engine({ '01': '0007E504', '30': '09', '31': '7935' })] },
  justCleared: {
    protocol: '6',
    units: [engine({ '01': '0007E525', '30': '02', '31': '0013' }, { pending: ['P0171'] })],
  },
  diesel: {
    protocol: '7',
    units: [
      gearbox('18DAF118'),
      engine({ '01': '810EEB40', '21': '0050' }, { address: '18DAF110', stored: ['P2002'] }),
    ],
  },
  olderProtocol: {
    protocol: '3',
    units: [
      {
        address: '10',
        stored: ['P0133', 'P0325', 'P0401', 'P0505'],
        pending: null,
        parameters: { '00': 'BE1FB810', '01': '8407E500' },
      },
    ],
  },
  kwp: {
    protocol: '5',
    units: [
      gearbox('18'),
      engine(
        { '01': '8207E500' },
        { address: '10', stored: ['P0135', 'P0340'], pending: ['P0128'] },
      ),
    ],
  },
} satisfies Record<string, Vehicle>;
