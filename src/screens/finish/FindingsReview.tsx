import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { ShowMore, useBatches } from '../../components/ui/ShowMore';
import { Text } from '../../components/ui/Text';
import { formatDollars } from '../../domain/basics/text/numbers';
import { estimateOf } from '../../domain/report/finding';
import { useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { FindingRow } from './FindingRow';

const SHOWN_AT_FIRST = 4;

/** The ranked findings and what they will cost. */
export function FindingsReview(): ReactNode {
  const { findings, estimate } = useReport((report) => ({
    findings: report.findings,
    estimate: report.estimate,
  }));
  const { shown, next, showMore } = useBatches(findings, SHOWN_AT_FIRST);
  const count = findings.length;
  if (count === 0) return null;
  const ofNext = estimateOf(next);
  return (
    <>
      <Heading title={t('findings.count', { count })} aside={t('finish.worstFirst')} />
      <RowCard role="group" aria-label={t('finish.findings')}>
        {shown.map((finding) => (
          <FindingRow key={finding.subject} finding={finding} />
        ))}
        {next.length > 0 && (
          <ShowMore count={next.length} onPress={showMore}>
            {ofNext.pricedCount > 0 && (
              <Text variant="bodyStrong" tabular>
                {formatDollars(ofNext.total)}
              </Text>
            )}
          </ShowMore>
        )}
        <View style={[layout.row, styles.total]}>
          <View style={layout.fill}>
            <Text variant="item">{t('findings.estimate')}</Text>
            <Text variant="meta" color="muted">
              {t('finish.pricedOf', { priced: estimate.pricedCount, count })}
            </Text>
          </View>
          {estimate.pricedCount > 0 && (
            <Text variant="title" tabular>
              {formatDollars(estimate.total)}
            </Text>
          )}
        </View>
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ total: { paddingVertical: SPACE.gutter } });
