import { type ReactNode, useState } from 'react';
import { BottomBar } from '../../components/frame/BottomBar';
import { buzz } from '../../components/haptics';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { ListRow } from '../../components/ui/ListRow';
import { signingNeed } from '../../domain/report/readiness';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { useSignInspection } from '../../hooks/useSignInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useToast } from '../../providers/toasts';
import { DamagedPhotosError } from '../../storage/inspections/signInspection';
import { SignQuestion } from './SignQuestion';

/** It stays mounted once signed, or it would miss the moment to open Exports. */
export function SignBar({ onceSigned }: { onceSigned: ReactNode }): ReactNode {
  const navigation = useStack();
  const { inspectionId, locked } = useOpenInspection();
  const toast = useToast();
  const signing = useSignInspection();
  const [asking, setAsking] = useState(false);
  const need = useReport(signingNeed);
  const recommendation = useReport(({ signoff }) => signoff.recommendation);
  const params = { inspectionId };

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
  const ready =
    recommendation &&
    t('finish.ready', { recommendation: t(`findings.recommendation.${recommendation}`) });

  if (locked) return onceSigned;
  return (
    <BottomBar reason={need ? t(`finish.needs.${need}`) : (ready ?? undefined)}>
      <Button
        grow={1}
        icon="lock"
        label={t(signing.isPending ? 'finish.signing' : 'finish.sign')}
        disabled={need !== null}
        busy={signing.isPending}
        onPress={() => setAsking(true)}
      />
      {asking && <SignQuestion onSign={sign} onClose={() => setAsking(false)} />}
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
