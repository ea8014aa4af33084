import { useEffect, useEffectEvent, useRef } from 'react';
import type { Subject } from '../../domain/basics/subject';
import { isDraftItem, type ReportItem } from '../../domain/report/report';

/** Tells which item has just been answered. An edit of many at once is about none of them. */
export function useOnAnswer(items: ReportItem[], onAnswer: (subject: Subject) => void): void {
  const tell = useEffectEvent(onAnswer);
  const shown = useRef(items);
  useEffect(() => {
    const [changed, another] = items.filter((item, index) => {
      const before = shown.current[index];
      if (before?.subject !== item.subject) return false;
      return isDraftItem(before) && isDraftItem(item) && before.answer !== item.answer;
    });
    shown.current = items;
    if (changed && !another) tell(changed.subject);
  }, [items]);
}
