import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  DEFAULT_PENALTIES,
  type Penalties,
  SEVERITIES,
  type Severity,
} from '../../domain/basics/severity';
import { formatPoints } from '../../domain/basics/text/numbers';
import type { Finding } from '../../domain/report/finding';
import { weigh } from '../../domain/report/scoreSheet';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { Badge } from '../ui/Badge';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Heading } from '../ui/Heading';
import { Text } from '../ui/Text';
import { findingBadge, SEVERITY_LOOKS } from './looks';

interface Props {
  finding: Finding;
  penalties?: Penalties;
  onChoose: (severity: Severity) => void;
}

export function SeverityPicker({
  finding,
  penalties = DEFAULT_PENALTIES,
  onChoose,
}: Props): ReactNode {
  const { weight } = finding;
  if (useOpenInspection().locked) {
    return (
      <View style={layout.row}>
        <Badge {...findingBadge(finding)} />
        <Text variant="metaStrong">{formatPoints(finding.points)}</Text>
      </View>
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
        chosen={finding.severity}
        onChoose={onChoose}
        choices={SEVERITIES.map((value) => ({
          value,
          label: t(`findings.severity.${value}`),
          detail: formatPoints(weigh(penalties[value], weight)),
          tone: SEVERITY_LOOKS[value].tone,
        }))}
      />
    </View>
  );
}
