import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type AskedFact, FACT_VALUES, type FactValue } from '../../domain/basics/facts';
import { chooseFact } from '../../domain/inspection/factEdits';
import { isChecklistBegun } from '../../domain/inspection/otherTemplate';
import { redrawnBy } from '../../domain/inspection/pinEdits';
import { isAssumed, type KnownFact } from '../../domain/topics/vehicle/knownFacts';
import { useEdit, useUndoableEdit } from '../../hooks/useEdit';
import { useInspection, useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { describeFactValue, describeRedrawn } from '../../i18n/describeFacts';
import { layout } from '../../theme/layout';
import { type Choice, ChoiceRow } from '../ui/ChoiceRow';
import { Heading } from '../ui/Heading';
import { Text } from '../ui/Text';
import { BodyIcon } from './BodyIcon';

type Value = FactValue<AskedFact>;

function choicesFor(fact: AskedFact): Choice<Value>[] {
  const named = (value: Value): Choice<Value> => ({ value, label: t(`facts.values.${value}`) });
  if (fact !== 'body') return FACT_VALUES[fact].map(named);
  return FACT_VALUES.body.map((body) => ({
    ...named(body),
    icon: (ink) => <BodyIcon body={body} color={ink} />,
  }));
}

export function FactQuestion({ known }: { known: KnownFact }): ReactNode {
  const { fact, value, origin } = known;
  const { locked } = useOpenInspection();
  const edit = useEdit();
  const editWithUndo = useUndoableEdit();
  const draft = useInspection((inspection) => inspection.status === 'draft' && inspection);
  const name = t(`facts.names.${fact}`);
  const choose = (choice: Value): void => {
    // Until there is work for it to move, an offer of Undo would only cover the next question.
    if (!draft || !isChecklistBegun(draft)) return void edit(chooseFact(fact, choice));
    const title = t('facts.changed', { name, value: t(`facts.values.${choice}`) });
    const detail = describeRedrawn(redrawnBy(chooseFact(fact, choice), draft));
    editWithUndo({ title, detail }, chooseFact(fact, choice));
  };
  const aside =
    isAssumed(known) && !locked
      ? t('facts.assumed', { values: t(`facts.values.${value}`) })
      : (locked || origin === 'lookup') && t(`facts.origins.${origin}`);
  return (
    <View style={!locked && layout.stack}>
      <Heading flush title={name} aside={aside || undefined} />
      {locked ? (
        <Text variant="item">{describeFactValue(value)}</Text>
      ) : (
        <ChoiceRow
          label={name}
          choices={choicesFor(fact)}
          chosen={isAssumed(known) ? null : value}
          inThirds={fact === 'body'}
          onChoose={choose}
        />
      )}
    </View>
  );
}
