import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { formatDollars } from '../../domain/basics/text/numbers';
import { estimateOf } from '../../domain/report/finding';
import { useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { FindingRow } from './FindingRow';

const SHOWN_AT_FIRST = 4;
/** Each row loads a photo, so hundreds come in batches. */
const SHOWN_AT_A_TAP = 50;

/** The ranked findings and what they will cost. */
export function FindingsReview(): ReactNode {
  const { findings, estimate } = useReport((report) => ({
    findings: report.findings,
    estimate: report.estimate,
  }));
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const count = findings.length;
  if (count === 0) return null;
  const next = findings.slice(shown, shown + SHOWN_AT_A_TAP);
  const ofNext = estimateOf(next);
  return (
    <>
      <Heading title={t('findings.count', { count })} aside={t('finish.worstFirst')} />
      <RowCard role="group" aria-label={t('finish.findings')}>
        {findings.slice(0, shown).map((finding) => (
          <FindingRow key={finding.subject} finding={finding} />
        ))}
        {next.length > 0 && (
          <Touch style={layout.spread} onPress={() => setShown(shown + SHOWN_AT_A_TAP)}>
            <View style={layout.row}>
              <Text variant="bodyStrong" color="primary">
                {t('finish.showMore', { count: next.length })}
              </Text>
              <Icon name="chevron-down" size={20} color="primary" />
            </View>
            {ofNext.pricedCount > 0 && (
              <Text variant="bodyStrong" tabular>
                {formatDollars(ofNext.total)}
              </Text>
            )}
          </Touch>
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
