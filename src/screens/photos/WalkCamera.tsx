import type { CameraView } from 'expo-camera';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLiveRegion } from '../../components/frame/useLiveRegion';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { dotted } from '../../domain/basics/text/phrases';
import { hasPhoto, type WalkStop } from '../../domain/report/photoWalk';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, SPACE } from '../../theme/layout';
import { CameraFrame } from './CameraFrame';
import { ShutterRow } from './ShutterRow';
import { StandMap } from './StandMap';
import { useCamera } from './useCamera';

/** Below this, the count beside the name would cut it short. */
const ROOM_FOR_COUNT = 380;

interface AtStop {
  stops: WalkStop[];
  stop: WalkStop;
}

function Steps({ stops, stop }: AtStop): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.steps}>
      {stops.map((one) => {
        const color = one === stop ? 'text' : hasPhoto(one) ? 'primary' : 'line';
        return <View key={one.subject} style={[styles.step, { backgroundColor: colors[color] }]} />;
      })}
    </View>
  );
}

function Guidance({ stops, stop, saving }: AtStop & { saving: boolean }): ReactNode {
  const { guide, title, finding } = stop;
  const lastShot = stops
    .slice(0, stops.indexOf(stop))
    .flatMap(({ photos }) => photos)
    .at(-1);
  const hint = guide?.frame || finding?.detail || t('photos.walk.showFault');
  const lead = guide?.stand ?? title;
  const live = useLiveRegion(dotted(lead, hint));
  return (
    <View style={[layout.row, styles.guidance]}>
      {guide && (
        <StandMap guide={guide} taken={stops.filter(hasPhoto).flatMap((one) => one.guide ?? [])} />
      )}
      <View {...live} style={layout.fill}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {lead}
        </Text>
        <Text variant="meta" color="muted" numberOfLines={3}>
          {saving ? t('photos.saving') : hint}
        </Text>
      </View>
      {lastShot && <Thumbnail photo={lastShot} disabled={saving} />}
    </View>
  );
}

interface Props extends AtStop {
  next: WalkStop | undefined;
  onSkip: () => void;
}

export function WalkCamera({ stops, stop, next, onSkip }: Props): ReactNode {
  const { inspectionId } = useOpenInspection();
  const view = useRef<CameraView>(null);
  const { shoot, pickFromLibrary, saving } = useCamera(view, {
    inspectionId,
    subject: stop.subject,
  });
  const position = t('common.countOf', { done: stops.indexOf(stop) + 1, total: stops.length });
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= ROOM_FOR_COUNT;
  return (
    <CameraFrame
      view={view}
      title={dotted(roomy && position, stop.guide ? stop.title : stop.sectionTitle)}
      subtitle={dotted(
        !roomy && position,
        next ? t('photos.walk.next', { title: next.title }) : t('photos.walk.last'),
      )}
      strip={<Steps stops={stops} stop={stop} />}
    >
      {({ ready, unusable }) => (
        <>
          {!(unusable && stop.guide) && <Guidance stops={stops} stop={stop} saving={saving} />}
          <ShutterRow ready={ready} saving={saving} onShoot={shoot} onLibrary={pickFromLibrary}>
            <Button
              look="tint"
              trailingIcon="skip-next"
              label={t('photos.walk.skip')}
              disabled={saving}
              onPress={onSkip}
            />
          </ShutterRow>
        </>
      )}
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACE.tight, overflow: 'hidden' },
  step: { flex: 1, height: 4, borderRadius: 2 },
  guidance: { minHeight: 88 },
});
