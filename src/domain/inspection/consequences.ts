import type { Settings } from '../settings/settings';
import { limitsOf } from './draft';
import { applyChanges, type Change, type Edit } from './edits';
import { dropLapsedChoices } from './severityChoices';

function canMoveFlags(change: Change): boolean {
  return change.kind === 'entry' && !!change.entry && 'severityChoice' in change.entry;
}

/** The edit together with what follows from it, so that both are saved, and undone, as one. */
export function withConsequences(edit: Edit, settings: Settings): Edit {
  return (draft) => {
    const changes = edit(draft);
    if (!changes.some(canMoveFlags)) return changes;
    const edited = applyChanges(draft, changes);
    return [...changes, ...dropLapsedChoices(limitsOf(edited, settings))(edited)];
  };
}
