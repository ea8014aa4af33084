import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Evidence, hasWork } from '../../domain/report/finding';
import { wordsUnderName } from '../../domain/report/headline';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, RADIUS, SPACE, TARGET } from '../../theme/layout';
import { useOpenCamera } from '../photos/CameraButton';
import { Thumbnail } from '../photos/Thumbnail';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { FindingGrade } from './FindingGrade';
import { Waiver } from './Waiver';

interface Props {
  evidence: Evidence;
  /** Where flags beside the strip already say what is wrong. */
  noteOnly?: boolean;
  /** Opens the subject's sheet. */
  onPress: () => void;
}

const MOST_THUMBNAILS = 2;

type FaceProps = Pick<Evidence, 'subject' | 'title' | 'finding' | 'photos'> &
  Pick<Props, 'onPress'> & { words: string };

const StripFace = memo(function StripFace({
  subject,
  title,
  finding,
  photos,
  words,
  onPress,
}: FaceProps): ReactNode {
  const openCamera = useOpenCamera(subject);
  const { locked } = useOpenInspection();
  return (
    <View style={styles.strip}>
      {photos.slice(0, MOST_THUMBNAILS).map((photo, index) => (
        <Thumbnail key={photo.id} photo={photo} index={index} />
      ))}
      {finding && photos.length === 0 && !locked && (
        <Touch edge="primary" style={[layout.centered, styles.addPhoto]} onPress={openCamera}>
          <Text variant="metaStrong" color="primary" centered maxFontSizeMultiplier={1.2}>
            {t('photos.add')}
          </Text>
        </Touch>
      )}
      <Touch
        accessibilityHint={t('findings.details', { title })}
        style={[layout.fill, styles.strip, styles.summary]}
        onPress={onPress}
      >
        <View style={[layout.fill, styles.words]}>
          {finding && <FindingGrade finding={finding} />}
          <Text variant="meta" color="muted" numberOfLines={2}>
            {words || t('findings.noNote')}
          </Text>
          <Waiver finding={finding} />
        </View>
        <Icon name="chevron-right" color="muted" />
      </Touch>
    </View>
  );
});

/** A subject's finding, note and first photos in one line. With none of them it draws nothing. */
export function EvidenceStrip({ evidence, noteOnly, onPress }: Props): ReactNode {
  if (!hasWork(evidence)) return null;
  const { subject, title, finding, note, photos } = evidence;
  const words = noteOnly ? note : wordsUnderName(evidence);
  return <StripFace {...{ subject, title, finding, photos, words, onPress }} />;
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  summary: { paddingLeft: SPACE.tight },
  words: { gap: 2 },
  addPhoto: { width: TARGET.main, borderRadius: RADIUS.photo, borderStyle: 'dashed' },
});
