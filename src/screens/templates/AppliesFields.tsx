import { Fragment, type ReactNode } from 'react';
import { Chips } from '../../components/ui/Chips';
import { Heading } from '../../components/ui/Heading';
import { Text } from '../../components/ui/Text';
import { type AppliesTo, FACT_VALUES, FACTS, type FactValue } from '../../domain/basics/facts';
import { midSentence } from '../../domain/basics/text/phrases';
import { chosenValues, factsToChoose, toggleValue } from '../../domain/templates/whenItApplies';
import { t } from '../../i18n';
import { describeFactValue } from '../../i18n/describeFacts';
import { Disclosure } from './Disclosure';
import type { MeasureProps } from './FieldRow';

function anyOf(values: FactValue[]): string {
  return values.map(describeFactValue).map(midSentence).join(t('templates.applies.or'));
}

/** "If not electric; AWD or 4WD". Empty for an item that every vehicle has. */
export function appliesText(appliesTo: AppliesTo): string {
  const facts = FACTS.flatMap((fact) => {
    const chosen = chosenValues(appliesTo, fact);
    const others = FACT_VALUES[fact].filter((value) => !chosen.includes(value));
    if (chosen.length === 0 || others.length === 0) return [];
    return others.length < chosen.length
      ? t('templates.applies.not', { value: anyOf(others) })
      : anyOf(chosen);
  }).join('; ');
  return facts && t('templates.applies.only', { facts });
}

export function AppliesFields({ item: { appliesTo }, template, onPatch }: MeasureProps): ReactNode {
  return (
    <Disclosure
      title={t('templates.applies.title')}
      summary={appliesText(appliesTo) || t('templates.applies.always')}
    >
      <Text variant="meta" color="muted">
        {t('templates.applies.detail')}
      </Text>
      {factsToChoose(template, appliesTo).map((fact) => {
        const name = t(`facts.names.${fact}`);
        const chosen = chosenValues(appliesTo, fact);
        const phrases: string[] = FACT_VALUES[fact].map((value) => t(`facts.values.${value}`));
        const valueOf = (phrase: string): FactValue =>
          FACT_VALUES[fact][phrases.indexOf(phrase)] as FactValue;
        return (
          <Fragment key={fact}>
            <Heading
              flush
              title={name}
              aside={chosen.length === 0 ? t('templates.applies.any') : undefined}
            />
            <Chips
              label={name}
              phrases={phrases}
              isOn={(phrase) => chosen.includes(valueOf(phrase))}
              onToggle={(phrase) =>
                onPatch({ appliesTo: toggleValue(appliesTo, fact, valueOf(phrase)) })
              }
            />
          </Fragment>
        );
      })}
    </Disclosure>
  );
}
