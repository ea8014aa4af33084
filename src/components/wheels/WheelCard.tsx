import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, RADIUS, TARGET } from '../../theme/layout';
import { usePad } from '../figures/padController';
import { EvidenceStrip } from '../findings/EvidenceStrip';
import { CameraButton } from '../photos/CameraButton';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import type { WheelWalk } from './useWheelWalk';
import { wheelBadge } from './wheelBadge';

interface Props {
  walk: WheelWalk;
  caption: string;
  children: ReactNode;
}

/** The open tire or brake corner: its name and camera, its controls, then its evidence. */
export function WheelCard({ walk: { open, showSheet }, caption, children }: Props): ReactNode {
  const pad = usePad();
  const { locked } = useOpenInspection();
  const openSheet = (): boolean => pad.leave(() => showSheet(open.subject));
  return (
    <Card role="group" aria-label={open.title}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text role="heading" variant="title">
            {open.name}
          </Text>
          <Text variant="meta" color="muted">
            {caption}
          </Text>
        </View>
        {locked ? (
          <Badge {...wheelBadge(open)} />
        ) : (
          <>
            <Touch
              aria-label={t('tires.wheel.note', { title: open.title })}
              ground="primaryTint"
              style={[layout.centered, styles.note]}
              onPress={openSheet}
            >
              <Icon name={open.note ? 'note-edit' : 'note-edit-outline'} color="primary" />
            </Touch>
            <CameraButton evidence={open} />
          </>
        )}
      </View>
      {children}
      <EvidenceStrip evidence={open} noteOnly={!locked || open.note !== ''} onPress={openSheet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { width: TARGET.result, height: TARGET.result, borderRadius: RADIUS.field },
});
