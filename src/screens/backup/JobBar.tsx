import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BottomBar } from '../../components/frame/BottomBar';
import { Button } from '../../components/ui/Button';
import type { LongJob } from '../../hooks/useLongJob';
import { t } from '../../i18n';

/** Starts the job, and cancels it while it runs. */
export function JobBar({ job, label }: { job: LongJob<unknown>; label: string }): ReactNode {
  const { status } = job.state;
  // Back cancels in plain sight, so that nobody leaves believing that it went on.
  usePreventRemove(status === 'running', job.cancel);
  return (
    <BottomBar>
      {status === 'running' ? (
        <Button look="tint" grow={1} label={t('common.cancel')} onPress={job.cancel} />
      ) : (
        <Button
          grow={1}
          icon="folder-open-outline"
          label={label}
          busy={status === 'picking'}
          onPress={job.start}
        />
      )}
    </BottomBar>
  );
}
