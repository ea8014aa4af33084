import type { ReactNode } from 'react';
import { FlaggedSheet } from '../../components/findings/FlaggedSheet';
import { InspectionScreen } from '../../components/frame/InspectionScreen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { formatTime } from '../../domain/basics/text/dates';
import { useAdapter } from '../../hooks/useAdapter';
import { useReport } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { AdapterChooser } from './AdapterChooser';
import { CodesBar } from './CodesBar';
import { ProblemNotice } from './ProblemNotice';
import { ReadProgress } from './ReadProgress';
import { ScanRecord } from './ScanRecord';

export function CodesScreen({ navigation, route }: ScreenProps<'Codes'>): ReactNode {
  const { sheet = route.params.focus } = route.params;
  const inSheet = useReport(({ codes }) => codes).find(({ subject }) => subject === sheet);
  const closeSheet = (): void => navigation.setParams({ sheet: undefined, focus: undefined });
  const scan = useReport((report) => report.scan);
  const adapter = useAdapter();
  const { activity } = adapter;
  const hasReading = scan.adapter !== null;
  return (
    <InspectionScreen
      title={t('codes.title')}
      subtitle={
        scan.adapter ? t('codes.readAt', { time: formatTime(scan.adapter.readAt) }) : scan.headline
      }
      sheet={
        inSheet && (
          <FlaggedSheet
            flagged={inSheet}
            subtitle={inSheet.name}
            quickNotes={[]}
            onClose={closeSheet}
          />
        )
      }
      footer={<CodesBar scan={scan} adapter={adapter} />}
    >
      {/* The key starts each phase at the top, where its news is. */}
      <ScrollBody key={activity.phase}>
        {activity.phase === 'choosing' && (
          <AdapterChooser
            devices={activity.devices}
            searching={activity.searching}
            hasReading={hasReading}
            onChoose={(device) => void adapter.read(device)}
          />
        )}
        {activity.phase === 'reading' && (
          <ReadProgress adapterName={activity.device.name} step={activity.step} />
        )}
        {activity.phase === 'idle' && (
          <>
            {activity.problem && (
              <ProblemNotice problem={activity.problem} hasReading={hasReading} />
            )}
            <ScanRecord scan={scan} />
          </>
        )}
      </ScrollBody>
    </InspectionScreen>
  );
}
