import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findingBadge } from '../../components/findings/looks';
import { useOpenCamera } from '../../components/photos/CameraButton';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { formatDollars } from '../../domain/basics/text/numbers';
import type { Finding } from '../../domain/report/finding';
import { useGoToSubject } from '../../hooks/useGoToSubject';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE, TARGET } from '../../theme/layout';

function FirstPhoto({ subject, title, photos: [photo] }: Finding): ReactNode {
  const colors = useColors();
  const { locked } = useOpenInspection();
  const openCamera = useOpenCamera(subject);
  if (photo) return <Thumbnail photo={photo} style={styles.photo} />;
  if (locked) {
    return (
      <View style={[layout.centered, styles.photo, { backgroundColor: colors.fill }]}>
        <Icon name="camera-off-outline" color="muted" />
      </View>
    );
  }
  return (
    <Touch
      aria-label={t('photos.photograph', { title })}
      style={[layout.centered, styles.photo, styles.wanted, { borderColor: colors.primary }]}
      onPress={openCamera}
    >
      <Icon name="camera-plus-outline" color="primary" />
    </Touch>
  );
}

export function FindingRow({ finding }: { finding: Finding }): ReactNode {
  const goToSubject = useGoToSubject();
  const { subject, title, estimate } = finding;
  return (
    <View style={[layout.row, styles.row]}>
      <FirstPhoto {...finding} />
      <Touch
        style={[layout.fill, styles.words]}
        onPress={() => goToSubject(subject, { sheetOnly: true })}
      >
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        <View style={[layout.spread, styles.facts]}>
          <Badge {...findingBadge(finding)} />
          {estimate === null ? (
            <Text color="muted">{t('finish.notPriced')}</Text>
          ) : (
            <Text variant="bodyStrong" tabular>
              {formatDollars(estimate)}
            </Text>
          )}
        </View>
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.gutter },
  photo: { width: TARGET.result, height: TARGET.result, borderRadius: RADIUS.photo },
  wanted: { borderWidth: 1, borderStyle: 'dashed' },
  words: { gap: SPACE.tight, paddingVertical: 10 },
  facts: { flexWrap: 'wrap' },
});
