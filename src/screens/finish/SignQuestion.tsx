import type { ReactNode } from 'react';
import { LossRow } from '../../components/inspections/DamageNotices';
import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { acceptLosses } from '../../domain/inspection/losses';
import { signingWarnings } from '../../domain/report/readiness';
import { useEdit } from '../../hooks/useEdit';
import { useReport } from '../../hooks/useInspection';
import { useLosses } from '../../hooks/useLosses';
import { t } from '../../i18n';

const WARNING_LOOKS = {
  safety: { tone: 'fail', icon: 'alert-octagon' },
  doNotDrive: { tone: 'fail', icon: 'alert-octagon' },
  unnamed: { tone: 'advisory', icon: 'alert' },
} as const;

interface Props {
  onSign: () => void;
  onClose: () => void;
}

/** The one question before the lock, with all that should give the inspector pause. */
export function SignQuestion({ onSign, onClose }: Props): ReactNode {
  const edit = useEdit();
  const losses = useLosses();
  const { warnings, ...facts } = useReport((report) => ({
    warnings: signingWarnings(report),
    count: report.safetyCount,
    vehicle: report.vehicle.title,
  }));
  const closeAnd = (next: () => void) => (): void => {
    onClose();
    next();
  };
  return (
    <Dialog
      title={t('finish.question')}
      detail={t('finish.lockDetail')}
      onDismiss={onClose}
      action={{
        label: t(warnings.length + losses.length > 0 ? 'finish.signAnyway' : 'finish.signNow'),
        onPress: closeAnd(() => (losses.length === 0 || edit(acceptLosses)) && onSign()),
      }}
    >
      {warnings.map((warning) => (
        <Notice
          key={warning}
          {...WARNING_LOOKS[warning]}
          title={t(`finish.warnings.${warning}`, facts)}
        />
      ))}
      {losses.length > 0 && (
        <Notice
          tone="advisory"
          icon="alert"
          title={t('damage.lossesTitle', { count: losses.length })}
          detail={t('damage.signDetail')}
        />
      )}
      {losses.map((loss) => (
        <LossRow key={loss.row} {...loss} open={loss.open && closeAnd(loss.open)} />
      ))}
    </Dialog>
  );
}
