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
import { PhotoImage } from '../../components/photos/PhotoImage';
import { VEHICLE_ICONS } from '../../components/templates/icons';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { formatDateTime } from '../../domain/basics/text/dates';
import { coverPhoto } from '../../domain/report/subjects';
import { useAltered, useOpenInspection, useReport, useSignedAt } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE } from '../../theme/layout';

function Cover(): ReactNode {
  const photo = useReport(coverPhoto);
  const icon = useReport(({ vehicleClass }) => VEHICLE_ICONS[vehicleClass]);
  const frame = [styles.cover, { backgroundColor: useColors().primaryTint }];
  return photo ? (
    <View accessible role="img" aria-label={t('files.cover')} style={[frame, styles.photo]}>
      <PhotoImage photo={photo} size={800} />
    </View>
  ) : (
    <View style={[frame, layout.centered, styles.noPhoto]}>
      <Icon name={icon} size={72} color="primary" />
    </View>
  );
}

function headline({ signed, replaced }: Standing, client: string): string {
  if (replaced) return t('corrections.filesSaySo');
  if (signed) return client ? t('files.readyFor', { client }) : t('files.ready');
  return client ? t('files.draftFor', { client }) : t('files.draft');
}

export function CoverCard(): ReactNode {
  const signedAt = useSignedAt();
  const { score, coverage, safetyCount, client, recommendation } = useReport((report) => ({
    score: report.score,
    coverage: report.coverage,
    safetyCount: report.safetyCount,
    client: report.vehicle.clientName,
    recommendation: report.signoff.recommendation,
  }));
  const altered = useAltered();
  const signed = signedAt !== null;
  const corrects = useReport(({ correction }) => !!correction);
  const standing = { signed, corrects, replaced: useOpenInspection().replaced };
  return (
    <Card style={styles.card}>
      <Cover />
      <View style={styles.keyFigures}>
        <View style={[layout.row, styles.scoreRow]}>
          <ScoreRing score={score} coverage={coverage} />
          <View style={layout.fill}>
            <Text variant="item" numberOfLines={2}>
              {altered ? t('damage.alteredStatus') : headline(standing, client)}
            </Text>
            {signed && (
              <Text variant="meta" color="muted">
                {t('common.signedOn', { date: formatDateTime(signedAt) })}
              </Text>
            )}
            <Text variant="meta" color="muted">
              {t('findings.inspectedOf', coverage)}
            </Text>
          </View>
        </View>
        <View style={layout.badges}>
          <Badge {...(altered ? damageBadge('altered') : statusBadge(standing))} />
          {signed && recommendation && <Badge {...recommendationBadge(recommendation)} />}
          <Badge {...safetyBadge(safetyCount)} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  cover: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  photo: { aspectRatio: 2 },
  noPhoto: { padding: SPACE.gutter },
  keyFigures: { padding: SPACE.gutter, gap: SPACE.gap },
  scoreRow: { gap: SPACE.gutter },
});
