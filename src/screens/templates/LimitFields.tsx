import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';
import { TextField } from '../../components/ui/TextField';
import type { Band } from '../../domain/basics/bands';
import type { RuleFormat } from '../../domain/templates/ruleChoices';
import {
  type BandName,
  ENDS,
  readRuleLimits,
  showLimits,
  type TypedLimits,
} from '../../domain/templates/typedLimits';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { FieldRow } from './FieldRow';
import { useChecked } from './useChecked';

// A limit can be negative, and the number pads of iOS have no minus.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function LimitInput(props: ComponentProps<typeof TextField>): ReactNode {
  return (
    <TextField
      placeholder={t('templates.noLimit')}
      keyboardType={SIGNED_KEYBOARD}
      style={layout.fill}
      {...props}
    />
  );
}

type RuleBand = Exclude<BandName, 'plausible'>;

function labelOf(name: RuleBand, end: keyof Band, unit: string): string {
  const label = t(`templates.ruleLimits.${name}.${end}`);
  return unit ? `${label} (${unit})` : label;
}

interface Props<Name extends RuleBand> {
  label: string;
  names: Name[];
  saved: Record<NoInfer<Name>, Band>;
  format: RuleFormat;
  onSave: (bands: Record<Name, Band>) => void;
}

/** A rule's limits, two to a row, saved or refused together. */
export function LimitFields<Name extends RuleBand>({
  label,
  names,
  saved,
  format,
  onSave,
}: Props<Name>): ReactNode {
  const { typed, problem, isUnsaved, type, leave } = useChecked<
    Record<Name, Band>,
    TypedLimits<Name>
  >({
    label,
    saved,
    show: (bands) => showLimits(names, bands, format.decimals),
    read: (text, before) => readRuleLimits(names, text, format, before),
    onSave,
  });
  return names.map((name) => (
    <FieldRow key={name} problem={problem?.field?.startsWith(name) ? problem : undefined}>
      {ENDS.map((end) => {
        const field = `${name}.${end}` as const;
        return (
          <LimitInput
            key={end}
            label={labelOf(name, end, format.unit)}
            value={typed[field]}
            error={isUnsaved(field) ? t('common.unsaved') : undefined}
            onChangeText={(text) => type({ ...typed, [field]: text })}
            onBlur={leave}
          />
        );
      })}
    </FieldRow>
  ));
}
