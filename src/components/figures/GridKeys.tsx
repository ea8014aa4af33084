import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';
import { toneColors } from '../../theme/tones';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { FigureField } from './figureField';
import { Key, useKeyHeight, WordKey } from './Key';
import { usePad } from './padController';
import { PreviousKey } from './PreviousKey';

interface Props {
  field: FigureField;
  /** Each holds up to 19 values; the twentieth key turns the page. */
  pages: number[][];
  hasPrevious: boolean;
  hasNext: boolean;
}

const ROWS = [0, 1, 2, 3];
const COLUMNS = 5;
const PLAIN = { ground: 'key', ink: 'text' } as const;
/** Six keys fill a small phone's width, so their words have no room to grow. */
const FITTED = { maxFontSizeMultiplier: 1.1 };

/** Tinted if the value would be flagged, and solid if it is the saved one. */
function ValueKey({ field, value }: { field: FigureField; value: number }): ReactNode {
  const pad = usePad();
  const text = String(value);
  const check = field.judge(text);
  const tone = 'edit' in check ? check.badge?.tone : undefined;
  const saved = text === field.text;
  const { ground, ink } = tone || saved ? toneColors(tone ?? 'primary', saved) : PLAIN;
  return (
    <Key label={text} ground={ground} repeats="afterPause" onPress={() => pad.pick(value)}>
      <Text variant="figure" color={ink} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </Key>
  );
}

export function GridKeys({ field, pages, hasPrevious, hasNext }: Props): ReactNode {
  const pad = usePad();
  const row = [styles.row, { minHeight: useKeyHeight() }];
  // The page stays turned from field to field, unless the saved value is on another one.
  const [turned, setTurned] = useState({ to: 0, atField: '' });
  const holdsSaved = (values: number[] = []): boolean => values.map(String).includes(field.text);
  const stays = turned.atField === field.id || holdsSaved(pages[turned.to]);
  const page = stays || !pages.some(holdsSaved) ? turned.to : pages.findIndex(holdsSaved);
  const nextPage = (page + 1) % pages.length;
  const ends = { first: pages[nextPage]?.[0], last: pages[nextPage]?.at(-1) };

  const keys = [
    ...(pages[page] ?? []).map((value) => <ValueKey key={value} field={field} value={value} />),
    <Key
      key="page"
      label={t('figures.values', ends)}
      ground="quietKey"
      onPress={() => setTurned({ to: nextPage, atField: field.id })}
    >
      <Icon name={nextPage > page ? 'chevron-double-up' : 'chevron-double-down'} size={20} />
      <Text variant="metaStrong" {...FITTED}>{`${ends.first}–${ends.last}`}</Text>
    </Key>,
  ];
  return (
    <View style={[styles.row, styles.keys]}>
      <View style={styles.values}>
        {ROWS.map((index) => (
          <View key={index} style={row}>
            {keys.slice(index * COLUMNS, (index + 1) * COLUMNS)}
          </View>
        ))}
      </View>
      <View style={styles.actions}>
        <View style={row}>
          <WordKey icon="eraser" label={t('figures.clear')} onPress={() => pad.clear()} />
        </View>
        <View style={row}>
          <PreviousKey narrow enabled={hasPrevious} />
        </View>
        <Key label={t('figures.next')} ground="primary" onPress={() => pad.step(1)}>
          <Icon name={hasNext ? 'arrow-right' : 'check-bold'} color="on" />
          <Text variant="bodyStrong" color="on" {...FITTED}>
            {t('figures.next')}
          </Text>
        </Key>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { padding: SPACE.tight },
  // Its own gaps come first, so that all six columns end up equally wide.
  values: { flexGrow: COLUMNS, flexBasis: (COLUMNS - 1) * SPACE.tight, gap: SPACE.tight },
  actions: { flex: 1, gap: SPACE.tight },
  row: { flexDirection: 'row', gap: SPACE.tight },
});
