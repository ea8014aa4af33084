import { type ReactNode, useState } from 'react';
import { BottomBar } from '../../components/frame/BottomBar';
import { buzz } from '../../components/haptics';
import { LossRow } from '../../components/inspections/DamageNotices';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { ListRow } from '../../components/ui/ListRow';
import { acceptLosses } from '../../domain/inspection/losses';
import { signingNeed } from '../../domain/report/readiness';
import type { Report } from '../../domain/report/report';
import { useEdit } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { useLosses } from '../../hooks/useLosses';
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
  const edit = useEdit();
  const losses = useLosses();
  const [namingLosses, setNamingLosses] = useState(false);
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
  const askOrSign = mustAsk ? () => setSafetyQuestion('asking') : sign;
  const afterLosses = (next: () => void) => (): void => {
    setNamingLosses(false);
    next();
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
        onPress={losses.length > 0 ? () => setNamingLosses(true) : askOrSign}
      />
      {namingLosses && (
        <Dialog
          title={t('damage.lossesTitle', { count: losses.length })}
          detail={t('damage.signDetail')}
          onDismiss={() => setNamingLosses(false)}
          action={{
            label: t('damage.signAnyway'),
            onPress: afterLosses(() => edit(acceptLosses) && askOrSign()),
          }}
        >
          {losses.map((loss) => (
            <LossRow key={loss.row} {...loss} open={loss.open && afterLosses(loss.open)} />
          ))}
        </Dialog>
      )}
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
