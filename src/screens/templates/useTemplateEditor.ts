import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback } from 'react';
import { SIZE_LIMITS } from '../../domain/basics/sizeLimits';
import { formatNumber } from '../../domain/basics/text/numbers';
import { dotted } from '../../domain/basics/text/phrases';
import { withLostRules } from '../../domain/templates/mendRules';
import { undoRemoval } from '../../domain/templates/removals';
import { countItems, type Template, type TemplateItem } from '../../domain/templates/template';
import type { TemplateEdit } from '../../domain/templates/templateEdits';
import type { StackParams } from '../../hooks/useStack';
import { useOwnTemplates, useStartingTemplates, useTemplateShelf } from '../../hooks/useTemplates';
import { t } from '../../i18n';
import { useToast } from '../../providers/toasts';

interface TemplateEditor {
  /** Undefined once it has been deleted. */
  template: Template | undefined;
  /** Saves at once. False when the edit was refused or changed nothing. */
  edit(change: TemplateEdit): boolean;
  /** Makes the removal and offers to take it back. */
  remove(title: string, removal: TemplateEdit): void;
}

export function templateFullText(): string {
  return t('templates.full', { most: formatNumber(SIZE_LIMITS.templateItems) });
}

const MOST_NAMED = 3;

export function lostRulesText(items: TemplateItem[]): string {
  const named = items
    .slice(0, MOST_NAMED)
    .map(({ label }) => `“${label}”`)
    .join(', ');
  const more = items.length - MOST_NAMED;
  const names = more > 0 ? t('templates.andMore', { named, more }) : named;
  return t('templates.lostRules', { count: items.length, names });
}

/** The one way for a screen to change a template. A starting one is copied by its first change. */
export function useTemplateEditor({
  templateId,
  startingId,
}: StackParams['TemplateEditor']): TemplateEditor {
  const shelf = useTemplateShelf();
  const toast = useToast();
  const starting = useStartingTemplates().find(({ id }) => id === startingId);
  const own = useOwnTemplates().data?.templates.find(({ id }) => id === templateId);

  const edit = useCallback<TemplateEditor['edit']>(
    (change) => {
      const before = shelf.find(templateId) ?? starting;
      if (!before) return false;
      const after = change(before);
      if (replaceEqualDeep(before, after) === before) return false;
      if (countItems(after) > SIZE_LIMITS.templateItems) {
        toast({ icon: 'alert-circle', title: t('templates.noRoom'), detail: templateFullText() });
        return false;
      }
      const needsName = before.builtIn && after.name === before.name;
      shelf.save({
        ...after,
        id: templateId,
        name: needsName ? shelf.nameForCopy(before) : after.name,
      });
      if (before.builtIn) toast({ title: t('templates.copySaved') });
      return true;
    },
    [shelf, toast, templateId, starting],
  );

  const remove: TemplateEditor['remove'] = (title, removal) => {
    let undo: TemplateEdit;
    let bereft: TemplateItem[] = [];
    const removed = edit((before) => {
      const after = removal(before);
      undo = undoRemoval(before, after);
      bereft = withLostRules(before, after);
      return after;
    });
    const detail = dotted(
      bereft.length > 0 && lostRulesText(bereft),
      !own && t('templates.copySaved'),
    );
    if (removed) toast({ title, detail, undo: () => edit(undo) });
  };

  return { template: own ?? starting, edit, remove };
}
