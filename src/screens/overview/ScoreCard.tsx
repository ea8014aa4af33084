import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FindingCounts } from '../../components/findings/FindingCounts';
import { ScoreRing } from '../../components/findings/ScoreRing';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { coveragePercent } from '../../domain/report/coverage';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';

export function ScoreCard(): ReactNode {
  const { locked } = useOpenInspection();
  const { score, coverage } = useReport((report) => ({
    score: report.score,
    coverage: report.coverage,
  }));
  const progress = { done: coverage.inspected, total: coverage.total };
  return (
    <Card>
      <View style={[layout.row, styles.top]}>
        <ScoreRing
          large
          score={score}
          coverage={coverage}
          caption={locked ? undefined : t('findings.soFar')}
        />
        <View style={[layout.fill, layout.stack]}>
          <View style={[layout.badges, styles.coverage]}>
            <Text variant="item">
              {t('overview.covered', { percent: coveragePercent(coverage) })}
            </Text>
            <Text variant="meta" color="muted" tabular>
              {t('common.countOf', progress)}
            </Text>
          </View>
          <ProgressBar {...progress} />
          <FindingCounts />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACE.gutter },
  coverage: { justifyContent: 'space-between' },
});
