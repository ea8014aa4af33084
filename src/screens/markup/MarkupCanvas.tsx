import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
import { useMeasuredSize } from '../../components/diagrams/useMeasuredSize';
import { PhotoImage } from '../../components/photos/PhotoImage';
import type { ReportPhoto } from '../../domain/report/finding';
import {
  afterStroke,
  handlesOf,
  type Markup,
  type Pen,
  type Stroke,
} from '../../domain/topics/photos/marksEditing';
import { t } from '../../i18n';
import { MARK_COLORS, MARK_EDGE } from '../../theme/drawing';
import { layout } from '../../theme/layout';

interface Props {
  photo: ReportPhoto;
  markup: Markup;
  pen: Pen;
  /** Hides the marks and takes no strokes. */
  original: boolean;
  onChange: (markup: Markup) => void;
}

const UNMARKED: Markup = { marks: [], selected: null };
const HANDLE = 20;

export function MarkupCanvas({ photo, markup, pen, original, onChange }: Props): ReactNode {
  const [size, onLayout] = useMeasuredSize();
  // A store, because a quick stroke can end before React has drawn its start.
  const [finger] = useState(() => createStore<{ stroke: Stroke | null }>(() => ({ stroke: null })));
  const { stroke } = useStore(finger);
  const draw = Gesture.Pan()
    .enabled(!original)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) =>
      finger.setState({ stroke: size && { start: { x, y }, end: { x, y }, size } }),
    )
    .onUpdate(({ x, y }) =>
      finger.setState((now) => ({ stroke: now.stroke && { ...now.stroke, end: { x, y } } })),
    )
    .onFinalize(() => {
      const finished = finger.getState().stroke;
      if (finished) onChange(afterStroke(markup, pen, finished));
      finger.setState({ stroke: null });
    });

  const drawn = stroke ? afterStroke(markup, pen, stroke) : markup;
  const { marks, selected } = original ? UNMARKED : drawn;
  const handles = marks.filter((_, index) => index === selected).flatMap(handlesOf);
  return (
    <GestureDetector gesture={draw}>
      <View
        accessible
        role="img"
        aria-label={t('markup.canvas', { count: marks.length })}
        collapsable={false}
        onLayout={onLayout}
        style={layout.fill}
      >
        <PhotoImage photo={{ ...photo, marks }} size="original" />
        {handles.map(({ x, y }, index) => (
          <View key={index} style={[styles.handle, { left: `${x * 100}%`, top: `${y * 100}%` }]} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    margin: -HANDLE / 2,
    borderWidth: 2,
    borderRadius: HANDLE / 2,
    borderColor: MARK_EDGE,
    backgroundColor: MARK_COLORS.white,
    pointerEvents: 'none',
  },
});
