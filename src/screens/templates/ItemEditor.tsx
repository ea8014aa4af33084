import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SEVERITY_LOOKS } from '../../components/findings/looks';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Heading } from '../../components/ui/Heading';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { TextField } from '../../components/ui/TextField';
import { SEVERITIES } from '../../domain/basics/severity';
import { dotted } from '../../domain/basics/text/phrases';
import {
  type Template,
  type TemplateItem,
  templateItemSchema,
} from '../../domain/templates/template';
import type { TemplateEdit } from '../../domain/templates/templateEdits';
import { readName, readQuickNotes } from '../../domain/templates/typedFields';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, SPACE } from '../../theme/layout';
import { AppliesFields } from './AppliesFields';
import { CheckedField } from './CheckedField';
import { Disclosure } from './Disclosure';
import { FieldRow, type ItemFieldsProps } from './FieldRow';
import { MeasureFields } from './MeasureFields';
import { type Movable, MoveHandles } from './MovableRow';
import { PenaltyFields } from './PenaltyFields';
import { useItemEdits } from './useItemEdits';
import { lostRulesText } from './useTemplateEditor';

function GuidanceFields({ item, onPatch }: ItemFieldsProps): ReactNode {
  return (
    <Disclosure
      title={t('templates.guidance')}
      summary={dotted(
        t(`findings.severity.${item.failSeverity}`),
        t(item.hint ? 'templates.hasHint' : 'templates.noHint'),
        t('templates.quickNoteCount', { count: item.quickNotes.length }),
      )}
    >
      <Heading flush title={t('templates.failSeverity')} />
      <ChoiceRow
        label={t('templates.failSeverity')}
        choices={SEVERITIES.map((value) => ({
          value,
          label: t(`findings.severity.${value}`),
          ...SEVERITY_LOOKS[value],
        }))}
        chosen={item.failSeverity}
        onChoose={(failSeverity) => onPatch({ failSeverity })}
      />
      <TextField
        multiline
        numberOfLines={4}
        label={t('templates.hint')}
        placeholder={t('templates.hintPlaceholder')}
        value={item.hint}
        onChangeText={(hint) => onPatch({ hint: hint.trim() })}
      />
      <TextField
        multiline
        numberOfLines={3}
        label={t('templates.caution')}
        placeholder={t('templates.cautionPlaceholder')}
        value={item.caution}
        onChangeText={(caution) => onPatch({ caution: caution.trim() })}
      />
      <CheckedField
        multiline
        numberOfLines={4}
        label={t('templates.quickNotes')}
        saved={item.quickNotes}
        show={(notes) => notes.join('\n')}
        read={readQuickNotes}
        onSave={(quickNotes) => onPatch({ quickNotes })}
      />
    </Disclosure>
  );
}

interface Props {
  item: TemplateItem;
  sectionId: string;
  template: Template;
  onEdit: (change: TemplateEdit) => void;
  movable: Movable;
  onDuplicate: () => void;
  onDelete: () => void;
  onClose: () => void;
}

const KINDS = templateItemSchema.shape.kind.options;
const EDGE = 2;

export function ItemEditor({
  item,
  sectionId,
  template,
  movable,
  onEdit,
  onDuplicate,
  onDelete,
  onClose,
}: Props): ReactNode {
  const { patch: onPatch, bereft } = useItemEdits(sectionId, item.id, onEdit);
  const warning = bereft.length > 0 && (
    <Notice
      tone="advisory"
      icon="alert"
      title={lostRulesText(bereft)}
      detail={t('templates.lostRulesDetail')}
    />
  );
  return (
    <Card
      role="group"
      aria-label={item.label}
      style={[styles.card, { borderColor: useColors().primary }]}
    >
      <FieldRow>
        <CheckedField
          hideLabel
          label={t('templates.label')}
          autoFocus={item.label === t('templates.newItem')}
          saved={item.label}
          show={String}
          read={readName}
          onSave={(label) => onPatch({ label })}
          style={layout.fill}
        />
        <MoveHandles {...movable} />
      </FieldRow>
      <ChoiceRow
        label={t('section.addItemKind')}
        choices={KINDS.map((value) => ({ value, label: t(`section.kinds.${value}`) }))}
        chosen={item.kind}
        onChoose={(kind) => onPatch({ kind })}
      />
      {item.kind === 'measure' ? (
        <MeasureFields item={item} template={template} warning={warning} onPatch={onPatch} />
      ) : (
        warning
      )}
      <PenaltyFields item={item} onPatch={onPatch} />
      <GuidanceFields item={item} onPatch={onPatch} />
      <AppliesFields item={item} template={template} onPatch={onPatch} />
      <View style={layout.badges}>
        <Button
          compact
          look="tint"
          grow={1}
          icon="content-copy"
          label={t('templates.duplicate')}
          onPress={onDuplicate}
        />
        <Button
          compact
          look="tint"
          tone="fail"
          grow={1}
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={onDelete}
        />
        <IconButton
          icon="unfold-less-horizontal"
          ground="fill"
          label={t('templates.closeItem')}
          onPress={onClose}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: EDGE, padding: SPACE.gutter - EDGE } });
