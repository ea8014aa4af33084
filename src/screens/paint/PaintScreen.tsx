import { type ReactNode, useCallback, useState } from 'react';
import { usePad } from '../../components/figures/padController';
import { FlaggedSheet } from '../../components/findings/FlaggedSheet';
import { BottomBar } from '../../components/frame/BottomBar';
import { DoneButton } from '../../components/frame/DoneButton';
import { InspectionScreen } from '../../components/frame/InspectionScreen';
import { Button } from '../../components/ui/Button';
import type { Subject } from '../../domain/basics/subject';
import { formatDate } from '../../domain/basics/text/dates';
import type { Panel } from '../../domain/drawings/panels';
import { PANEL_NOTES } from '../../domain/topics/paint/assessPaint';
import { nextPanelToMeasure } from '../../domain/topics/paint/readings';
import { useLimits, useReport, useSignedAt } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { PaintSurvey, type Sought } from './PaintSurvey';
import { panelFieldId, panelFields } from './panelFigures';

function MeasureInOrder({ from, onStart }: { from: Panel; onStart: () => void }): ReactNode {
  const pad = usePad();
  return (
    <Button
      look="tint"
      grow={1}
      icon="dialpad"
      label={t('paint.measureInOrder')}
      onPress={() => {
        pad.open(panelFieldId(from));
        onStart();
      }}
    />
  );
}

export function PaintScreen({ navigation, route }: ScreenProps<'Paint'>): ReactNode {
  const { focus, sheet } = route.params;
  const signedAt = useSignedAt();
  const paint = useReport((report) => report.paint);
  const limits = useLimits();
  const [sought, setSought] = useState<Sought>(sheet ?? focus);
  const showSheet = useCallback(
    (subject?: Subject) => navigation.setParams({ sheet: subject }),
    [navigation],
  );
  if (!paint) throw new Error('A motorcycle has no paint survey.');

  const { panels, measuredCount } = paint;
  const sheetPanel = panels.find((panel) => panel.subject === sheet);
  return (
    <InspectionScreen
      title={t('paint.title')}
      subtitle={
        signedAt
          ? t('common.signedOn', { date: formatDate(signedAt) })
          : t('paint.progress', { done: measuredCount, total: panels.length })
      }
      figures={panelFields(panels, limits)}
      footer={
        <BottomBar>
          {!signedAt && (
            <MeasureInOrder
              from={nextPanelToMeasure(paint.panels)}
              onStart={() => setSought('map')}
            />
          )}
          <DoneButton grow={1} />
        </BottomBar>
      }
      sheet={
        sheetPanel && (
          <FlaggedSheet flagged={sheetPanel} quickNotes={PANEL_NOTES} onClose={showSheet} />
        )
      }
    >
      <PaintSurvey paint={paint} sought={sought} onSeek={setSought} onOpen={showSheet} />
    </InspectionScreen>
  );
}
