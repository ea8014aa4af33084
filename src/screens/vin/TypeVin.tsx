import { getStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BottomBar } from '../../components/frame/BottomBar';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { ScreenToastPlace } from '../../components/frame/ToastPlace';
import { Button } from '../../components/ui/Button';
import { KeyCatcher } from '../../components/ui/KeyCatcher';
import { hasValidCheckDigit, VIN_LENGTH } from '../../domain/vin/checkDigit';
import { fitKeyed, lettersAndDigits, readPaste, toVinCharacters } from '../../domain/vin/input';
import { t } from '../../i18n';
import { useToast } from '../../providers/toasts';
import { layout } from '../../theme/layout';
import { useShortScreen } from './useShortScreen';
import { VinCells } from './VinCells';
import { type CheckProps, VinCheck } from './VinCheck';
import { VinKeypad } from './VinKeypad';

interface Props extends CheckProps {
  /** I, O and Q are still letters here, in case the number turns out to be non-standard. */
  typed: string;
  notice: ReactNode;
  onChange: (typed: string) => void;
  onConfirm: () => void;
}

/** These move our caret instead of the unseen field's, which has to stay at its end. */
const CARET_KEYS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -VIN_LENGTH,
  ArrowDown: VIN_LENGTH,
  Home: -VIN_LENGTH,
  End: VIN_LENGTH,
};

export function TypeVin({ typed, notice, onChange, onConfirm, ...check }: Props): ReactNode {
  const toast = useToast();
  const [caret, setCaret] = useState(typed.length);
  const vin = toVinCharacters(typed);
  const beforeCaret = typed.slice(0, caret);
  const confirm = hasValidCheckDigit(vin) ? onConfirm : undefined;

  // On a short screen the corrections take the keypad's place, until it is asked back.
  const [edited, setEdited] = useState({ vin: '' });
  const correcting =
    useShortScreen() && vin.length === VIN_LENGTH && !confirm && vin !== edited.vin;

  const set = (before: string, after = ''): void => {
    onChange(fitKeyed(before + after));
    setCaret(Math.min(before.length, VIN_LENGTH));
  };
  const editAt = (index = caret): void => {
    // A new object, so that even a tap that moves nothing hands the focus back to the key catcher.
    setEdited({ vin });
    setCaret(Math.max(0, Math.min(vin.length, index)));
  };
  const move = (by: number): void => editAt(caret + by);
  const paste = (text: string): void => {
    const found = readPaste(text);
    if (!found) return toast({ icon: 'alert-circle', title: t('vin.nothingToPaste') });
    onChange(found);
    setCaret(lettersAndDigits(found).length);
  };
  /** Inserts while there is room. In a full VIN it overwrites, so one key fixes one slip. */
  const insert = (text: string): void => {
    const added = lettersAndDigits(text);
    const overwritten = Math.max(0, vin.length + added.length - VIN_LENGTH);
    set(beforeCaret + added, typed.slice(caret + overwritten));
  };
  const catchKeys = (text: string): void => {
    const added = text.startsWith(vin.slice(0, caret)) ? text.slice(caret) : null;
    if ((added ?? text).length >= VIN_LENGTH) paste(added ?? text);
    else if (added !== null) insert(added);
    else if (vin.startsWith(text)) set(typed.slice(0, text.length), typed.slice(caret));
    else set(lettersAndDigits(text), typed.slice(caret));
  };

  return (
    <>
      <ScrollBody>
        <View>
          <VinCells
            vin={vin}
            recomputed={check.recomputed}
            caret={correcting ? undefined : caret}
            onPress={editAt}
          />
          <KeyCatcher
            aria-label={t('vin.title')}
            value={vin.slice(0, caret)}
            autoCapitalize="characters"
            onChangeText={catchKeys}
            onKeyPress={(event) => {
              const step = CARET_KEYS[event.nativeEvent.key];
              if (!step) return;
              event.preventDefault();
              move(step);
            }}
            onSubmitEditing={confirm}
          />
        </View>
        {notice}
        <VinCheck vin={vin} {...check} />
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
      <ScreenToastPlace layer="part" />
      {correcting ? (
        <BottomBar>
          <Button
            look="tint"
            grow={1}
            icon="keyboard-outline"
            label={t('vin.edit')}
            onPress={() => editAt()}
          />
          <Button grow={1} disabled label={t('vin.confirm')} onPress={onConfirm} />
        </BottomBar>
      ) : (
        <VinKeypad
          onCharacter={insert}
          onBackspace={() => set(beforeCaret.slice(0, -1), typed.slice(caret))}
          onMove={move}
          onConfirm={confirm}
        />
      )}
    </>
  );
}
