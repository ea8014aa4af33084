import { type ComponentProps, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/ui/Notice';
import { Stepper } from '../../components/ui/Stepper';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { SIZE_LIMITS } from '../../domain/basics/sizeLimits';
import { dotted } from '../../domain/basics/text/phrases';
import { FOR_REFERENCE, gradingOf } from '../../domain/templates/ruleChoices';
import { itemsOf, MAX_DECIMALS, type TemplateItem } from '../../domain/templates/template';
import { readReadingLabels } from '../../domain/templates/typedFields';
import {
  type LimitField,
  measureOf,
  mixesUnits,
  readMeasure,
  showMeasure,
  type TypedMeasure,
  whereNeverFails,
} from '../../domain/templates/typedMeasure';
import { failLimitText } from '../../domain/topics/items/figureWords';
import { closedBands } from '../../domain/topics/items/grade';
import { ruleLines, ruleTags } from '../../domain/topics/items/ruleWords';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { CheckedField, ProblemLine } from './CheckedField';
import { Disclosure } from './Disclosure';
import { FieldRow, type MeasureProps } from './FieldRow';
import { LimitInput } from './LimitFields';
import { ComparisonFields } from './rules/ComparisonFields';
import { ConditionFields } from './rules/ConditionFields';
import { MakersFields } from './rules/MakersFields';
import { Tick } from './TickRow';
import { useChecked } from './useChecked';
import { useOpenForm } from './useEditorForm';

interface Props extends MeasureProps {
  /** Goes under the unit and readings, so that neither moves while it is typed in. */
  warning: ReactNode;
}

export function MeasureFields({ warning, ...props }: Props): ReactNode {
  const { item, template, onPatch } = props;
  const all = itemsOf(template);
  const form = useOpenForm();
  const [setAside, keepAside] = useState(gradingOf(item));
  const setReference = (on: boolean): void =>
    form.leave(() => {
      if (on) keepAside(gradingOf(item));
      onPatch(on ? FOR_REFERENCE : setAside);
    });
  const { before, typed, problem, isUnsaved, type, enter, leave } = useChecked<
    TemplateItem,
    TypedMeasure
  >({
    label: t('templates.measure'),
    saved: item,
    show: showMeasure,
    read: readMeasure,
    isHalfDone: mixesUnits,
    onSave: (saved) => onPatch(measureOf(saved)),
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
    <LimitInput label={t(`templates.limits.${field}`)} {...bound(field)} />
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
        {!item.reference && limit('pass.min')}
        {!item.reference && limit('pass.max')}
      </FieldRow>
      <Disclosure
        title={t(item.reference ? 'templates.moreOfReference' : 'templates.moreLimits')}
        summary={dotted(
          failLimitText(item, closedBands(item, item.decimals)),
          t('templates.decimalCount', { count: item.decimals }),
          item.readings.join(', '),
        )}
        whileClosed={!problemIn('pass') && <ProblemLine problem={problem} />}
      >
        {!item.reference && (
          <FieldRow problem={problemIn('failOutside')}>
            {limit('failOutside.min')}
            {limit('failOutside.max')}
          </FieldRow>
        )}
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
            value={String(typed.decimals)}
            canDecrease={typed.decimals > 0}
            canIncrease={typed.decimals < MAX_DECIMALS}
            onStep={(by) => enter({ ...typed, decimals: typed.decimals + by })}
          />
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
      {warning}
      <Disclosure
        title={t('templates.rules')}
        summary={ruleTags(item, all) || t('templates.noRules')}
      >
        <Tick label={t('templates.reference')} on={item.reference} onChange={setReference} />
        {!item.reference && (
          <>
            <ComparisonFields {...props} />
            <MakersFields {...props} />
            <ConditionFields {...props} />
          </>
        )}
      </Disclosure>
      <Notice tone="neutral" icon="scale-balance" title={t('templates.ruleEffect')}>
        <View style={layout.stack}>
          {ruleLines(item, all).map((line, index) => (
            <Text key={index} variant="meta">
              {line}
            </Text>
          ))}
        </View>
      </Notice>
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
