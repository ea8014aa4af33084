import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { BottomBar } from '../../components/frame/BottomBar';
import { DoneButton } from '../../components/frame/DoneButton';
import { Button } from '../../components/ui/Button';
import type { ReportScan } from '../../domain/report/report';
import type { AdapterControls } from '../../hooks/useAdapter';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { ManualEntry } from './ManualEntry';

/** Under this width, three labels fit side by side only in the smaller type. */
const ROOMY_WIDTH = 360;

interface Props {
  scan: ReportScan;
  adapter: AdapterControls;
}

export function CodesBar({ scan, adapter: { activity, search, stop } }: Props): ReactNode {
  const { locked } = useOpenInspection();
  const { width, fontScale } = useWindowDimensions();
  const compact = width / fontScale < ROOMY_WIDTH;
  const connect = (): void => void search();

  if (locked) {
    return (
      <BottomBar>
        <DoneButton grow={1} />
      </BottomBar>
    );
  }
  if (activity.phase !== 'idle') {
    return (
      <BottomBar>
        <Button look="tint" grow={1} label={t('common.cancel')} onPress={stop} />
        {activity.phase === 'choosing' && (
          <Button
            grow={2}
            busy={activity.searching}
            label={t(activity.searching ? 'codes.choose.busy' : 'codes.choose.again')}
            onPress={connect}
          />
        )}
      </BottomBar>
    );
  }
  const readLabel = t(scan.adapter ? 'codes.readAgain' : 'codes.connect');
  return (
    <BottomBar>
      <ManualEntry scan={scan} compact={compact} onRecorded={stop} />
      <Button
        grow={2}
        compact={compact}
        label={activity.problem ? t('common.retry') : readLabel}
        onPress={connect}
      />
    </BottomBar>
  );
}
