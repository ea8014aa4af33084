import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LimitBar } from '../../components/figures/LimitBar';
import { OUTCOME_LOOKS } from '../../components/findings/looks';
import { Heading } from '../../components/ui/Heading';
import { Text } from '../../components/ui/Text';
import { keepUnitsWithFigures } from '../../domain/basics/text/phrases';
import type { DraftItem } from '../../domain/report/report';
import { asFineAs, bandsText } from '../../domain/topics/items/figureWords';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { TONES } from '../../theme/tones';
import { ItemFigure, LabelledReadings } from './ItemControls';
import { ungradedNote } from './itemWords';
import { MakersFigures, NeededFigureLink, Working } from './MeasureParts';

/** Readings that are held to the same limits share a bar. */
function Limits({ item }: { item: DraftItem }): ReactNode {
  const format = asFineAs(item, item.answer.figures);
  const texts = item.readings.map((reading) => bandsText(format, reading));
  return item.readings.map((bands, index) => {
    const limits = texts[index];
    if (!limits || texts.indexOf(limits) < index) return null;
    const sharing = item.readings.filter((_, at) => texts[at] === limits);
    const usual = bands.base === null ? 'section.typicalLimit' : 'section.comparedLimit';
    const whose =
      sharing.length < texts.length
        ? sharing.map(({ label }) => label).join(', ')
        : t(item.makersLimit ? 'section.makers.gradedBy' : usual);
    return (
      <View key={index} style={layout.stack}>
        <LimitBar
          format={format}
          bands={bands}
          figures={sharing.flatMap(({ figure }) => figure ?? [])}
        />
        <Text variant="meta" color="muted">
          {keepUnitsWithFigures(`${whose}: ${limits}`)}
        </Text>
      </View>
    );
  });
}

/** A measure's figures on its sheet, with all that grades them. */
export function Measurement({ item }: { item: DraftItem }): ReactNode {
  const { definition, finding } = item;
  const single = definition.readings.length === 0;
  const remark =
    item.grade === 'recorded' ? t('section.noLimit') : !item.needs && ungradedNote(item);
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Heading flush title={t('section.figure')} />
          {!!finding?.detail && (
            <Text variant="bodyStrong" color={TONES[OUTCOME_LOOKS[item.outcome].tone].ink}>
              {finding.detail}
            </Text>
          )}
          {item.working !== '' && <Working item={item} />}
        </View>
        {single && <ItemFigure item={item} />}
      </View>
      {!single && <LabelledReadings item={item} />}
      {definition.makersRule && <MakersFigures item={item} />}
      <Limits item={item} />
      {!!remark && (
        <Text variant="meta" color="muted">
          {remark}
        </Text>
      )}
      {item.needs && <NeededFigureLink item={item} />}
    </View>
  );
}
