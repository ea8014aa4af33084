import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BottomBar } from '../../components/frame/BottomBar';
import { DoneButton } from '../../components/frame/DoneButton';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { TextField } from '../../components/ui/TextField';
import { isDoubtfulEmail, STANDARD_TERMS, termsOf } from '../../domain/settings/business';
import { useHeldProblem } from '../../hooks/useHeldProblem';
import { useLogo } from '../../hooks/useLogo';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import { t } from '../../i18n';
import { useToast } from '../../providers/toasts';
import { layout } from '../../theme/layout';
import { Footnote } from './Footnote';
import { LogoTile } from './LogoTile';

function LogoField(): ReactNode {
  const { logo, picking, pick, remove } = useLogo();
  return (
    <>
      <Heading flush title={t('settings.business.logo')} />
      <View style={layout.row}>
        {logo && <LogoTile logo={logo} size={104} />}
        <View style={[layout.fill, layout.stack]}>
          <Button
            compact
            look="tint"
            icon="image-outline"
            label={t(logo ? 'settings.business.replaceLogo' : 'settings.business.addLogo')}
            busy={picking}
            onPress={pick}
          />
          {logo && (
            <Button
              compact
              look="tint"
              tone="fail"
              icon="trash-can-outline"
              label={t('settings.business.removeLogo')}
              onPress={remove}
            />
          )}
        </View>
      </View>
    </>
  );
}

function EmailField(): ReactNode {
  const { businessEmail } = useSettings();
  const change = useChangeSettings();
  const [typing, setTyping] = useState(false);
  const endTyping = (): void => setTyping(false);
  const problem = isDoubtfulEmail(businessEmail) ? t('settings.business.emailFormat') : undefined;
  const error = useHeldProblem(problem, typing, endTyping);
  return (
    <TextField
      label={t('settings.business.email')}
      value={businessEmail}
      error={error}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={(email) => {
        setTyping(true);
        change({ businessEmail: email.trim() });
      }}
      onBlur={endTyping}
    />
  );
}

function TermsCard(): ReactNode {
  const terms = termsOf(useSettings());
  const change = useChangeSettings();
  const toast = useToast();
  const reset = (): void => {
    change({ businessTerms: null });
    toast({
      title: t('settings.business.termsReset'),
      undo: () => change({ businessTerms: terms }),
    });
  };
  return (
    <Card>
      <TextField
        label={t('settings.business.terms')}
        placeholder={t('settings.business.noTerms')}
        multiline
        tall
        value={terms}
        onChangeText={(typed) => change({ businessTerms: typed.trim() })}
      />
      {terms !== STANDARD_TERMS && (
        <Button
          compact
          look="tint"
          icon="restore"
          label={t('settings.business.resetTerms')}
          onPress={reset}
        />
      )}
    </Card>
  );
}

export function BusinessScreen(): ReactNode {
  const { businessName, businessPhone } = useSettings();
  const change = useChangeSettings();
  return (
    <Screen
      title={t('settings.business.title')}
      footer={
        <BottomBar>
          <DoneButton grow={1} />
        </BottomBar>
      }
    >
      <ScrollBody>
        <Card>
          <TextField
            label={t('settings.business.name')}
            value={businessName}
            autoCapitalize="words"
            onChangeText={(name) => change({ businessName: name.trim() })}
          />
          <LogoField />
          <TextField
            label={t('settings.business.phone')}
            value={businessPhone}
            inputMode="tel"
            autoComplete="tel"
            onChangeText={(phone) => change({ businessPhone: phone.trim() })}
          />
          <EmailField />
        </Card>
        <Footnote text={t('settings.business.note')} />
        <TermsCard />
        <Footnote text={t('settings.business.termsNote')} />
      </ScrollBody>
    </Screen>
  );
}
