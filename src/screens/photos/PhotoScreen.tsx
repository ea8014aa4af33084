import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BottomBar } from '../../components/frame/BottomBar';
import { DarkScreen } from '../../components/frame/DarkScreen';
import { DoneButton } from '../../components/frame/DoneButton';
import { FittedBox } from '../../components/photos/FittedBox';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { formatDateTime } from '../../domain/basics/text/dates';
import { dotted } from '../../domain/basics/text/phrases';
import { patchPhoto } from '../../domain/inspection/edits';
import type { ReportPhoto } from '../../domain/report/finding';
import { useEdit, useUndoableEdit } from '../../hooks/useEdit';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { usePhotoUri } from '../../hooks/usePhotos';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { Zoomable } from './Zoomable';

export function PhotoScreen({ navigation, route }: ScreenProps<'Photo'>): ReactNode {
  const { inspectionId, photoId: askedFor, replaced } = route.params;
  // Undoing a retake brings the old photo back into view.
  const photoId = useReport(({ photos }) =>
    photos.some(({ id }) => id === askedFor) ? askedFor : (replaced ?? askedFor),
  );
  const { locked } = useOpenInspection();
  const edit = useEdit();
  const editWithUndo = useUndoableEdit();
  const missing = usePhotoUri(photoId, 'original').isError;
  const photos = useReport((report) => {
    const subject = report.photos.find(({ id }) => id === photoId)?.subject;
    return report.photos.filter((photo) => photo.subject === subject);
  });
  const index = photos.findIndex(({ id }) => id === photoId);
  const [previous, photo, next] = [photos[index - 1], photos[index], photos[index + 1]];
  // Only for the moment between deleting the last photo and leaving.
  if (!photo) return null;

  const show = (other: ReportPhoto | undefined): void =>
    other ? navigation.setParams({ photoId: other.id }) : navigation.goBack();
  const remove = (): void => {
    show(next ?? previous);
    editWithUndo(t('photos.deleted'), patchPhoto(photoId, { deleted: true }));
  };
  return (
    <DarkScreen
      title={photo.subjectTitle}
      subtitle={dotted(
        t('photos.position', { position: index + 1, total: photos.length }),
        photo.imported && t('photos.imported'),
        formatDateTime(photo.takenAt),
      )}
      action={
        !locked && (
          <IconButton icon="trash-can-outline" label={t('photos.delete')} onPress={remove} />
        )
      }
      footer={
        <>
          <View style={layout.page}>
            {locked ? (
              !!photo.caption && <Text centered>{photo.caption}</Text>
            ) : (
              <TextField
                key={photoId}
                hideLabel
                label={t('photos.caption')}
                placeholder={t('photos.captionHint')}
                returnKeyType="done"
                value={photo.caption}
                onChangeText={(caption) => edit(patchPhoto(photoId, { caption }))}
              />
            )}
            <View style={layout.spread}>
              <IconButton
                icon="chevron-left"
                ground="fill"
                label={t('photos.previous')}
                disabled={!previous}
                onPress={() => show(previous)}
              />
              {!locked && (
                <Button
                  compact
                  look="tint"
                  icon="camera-retake-outline"
                  label={t('photos.retake')}
                  onPress={() =>
                    navigation.push('Camera', {
                      inspectionId,
                      subject: photo.subject,
                      replacing: photoId,
                    })
                  }
                />
              )}
              <IconButton
                icon="chevron-right"
                ground="fill"
                label={t('photos.next')}
                disabled={!next}
                onPress={() => show(next)}
              />
            </View>
          </View>
          <BottomBar>
            {!locked && !missing && (
              <Button
                look="tint"
                grow={1}
                icon="draw"
                label={t('photos.markUp')}
                onPress={() => navigation.navigate('Markup', { inspectionId, photoId })}
              />
            )}
            {!locked && (
              <Button
                look="tint"
                grow={1}
                icon="image-move"
                label={t('photos.move')}
                onPress={() => navigation.navigate('MovePhoto', { inspectionId, photoId })}
              />
            )}
            <DoneButton grow={1} />
          </BottomBar>
        </>
      }
    >
      {missing ? (
        <EmptyState
          icon="image-broken-variant"
          title={t('photos.missing')}
          detail={t('photos.missingDetail')}
        />
      ) : (
        <FittedBox aspect={photo.width / photo.height}>
          <Zoomable key={photoId}>
            <PhotoImage photo={photo} size="original" />
          </Zoomable>
        </FittedBox>
      )}
    </DarkScreen>
  );
}
