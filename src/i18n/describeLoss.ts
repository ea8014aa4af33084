import { t } from '.';
import { kindOf } from '../domain/basics/subject';
import type { Loss } from '../domain/inspection/losses';
import type { Report } from '../domain/report/report';
import { findSubject } from '../domain/report/subjects';
import { damage } from './en/damage';

/** "The answer to Engine mounts" */
export function describeRow({ row, subject }: Omit<Loss, 'cause'>, report: Report): string {
  const kind = kindOf(row);
  const title = subject && findSubject(report, subject)?.title;
  if (title) return t(kind === 'photo' ? 'damage.rows.photoOf' : 'damage.rows.answerTo', { title });
  const known = (Object.keys(damage.kinds) as (keyof typeof damage.kinds)[]).find(
    (name) => name === kind,
  );
  return t(known ? `damage.kinds.${known}` : 'damage.rows.other');
}

/** What happened, and what to do about it. */
export function describeLoss(loss: Loss, report: Report): { title: string; detail: string } {
  const { row, cause } = loss;
  const rebuilt = row === 'template' ? 'template' : 'photo';
  const advice = row === 'correction' || row === 'baseline' ? row : cause;
  return {
    title: t(`damage.causes.${cause}`, { name: describeRow(loss, report) }),
    detail: t(`damage.advice.${advice === 'rebuilt' ? rebuilt : advice}`),
  };
}
