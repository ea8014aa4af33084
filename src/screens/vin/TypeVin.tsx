import { getStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { Button } from '../../components/ui/Button';
import { KeyCatcher } from '../../components/ui/KeyCatcher';
import { hasValidCheckDigit, VIN_LENGTH } from '../../domain/vin/checkDigit';
import { extractVin, toVinCharacters } from '../../domain/vin/input';
import { t } from '../../i18n';
import { useToast } from '../../providers/toasts';
import { layout } from '../../theme/layout';
import { VinCells } from './VinCells';
import { VinKeypad } from './VinKeypad';
import { VinVerdict } from './VinVerdict';

interface Props {
  vin: string;
  onChange: (vin: string) => void;
  onNonStandard: () => void;
  onConfirm: () => void;
}

const ARROW_STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

export function TypeVin({ vin, onChange, onNonStandard, onConfirm }: Props): ReactNode {
  const toast = useToast();
  const [caret, setCaret] = useState(vin.length);
  const beforeCaret = vin.slice(0, caret);
  const confirm = hasValidCheckDigit(vin) ? onConfirm : undefined;

  const set = (before: string, after = ''): void => {
    onChange((before + after).slice(0, VIN_LENGTH));
    setCaret(Math.min(before.length, VIN_LENGTH));
  };
  const move = (by: number): void => setCaret(Math.max(0, Math.min(vin.length, caret + by)));
  const paste = (text: string): void => {
    const bare = toVinCharacters(text);
    const found = extractVin(text) ?? (bare.length <= VIN_LENGTH ? bare : '');
    if (found) set(found);
    else toast({ icon: 'alert-circle', title: t('vin.nothingToPaste') });
  };
  /** Inserts while there is room. In a full VIN it overwrites, so one key fixes one slip. */
  const insert = (text: string): void => {
    const added = toVinCharacters(text);
    const overwritten = Math.max(0, vin.length + added.length - VIN_LENGTH);
    set(beforeCaret + added, vin.slice(caret + overwritten));
  };
  const catchKeys = (text: string): void => {
    const added = text.startsWith(beforeCaret) ? text.slice(beforeCaret.length) : null;
    if ((added ?? text).length >= VIN_LENGTH) paste(added ?? text);
    else if (added === null) set(toVinCharacters(text), vin.slice(caret));
    else insert(added);
  };

  return (
    <>
      <ScrollBody>
        <View>
          <VinCells vin={vin} caret={caret} />
          <KeyCatcher
            aria-label={t('vin.title')}
            value={beforeCaret}
            autoCapitalize="characters"
            onChangeText={catchKeys}
            onKeyPress={(event) => {
              const step = ARROW_STEPS[event.nativeEvent.key];
              if (!step) return;
              event.preventDefault();
              move(step);
            }}
            onSubmitEditing={confirm}
          />
        </View>
        <VinVerdict vin={vin} onCorrect={set} onNonStandard={onNonStandard} />
        <View style={layout.row}>
          <Button
            compact
            look="tint"
            icon="content-paste"
            label={t('vin.paste')}
            onPress={() => getStringAsync().then(paste, () => paste(''))}
          />
          {vin !== '' && (
            <Button
              compact
              look="tint"
              icon="close"
              label={t('vin.clear')}
              onPress={() => set('')}
            />
          )}
        </View>
      </ScrollBody>
      <VinKeypad
        onCharacter={insert}
        onBackspace={() => set(beforeCaret.slice(0, -1), vin.slice(caret))}
        onMove={move}
        onConfirm={confirm}
      />
    </>
  );
}
