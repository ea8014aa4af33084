import { CODE_TITLES } from './titles';

const SYSTEMS: Record<string, string> = { P: 'Powertrain', C: 'Chassis', B: 'Body', U: 'Network' };

function owner(code: string): string {
  if (/^(P1|P3[0-3]|[CBU][12])/.test(code)) return 'the maker’s own';
  return /^(P[023]|[CB]0|U[03])/.test(code)
    ? 'generic but not listed'
    : 'outside the standard ranges';
}

/** A plain title, or failing that the code's system and who defines it. */
export function codeTitle(code: string): string {
  return CODE_TITLES[code] ?? `${SYSTEMS[code.charAt(0)]} code, ${owner(code)}`;
}
