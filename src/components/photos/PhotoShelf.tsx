import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Evidence } from '../../domain/report/finding';
import { useOpenInspection } from '../../hooks/useInspection';
import { useLibraryImport } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { layout, RADIUS } from '../../theme/layout';
import { Heading } from '../ui/Heading';
import { Icon, type IconName } from '../ui/Icon';
import { ShowMore, useBatches } from '../ui/ShowMore';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { useOpenCamera } from './CameraButton';
import { Thumbnail } from './Thumbnail';

/** With the two sources, three rows on most phones. */
const LATEST_SHOWN = 10;

function SourceTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Touch ground="primaryTint" style={[layout.centered, styles.tile]} onPress={onPress}>
      <Icon name={icon} color="primary" />
      <Text variant="metaStrong" color="primary">
        {label}
      </Text>
    </Touch>
  );
}

/** All of a subject's photos, and the two ways to add one. */
export function PhotoShelf({ evidence: { subject, photos } }: { evidence: Evidence }): ReactNode {
  const { locked } = useOpenInspection();
  const openCamera = useOpenCamera(subject);
  const library = useLibraryImport(subject);
  // From the end, so that a photo just taken is always in sight.
  const { shown, next, showMore } = useBatches([...photos].reverse(), LATEST_SHOWN);
  if (locked && photos.length === 0) return null;
  return (
    <View style={layout.stack}>
      <Heading
        flush
        title={t('photos.heading')}
        aside={library.isPending ? t('photos.saving') : undefined}
      />
      {next.length > 0 && (
        <ShowMore count={next.length} words="photos.showEarlier" onPress={showMore} />
      )}
      <View style={layout.wrap}>
        {[...shown].reverse().map((photo) => (
          <Thumbnail
            key={photo.id}
            photo={photo}
            index={photos.indexOf(photo)}
            style={styles.tile}
          />
        ))}
        {!locked && (
          <>
            <SourceTile
              icon="camera-plus-outline"
              label={t('photos.camera')}
              onPress={openCamera}
            />
            <SourceTile
              icon="image-outline"
              label={t('photos.library')}
              onPress={() => library.mutate()}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 80, minHeight: 64, borderRadius: RADIUS.photo },
});
