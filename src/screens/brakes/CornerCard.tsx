import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePad } from '../../components/figures/padController';
import { SEVERITY_LOOKS } from '../../components/findings/looks';
import { Icon } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { wheelBadge } from '../../components/wheels/wheelBadge';
import type { Subject } from '../../domain/basics/subject';
import { dotted } from '../../domain/basics/text/phrases';
import type { ReportBrake } from '../../domain/report/report';
import { t } from '../../i18n';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { TONES } from '../../theme/tones';
import { padText, rotorText } from './brakeWords';
import { RotorDrawing } from './RotorDrawing';

interface Props {
  brake: ReportBrake;
  open: boolean;
  onOpen: (subject: Subject) => void;
}

export const CornerCard = memo(function CornerCard({ brake, open, onOpen }: Props): ReactNode {
  const numberPad = usePad();
  const { name, type, padPct, padLow, rotor, finding } = brake;
  const look = finding && SEVERITY_LOOKS[finding.severity];
  return (
    <Touch
      aria-label={dotted(
        name,
        t(`brakes.${type}.padSpoken`, { pad: padText(brake).toLowerCase() }),
        t(`brakes.${type}.rotorSpoken`, { rotor: rotorText(brake).toLowerCase() }),
        wheelBadge(brake).label,
      )}
      aria-expanded={open}
      ground={open ? 'primaryTint' : 'surface'}
      edge={open ? 'primary' : 'line'}
      style={[styles.card, open && styles.open]}
      onPress={() => numberPad.leave(() => onOpen(brake.subject))}
    >
      <Text variant="metaStrong" color="muted">
        {name}
      </Text>
      <View style={[layout.spread, styles.pad]}>
        {padPct === null ? (
          <Text variant="bodyStrong" color="muted" style={layout.shrink}>
            {brake.padNotVisible ? padText(brake) : '–'}
          </Text>
        ) : (
          <Text variant="figure" color={padLow ? 'fail' : 'text'} style={layout.shrink}>
            {padPct}
            <Text color={padLow ? 'fail' : 'muted'}> %</Text>
          </Text>
        )}
        {look && <Icon name={look.icon} size={20} color={TONES[look.tone].ink} />}
      </View>
      <ProgressBar done={padPct ?? 0} total={100} color={padLow ? 'fail' : 'primary'} />
      <View style={styles.rotor}>
        {rotor && <RotorDrawing type={type} state={rotor} ink="text" size={18} />}
        <Text variant="meta" color={rotor ? 'text' : 'muted'} style={layout.shrink}>
          {rotorText(brake)}
        </Text>
      </View>
    </Touch>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACE.gap, gap: SPACE.tight, borderRadius: RADIUS.card },
  open: { borderWidth: 2, padding: SPACE.gap - 1 },
  pad: { minHeight: 30, gap: 0 },
  rotor: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight, marginTop: SPACE.tight },
});
