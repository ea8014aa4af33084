/** Protocols to try one by one. KWP with slow start, number 4, is left to the automatic search. */
export const FALLBACK_PROTOCOLS = ['6', '8', '1', '7', '9', '2', '3', '5'] as const;

const SETTINGS = ['ATZ', 'ATE0', 'ATL0', 'ATS0', 'ATH1', 'ATSP0', 'ATAT0', 'ATST96'] as const;
const REQUESTS = ['ATDPN', '0100', '0101', '0120', '0121', '0130', '0131', '03', '07'] as const;

/**
 * All that is ever written to an adapter. Mode 04 clears a vehicle's codes, and a busy adapter
 * drops characters, so nothing here holds a 4: no loss or merging of them can then spell it.
 */
export const COMMANDS = [
  ...SETTINGS,
  ...FALLBACK_PROTOCOLS.map((protocol) => `ATTP${protocol}` as const),
  ...REQUESTS,
] as const;
export type Command = (typeof COMMANDS)[number];

/** A command whose reply carries data. */
export type Request = (typeof REQUESTS)[number];
