import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Penalties, SEVERITIES, type Severity } from '../../domain/basics/severity';
import { formatPoints } from '../../domain/basics/text/numbers';
import type { Evidence } from '../../domain/report/finding';
import { weigh } from '../../domain/report/scoreSheet';
import { weightOf } from '../../domain/report/subjects';
import { useLimits, useOpenInspection, useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { Badge } from '../ui/Badge';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Heading } from '../ui/Heading';
import { Text } from '../ui/Text';
import { findingBadge, pointsCost, SEVERITY_LOOKS } from './looks';
import { Waiver } from './Waiver';

interface Props {
  evidence: Evidence;
  penalties?: Penalties;
  onChoose: (severity: Severity) => void;
}

export function SeverityPicker({ evidence, penalties: own, onChoose }: Props): ReactNode {
  const { finding } = evidence;
  const { penalties: standard } = useLimits();
  const penalties = own ?? standard;
  const weight = useReport((report) => weightOf(report, evidence));
  if (useOpenInspection().locked) {
    return (
      finding && (
        <View style={layout.stack}>
          <View style={layout.row}>
            <Badge {...findingBadge(finding)} />
            <Text variant="metaStrong">{pointsCost(finding.points)}</Text>
          </View>
          <Waiver finding={finding} />
        </View>
      )
    );
  }
  return (
    <View style={layout.stack}>
      <Heading
        flush
        title={t('findings.severityLabel')}
        aside={t('findings.pointsAtWeight', { weight })}
      />
      <ChoiceRow
        label={t('findings.severityLabel')}
        chosen={finding?.severity ?? null}
        onChoose={onChoose}
        choices={SEVERITIES.map((value) => ({
          value,
          label: t(`findings.severity.${value}`),
          detail: formatPoints(weigh(penalties[value], weight)),
          tone: SEVERITY_LOOKS[value].tone,
        }))}
      />
      <Waiver finding={finding} />
    </View>
  );
}
