import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { usePad } from '../../components/figures/padController';
import { useKeptInView } from '../../components/frame/reveal';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { FittedBox } from '../../components/photos/FittedBox';
import { Card, RowCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import type { Subject } from '../../domain/basics/subject';
import { drawingOf } from '../../domain/drawings/drawings';
import { type Panel, PANELS } from '../../domain/drawings/panels';
import type { ReportPaint } from '../../domain/report/report';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, SPACE } from '../../theme/layout';
import { HeatLegend, HeatMap, MedianLine } from './HeatMap';
import { panelFieldId } from './panelFigures';
import { PanelRow } from './PanelRow';

/** What to scroll to once the pad is out of the way. */
export type Sought = Subject | 'map' | undefined;

interface MapProps {
  paint: ReportPaint;
  onChoose: (panel: Panel) => void;
}

/** Below this, the pad leaves room for the rows alone. */
const LEAST_HEIGHT_FOR_MAP = 700;
const SETTLING_MS = 600;

function MapCard({ paint, onChoose, sought }: MapProps & { sought: boolean }): ReactNode {
  return (
    <View ref={useKeptInView(sought)} collapsable={false}>
      <Card style={styles.card}>
        <MedianLine paint={paint} />
        <HeatMap paint={paint} onChoose={onChoose} />
        <HeatLegend />
      </Card>
    </View>
  );
}

/** Stays above the rows while the pad is open, to show where the gauge goes next. */
function DockedMap({ paint, onChoose, active }: MapProps & { active: Panel }): ReactNode {
  const colors = useColors();
  const { width, height } = drawingOf(paint.drawing);
  return (
    <View style={[styles.dock, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      <View style={[layout.fill, layout.column, styles.docked]}>
        <MedianLine paint={paint} />
        <FittedBox aspect={width / height}>
          <HeatMap paint={paint} active={active} onChoose={onChoose} />
        </FittedBox>
      </View>
    </View>
  );
}

interface Props {
  paint: ReportPaint;
  sought: Sought;
  onSeek: (sought: Sought) => void;
  onOpen: (subject: Subject) => void;
}

export function PaintSurvey({ paint, sought, onSeek, onOpen }: Props): ReactNode {
  const pad = usePad();
  const { height, fontScale } = useWindowDimensions();
  const active = useStore(pad.state, ({ fieldId }) =>
    PANELS.find((panel) => panelFieldId(panel) === fieldId),
  );
  const seeking = active ? undefined : sought;
  // Once the layout has settled on it, scrolling is the inspector's again.
  useEffect(() => {
    const timer = seeking && setTimeout(() => onSeek(undefined), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [seeking, onSeek]);

  const measure = (panel: Panel): void => {
    pad.open(panelFieldId(panel));
    onSeek('map');
  };
  return (
    <>
      {active && height / fontScale >= LEAST_HEIGHT_FOR_MAP && (
        <DockedMap paint={paint} active={active} onChoose={measure} />
      )}
      <ScrollBody>
        <MapCard paint={paint} sought={seeking === 'map'} onChoose={measure} />
        {paint.notice !== '' && (
          <Notice icon="information" title={t('paint.thickTitle')} detail={paint.notice} />
        )}
        <RowCard>
          {paint.panels.map((panel) => (
            <PanelRow
              key={panel.panel}
              panel={panel}
              sought={seeking === panel.subject}
              onOpen={onOpen}
            />
          ))}
        </RowCard>
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.gap, gap: 0 },
  dock: { flex: 2.4, borderBottomWidth: 1 },
  docked: { paddingHorizontal: SPACE.sheet, paddingVertical: SPACE.tight },
});
