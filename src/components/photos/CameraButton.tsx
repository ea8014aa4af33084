import { memo, type ReactNode, use } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Subject } from '../../domain/basics/subject';
import type { Evidence } from '../../domain/report/finding';
import { useLockedNotice } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, TARGET } from '../../theme/layout';
import { PadProvider } from '../figures/padController';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export function useOpenCamera(subject: Subject): () => void {
  const navigation = useStack();
  const { inspectionId, locked } = useOpenInspection();
  const showLocked = useLockedNotice();
  const pad = use(PadProvider);
  const open = (): void => {
    Keyboard.dismiss();
    navigation.navigate('Camera', { inspectionId, subject });
  };
  if (locked) return showLocked;
  return pad ? () => pad.leave(open) : open;
}

type FaceProps = Pick<Evidence, 'subject' | 'title'> & { count: number };

const CameraFace = memo(function CameraFace({ subject, title, count }: FaceProps): ReactNode {
  const colors = useColors();
  return (
    <Touch
      aria-label={t('photos.photograph', { title })}
      ground="primaryTint"
      style={[layout.centered, styles.button]}
      onPress={useOpenCamera(subject)}
    >
      <Icon name={count > 0 ? 'camera' : 'camera-outline'} color="primary" />
      {count > 0 && (
        <View style={[layout.centered, styles.count, { backgroundColor: colors.primary }]}>
          <Text variant="metaStrong" color="on">
            {count}
          </Text>
        </View>
      )}
    </Touch>
  );
});

export function CameraButton({ evidence }: { evidence: Evidence }): ReactNode {
  const { subject, title, photos } = evidence;
  return <CameraFace subject={subject} title={title} count={photos.length} />;
}

const styles = StyleSheet.create({
  button: {
    width: TARGET.result,
    height: TARGET.result,
    flexShrink: 1,
    borderRadius: RADIUS.field,
  },
  count: {
    position: 'absolute',
    top: -6,
    right: -4,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 4,
    borderRadius: 10,
  },
});
