import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { Screen } from '../components/frame/Screen';
import { DeleteInspectionDialog } from '../components/inspections/DeleteInspectionDialog';
import { Button } from '../components/ui/Button';
import { Busy, EmptyState } from '../components/ui/EmptyState';
import { isReplaced } from '../domain/record/inspection';
import { DamagedRecordError, NewerRecordError } from '../domain/record/signedRecord';
import {
  OpenInspectionProvider,
  useCachedInspection,
  useLoadInspection,
} from '../hooks/useInspection';
import { useDeleteInspection } from '../hooks/useInspections';
import { useStack } from '../hooks/useStack';
import { t } from '../i18n';
import { describeError } from '../i18n/describeError';
import { useStorage } from '../providers/services';
import { type Toast, ToastProvider, useToast } from '../providers/toasts';

interface Props {
  inspectionId: string;
  children: ReactNode;
}

function DeleteUnopenable({ inspectionId }: { inspectionId: string }): ReactNode {
  const navigation = useStack();
  const deletion = useDeleteInspection();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        compact
        look="plain"
        tone="fail"
        label={t('overview.deleteInspection')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <DeleteInspectionDialog
          inspectionId={inspectionId}
          signed
          onClose={() => setAsking(false)}
          onDelete={() => {
            navigation.popToTop();
            deletion.mutate(inspectionId);
          }}
        />
      )}
    </>
  );
}

/** Undo can be tapped after the inspection's last screen has closed, so its notices hold it too. */
function HoldingToasts({ inspectionId, children }: Props): ReactNode {
  const { inspections } = useStorage();
  const show = useToast();
  const showHolding = useCallback(
    (toast: Toast | null) =>
      show(toast && { ...toast, hold: () => inspections.hold(inspectionId) }),
    [show, inspections, inspectionId],
  );
  return <ToastProvider value={showHolding}>{children}</ToastProvider>;
}

/** Wraps every screen of an inspection, which can then count on it being in the cache. */
export function OpenInspection({ inspectionId, children }: Props): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const navigation = useStack();
  const { isPending, error } = useLoadInspection(inspectionId);
  const status = useCachedInspection(inspectionId, (inspection) => inspection.status);
  const replaced = !!useCachedInspection(inspectionId, isReplaced);
  const open = useMemo(
    () => ({ inspectionId, locked: status === 'signed', replaced }),
    [inspectionId, status, replaced],
  );

  if (status) {
    return (
      <OpenInspectionProvider value={open}>
        <HoldingToasts inspectionId={inspectionId}>{children}</HoldingToasts>
      </OpenInspectionProvider>
    );
  }
  return (
    <Screen title={t('common.inspection')}>
      {isPending ? (
        <Busy />
      ) : (
        <EmptyState
          icon="file-alert-outline"
          title={t('common.inspectionFailed')}
          detail={error ? describeError(error) : t('common.inspectionGone')}
        >
          <Button label={t('common.crashAction')} onPress={navigation.popToTop} />
          {(error instanceof DamagedRecordError || error instanceof NewerRecordError) && (
            <DeleteUnopenable inspectionId={inspectionId} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
