import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  damageBadge,
  recommendationBadge,
  safetyBadge,
  type Standing,
  statusBadge,
} from '../../components/findings/looks';
import { ScoreRing } from '../../components/findings/ScoreRing';
import { Badge } from '../../components/ui/Badge';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { formatTime } from '../../domain/basics/text/dates';
import { dotted } from '../../domain/basics/text/phrases';
import { isPartialScore } from '../../domain/report/coverage';
import type { Summary } from '../../domain/report/summary';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';

interface Props {
  summary: Summary;
  createdAt: string;
  standing: Standing;
  damage: 'altered' | 'unopenable' | null;
  /** A recall warning came after signing, and no shared PDF has held it. */
  resend: boolean;
}

export function InspectionCard({ summary, createdAt, standing, damage, resend }: Props): ReactNode {
  const { signed } = standing;
  // A draft's bar says the same.
  const partial = signed && isPartialScore(summary);
  const progress = { done: summary.coverage.inspected, total: summary.coverage.total };
  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="item" numberOfLines={2}>
            {summary.title}
          </Text>
          <Text variant="meta" color="muted" tabular numberOfLines={1}>
            {summary.vin || t('inspections.noVin')}
          </Text>
          <Text variant="meta" color="muted" numberOfLines={1}>
            {dotted(summary.clientName || summary.templateName, formatTime(createdAt))}
          </Text>
        </View>
        <ScoreRing score={summary.score} coverage={summary.coverage} />
      </View>
      <View style={layout.badges}>
        <Badge {...(damage ? damageBadge(damage) : statusBadge(standing))} />
        {signed && summary.recommendation && (
          <Badge {...recommendationBadge(summary.recommendation)} />
        )}
        {summary.safetyCount > 0 && <Badge {...safetyBadge(summary.safetyCount)} />}
        {!signed && (
          <View style={[layout.fill, styles.progress]}>
            <ProgressBar {...progress} />
          </View>
        )}
        {!partial && (
          <Text variant="meta" color="muted" tabular style={styles.count}>
            {t('common.countOf', progress)}
          </Text>
        )}
      </View>
      {partial && (
        <View style={layout.badges}>
          <Badge
            tone="advisory"
            icon="eye-off-outline"
            label={t('findings.onlyInspected', summary.coverage)}
          />
        </View>
      )}
      {resend && (
        <View style={layout.badges}>
          <Badge solid tone="safety" icon="alert-octagon" label={t('recalls.resend.badge')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACE.tight },
  count: { marginLeft: 'auto' },
});
