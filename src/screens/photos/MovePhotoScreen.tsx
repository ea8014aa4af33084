import type { ReactNode } from 'react';
import { Screen } from '../../components/frame/Screen';
import { SubjectPicker } from '../../components/inspections/SubjectPicker';
import { patchPhoto } from '../../domain/inspection/edits';
import { useUndoableEdit } from '../../hooks/useEdit';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';

export function MovePhotoScreen({ navigation, route }: ScreenProps<'MovePhoto'>): ReactNode {
  const editWithUndo = useUndoableEdit();
  return (
    <Screen title={t('photos.moveTitle')}>
      <SubjectPicker
        onPick={({ subject, title }) => {
          editWithUndo(t('photos.moved', { title }), patchPhoto(route.params.photoId, { subject }));
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
