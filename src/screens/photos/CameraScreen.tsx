import { CommonActions, type NavigationAction, StackActions } from '@react-navigation/native';
import type { CameraView } from 'expo-camera';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { findingBadge } from '../../components/findings/looks';
import { useLiveRegion } from '../../components/frame/useLiveRegion';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { dotted } from '../../domain/basics/text/phrases';
import { replacePhoto } from '../../domain/inspection/edits';
import { findSubject } from '../../domain/report/subjects';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useReport } from '../../hooks/useInspection';
import { useUnsavedCount } from '../../hooks/usePhotos';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { layout, TARGET } from '../../theme/layout';
import { CameraFrame } from './CameraFrame';
import { ShutterRow } from './ShutterRow';
import { useCamera } from './useCamera';

const LATEST_SHOWN = 2;

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>): ReactNode {
  const { inspectionId, subject, replacing } = route.params;
  const evidence = useReport((report) => findSubject(report, subject));
  const editWithUndo = useUndoableEdit();
  const view = useRef<CameraView>(null);
  const { shoot, pickFromLibrary, saving, takenCount } = useCamera(view, { inspectionId, subject });

  const photos = evidence?.photos ?? [];
  const count = photos.length;
  const unsaved = useUnsavedCount(photos);
  const status = (): string => {
    if (saving) return t('photos.saving');
    if (replacing) return t('photos.retakeHint');
    if (unsaved > 0) return t('photos.unsaved', { count: unsaved });
    return t(takenCount > 0 && count > 0 ? 'photos.savedHere' : 'photos.count', { count });
  };
  const live = useLiveRegion(status());
  const replace = (oldId: string, photoId: string): NavigationAction => {
    editWithUndo(t('photos.replaced'), replacePhoto(oldId, photoId), replacePhoto(photoId, oldId));
    return StackActions.popTo('Photo', { inspectionId, photoId, replaced: oldId });
  };

  return (
    <CameraFrame
      view={view}
      title={evidence?.title ?? t('photos.camera')}
      subtitle={dotted(
        evidence?.sectionTitle,
        evidence?.finding && findingBadge(evidence.finding).label,
      )}
    >
      {({ ready }) =>
        replacing ? (
          <>
            <Text {...live} color="muted" centered>
              {status()}
            </Text>
            <ShutterRow
              ready={ready}
              saving={saving}
              onShoot={() => shoot((photoId) => replace(replacing, photoId))}
            />
          </>
        ) : (
          <>
            <View style={layout.row}>
              {photos.slice(-LATEST_SHOWN).map((photo) => (
                <Thumbnail
                  key={photo.id}
                  photo={photo}
                  index={photos.indexOf(photo)}
                  disabled={saving}
                />
              ))}
              <Text {...live} color="muted" style={layout.fill}>
                {status()}
              </Text>
              <Button
                compact
                look="tint"
                label={t('common.done')}
                onPress={navigation.goBack}
                style={styles.done}
              />
            </View>
            <ShutterRow
              ready={ready}
              saving={saving}
              repeats="atOnce"
              onShoot={shoot}
              onLibrary={pickFromLibrary}
            >
              <Button
                compact
                label={t('photos.takeAndReturn')}
                disabled={!ready}
                onPress={() => shoot(CommonActions.goBack)}
                style={styles.takeAndReturn}
              />
            </ShutterRow>
          </>
        )
      }
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  done: { minWidth: 64 },
  takeAndReturn: { flex: 1, maxWidth: 116, minHeight: TARGET.main },
});
