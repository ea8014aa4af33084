import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeptInView } from '../../components/frame/reveal';
import { CameraButton } from '../../components/photos/CameraButton';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Text } from '../../components/ui/Text';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE, TARGET } from '../../theme/layout';

export function VehiclePhotos({ focused }: { focused: boolean }): ReactNode {
  const { locked } = useOpenInspection();
  const views = useReport((report) =>
    report.views.filter(({ photos }) => !locked || photos.length > 0),
  );
  const frame = useKeptInView(focused);
  if (views.length === 0) return null;
  return (
    <View ref={frame} collapsable={false} style={layout.stack}>
      <Heading title={t('vehicle.photos')} aside={t('vehicle.firstIsCover')} />
      <RowCard>
        {views.map((view) => (
          <View key={view.subject} style={[layout.row, styles.view]}>
            <Text variant="bodyStrong">{view.title}</Text>
            <View style={[layout.fill, layout.badges, styles.photos]}>
              {view.photos.map((photo) => (
                <Thumbnail key={photo.id} photo={photo} style={styles.thumbnail} />
              ))}
            </View>
            {!locked && <CameraButton evidence={view} />}
          </View>
        ))}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { paddingVertical: SPACE.gap },
  photos: { justifyContent: 'flex-end' },
  thumbnail: { width: 68, height: TARGET.result },
});
