import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FindingCounts } from '../../components/findings/FindingCounts';
import { ScoreRing } from '../../components/findings/ScoreRing';
import { RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { formatNumber, formatPoints, formatScore } from '../../domain/basics/text/numbers';
import type { Report } from '../../domain/report/report';
import { useGoToSubject } from '../../hooks/useGoToSubject';
import { useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';

function sumText({ score, pointsOff }: Report): string {
  if (score === null) return t('finish.nothingRecorded');
  return t(pointsOff > 100 ? 'finish.sumFloored' : 'finish.sum', {
    points: formatNumber(pointsOff),
    score: formatScore(score),
  });
}

export function Breakdown(): ReactNode {
  const goToSubject = useGoToSubject();
  const { score, sum, coverage, lines } = useReport((report) => ({
    score: report.score,
    sum: sumText(report),
    coverage: report.coverage,
    lines: report.breakdown
      .map((line) => ({
        ...line,
        first: report.findings.find(({ sectionId }) => sectionId === line.id)?.subject,
      }))
      .sort((a, b) => b.points - a.points),
  }));
  return (
    <>
      <Heading title={t('finish.breakdown')} />
      <RowCard role="group" aria-label={t('finish.breakdown')}>
        <View style={[layout.row, styles.total]}>
          <ScoreRing large score={score} coverage={coverage} />
          <View style={[layout.fill, styles.sum]}>
            <Text variant="item">{sum}</Text>
            <Text variant="meta" color="muted">
              {t('findings.inspectedOf', coverage)}
            </Text>
            <FindingCounts />
          </View>
        </View>
        {lines.map(
          ({ id, title, penalties, weight, points, first }) =>
            first && (
              <ListRow
                key={id}
                title={title}
                onPress={() => goToSubject(first)}
                trailing={
                  <>
                    <Text variant="meta" color="muted" tabular>
                      {formatNumber(penalties)} × {formatNumber(weight)}
                    </Text>
                    <Text variant="bodyStrong" tabular style={styles.points}>
                      {formatPoints(points)}
                    </Text>
                  </>
                }
              />
            ),
        )}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  total: { gap: SPACE.gutter, paddingVertical: SPACE.gutter },
  sum: { gap: SPACE.tight },
  points: { minWidth: 44, textAlign: 'right' },
});
