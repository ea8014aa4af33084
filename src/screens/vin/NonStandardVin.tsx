import { type ReactNode, useState } from 'react';
import { BottomBar } from '../../components/frame/BottomBar';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { ScreenToastPlace } from '../../components/frame/ToastPlace';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { TextField } from '../../components/ui/TextField';
import { cleanNonStandard, NON_STANDARD_MAX_LENGTH } from '../../domain/vin/input';
import { t } from '../../i18n';

interface Props {
  text: string;
  onChange: (text: string) => void;
  onConfirm: (vin: string) => void;
}

function refusalOf(text: string, vin: string): string | undefined {
  if (vin === '' && text.trim() !== '') return t('vin.noLetterOrDigit');
  const most = NON_STANDARD_MAX_LENGTH;
  return vin.length > most ? t('common.tooLong', { most }) : undefined;
}

export function NonStandardVin({ text, onChange, onConfirm }: Props): ReactNode {
  const vin = cleanNonStandard(text);
  const refusal = refusalOf(text, vin);
  const acceptable = vin !== '' && !refusal;
  const hasLookalikes = /[IOQ]/.test(vin);
  // The cells showed these as digits a moment ago.
  const [cameWithLookalikes] = useState(hasLookalikes);
  return (
    <>
      <ScrollBody>
        <Card>
          <TextField
            label={t('vin.nonStandardLabel')}
            value={text}
            onChangeText={onChange}
            error={refusal}
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={() => acceptable && onConfirm(vin)}
          />
        </Card>
        {cameWithLookalikes && hasLookalikes && (
          <Notice
            tone="advisory"
            icon="alert"
            title={t('vin.lettersKept')}
            detail={t('vin.lettersKeptDetail')}
          />
        )}
        <Notice
          icon="information-outline"
          title={t('vin.nonStandardTitle')}
          detail={t('vin.nonStandardDetail')}
        />
      </ScrollBody>
      <ScreenToastPlace layer="part" />
      <BottomBar>
        <Button
          grow={1}
          label={t('vin.confirmVin')}
          disabled={!acceptable}
          onPress={() => onConfirm(vin)}
        />
      </BottomBar>
    </>
  );
}
