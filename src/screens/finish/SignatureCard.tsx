import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { formatDateTime } from '../../domain/basics/text/dates';
import { countWords, dotted } from '../../domain/basics/text/phrases';
import { patchEntry } from '../../domain/inspection/edits';
import type { Report } from '../../domain/report/report';
import { FEWEST_REASON_WORDS } from '../../domain/topics/signoff/signoff';
import { useEdit } from '../../hooks/useEdit';
import { useAltered, useInspection, useReport } from '../../hooks/useInspection';
import { useChangeSettings } from '../../hooks/useSettings';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { SignaturePad } from './SignaturePad';

function Signer({ name, credentials }: Report['inspector']): ReactNode {
  return (
    <Text variant="meta" color="muted">
      {dotted(name, credentials)}
    </Text>
  );
}

export function SignatureCard(): ReactNode {
  const signoff = useReport((report) => report.signoff);
  const inspector = useReport((report) => report.inspector);
  const colors = useColors();
  const edit = useEdit();
  const changeSettings = useChangeSettings();
  const corrects = useReport(({ correction }) => !!correction);
  const rename = (name: string): unknown =>
    corrects
      ? edit(patchEntry('correction', { inspector: { ...inspector, name } }))
      : changeSettings({ inspectorName: name });
  const wordsMissing = FEWEST_REASON_WORDS - countWords(signoff.reason);

  if (wordsMissing > 0) {
    return (
      <View
        role="group"
        aria-label={t('finish.signaturePad')}
        aria-disabled
        style={[layout.row, layout.centered, styles.shut, { borderColor: colors.outline }]}
      >
        <Icon name="draw" size={20} color="muted" />
        <Text variant="bodyStrong" color="muted" style={layout.shrink}>
          {t('finish.wordsMissing', { count: wordsMissing })}
        </Text>
      </View>
    );
  }
  return (
    <Card>
      <TextField
        label={t('finish.inspectorName')}
        autoCapitalize="words"
        value={inspector.name}
        onChangeText={rename}
      />
      <View style={layout.spread}>
        <Heading flush title={t('finish.signature')} />
        <Button
          compact
          look="plain"
          label={t('finish.clear')}
          disabled={signoff.signature === ''}
          onPress={() => edit(patchEntry('signoff', { signature: '' }))}
        />
      </View>
      <SignaturePad
        signature={signoff.signature}
        onStroke={(path) =>
          edit(patchEntry('signoff', ({ signature }) => ({ signature: signature + path })))
        }
      />
      <Signer {...inspector} />
    </Card>
  );
}

export function SignedCard({ signedAt }: { signedAt: string }): ReactNode {
  const signoff = useReport((report) => report.signoff);
  const inspector = useReport((report) => report.inspector);
  const fingerprint = useInspection(
    (inspection) => inspection.status === 'signed' && inspection.fingerprint,
  );
  const altered = useAltered();
  const seal = altered
    ? ({ tone: 'fail', icon: 'file-alert', title: t('damage.alteredStatus') } as const)
    : ({ icon: 'lock-outline', title: t('finish.signedTitle') } as const);
  const date = formatDateTime(signedAt);
  return (
    <>
      <Card>
        <Heading flush title={t('finish.signature')} />
        <SignaturePad signature={signoff.signature} />
        <Signer {...inspector} />
      </Card>
      <Notice {...seal} detail={altered ? t('common.signedOn', { date }) : date}>
        <Text variant="metaStrong">
          {t(altered ? 'damage.alteredFingerprint' : 'finish.fingerprint')}
        </Text>
        <Text variant="meta" tabular selectable>
          {fingerprint}
        </Text>
      </Notice>
    </>
  );
}

const styles = StyleSheet.create({
  shut: { padding: SPACE.sheet, borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS.card },
});
