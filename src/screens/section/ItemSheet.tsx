import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePad } from '../../components/figures/padController';
import { estimateFields, FindingEditor } from '../../components/findings/FindingEditor';
import { SeverityPicker } from '../../components/findings/SeverityPicker';
import { Sheet } from '../../components/frame/Sheet';
import { Button } from '../../components/ui/Button';
import { Caution } from '../../components/ui/Caution';
import { Heading } from '../../components/ui/Heading';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { SIZE_LIMITS } from '../../domain/basics/sizeLimits';
import type { Subject } from '../../domain/basics/subject';
import {
  chooseResult,
  chooseSeverity,
  patchAnswer,
  removeOneOffItem,
} from '../../domain/inspection/itemEdits';
import type { DraftItem, ReportSection } from '../../domain/report/report';
import { isUnanswered } from '../../domain/topics/items/assessItem';
import { useEdit, useUndoableEdit } from '../../hooks/useEdit';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { FluidButtons, ItemFigure, ResultButtons, TextAnswer } from './ItemControls';
import { itemFigureFields } from './itemFigures';
import { makersFields } from './makersFigures';
import { Measurement } from './Measurement';
import { SkipReasonField } from './SkipReasonField';

function OptionalFigure({ item }: { item: DraftItem }): ReactNode {
  const edit = useEdit();
  return (
    <View style={layout.stack}>
      <Heading flush title={t('section.figure')} aside={t('section.optionalFigure')} />
      <View style={layout.row}>
        <ItemFigure item={item} style={layout.fill} />
        <TextField
          label={t('section.unit')}
          hideLabel
          placeholder={t('section.unit')}
          limit={SIZE_LIMITS.unitCharacters}
          autoCapitalize="none"
          autoCorrect={false}
          value={item.answer.figureUnit}
          onChangeText={(figureUnit) => edit(patchAnswer(item.definition, { figureUnit }))}
          style={styles.unit}
        />
      </View>
    </View>
  );
}

function NextItemButton({ onPress }: { onPress: () => void }): ReactNode {
  const pad = usePad();
  return (
    <Button look="tint" grow={1} label={t('section.nextItem')} onPress={() => pad.leave(onPress)} />
  );
}

interface Props {
  section: ReportSection;
  item: DraftItem;
  /** Shows another item, or none. */
  onShow: (subject?: Subject) => void;
}

export function ItemSheet({ section, item, onShow }: Props): ReactNode {
  const edit = useEdit();
  const editWithUndo = useUndoableEdit();
  const { definition, answer, finding } = item;
  const position = section.items.indexOf(item) + 1;
  const next = section.items[position];
  const remove = (): void => {
    onShow();
    editWithUndo(t('section.itemRemoved'), removeOneOffItem(definition));
  };
  return (
    <Sheet
      subject={item.subject}
      title={item.title}
      subtitle={t('section.itemOf', {
        section: section.title,
        position,
        total: section.items.length,
      })}
      action={
        item.oneOff && (
          <IconButton
            icon="trash-can-outline"
            color="fail"
            ground="failTint"
            label={t('section.removeItem')}
            onPress={remove}
          />
        )
      }
      secondary={next && <NextItemButton onPress={() => onShow(next.subject)} />}
      figures={[...itemFigureFields(item), ...makersFields(item), ...estimateFields(item)]}
      onClose={() => onShow()}
    >
      <Caution text={definition.caution} />
      {definition.hint !== '' && (
        <Text variant="meta" color="muted">
          {definition.hint}
        </Text>
      )}
      <ResultButtons item={item} />
      {definition.kind === 'fluid' && <FluidButtons item={item} />}
      {definition.kind === 'text' && <TextAnswer item={item} />}
      {finding && (
        <SeverityPicker
          evidence={item}
          penalties={item.penalties}
          onChoose={(severity) => edit(chooseSeverity(item, severity))}
        />
      )}
      {definition.kind === 'measure' && <Measurement item={item} />}
      <FindingEditor evidence={item} quickNotes={definition.quickNotes} />
      {definition.kind !== 'measure' && <OptionalFigure item={item} />}
      {isUnanswered(item) && (
        <SkipReasonField
          label={t('section.skipReason')}
          reason={answer.skipReason}
          onChange={(skipReason) => edit(patchAnswer(definition, { skipReason }))}
        />
      )}
      {answer.result !== null && (
        <Button
          compact
          look="tint"
          icon="eraser"
          label={t('section.clearResult')}
          onPress={() => edit(chooseResult(definition, null))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ unit: { width: 112 } });
