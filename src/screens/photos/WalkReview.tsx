import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeptInView } from '../../components/frame/reveal';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { CameraButton } from '../../components/photos/CameraButton';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { RowCard } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import type { Subject } from '../../domain/basics/subject';
import type { Evidence } from '../../domain/report/finding';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE, TARGET } from '../../theme/layout';

function Row({ evidence, focused }: { evidence: Evidence; focused: boolean }): ReactNode {
  const { locked } = useOpenInspection();
  const frame = useKeptInView(focused);
  return (
    <View ref={frame} collapsable={false} style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <Text variant="bodyStrong">{evidence.title}</Text>
        {evidence.photos.length === 0 && (
          <Text variant="meta" color="muted">
            {t('report.photos.none')}
          </Text>
        )}
      </View>
      <View style={[layout.badges, styles.photos]}>
        {evidence.photos.map((photo, index) => (
          <Thumbnail key={photo.id} photo={photo} index={index} style={styles.thumbnail} />
        ))}
      </View>
      {!locked && <CameraButton evidence={evidence} />}
    </View>
  );
}

/** What a walk brought back, with a way to add to each subject. */
export function WalkReview({
  subjects,
  focus,
}: {
  subjects: Evidence[];
  focus?: Subject;
}): ReactNode {
  const { locked } = useOpenInspection();
  return (
    <ScrollBody>
      {!locked && (
        <Text variant="meta" color="muted">
          {t('photos.walk.review')}
        </Text>
      )}
      <RowCard>
        {subjects.map((evidence) => (
          <Row key={evidence.subject} evidence={evidence} focused={evidence.subject === focus} />
        ))}
      </RowCard>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.gap },
  photos: { maxWidth: '52%', justifyContent: 'flex-end' },
  thumbnail: { width: 68, height: TARGET.result },
});
