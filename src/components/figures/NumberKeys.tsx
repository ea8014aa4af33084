import { getStringAsync } from 'expo-clipboard';
import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Key, useKeyHeight, WordKey } from './Key';
import { usePad } from './padController';
import { PreviousKey } from './PreviousKey';

interface Props {
  isCode?: boolean;
  signed?: boolean;
  hasPrevious: boolean;
  /** The field that Next leads to; at the last one it only saves. */
  nextLabel: string | undefined;
}

const ROWS = ['123', '456', '789'];
const GAP = 6;

function useRowStyle(): StyleProp<ViewStyle> {
  return [styles.row, { minHeight: useKeyHeight() }];
}

/** These stay as they are from one field to the next. */
const TypingKeys = memo(function TypingKeys({
  isCode,
  signed,
}: Pick<Props, 'isCode' | 'signed'>): ReactNode {
  const pad = usePad();
  const spoken: Record<string, string> = { '.': t('figures.decimal'), '±': t('figures.minus') };
  const row = useRowStyle();
  const typingKey = (key: string): ReactNode => (
    <Key
      key={key}
      label={spoken[key] ?? key}
      repeats={key in spoken ? undefined : 'atOnce'}
      onPress={() => (key === '±' ? pad.flipSign() : pad.append(key))}
    >
      <Text variant="figure">{key === '±' ? '+/−' : key}</Text>
    </Key>
  );
  return (
    <View style={styles.digits}>
      {ROWS.map((keys) => (
        <View key={keys} style={row}>
          {[...keys].map(typingKey)}
        </View>
      ))}
      <View style={row}>
        {isCode ? (
          <WordKey icon="eraser" label={t('figures.clear')} onPress={() => pad.clear()} />
        ) : (
          typingKey('.')
        )}
        {typingKey('0')}
        {signed ? (
          typingKey('±')
        ) : (
          <WordKey
            icon="content-paste"
            label={t('figures.paste')}
            onPress={async () => pad.paste(await getStringAsync().catch(() => ''))}
          />
        )}
      </View>
    </View>
  );
});

const BackKeys = memo(function BackKeys({ hasPrevious }: Pick<Props, 'hasPrevious'>): ReactNode {
  const pad = usePad();
  const row = useRowStyle();
  return (
    <>
      <View style={row}>
        <Key
          label={t('figures.backspace')}
          repeats="atOnce"
          ground="quietKey"
          onPress={() => pad.backspace()}
        >
          <Icon name="backspace-outline" />
        </Key>
      </View>
      <View style={row}>
        <PreviousKey enabled={hasPrevious} />
      </View>
    </>
  );
});

export const NumberKeys = memo(function NumberKeys({
  isCode,
  signed,
  hasPrevious,
  nextLabel,
}: Props): ReactNode {
  const pad = usePad();
  return (
    <View style={styles.keys}>
      <TypingKeys isCode={isCode} signed={signed} />
      <View style={styles.actions}>
        <BackKeys hasPrevious={hasPrevious} />
        <Key label={t('figures.next')} ground="primary" onPress={() => pad.step(1)}>
          <View style={styles.next}>
            <Text variant="title" color="on" maxFontSizeMultiplier={1.1}>
              {t('figures.next')}
            </Text>
            <Icon name={nextLabel ? 'arrow-down' : 'check-bold'} size={18} color="on" />
          </View>
          <Text
            variant="meta"
            color="on"
            centered
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
            style={styles.nextLabel}
          >
            {nextLabel ?? t('figures.last')}
          </Text>
        </Key>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', gap: GAP, padding: GAP },
  digits: { flex: 3, gap: GAP },
  actions: { flex: 1, gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
  next: { flexDirection: 'row', alignItems: 'center' },
  nextLabel: { alignSelf: 'stretch', paddingHorizontal: SPACE.tight },
});
