import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import type { Repeats } from '../../components/ui/secondTouch';
import { Touch } from '../../components/ui/Touch';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout } from '../../theme/layout';

interface Props {
  ready: boolean;
  saving: boolean;
  repeats?: Repeats;
  onShoot: () => void;
  onLibrary?: () => void;
  /** To the right of the shutter. */
  children?: ReactNode;
}

export function ShutterRow({
  ready,
  saving,
  repeats,
  onShoot,
  onLibrary,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const live = ready && (!!repeats || !saving);
  const shutterColor = live ? 'text' : 'line';
  return (
    <View style={layout.row}>
      <View style={[layout.fill, styles.start]}>
        {onLibrary && (
          <IconButton
            icon="image-outline"
            ground="fill"
            label={t('photos.fromLibrary')}
            disabled={saving}
            onPress={onLibrary}
          />
        )}
      </View>
      <Touch
        aria-label={t('photos.shutter')}
        disabled={!live}
        edge={shutterColor}
        repeats={repeats}
        style={styles.shutter}
        onPress={() => onShoot()}
      >
        <View style={[layout.fill, styles.disc, { backgroundColor: colors[shutterColor] }]} />
      </Touch>
      <View style={[layout.fill, styles.end]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  end: { flexDirection: 'row', justifyContent: 'flex-end' },
  shutter: { width: 84, height: 84, padding: 4, borderWidth: 4, borderRadius: 42 },
  disc: { borderRadius: 34 },
});
