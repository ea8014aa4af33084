import type { ComponentProps, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS } from '../../theme/layout';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

const LEVELS = [1, 2] as const;
export type ZoomLevel = (typeof LEVELS)[number];

const USUAL_MOST_ZOOM = { ios: 128, android: 8 };

/**
 * The camera's `zoom` runs from 0 to 1 of a maximum that it does not tell, so a level is only near
 * its name. iOS raises the maximum to this power, and Android multiplies by it.
 */
export function cameraZoom(level: ZoomLevel): number {
  if (level === 1) return 0;
  return Platform.OS === 'ios'
    ? Math.log(level) / Math.log(USUAL_MOST_ZOOM.ios)
    : level / USUAL_MOST_ZOOM.android;
}

interface Props {
  zoom: ZoomLevel;
  onChange: (zoom: ZoomLevel) => void;
}

type KeyProps = ComponentProps<typeof Touch> & { level: ZoomLevel; lit: boolean };

function ZoomKey({ level, lit, ...touch }: KeyProps): ReactNode {
  return (
    <Touch ground={lit ? 'text' : 'fill'} style={[layout.centered, styles.pill]} {...touch}>
      <Text variant="bodyStrong" color={lit ? 'bg' : 'text'}>
        {t('photos.zoomLevel', { level })}
      </Text>
    </Touch>
  );
}

export function ZoomChoice({ zoom, onChange }: Props): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={t('photos.zoom')}
      style={[styles.pill, { backgroundColor: useColors().fill }]}
    >
      {LEVELS.map((level) => (
        <ZoomKey
          key={level}
          role="radio"
          aria-checked={level === zoom}
          level={level}
          lit={level === zoom}
          onPress={() => onChange(level)}
        />
      ))}
    </View>
  );
}

/** One key for both levels, where there is no room for two. */
export function ZoomToggle({ zoom, onChange }: Props): ReactNode {
  return (
    <ZoomKey
      aria-label={t('photos.zoomedTo', { level: zoom })}
      level={zoom}
      lit={zoom > 1}
      onPress={() => onChange(zoom === 1 ? 2 : 1)}
    />
  );
}

const styles = StyleSheet.create({ pill: { flexDirection: 'row', borderRadius: RADIUS.chip } });
