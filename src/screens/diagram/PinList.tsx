import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FindingGrade } from '../../components/findings/FindingGrade';
import { CameraButton } from '../../components/photos/CameraButton';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { RowCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { ShowMore, useBatches } from '../../components/ui/ShowMore';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { beyondHeadline } from '../../domain/report/headline';
import type { ReportPin } from '../../domain/report/report';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE, TARGET } from '../../theme/layout';
import { PinDisc } from './PinDisc';

const PinRow = memo(function PinRow({
  pin,
  onOpen,
}: Pick<Props, 'onOpen'> & { pin: ReportPin }): ReactNode {
  const { locked } = useOpenInspection();
  const { finding } = pin;
  const [photo] = pin.photos;
  const remarks = beyondHeadline(finding, pin.note);
  return (
    <View style={[layout.row, styles.row]}>
      <Touch style={[layout.fill, layout.row, styles.summary]} onPress={() => onOpen(pin)}>
        <PinDisc finding={finding} />
        <View style={[layout.fill, styles.words]}>
          <Text variant="bodyStrong">{finding.title}</Text>
          <FindingGrade finding={finding} />
          {remarks !== '' && (
            <Text variant="meta" color="muted" numberOfLines={2}>
              {remarks}
            </Text>
          )}
        </View>
      </Touch>
      {photo ? (
        <Thumbnail photo={photo} style={styles.photo} />
      ) : (
        !locked && <CameraButton evidence={pin} />
      )}
    </View>
  );
});

interface Props {
  pins: ReportPin[];
  onOpen: (pin: ReportPin) => void;
}

/** The pins of one drawing, in words, worst first. */
export function PinList({ pins, onOpen }: Props): ReactNode {
  const { locked } = useOpenInspection();
  const ranked = [...pins].sort((a, b) => a.finding.number - b.finding.number);
  const { shown, next, showMore } = useBatches(ranked);
  if (pins.length === 0) {
    return (
      <Notice
        icon="map-marker-radius-outline"
        title={t('diagram.emptyTitle')}
        detail={locked ? undefined : t('diagram.emptyDetail')}
      />
    );
  }
  return (
    <>
      <RowCard role="group" aria-label={t('diagram.pins')}>
        {shown.map((pin) => (
          <PinRow key={pin.id} pin={pin} onOpen={onOpen} />
        ))}
        {next.length > 0 && <ShowMore count={next.length} onPress={showMore} />}
      </RowCard>
      {!locked && (
        <Text variant="meta" color="muted" centered>
          {t('diagram.dragHint')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET.result + 2 * SPACE.tight },
  summary: { paddingVertical: SPACE.gap },
  words: { gap: 2 },
  photo: { width: TARGET.result, height: TARGET.result },
});
