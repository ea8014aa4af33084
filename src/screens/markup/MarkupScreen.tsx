import { type ReactNode, useLayoutEffect, useState } from 'react';
import { DarkScreen } from '../../components/frame/DarkScreen';
import { FittedBox } from '../../components/photos/FittedBox';
import { IconButton } from '../../components/ui/IconButton';
import type { ReportPhoto } from '../../domain/report/finding';
import type { Markup, Pen } from '../../domain/topics/photos/marksEditing';
import { useReport } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { MarkupCanvas } from './MarkupCanvas';
import { MarkupTools } from './MarkupTools';
import { useMarkup } from './useMarkup';

function hintFor({ marks, selected }: Markup, original: boolean): string {
  if (original) return t('markup.hint.original');
  if (selected !== null) return t('markup.hint.selected');
  return t(marks.length > 0 ? 'markup.hint.marked' : 'markup.hint.empty');
}

function PhotoMarkup({ photo }: { photo: ReportPhoto }): ReactNode {
  const { markup, change, undo } = useMarkup(photo);
  const [pen, setPen] = useState<Pen>({ shape: 'circle', color: 'amber' });
  const [original, setOriginal] = useState(false);
  const { marks, selected } = markup;

  const showOriginal = (shown: boolean): void => {
    setOriginal(shown);
    change({ marks, selected: null });
  };
  const chooseShape = (shape: Pen['shape']): void => {
    setPen({ ...pen, shape });
    showOriginal(false);
  };
  const chooseColor = (color: Pen['color']): void => {
    setPen({ ...pen, color });
    setOriginal(false);
    if (selected === null || marks[selected]?.color === color) return;
    change({
      selected,
      marks: marks.map((mark, at) => (at === selected ? { ...mark, color } : mark)),
    });
  };
  return (
    <DarkScreen
      title={photo.subjectTitle}
      subtitle={t('markup.subtitle')}
      action={
        <IconButton
          icon="eraser"
          label={t('markup.remove')}
          disabled={selected === null}
          onPress={() =>
            change({ marks: marks.filter((_, at) => at !== selected), selected: null })
          }
        />
      }
      footer={
        <MarkupTools
          hint={hintFor(markup, original)}
          pen={pen}
          original={original}
          onShape={chooseShape}
          onColor={chooseColor}
          onOriginal={showOriginal}
          onUndo={original ? null : undo}
        />
      }
    >
      <FittedBox aspect={photo.width / photo.height}>
        <MarkupCanvas
          photo={photo}
          markup={markup}
          pen={pen}
          original={original}
          onChange={change}
        />
      </FittedBox>
    </DarkScreen>
  );
}

export function MarkupScreen({ navigation, route }: ScreenProps<'Markup'>): ReactNode {
  const photo = useReport(({ photos }) => photos.find(({ id }) => id === route.params.photoId));
  // On iOS, a stroke from the left edge would swipe the screen away.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  return photo && <PhotoMarkup key={photo.id} photo={photo} />;
}
