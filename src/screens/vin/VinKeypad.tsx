import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Key, KeyBed } from '../../components/figures/Key';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { toVinCharacters } from '../../domain/vin/input';
import { t } from '../../i18n';

interface Props {
  onCharacter: (character: string) => void;
  onBackspace: () => void;
  onMove: (by: 1 | -1) => void;
  /** Left out while the VIN cannot be accepted. */
  onConfirm?: () => void;
}

const ROWS = ['12345', '67890', 'ABCDEFG', 'HIJKLMN', 'OPQRSTU', 'VWXYZ'];
const ROOM_FOR_GAPS = 372;

export function VinKeypad({ onCharacter, onBackspace, onMove, onConfirm }: Props): ReactNode {
  const gap = useWindowDimensions().width < ROOM_FOR_GAPS ? 1 : 4;
  const rowEnds: Record<number, ReactNode> = {
    0: (
      <>
        <Key
          label={t('vin.caretLeft')}
          repeats="atOnce"
          ground="quietKey"
          onPress={() => onMove(-1)}
        >
          <Icon name="chevron-left" />
        </Key>
        <Key
          label={t('vin.caretRight')}
          repeats="atOnce"
          ground="quietKey"
          onPress={() => onMove(1)}
        >
          <Icon name="chevron-right" />
        </Key>
      </>
    ),
    1: (
      <Key
        label={t('figures.backspace')}
        repeats="atOnce"
        ground="quietKey"
        span={2.08}
        onPress={onBackspace}
      >
        <Icon name="backspace-outline" />
      </Key>
    ),
    5: (
      <Key
        label={t('vin.confirm')}
        ground={onConfirm ? 'primary' : 'quietKey'}
        span={2.08}
        disabled={!onConfirm}
        onPress={() => onConfirm?.()}
      >
        <Text variant="item" color={onConfirm ? 'on' : 'muted'} maxFontSizeMultiplier={1.2}>
          {t('vin.confirm')}
        </Text>
      </Key>
    ),
  };
  return (
    <KeyBed>
      <View role="group" aria-label={t('vin.keypad')} style={{ gap, padding: gap * 1.5 }}>
        {ROWS.map((keys, row) => (
          <View key={keys} style={[styles.row, { gap }]}>
            {[...keys].map((key) => {
              const typed = toVinCharacters(key);
              const mapped = typed !== key;
              return (
                <Key
                  key={key}
                  label={key}
                  repeats="atOnce"
                  ground={mapped ? 'primaryTint' : 'key'}
                  onPress={() => onCharacter(key)}
                >
                  <Text
                    variant="title"
                    color={mapped ? 'primary' : 'text'}
                    maxFontSizeMultiplier={1.2}
                  >
                    {key}
                  </Text>
                  {mapped && (
                    <Text variant="metaStrong" color="primary" allowFontScaling={false}>
                      → {typed}
                    </Text>
                  )}
                </Key>
              );
            })}
            {rowEnds[row]}
          </View>
        ))}
      </View>
    </KeyBed>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
