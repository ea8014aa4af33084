import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Heading } from '../../components/ui/Heading';
import { TextField } from '../../components/ui/TextField';
import { SEVERITIES } from '../../domain/basics/severity';
import { readPenalties, showPenalties } from '../../domain/templates/typedFields';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { FieldRow, type ItemFieldsProps } from './FieldRow';
import { useChecked } from './useChecked';

/** Room for the longest label. With large text the fields wrap. */
const LEAST_WIDTH = 64;

export function PenaltyFields({ item, onPatch }: ItemFieldsProps): ReactNode {
  const minWidth = LEAST_WIDTH * useWindowDimensions().fontScale;
  const { typed, problem, isUnsaved, type, leave } = useChecked({
    saved: item.penalty,
    show: showPenalties,
    read: readPenalties,
    onSave: (penalty) => onPatch({ penalty }),
  });
  return (
    <>
      <Heading flush title={t('templates.penalties')} aside={t('templates.penaltiesDetail')} />
      <FieldRow problem={problem}>
        {SEVERITIES.map((severity) => (
          <TextField
            key={severity}
            selectTextOnFocus
            label={t(`findings.severity.${severity}`)}
            keyboardType="decimal-pad"
            value={typed[severity]}
            error={isUnsaved(severity) ? t('common.unsaved') : undefined}
            onChangeText={(text) => type({ ...typed, [severity]: text })}
            onBlur={leave}
            style={[layout.fill, { minWidth }]}
          />
        ))}
      </FieldRow>
    </>
  );
}
