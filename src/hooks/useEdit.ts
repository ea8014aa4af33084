import { useCallback } from 'react';
import type { SettledEdit } from '../domain/inspection/consequences';
import { answeredItem, type Edit } from '../domain/inspection/edits';
import { t } from '../i18n';
import { answering } from '../providers/answering';
import { useStorage } from '../providers/services';
import { type Toast, useToast } from '../providers/toasts';
import { useOpenInspection } from './useInspection';

export function useLockedNotice(): () => void {
  const toast = useToast();
  return useCallback(
    () => toast({ icon: 'lock', title: t('common.locked'), detail: t('common.lockedDetail') }),
    [toast],
  );
}

/** A signed inspection answers with its notice. Whatever an edit takes away is offered back. */
function useSettledEdit(): (edit: Edit) => SettledEdit | null {
  const { inspections } = useStorage();
  const { inspectionId } = useOpenInspection();
  const showLocked = useLockedNotice();
  const toast = useToast();
  return useCallback(
    (edit) => {
      const settled = inspections.edit(inspectionId, edit);
      if (!settled) showLocked();
      const item = settled && answeredItem(settled.changes);
      if (item) answering.setState(item);
      const [lapse] = settled?.lapses ?? [];
      if (lapse) {
        toast({
          title: t(`findings.lapsed.${lapse.what}`),
          detail: settled?.lapses.map(({ title }) => title).join(', '),
          undo: () => inspections.edit(inspectionId, lapse.undo) ?? showLocked(),
        });
      }
      return settled;
    },
    [inspections, inspectionId, showLocked, toast],
  );
}

/** The one way for a screen to change its inspection. */
export function useEdit(): (edit: Edit) => boolean {
  const apply = useSettledEdit();
  return useCallback((edit) => apply(edit) !== null, [apply]);
}

/** Makes the edit and offers to take it back. */
export function useUndoableEdit(): (
  notice: string | Pick<Toast, 'title' | 'detail'>,
  edit: Edit,
  undo?: Edit,
  afterUndo?: () => void,
) => boolean {
  const apply = useSettledEdit();
  const toast = useToast();
  return (notice, edit, undo, afterUndo) => {
    const settled = apply(edit);
    const words = typeof notice === 'string' ? { title: notice } : notice;
    if (settled) toast({ ...words, undo: () => apply(undo ?? settled.undo) && afterUndo?.() });
    return settled !== null;
  };
}
