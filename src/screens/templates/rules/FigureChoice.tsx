import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Dialog } from '../../../components/ui/Dialog';
import { Heading } from '../../../components/ui/Heading';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { Touch } from '../../../components/ui/Touch';
import { dotted } from '../../../domain/basics/text/phrases';
import type { FigureSource } from '../../../domain/templates/measureRules';
import { itemBehind, keyOfSource, readingsOf } from '../../../domain/templates/ruleChoices';
import { itemsOf, type Template, type TemplateItem } from '../../../domain/templates/template';
import { pairingText } from '../../../domain/topics/items/ruleWords';
import { t } from '../../../i18n';
import { layout, RADIUS, SPACE } from '../../../theme/layout';
import { Disclosure } from '../Disclosure';
import { useOpenForm } from '../useEditorForm';
import { AddRule } from './RulePart';

function wordsFor(source: FigureSource, { sections }: Template): { title: string; detail: string } {
  for (const { title, items } of sections) {
    const other = itemBehind(source, items);
    if (other)
      return { title: other.label, detail: dotted(title, other.unit, other.readings.join(', ')) };
  }
  return {
    title: t(`templates.sources.${source.kind}.title`),
    detail: t(`templates.sources.${source.kind}.detail`),
  };
}

interface Props<Source> {
  item: TemplateItem;
  template: Template;
  purpose: 'comparison' | 'condition' | 'alternative';
  /** Without one, it is the button that adds the rule. */
  chosen?: Source;
  choices: (item: TemplateItem, all: TemplateItem[]) => Source[];
  onChoose: (source: Source) => void;
  /** The same figure, with its readings paired anew. */
  onPair?: (source: Source) => void;
}

function Pairing<Source extends FigureSource>({
  item,
  template,
  chosen,
  onPair,
}: Props<Source>): ReactNode {
  const all = itemsOf(template);
  const source: FigureSource | undefined = chosen;
  const theirs = (source && itemBehind(source, all)?.readings) ?? [];
  if (!chosen || source?.kind !== 'item' || theirs.length < 2) return null;
  const pairs = readingsOf(item).map((_, index) => source.readings[index] ?? index);
  return (
    <Disclosure title={t('templates.pairing')} summary={pairingText(item, source, all)}>
      {readingsOf(item).map((reading, index) => {
        const label = t('templates.goesWith', {
          reading: reading || t('templates.sources.own.title'),
        });
        return (
          <Fragment key={reading}>
            <Heading flush title={label} />
            <ChoiceRow
              label={label}
              choices={theirs.map((name, value) => ({ value, label: name }))}
              chosen={pairs[index] ?? null}
              onChoose={(value) =>
                onPair?.({
                  ...chosen,
                  readings: pairs.map((old, at) => (at === index ? value : old)),
                })
              }
            />
          </Fragment>
        );
      })}
    </Disclosure>
  );
}

/** Names the figure that a rule looks at, and opens the list of those that it could. */
export function FigureChoice<Source extends FigureSource>(props: Props<Source>): ReactNode {
  const { item, template, purpose, chosen, choices, onChoose } = props;
  const form = useOpenForm();
  const [offered, setOffered] = useState<Source[] | null>(null);
  const open = (): void => form.leave(() => setOffered(choices(item, itemsOf(template))));
  return (
    <>
      {chosen ? (
        <Touch ground="fill" style={[layout.spread, styles.field]} onPress={open}>
          <Text variant="bodyStrong" style={layout.shrink}>
            {wordsFor(chosen, template).title}
          </Text>
          <Icon name="menu-down" color="muted" />
        </Touch>
      ) : (
        <AddRule label={t(`templates.addRule.${purpose}`)} onPress={open} />
      )}
      <Pairing {...props} />
      {offered && (
        <Dialog
          title={t(`templates.ruleTitles.${purpose}`)}
          detail={t(`templates.chooseFigure.${offered.length > 0 ? purpose : 'none'}`)}
          onDismiss={() => setOffered(null)}
        >
          <View>
            {offered.map((source) => (
              <ListRow
                key={keyOfSource(source)}
                {...wordsFor(source, template)}
                endIcon={
                  chosen && keyOfSource(chosen) === keyOfSource(source) ? 'check-bold' : null
                }
                onPress={() => {
                  setOffered(null);
                  onChoose(source);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.field,
  },
});
