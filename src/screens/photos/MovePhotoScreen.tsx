import type { ReactNode } from 'react';
import { Screen } from '../../components/frame/Screen';
import { SubjectPicker } from '../../components/inspections/SubjectPicker';
import { patchPhoto } from '../../domain/inspection/edits';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useReport } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';

export function MovePhotoScreen({ navigation, route }: ScreenProps<'MovePhoto'>): ReactNode {
  const editWithUndo = useUndoableEdit();
  const { photoId } = route.params;
  const from = useReport(({ photos }) => photos.find(({ id }) => id === photoId)?.subject);
  return (
    <Screen title={t('photos.moveTitle')}>
      <SubjectPicker
        onPick={({ subject, title }) => {
          // Undo only moves it back, so a caption typed since then stays.
          editWithUndo(
            t('photos.moved', { title }),
            patchPhoto(photoId, { subject }),
            from && patchPhoto(photoId, { subject: from }),
          );
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
