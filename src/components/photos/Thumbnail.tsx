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
  /** Among its subject's photos. The report's number for it shifts with every new finding. */
  index?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Opens the viewer. */
export const Thumbnail = memo(function Thumbnail({
  photo,
  index = 0,
  disabled,
  style,
}: Props): ReactNode {
  const navigation = useStack();
  const { inspectionId } = useOpenInspection();
  return (
    <Touch
      aria-label={t('photos.photoOf', { number: index + 1, title: photo.subjectTitle })}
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
