import fc from 'fast-check';
import { Elm327 } from '../../dev/adapter/elm327';
import type { Request } from './commands';
import { parseReply } from './reply';

function parse<Name extends Request>(
  request: Name,
  lines: string[],
  protocol = '6',
  headers = true,
) {
  return parseReply({ protocol, headers, request, reply: `${lines.join('\r')}\r\r>` });
}

describe('code lists', () => {
  test.each([
    [
      'all four systems',
      '6',
      false,
      ['00A', '0: 43 04 03 02 52 34', '1: 90 01 C1 55 AA AA AA'],
      ['B1001', 'C1234', 'P0302', 'U0155'],
    ],
    ['padding after the count', '6', false, ['430104425555'], ['P0442']],
    [
      'an echo, lower case and a stray byte',
      '6',
      true,
      ['03', '\xfc7e8 04 43 01 0a 7f'],
      ['P0A7F'],
    ],
    ['29-bit identifiers', '9', true, ['18DAF1100443012463', '18DAF1180443012463'], ['P2463']],
    [
      'interleaved units',
      '6',
      true,
      ['7E81008430301010102', '7E91008430307310732', '7E9210733', '7E8210103'],
      ['P0101', 'P0102', 'P0103', 'P0731', 'P0732', 'P0733'],
    ],
    ['a wait and then an answer', '6', true, ['7E8037F0378', '7E80443010128'], ['P0128']],
    ['a unit without the mode', '6', true, ['7EA037F0311', '7E8024300'], []],
    ['no count byte before CAN', '3', false, ['43 01 25 00 00 00 00'], ['P0125']],
    ['KWP with no check byte', '4', true, ['80 F1 10 03 43 01 25'], ['P0125']],
    ['a last byte that only looks like a check byte', '5', true, ['83 F1 10 43 01 C8'], ['P01C8']],
    ['J1850 with ATH1 ignored', '2', true, ['43 01 25 00 00 00 00'], ['P0125']],
    [
      'a bus start run into the data',
      '3',
      false,
      ['BUS INIT: ...OK43 01 25 00 00 00 00'],
      ['P0125'],
    ],
    ['a KWP length byte', '5', true, ['80 F1 10 03 43 01 25 ED'], ['P0125']],
  ])('reads %s', (_name, protocol, headers, lines, codes) => {
    expect(parse('03', lines, protocol, headers)).toEqual({ codes, listed: expect.any(Number) });
  });

  test.each([
    ['incomplete', '7E8100A430401010102'],
    ['incomplete', '7E82101030104000000'],
    ['incomplete', '7E8037F0321'],
    ['incomplete', '7E8037F0378'],
    ['incomplete', 'BUFFER FULL'],
    ['bad-data', '7E80443010420 <RX ERROR'],
    ['bad-data', '7E8044301042'],
    ['adapter-reset', 'ELM327 v2.1'],
    ['adapter-reset', '!LP ALERT'],
    ['bus-error', 'CAN ERROR'],
  ])('keeps whole messages and reports %s for %s', (error, line) => {
    expect(parse('03', ['7E90443010741', line])).toMatchObject({ error, codes: ['P0741'] });
  });

  test.each([
    [true, ['7E810084303010102', '7E82101030000000000']],
    [false, ['008', '0:4303010102', '1:01030000000000']],
  ])('padding never makes up for a frame that lost a byte (headers: %s)', (headers, lines) => {
    expect(parse('03', lines, '6', headers)).toEqual({ error: 'incomplete' });
  });

  test('drops a line whose check byte is wrong', () => {
    expect(parse('03', ['48 6B 10 43 01 25 00 00 00 00 2D'], '3')).toEqual({ error: 'bad-data' });
  });

  test.each([
    ['no-data', []],
    ['no-data', ['7E803410D00']],
    ['refused', ['7E8037F0322']],
  ])('gives %s, not an empty list, for %j', (error, lines) => {
    expect(parse('03', lines)).toEqual({ error });
  });
});

describe('mode 01', () => {
  test('merges the status of several units, and reads a diesel by its own list', () => {
    const status = parse('0101', ['7E906410101040100', '7E806410181284040']);
    expect(status).toMatchObject({
      mil: true,
      count: 2,
      monitors: {
        components: 'complete',
        fuelSystem: 'n/a',
        pmFilter: 'incomplete',
        nmhcCatalyst: 'n/a',
      },
    });
    expect(status.monitors).not.toHaveProperty('catalyst');
  });

  test('takes the least distance since a reset and the most with the lamp on', () => {
    expect(parse('0131', ['7E80441310102', '7E90441310011']).value).toBe(17);
    expect(parse('0121', ['7E80441210102', '7E90441210011']).value).toBe(258);
  });

  test('joins what the units support', () => {
    expect(parse('0120', ['7E806412080000000', '7E906412000018000']).value).toEqual([
      '21',
      '30',
      '31',
    ]);
  });
});

describe('properties', () => {
  const code = fc.stringMatching(/^[PCBU][0-3][0-9A-F]{2}[1-9A-F]$/);
  const exchange = fc
    .record({
      stored: fc.uniqueArray(code, { maxLength: 70, size: 'max' }),
      protocol: fc.constantFrom('3', '5', '6', '7'),
      headers: fc.boolean(),
      settings: fc.subarray(['ATE0', 'ATL1', 'ATS0']),
    })
    .map(({ stored, protocol, headers, settings }) => {
      const address = { 3: '10', 5: '10', 6: '7E8', 7: '18DAF110' }[protocol];
      const elm = new Elm327({
        protocol,
        units: [{ address, stored, pending: [], parameters: {} }],
      });
      for (const setting of [...settings, headers ? 'ATH1' : 'ATH0']) elm.answer(setting);
      return { stored, protocol, headers, request: '03' as const, reply: elm.answer('03') };
    });

  test('any codes survive any framing', () => {
    fc.assert(
      fc.property(exchange, (sent) => {
        expect(parseReply(sent)).toEqual({
          codes: [...sent.stored].sort(),
          listed: sent.stored.length,
        });
      }),
    );
  });

  test('a reply cut anywhere is incomplete, and invents no code', () => {
    fc.assert(
      fc.property(exchange, fc.nat(), (sent, at) => {
        const reply = sent.reply.slice(0, at % sent.reply.length);
        const { error, codes = [] } = parseReply({ ...sent, reply });
        expect(error).toBe('incomplete');
        expect(sent.stored).toEqual(expect.arrayContaining(codes));
      }),
    );
  });

  test('garbage neither throws nor yields a code', () => {
    const byte = fc.nat(255).map((value) => String.fromCharCode(value));
    const nearMiss = fc.constantFrom(...'012356789ABCDEF:> \r', '7E8', '10', '21', '7F03', 'OK');
    const garbage = fc.record({
      protocol: fc.constantFrom(...'0123456789ABC'),
      headers: fc.boolean(),
      request: fc.constantFrom('03', '07', '0100', '0101', '0131'),
      reply: fc
        .oneof(
          ...[byte, nearMiss, 'binary' as const].map((unit) => fc.string({ unit, size: 'medium' })),
        )
        .chain((text) => fc.constantFrom(text, `${text}\r>`)),
    });
    fc.assert(
      fc.property(garbage, (sent) => {
        expect(parseReply(sent)).toEqual({ error: expect.any(String) });
      }),
      { numRuns: 2_000 },
    );
  });
});
