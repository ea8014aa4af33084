import type { ComponentProps, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Notice } from '../../components/ui/Notice';
import { Stepper } from '../../components/ui/Stepper';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { SIZE_LIMITS } from '../../domain/basics/sizeLimits';
import { dotted } from '../../domain/basics/text/phrases';
import { MAX_DECIMALS } from '../../domain/templates/template';
import { readReadingLabels } from '../../domain/templates/typedFields';
import {
  type LimitField,
  measureOf,
  mixesUnits,
  readMeasure,
  showMeasure,
  whereNeverFails,
} from '../../domain/templates/typedMeasure';
import { failLimitText } from '../../domain/topics/items/figureWords';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { CheckedField, ProblemLine } from './CheckedField';
import { Disclosure } from './Disclosure';
import { FieldRow, type ItemFieldsProps } from './FieldRow';
import { useChecked } from './useChecked';

// A limit can be negative, and the number pads of iOS have no minus.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function MeasureFields({ item, onPatch }: ItemFieldsProps): ReactNode {
  const { before, typed, problem, isUnsaved, type, enter, leave } = useChecked({
    label: t('templates.measure'),
    saved: measureOf(item),
    show: showMeasure,
    read: readMeasure,
    isHalfDone: mixesUnits,
    onSave: onPatch,
  });
  const neverFails = !problem && whereNeverFails(item);
  const problemIn = (band: string): typeof problem =>
    problem?.field?.startsWith(band) ? problem : undefined;
  const bound = (field: LimitField | 'unit'): Omit<ComponentProps<typeof TextField>, 'label'> => ({
    value: typed[field],
    error: isUnsaved(field) ? t('common.unsaved') : undefined,
    onChangeText: (text) => type({ ...typed, [field]: text }),
    onBlur: leave,
    style: layout.fill,
  });
  const limit = (field: LimitField): ReactNode => (
    <TextField
      label={t(`templates.limits.${field}`)}
      placeholder={t('templates.noLimit')}
      keyboardType={SIGNED_KEYBOARD}
      {...bound(field)}
    />
  );
  return (
    <>
      <FieldRow problem={problemIn('pass')}>
        <TextField
          label={t('section.unit')}
          limit={SIZE_LIMITS.unitCharacters}
          autoCapitalize="none"
          autoCorrect={false}
          {...bound('unit')}
        />
        {limit('pass.min')}
        {limit('pass.max')}
      </FieldRow>
      <Disclosure
        title={t('templates.moreLimits')}
        summary={dotted(
          failLimitText(item, item),
          t('templates.decimalCount', { count: item.decimals }),
          item.readings.join(', '),
        )}
        whileClosed={!problemIn('pass') && <ProblemLine problem={problem} />}
      >
        <FieldRow problem={problemIn('failOutside')}>
          {limit('failOutside.min')}
          {limit('failOutside.max')}
        </FieldRow>
        <FieldRow problem={problemIn('plausible')}>
          {limit('plausible.min')}
          {limit('plausible.max')}
        </FieldRow>
        <Text variant="meta" color="muted">
          {t('templates.limitsDetail')}
        </Text>
        <View style={layout.spread}>
          <Text variant="bodyStrong">{t('templates.decimals')}</Text>
          <Stepper
            label={t('templates.decimals')}
            canDecrease={typed.decimals > 0}
            canIncrease={typed.decimals < MAX_DECIMALS}
            onStep={(by) => enter({ ...typed, decimals: typed.decimals + by })}
          >
            {typed.decimals}
          </Stepper>
        </View>
        <CheckedField
          label={t('templates.readings')}
          placeholder={t('templates.readingsPlaceholder')}
          saved={item.readings}
          show={(labels) => labels.join(', ')}
          read={readReadingLabels}
          onSave={(readings) => onPatch({ readings })}
        />
      </Disclosure>
      {mixesUnits(item, before) && (
        <Notice
          tone="advisory"
          icon="alert"
          title={t('templates.notConverted')}
          detail={t('templates.notConvertedDetail', { unit: before.unit })}
        />
      )}
      {neverFails && (
        <Notice
          icon="information-outline"
          title={t(`templates.neverFails.${neverFails}`)}
          detail={t('templates.neverFailsDetail')}
        />
      )}
    </>
  );
}
