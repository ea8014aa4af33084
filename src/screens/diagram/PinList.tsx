import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findingBadge } from '../../components/findings/looks';
import { CameraButton } from '../../components/photos/CameraButton';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { Badge } from '../../components/ui/Badge';
import { RowCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { ShowMore, useBatches } from '../../components/ui/ShowMore';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { formatDollars, formatPoints } from '../../domain/basics/text/numbers';
import { dotted } from '../../domain/basics/text/phrases';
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
  const badge = findingBadge(finding);
  const remarks = dotted(
    finding.estimate !== null && formatDollars(finding.estimate),
    beyondHeadline(finding, pin.note),
  );
  return (
    <View style={[layout.row, styles.row]}>
      <Touch style={[layout.fill, layout.row, styles.summary]} onPress={() => onOpen(pin)}>
        <PinDisc finding={finding} />
        <View style={layout.fill}>
          <View style={[layout.badges, styles.apart]}>
            <View style={layout.shrink}>
              <Text variant="bodyStrong">{finding.title}</Text>
            </View>
            <Badge {...badge} label={`${badge.label} ${formatPoints(finding.points)}`} />
          </View>
          {remarks !== '' && (
            <Text variant="meta" numberOfLines={2}>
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
  summary: { paddingVertical: SPACE.gutter },
  apart: { justifyContent: 'space-between' },
  photo: { width: TARGET.result, height: TARGET.result },
});
