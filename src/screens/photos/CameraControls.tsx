import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import type { ReportPhoto } from '../../domain/report/finding';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, SPACE } from '../../theme/layout';

interface Props {
  photos: ReportPhoto[];
  status: string;
  ready: boolean;
  busy: boolean;
  onShoot: () => void;
  onLibrary: () => void;
  onDone: () => void;
}

const LATEST_SHOWN = 3;

export function CameraControls({
  photos,
  status,
  ready,
  busy,
  onShoot,
  onLibrary,
  onDone,
}: Props): ReactNode {
  const colors = useColors();
  const shutterColor = ready ? 'text' : 'line';
  return (
    <View style={[layout.page, { paddingBottom: useSafeAreaInsets().bottom + SPACE.gutter }]}>
      <View style={[layout.row, styles.taken]}>
        {photos.slice(-LATEST_SHOWN).map((photo) => (
          <Thumbnail key={photo.id} photo={photo} disabled={busy} />
        ))}
        <Text aria-live="polite" color="muted" style={layout.fill}>
          {status}
        </Text>
      </View>
      <View style={layout.row}>
        <View style={[layout.fill, styles.start]}>
          <IconButton
            icon="image-outline"
            ground="fill"
            label={t('photos.fromLibrary')}
            disabled={busy}
            onPress={onLibrary}
          />
        </View>
        <Touch
          aria-label={t('photos.shutter')}
          disabled={!ready}
          edge={shutterColor}
          repeats="atOnce"
          style={styles.shutter}
          onPress={onShoot}
        >
          <View style={[layout.fill, styles.disc, { backgroundColor: colors[shutterColor] }]} />
        </Touch>
        <View style={[layout.fill, styles.end]}>
          <Button label={t('common.done')} onPress={onDone} style={styles.done} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  taken: { minHeight: 48 },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  shutter: { width: 84, height: 84, padding: 4, borderWidth: 4, borderRadius: 42 },
  disc: { borderRadius: 34 },
  done: { minWidth: 88 },
});
