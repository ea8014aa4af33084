import { useState } from 'react';
import { restoreRules, withLostRules } from '../../domain/templates/mendRules';
import type { Template, TemplateItem } from '../../domain/templates/template';
import { type ItemPatch, patchItem, type TemplateEdit } from '../../domain/templates/templateEdits';

interface ItemEdits {
  patch(fields: ItemPatch): void;
  /** The measures that these edits have left a rule short. */
  bereft: TemplateItem[];
}

/**
 * Each keystroke is saved, and the "ps" on the way to "psi" compares with nothing. So while an item
 * is open, the rules that its edits took away return as soon as they fit again.
 */
export function useItemEdits(
  sectionId: string,
  itemId: string,
  edit: (change: TemplateEdit) => void,
): ItemEdits {
  const [losses, setLosses] = useState<{ before: Template; after: Template }[]>([]);
  const [bereft, setBereft] = useState<TemplateItem[]>([]);
  const patch = (fields: ItemPatch): void =>
    edit((before) => {
      const apply = patchItem(sectionId, itemId, fields);
      const after = apply(before);
      // A rule that is removed by hand is no loss, so it leaves the past as well.
      const known =
        'comparison' in fields || 'validWhen' in fields
          ? losses.map((loss) => ({ before: apply(loss.before), after: apply(loss.after) }))
          : [{ before, after }, ...losses];
      const now = known.reduce((sum, loss) => restoreRules(loss.before, loss.after, sum), after);
      const lasting = known.filter((loss) => withLostRules(loss.before, now).length > 0);
      setLosses(lasting);
      setBereft([...new Set(lasting.flatMap((loss) => withLostRules(loss.before, now)))]);
      return now;
    });
  return { patch, bereft };
}
