import { Fragment, type ReactNode } from 'react';
import type { BadgeProps } from '../../components/ui/Badge';
import { Heading } from '../../components/ui/Heading';
import { type Edit, removeSubject, together } from '../../domain/inspection/edits';
import { addTypedCodes, removeTypedCode } from '../../domain/inspection/scanEdits';
import { hasWork } from '../../domain/report/finding';
import type { ReportScan } from '../../domain/report/report';
import { NO_LONGER_LISTED } from '../../domain/topics/codes/assessCode';
import { codesFrom, type ReportCode } from '../../domain/topics/codes/assessScan';
import type { CodeKind, TroubleCode } from '../../domain/topics/codes/scan';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { CodeCard } from './CodeCard';
import { DiscLine } from './DiscLine';
import { ResultCard } from './ResultCard';

const KIND_LOOKS: Record<CodeKind, Omit<BadgeProps, 'label'>> = {
  stored: { tone: 'fail', icon: 'close-circle' },
  pending: { tone: 'advisory', icon: 'clock-outline' },
};

function NothingListed({ scan: { state, noCodes } }: { scan: ReportScan }): ReactNode {
  const byAdapter = noCodes ? 'noCodes' : 'unconfirmed';
  const words = state === 'cleanElsewhere' ? state : byAdapter;
  const confirmed = words !== 'unconfirmed';
  return (
    <ResultCard>
      <DiscLine
        icon={confirmed ? 'check-bold' : 'help'}
        tone={confirmed ? 'pass' : 'advisory'}
        title={t(`codes.${words}`)}
        detail={t(`codes.${words}Detail`)}
      />
    </ResultCard>
  );
}

function useRemoveWithWork(): (code: string, ...edits: Edit[]) => void {
  const editWithUndo = useUndoableEdit();
  return (code, ...edits) =>
    editWithUndo(
      t('codes.removedWithWork', { code }),
      together([...edits, removeSubject(`code:${code}`)]),
    );
}

export function CodeList({ scan }: { scan: ReportScan }): ReactNode {
  const subjects = useReport(({ codes }) => codes);
  const editWithUndo = useUndoableEdit();
  const removeWithWork = useRemoveWithWork();
  const remove = ({ code, kind }: TroubleCode): void => {
    const removal = removeTypedCode({ code, kind });
    const staysListed = scan.codes.some((other) => other.code === code && other.kind !== kind);
    const workedOn = subjects.some((subject) => subject.code === code && hasWork(subject));
    if (workedOn && !staysListed) removeWithWork(code, removal);
    else editWithUndo(t('codes.removed', { code }), removal, addTypedCodes([code], kind));
  };
  const card = ({ code, kind, title, origin, label, source }: ReportCode): ReactNode => (
    <CodeCard
      key={kind + code}
      code={code}
      meaning={title}
      origin={origin}
      badge={{ ...KIND_LOOKS[kind], label }}
      evidence={subjects.find((subject) => subject.code === code)}
      onRemove={source === 'manual' ? () => remove({ code, kind }) : undefined}
    />
  );
  if (scan.bySource.length > 0) {
    return scan.bySource.map(({ source, title, result }) => (
      <Fragment key={source}>
        <Heading title={title} aside={result} />
        {codesFrom(source, scan.codes).map(card)}
      </Fragment>
    ));
  }
  return (
    <>
      <Heading
        title={t('codes.troubleCodes')}
        aside={scan.state === 'cleanElsewhere' ? undefined : scan.headline}
      />
      {scan.codes.map(card)}
      {scan.codes.length === 0 && <NothingListed scan={scan} />}
    </>
  );
}

/** Codes that the scan has dropped, kept for the inspector's work on them. */
export function EarlierCodes(): ReactNode {
  const earlier = useReport(({ codes }) => codes.filter(({ listed }) => !listed));
  const removeWithWork = useRemoveWithWork();
  return earlier.map((evidence) => (
    <CodeCard
      key={evidence.code}
      code={evidence.code}
      meaning={evidence.name}
      origin={NO_LONGER_LISTED}
      badge={{ icon: 'history', label: t('codes.earlier') }}
      evidence={evidence}
      onRemove={() => removeWithWork(evidence.code)}
    />
  ));
}
