import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coverage } from '../../domain/basics/assessment';
import { formatScore } from '../../domain/basics/text/numbers';
import type { Report } from '../../domain/report/report';
import { useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { usePaints } from '../../providers/theme';
import { layout, RADIUS, SPACE, TARGET } from '../../theme/layout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function totalsOf({
  score,
  coverage,
  safetyCount,
}: Report): Coverage & { score: string; safety: number } {
  return { score: formatScore(score), ...coverage, safety: safetyCount };
}

const ScoreLine = memo(function ScoreLine({ score }: { score: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="metaStrong" color="onHeader">
        {t('findings.score')}
      </Text>
      <Text variant="item" color="onHeader" tabular>
        {score}
      </Text>
    </View>
  );
});

/** The running score in a header, with the coverage and safety count that qualify it. */
export const ScorePill = memo(function ScorePill(): ReactNode {
  const totals = useReport(totalsOf);
  return (
    <View
      accessible
      role="img"
      aria-label={t('findings.scoreSpoken', totals)}
      style={[layout.centered, styles.pill, usePaints().ground.headerChip]}
    >
      <ScoreLine score={totals.score} />
      <View style={styles.line}>
        <Text variant="meta" color="onHeader" tabular>
          {totals.inspected}/{totals.total}
        </Text>
        <Icon
          name={totals.safety > 0 ? 'alert-octagon' : 'alert-octagon-outline'}
          size={14}
          color={totals.safety > 0 ? 'amber' : 'onHeader'}
        />
        <Text variant="meta" color="onHeader" tabular>
          {totals.safety}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: { minHeight: TARGET.least, minWidth: 96, paddingHorizontal: 10, borderRadius: RADIUS.card },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
});
