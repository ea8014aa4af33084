import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePad } from '../../components/figures/padController';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { wheelBadge } from '../../components/wheels/wheelBadge';
import type { Subject } from '../../domain/basics/subject';
import { dotted } from '../../domain/basics/text/phrases';
import type { Tread, TreadUnit } from '../../domain/basics/tread';
import type { ReportTire } from '../../domain/report/report';
import { layout, RADIUS, SPACE, TARGET } from '../../theme/layout';
import { TONES } from '../../theme/tones';
import { convertedText, depthsText, flagsText, progressText } from './tireWords';
import { TreadSection } from './TreadSection';

interface Props {
  tire: ReportTire;
  threshold: Tread;
  unit: TreadUnit;
  open: boolean;
  onOpen: (subject: Subject) => void;
}

/** Any narrower, or with readings in two units, and the words need the drawing's room. */
const WIDTH_FOR_DRAWING = 360;

export const TireRow = memo(function TireRow({
  tire,
  threshold,
  unit: screenUnit,
  open,
  onOpen,
}: Props): ReactNode {
  const pad = usePad();
  const { width, fontScale } = useWindowDimensions();
  const { icon, tone = 'neutral', label: status } = wheelBadge(tire);
  const { figures, unit } = depthsText(tire);
  const converted = convertedText(tire.points, screenUnit);
  const flags = flagsText(tire);
  const progress = progressText(tire);
  return (
    <Touch
      aria-label={dotted(
        tire.name,
        `${figures} ${unit}`.trim(),
        converted,
        flags,
        progress,
        !tire.notFitted && status,
      )}
      aria-expanded={open}
      ground={open ? 'primaryTint' : undefined}
      style={[layout.row, styles.row]}
      onPress={() => pad.leave(() => onOpen(tire.subject))}
    >
      <View style={layout.fill}>
        <Text variant="bodyStrong">{tire.name}</Text>
        {flags !== '' && (
          <Text variant="metaStrong" color={TONES[tone].ink}>
            {flags}
          </Text>
        )}
        {progress !== '' && (
          <Text variant="meta" color="muted">
            {progress}
          </Text>
        )}
      </View>
      {figures !== '' && (
        <>
          <View style={[layout.centered, styles.depths]}>
            <Text variant={unit ? 'bodyStrong' : 'metaStrong'} centered tabular>
              {figures}
            </Text>
            {unit !== '' && (
              <Text variant="meta" color="muted">
                {unit}
              </Text>
            )}
            {converted !== '' && (
              <Text variant="metaStrong" centered tabular>
                {converted}
              </Text>
            )}
          </View>
          {converted === '' && width / fontScale >= WIDTH_FOR_DRAWING && (
            <TreadSection small tire={tire} threshold={threshold} unit={screenUnit} />
          )}
        </>
      )}
      {icon && <Icon name={icon} size={22} color={TONES[tone].ink} />}
    </Touch>
  );
});

const styles = StyleSheet.create({
  // The open row's tint reaches into the card's padding, so that its words stay in line.
  row: {
    minHeight: TARGET.least,
    marginHorizontal: -SPACE.gap,
    marginVertical: SPACE.tight,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.photo,
  },
  depths: { maxWidth: '48%' },
});
