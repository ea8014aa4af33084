import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Heading } from '../../components/ui/Heading';
import { TextField } from '../../components/ui/TextField';
import { SEVERITIES, type Severity } from '../../domain/basics/severity';
import { dotted } from '../../domain/basics/text/phrases';
import { readPenalty } from '../../domain/templates/typedFields';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { FieldRow, type ItemFieldsProps } from './FieldRow';
import { useChecked } from './useChecked';
import { useOpenForm } from './useEditorForm';

/** Room for the longest label. With large text the fields wrap. */
const LEAST_WIDTH = 64;

function nameOf(severity: Severity): string {
  return dotted(t('templates.penalties'), t(`findings.severity.${severity}`));
}

function PenaltyField({
  item,
  onPatch,
  severity,
}: ItemFieldsProps & { severity: Severity }): ReactNode {
  const minWidth = LEAST_WIDTH * useWindowDimensions().fontScale;
  const input = useChecked<number, string>({
    label: nameOf(severity),
    saved: item.penalty[severity],
    show: String,
    read: readPenalty,
    onSave: (points) => onPatch({ penalty: { ...item.penalty, [severity]: points } }),
  });
  return (
    <TextField
      selectTextOnFocus
      label={t(`findings.severity.${severity}`)}
      keyboardType="decimal-pad"
      value={input.typed}
      error={input.problem && t('common.unsaved')}
      onChangeText={input.type}
      onBlur={input.leave}
      style={[layout.fill, { minWidth }]}
    />
  );
}

export function PenaltyFields(props: ItemFieldsProps): ReactNode {
  const problem = useStore(useOpenForm(), ({ typing }) =>
    SEVERITIES.map((severity) => typing[nameOf(severity)]?.problem).find(Boolean),
  );
  return (
    <>
      <Heading flush title={t('templates.penalties')} aside={t('templates.penaltiesDetail')} />
      <FieldRow problem={problem}>
        {SEVERITIES.map((severity) => (
          <PenaltyField key={severity} severity={severity} {...props} />
        ))}
      </FieldRow>
    </>
  );
}
