import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ReportPhoto } from '../../domain/report/finding';
import { useOpenInspection } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { RADIUS } from '../../theme/layout';
import { Touch } from '../ui/Touch';
import { PhotoImage } from './PhotoImage';

interface Props {
  photo: ReportPhoto;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Opens the viewer. */
export const Thumbnail = memo(function Thumbnail({ photo, disabled, style }: Props): ReactNode {
  const navigation = useStack();
  const { inspectionId } = useOpenInspection();
  return (
    <Touch
      aria-label={t('photos.photoOf', { number: photo.number, title: photo.subjectTitle })}
      ground="fill"
      disabled={disabled}
      style={[styles.thumbnail, style]}
      onPress={() => navigation.navigate('Photo', { inspectionId, photoId: photo.id })}
    >
      <PhotoImage photo={photo} size={480} />
    </Touch>
  );
});

const styles = StyleSheet.create({ thumbnail: { borderRadius: RADIUS.photo, overflow: 'hidden' } });
