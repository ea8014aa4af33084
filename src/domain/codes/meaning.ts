import { CODE_TITLES } from './titles';

const SYSTEMS: Record<string, string> = { P: 'Powertrain', C: 'Chassis', B: 'Body', U: 'Network' };
const GENERIC = /^(P[02]|P3[4-9A-F]|[CB]0|U[03])/;

/** A plain title, or failing that the code's system and who defines it. */
export function codeTitle(code: string): string {
  const system = SYSTEMS[code.charAt(0)];
  return (
    CODE_TITLES[code] ??
    (GENERIC.test(code)
      ? `${system} code, generic but not listed`
      : `${system} code, the maker’s own`)
  );
}
