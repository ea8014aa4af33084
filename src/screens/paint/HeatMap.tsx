import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TappableDrawing } from '../../components/diagrams/TappableDrawing';
import { OUTCOME_LOOKS } from '../../components/findings/looks';
import { Badge } from '../../components/ui/Badge';
import { Text } from '../../components/ui/Text';
import { formatNumber } from '../../domain/basics/text/numbers';
import { nearestPanel } from '../../domain/drawings/nearestShape';
import type { Panel } from '../../domain/drawings/panels';
import { equipmentOf } from '../../domain/report/equipmentOf';
import type { ReportPaint } from '../../domain/report/report';
import { outlierFlag } from '../../domain/topics/paint/assessPaint';
import { heatMap } from '../../domain/topics/paint/heatMap';
import { useLimits, useOpenInspection, useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { HEAT_FILLS } from '../../theme/drawing';
import { layout, SPACE } from '../../theme/layout';

interface Props {
  paint: ReportPaint;
  /** The panel that the pad is on. */
  active?: Panel;
  onChoose: (panel: Panel) => void;
}

export function HeatMap({ paint, active, onChoose }: Props): ReactNode {
  const limits = useLimits();
  const equipment = useReport((report) => equipmentOf(report, paint.drawing));
  const drawing = useMemo(
    () => heatMap(paint, equipment, limits, active),
    [paint, equipment, limits, active],
  );
  return (
    <TappableDrawing
      drawing={drawing}
      label={t('paint.map')}
      onTap={(fraction) => {
        const nearest = nearestPanel(drawing, fraction);
        const measurable = paint.panels.find(({ panel }) => panel === nearest);
        if (measurable) onChoose(measurable.panel);
      }}
    />
  );
}

/** The median and the count of outliers, or what it takes to get them. */
export function MedianLine({ paint }: { paint: ReportPaint }): ReactNode {
  const { locked } = useOpenInspection();
  const { fewestPaintReadings } = useLimits();
  const { median, measuredCount, panels } = paint;
  if (median === null) {
    const prompt =
      measuredCount === 0
        ? t('paint.tapToStart')
        : t('paint.needsMore', { count: fewestPaintReadings - measuredCount });
    return (
      <View style={styles.line}>
        <Text color="muted">{locked ? t('paint.noMedian') : prompt}</Text>
      </View>
    );
  }
  const count = panels.filter(outlierFlag).length;
  return (
    <View style={styles.line}>
      <Text color="muted">
        {t('paint.median')} <Text variant="figure">{formatNumber(median)}</Text> {t('paint.unit')}
      </Text>
      <Badge {...(count > 0 && OUTCOME_LOOKS.advisory)} label={t('paint.outliers', { count })} />
    </View>
  );
}

export function HeatLegend(): ReactNode {
  const borderColor = useColors().outline;
  const { nearPaintPct, outlierPaintPct } = useLimits();
  const keys = [
    [HEAT_FILLS.near, t('paint.upTo', { percent: nearPaintPct })],
    [HEAT_FILLS.apart, t('paint.upTo', { percent: outlierPaintPct })],
    [HEAT_FILLS.outlier, t('paint.over', { percent: outlierPaintPct })],
  ];
  return (
    <View style={styles.line}>
      <Text variant="meta" color="muted">
        {t('paint.offMedian')}
      </Text>
      <View style={[layout.wrap, layout.shrink]}>
        {keys.map(([backgroundColor, label]) => (
          <View key={label} style={layout.badges}>
            <View style={[styles.swatch, { backgroundColor, borderColor }]} />
            <Text variant="meta" color="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACE.tight,
    minHeight: 30,
  },
  swatch: { width: 14, height: 14, borderWidth: 1, borderRadius: 4 },
});
