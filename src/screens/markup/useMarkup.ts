import { useState } from 'react';
import { patchPhoto } from '../../domain/inspection/edits';
import type { ReportPhoto } from '../../domain/report/finding';
import type { Markup } from '../../domain/topics/photos/marksEditing';
import { useEdit } from '../../hooks/useEdit';

interface MarkupEditor {
  markup: Markup;
  change: (next: Markup) => void;
  /** Null when there is nothing to take back. */
  undo: (() => void) | null;
}

/** Saves each change at once. Past this visit's changes, Undo takes off older marks one by one. */
export function useMarkup({ id, marks }: ReportPhoto): MarkupEditor {
  const edit = useEdit();
  const [selected, setSelected] = useState<number | null>(null);
  const [history, setHistory] = useState(() => marks.map((_, count) => marks.slice(0, count)));
  const earlier = history[history.length - 1];
  return {
    markup: { marks, selected },
    change(next) {
      setSelected(next.selected);
      if (next.marks === marks) return;
      if (edit(patchPhoto(id, { marks: next.marks }))) setHistory([...history, marks]);
    },
    undo: earlier
      ? () => {
          setSelected(null);
          if (edit(patchPhoto(id, { marks: earlier }))) setHistory(history.slice(0, -1));
        }
      : null,
  };
}
