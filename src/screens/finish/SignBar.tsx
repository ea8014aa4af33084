import { type ReactNode, useState } from 'react';
import { BottomBar } from '../../components/frame/BottomBar';
import { buzz } from '../../components/haptics';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { ListRow } from '../../components/ui/ListRow';
import { signingNeed } from '../../domain/report/readiness';
import type { Report } from '../../domain/report/report';
import { useOpenInspection } from '../../hooks/useInspection';
import { useSignInspection } from '../../hooks/useSignInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useToast } from '../../providers/toasts';
import { DamagedPhotosError } from '../../storage/inspections/signInspection';

interface Props {
  report: Report;
  onceSigned: ReactNode;
}

/** It stays mounted once signed, or it would miss the moment to open Exports. */
export function SignBar({ report, onceSigned }: Props): ReactNode {
  const navigation = useStack();
  const { locked } = useOpenInspection();
  const toast = useToast();
  const signing = useSignInspection();
  const [safetyQuestion, setSafetyQuestion] = useState<'unasked' | 'asking' | 'answered'>(
    'unasked',
  );
  const params = { inspectionId: report.inspectionId };
  const need = signingNeed(report);
  const mustAsk =
    report.signoff.recommendation === 'proceed' &&
    report.safetyCount > 0 &&
    safetyQuestion !== 'answered';

  const sign = (): void =>
    signing.mutate(undefined, {
      onSuccess() {
        buzz('pass');
        toast(null);
        navigation.reset({
          index: 2,
          routes: [{ name: 'Tabs' }, { name: 'Overview', params }, { name: 'Exports', params }],
        });
      },
    });
  const signAnyway = (): void => {
    setSafetyQuestion('answered');
    sign();
  };

  if (locked) return onceSigned;
  return (
    <BottomBar reason={need ? t(`finish.needs.${need}`) : t('finish.ready')}>
      <Button
        grow={1}
        icon="lock"
        label={t(signing.isPending ? 'finish.signing' : 'finish.sign')}
        disabled={need !== null}
        busy={signing.isPending}
        onPress={mustAsk ? () => setSafetyQuestion('asking') : sign}
      />
      {safetyQuestion === 'asking' && (
        <Dialog
          title={t('finish.proceedTitle', { count: report.safetyCount })}
          detail={t('finish.proceedDetail')}
          onDismiss={() => setSafetyQuestion('unasked')}
          action={{ label: t('finish.proceedAnyway'), onPress: signAnyway }}
        />
      )}
      {signing.error instanceof DamagedPhotosError && (
        <Dialog
          title={t('finish.damagedTitle')}
          detail={t('finish.damagedDetail')}
          onDismiss={signing.reset}
        >
          {signing.error.damaged.map(({ photo, damage }) => (
            <ListRow
              key={photo.id}
              title={t('photos.photoOf', { number: photo.number, title: photo.subjectTitle })}
              detail={t(`finish.damage.${damage}`)}
              onPress={() => {
                signing.reset();
                navigation.navigate('Photo', { ...params, photoId: photo.id });
              }}
            />
          ))}
        </Dialog>
      )}
    </BottomBar>
  );
}
