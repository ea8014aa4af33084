import fc from 'fast-check';
import {
  ADAPTER,
  channel,
  EARBUDS,
  simulatedRadio,
  type Simulation,
} from '../../dev/adapter/radio';
import { type Scenario, SCENARIOS } from '../../dev/adapter/scenarios';
import { reportWith } from '../../test/drafts';
import { recordReading } from '../domain/inspection/scanEdits';
import type { Reading } from '../domain/topics/codes/reading';
import { type Command, COMMANDS } from './commands';
import { findAdapters } from './findAdapters';
import { readVehicle } from './readVehicle';
import { serialPairs } from './serialPairs';
import { Terminal } from './terminal';

jest.useFakeTimers();

function radioFor(scenario: Scenario, more: Partial<Simulation> = {}) {
  return simulatedRadio({ scenario: () => scenario, wait: async () => undefined, ...more });
}

async function settled<Value>(work: Promise<Value>) {
  await jest.advanceTimersByTimeAsync(600_000);
  return work;
}

interface Options extends Pick<Simulation, 'split'> {
  device?: typeof ADAPTER;
  cancelAt?: string;
  readAt?: string;
}

async function read(scenario: Scenario, options: Options = {}) {
  const { device = ADAPTER, readAt = '2025-06-15T10:30:00-04:00', cancelAt, split } = options;
  const written: string[] = [];
  const readings: Reading[] = [];
  const cancel = new AbortController();
  const radio = radioFor(scenario, {
    split,
    onWrite(text) {
      written.push(text);
      if (text.trim() === cancelAt) cancel.abort();
    },
  });
  const connect = jest.spyOn(radio, 'connect');
  const problem = await settled(
    readVehicle(radio, {
      device,
      readAt,
      signal: cancel.signal,
      onStep: () => undefined,
      onReading: (reading) => readings.push(reading),
    }),
  );
  const { scan } = reportWith(readings.map(recordReading));
  const codes = scan.codes.map(({ code }) => code);
  return {
    problem,
    written,
    readings,
    scan,
    codes,
    disconnected: connect.mock.calls[0]?.[1].aborted,
  };
}

/** The scenario, with the first few replies to one command replaced. */
function answering(scenario: Scenario, command: string, text: string, times = Infinity): Scenario {
  let left = times;
  return {
    ...scenario,
    distort: (reply, sent) => (sent === command && left-- > 0 ? `${text}\r\r>` : reply),
  };
}

describe('never clearing', () => {
  test.each(Object.entries(SCENARIOS))(
    '%s sends no mode but 01, 03 and 07, and disconnects',
    async (_name, scenario) => {
      const { written, disconnected } = await read(scenario);
      expect(written[0]).toBe('ATZ\r');
      for (const text of written) expect(text).toMatch(/^(AT[A-Z]+\d*|01\d\d|03|07)\r$/);
      expect(written.join('')).not.toContain('4');
      expect(disconnected).toBe(true);
    },
  );

  test('no loss of characters can turn an allowed command into mode 04', () => {
    expect(COMMANDS.join('')).not.toContain('4');
  });

  test.each(['04', '', '03\r04', '014E'])('the writer refuses %j', async (command) => {
    const onWrite = jest.fn();
    const { signal } = new AbortController();
    const link = await radioFor(SCENARIOS.healthy, { onWrite }).connect(ADAPTER.id, signal);
    const terminal = new Terminal(serialPairs(link.channels)[0]!, link, signal);
    await expect(terminal.send(command as Command)).rejects.toThrow('not an allowed command');
    expect(onWrite).not.toHaveBeenCalled();
  });
});

describe('a full read', () => {
  test.each([
    ['healthy', '0 stored, 0 pending', '8 of 8 complete', []],
    [
      'codes',
      '5 stored, 1 pending',
      '8 of 8 complete',
      ['P0301', 'P0420', 'P0456', 'P0741', 'P1456', 'P0171'],
    ],
    ['justCleared', '0 stored, 1 pending', '5 of 8 complete', ['P0171']],
    ['kwp', '2 stored, 1 pending', '8 of 8 complete', ['P0135', 'P0340', 'P0128']],
    ['diesel', '1 stored, 0 pending', '7 of 8 complete', ['P2002']],
    [
      'olderProtocol',
      '4 stored, pending not reported',
      '8 of 8 complete',
      ['P0133', 'P0325', 'P0401', 'P0505'],
    ],
  ] as const)('%s', async (name, headline, monitorSummary, codes) => {
    const result = await read(SCENARIOS[name]);
    expect(result).toMatchObject({
      problem: null,
      codes,
      scan: { state: 'complete', headline, monitorSummary },
    });
    expect(result.scan.noCodes).toBe(name === 'healthy');
    expect(result.scan.clearedNotice !== '').toBe(name === 'justCleared');
  });

  test('replies split anywhere give the same result', async () => {
    const scenario = fc.constantFrom<Scenario>(
      SCENARIOS.codes,
      SCENARIOS.diesel,
      SCENARIOS.olderProtocol,
    );
    const sizes = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(scenario, sizes, async (played, lengths) => {
        const split = (reply: string, at = 0): string[] => {
          const length = lengths[at % lengths.length];
          return reply === ''
            ? []
            : [reply.slice(0, length), ...split(reply.slice(length), at + 1)];
        };
        expect(await read(played, { split })).toEqual(await read(played));
      }),
      { examples: [[SCENARIOS.codes, [1]]] },
    );
  });

  const { codes } = SCENARIOS;
  test.each<[string, Scenario]>([
    ['refuses headers', { ...codes, refuses: ['ATH1', 'ATS0', 'ATE0'] }],
    ['misses the first reset', answering(codes, 'ATZ', '?', 1)],
    ['fails its automatic search', answering(codes, '0100', 'UNABLE TO CONNECT', 1)],
    ['does not name the protocol', answering(codes, 'ATDPN', 'A0')],
    ['garbles one reply', answering(codes, '03', 'DATA ERROR', 1)],
    ['needs a longer wait', answering(codes, '03', 'NO DATA', 1)],
    [
      'sends a spare prompt late',
      { ...codes, distort: (reply, sent) => (sent === 'ATZ' ? reply : `\r>${reply}`) },
    ],
  ])('copes with an adapter that %s', async (_name, scenario) => {
    const { problem, scan } = await read(scenario, { split: (reply) => [...reply] });
    expect(problem).toBeNull();
    expect(scan).toEqual((await read(codes)).scan);
  });

  test.each<[string, Scenario]>([
    ['omits the KWP check byte', SCENARIOS.noCheckByte],
    ['ignores ATH1 on CAN', SCENARIOS.ignoresHeaders],
    ['ignores ATH1 on 29-bit CAN', { ...SCENARIOS.diesel, ignores: ['ATH1'] }],
    ['ignores every setting on KWP', { ...SCENARIOS.kwp, ignores: ['ATH1', 'ATS0', 'ATE0'] }],
    [
      'ignores ATH1 and fails its search',
      answering(SCENARIOS.ignoresHeaders, '0100', 'NO DATA', 1),
    ],
    ['runs wait dots into the data', SCENARIOS.waitDots],
    ['runs SEARCHING into the data', { ...codes, distort: (reply) => reply.replace('.\r', '.') }],
  ])('an adapter that %s reads as a true one does', async (_name, scenario) => {
    const { problem, scan } = await read(scenario);
    expect([problem, scan.state, scan.lampOn]).toEqual([null, 'complete', true]);
    expect(scan).toEqual((await read({ label: 'True', vehicle: scenario.vehicle })).scan);
  });

  test.each(['0101', '03', '07', '0131'])(
    'stands when the next is cancelled at %s',
    async (cancelAt) => {
      const first = await read(SCENARIOS.healthy);
      const next = await read(SCENARIOS.healthy, { cancelAt, readAt: '2025-06-15T10:40:00-04:00' });
      const { scan } = reportWith([...first.readings, ...next.readings].map(recordReading));
      expect(scan).toEqual({ ...first.scan, noCodes: true });
    },
  );

  test('takes silence about stored codes as none only when the vehicle counts none', async () => {
    expect((await read(answering(SCENARIOS.healthy, '03', 'NO DATA'))).scan.noCodes).toBe(true);
    const { problem, scan } = await read(answering(codes, '03', 'NO DATA'));
    expect([problem, scan.state]).toEqual(['no-data', 'partial']);
    expect(scan.statements).toContain(
      'The vehicle’s own count of stored codes is 5; the adapter read 0.',
    );
  });
});

describe('a read that falls short', () => {
  const { healthy } = SCENARIOS;
  test.each<[string, Scenario, Options]>([
    ['silent', SCENARIOS.silentAdapter, {}],
    ['no-vehicle', SCENARIOS.silentVehicle, {}],
    ['refused', answering(healthy, '0100', '7E8037F0122'), {}],
    ['adapter-reset', answering(healthy, '0101', 'LV RESET'), {}],
    ['not-an-adapter', healthy, { device: EARBUDS }],
  ])('records nothing after %s', async (problem, scenario, options) => {
    expect(await read(scenario, options)).toMatchObject({
      problem,
      scan: { state: 'notRecorded' },
    });
  });

  test.each<[string, Scenario]>([
    ['no-data', answering(healthy, '0101', 'NO DATA')],
    ['bus-error', answering(healthy, '03', 'CAN ERROR')],
    ['bad-data', answering(healthy, '07', '7E8 ??')],
    ['incomplete', answering(SCENARIOS.diesel, '03', '18DAF118024300')],
    ['silent', { ...healthy, distort: (reply, sent) => (sent === '03' ? '' : reply) }],
  ])('is partial and never clean after %s', async (problem, scenario) => {
    expect(await read(scenario)).toMatchObject({
      problem,
      scan: { state: 'partial', headline: 'Partial scan', noCodes: false },
    });
  });

  test.each<[string, Scenario]>([
    ['its header', answering(healthy, '03', '4300')],
    ['a byte before its check byte', answering(SCENARIOS.kwp, '03', '87F11043350340000044')],
  ])('a line that lost %s is not taken for a clone’s', async (_name, scenario) => {
    const { problem, readings } = await read(scenario);
    expect([problem, readings.at(-1)?.stored]).toEqual([
      'bad-data',
      { codes: [], extent: 'partial' },
    ]);
  });

  test('a line of codes that loses characters yields neither a code nor "no codes"', async () => {
    const adapters = fc.constantFrom<Scenario>(
      SCENARIOS.kwp,
      SCENARIOS.noCheckByte,
      SCENARIOS.diesel,
      { ...SCENARIOS.diesel, ignores: ['ATH1'] },
    );
    const loss = fc.record({ at: fc.nat(), length: fc.integer({ min: 1, max: 10 }) });
    await fc.assert(
      fc.asyncProperty(adapters, loss, async (adapter, { at, length }) => {
        const cut = (line: string) =>
          line.slice(0, at % line.length) + line.slice((at % line.length) + length);
        const { readings, scan } = await read({
          ...adapter,
          distort(reply, sent) {
            const printed = adapter.distort?.(reply, sent) ?? reply;
            return sent === '03' ? printed.replace(/\w+(?=\s+>)/, cut) : printed;
          },
        });
        expect(readings.at(-1)?.stored).toEqual({ codes: [], extent: 'partial' });
        expect(scan).toMatchObject({ state: 'partial', noCodes: false });
      }),
    );
  });

  test('keeps a whole message from the reply that the link dropped in', async () => {
    const result = await read({ ...SCENARIOS.codes, dropsDuring: '03' });
    expect(result).toMatchObject({
      problem: 'link-lost',
      codes: ['P0741'],
      scan: { state: 'partial', lampOn: true },
    });
  });

  test('sends nothing more once cancelled', async () => {
    const { written, disconnected, scan } = await read(SCENARIOS.codes, { cancelAt: '07' });
    expect([written.at(-1), disconnected, scan.headline]).toEqual([
      '07\r',
      true,
      'Partial scan, 5 codes',
    ]);
  });
});

describe('finding an adapter', () => {
  const { signal } = new AbortController();

  test('lists each device once and marks the likely one', async () => {
    const onChange = jest.fn();
    expect(await settled(findAdapters(radioFor(SCENARIOS.healthy), onChange, signal))).toBeNull();
    expect(onChange).toHaveBeenLastCalledWith([
      { ...EARBUDS, likely: false },
      { ...ADAPTER, likely: true },
    ]);
  });

  test.each([
    ['denied', SCENARIOS.denied],
    ['off', SCENARIOS.bluetoothOff],
    ['nothing-found', SCENARIOS.nothingFound],
  ])('reports %s', async (problem, scenario) => {
    expect(await settled(findAdapters(radioFor(scenario), jest.fn(), signal))).toBe(problem);
  });

  test('tries known characteristics first, and never a standard service', () => {
    const both = { listen: () => () => undefined, write: async () => undefined };
    const [standard, unknown, known] = [
      channel('180A', '2A29', both),
      channel('ABC0', 'ABC1', both),
      channel('FFE0', 'FFE1', both),
    ];
    expect(serialPairs([standard, unknown, known]).map(({ outgoing }) => outgoing)).toEqual([
      known,
      unknown,
    ]);
  });
});
