import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LeftOutItems } from '../../components/facts/LeftOutItems';
import { usePad } from '../../components/figures/padController';
import { Button } from '../../components/ui/Button';
import { addOneOffItem, answerAll } from '../../domain/inspection/itemEdits';
import type { ReportItem } from '../../domain/report/report';
import { newItem } from '../../domain/templates/template';
import { isUnanswered, isWaiting } from '../../domain/topics/items/assessItem';
import { useEdit, useUndoableEdit } from '../../hooks/useEdit';
import { t } from '../../i18n';
import { useServices } from '../../providers/services';
import { layout, SPACE, TARGET } from '../../theme/layout';
import { AddItemDialog, SkipRestDialog } from './SectionDialogs';
import { type SectionHead, useReadItems, useSection } from './useSection';

/** An item's own reason is left alone, unless every unanswered item already has one. */
function skippableAmong<Item extends ReportItem>(items: Item[]): Item[] {
  const unanswered = items.filter(isUnanswered);
  return unanswered.some(isWaiting) ? unanswered.filter(isWaiting) : unanswered;
}

/** The buttons under a draft section's last item. */
export function SectionEnd({ section }: { section: SectionHead }): ReactNode {
  const { hashes } = useServices();
  const edit = useEdit();
  const editWithUndo = useUndoableEdit();
  const pad = usePad();
  const [dialog, setDialog] = useState<'add' | 'skip' | null>(null);
  const close = (): void => setDialog(null);
  const readItems = useReadItems(section.id);
  const canSkip = useSection(section.id, ({ items }) => items.some(isUnanswered));
  // Only the dialog shows it, and it changes with every answer.
  const count =
    useSection(section.id, ({ items }) => (dialog === 'skip' ? skippableAmong(items).length : 0)) ??
    0;

  const skip = (reason: string | null): void => {
    const skippable = skippableAmong(readItems());
    const { apply, undo } =
      reason === null
        ? answerAll(skippable, 'result', 'na')
        : answerAll(skippable, 'skipReason', reason);
    editWithUndo(t('section.marked', { count: skippable.length }), apply, undo);
  };
  return (
    <View style={[layout.stack, styles.aboveUndo]}>
      <View style={layout.row}>
        <Button
          compact
          look="tint"
          grow={1}
          icon="plus"
          label={t('section.addItem')}
          onPress={() => pad.leave(() => setDialog('add'))}
        />
        {canSkip && (
          <Button
            compact
            look="tint"
            grow={1}
            icon="eye-off-outline"
            label={t('section.skipRest')}
            onPress={() => pad.leave(() => setDialog('skip'))}
          />
        )}
      </View>
      <LeftOutItems sectionId={section.id} />
      {dialog === 'add' && (
        <AddItemDialog
          onClose={close}
          onAdd={(fields) =>
            edit(addOneOffItem(section.id, newItem({ ...fields, decimals: 0, id: hashes.newId() })))
          }
        />
      )}
      {dialog === 'skip' && <SkipRestDialog count={count} onSkip={skip} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({ aboveUndo: { marginBottom: TARGET.main + SPACE.gap } });
