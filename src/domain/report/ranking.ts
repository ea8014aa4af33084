import { SEVERITIES } from '../basics/severity';
import type { Finding } from './finding';

/** Safety findings lead whatever they cost, since a section's weight can bring their points to 0. */
export function worstFirst(findings: Finding[]): Finding[] {
  const danger = ({ severity }: Finding): number => Number(severity === 'safety');
  const rank = ({ severity }: Finding): number => SEVERITIES.indexOf(severity);
  return [...findings].sort(
    (a, b) => danger(b) - danger(a) || b.points - a.points || rank(b) - rank(a),
  );
}
