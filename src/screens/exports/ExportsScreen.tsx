import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScoreRing } from '../../components/findings/ScoreRing';
import { BottomBar } from '../../components/frame/BottomBar';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { exportFullPdf } from '../../exports/pdf/exportPdf';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useInspection, useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { useServices, useStorage } from '../../providers/services';
import { CACHE_FOLDER } from '../../services/files';

export function ExportsScreen(): ReactNode {
  const storage = useStorage();
  const { printer, sharing, files } = useServices();
  const inspection = useInspection((whole) => whole);
  const report = useReport((whole) => whole);
  const share = useMutation({
    async mutationFn() {
      await storage.queue.flush();
      const basePath = `${CACHE_FOLDER}/exports/Report`;
      await exportFullPdf({
        storage,
        printer,
        inspection,
        report,
        basePath,
        progress: async () => undefined,
      });
      await sharing.share({
        uri: await files.uri(`${basePath}.pdf`),
        name: 'Report.pdf',
        mimeType: 'application/pdf',
      });
    },
    onError: useFailureToast(t('files.failed')),
  });
  return (
    <Screen
      title={t('overview.exports')}
      subtitle={report.vehicle.title}
      footer={
        <BottomBar>
          <Button
            grow={1}
            icon="export-variant"
            label={t('files.shareFull')}
            busy={share.isPending}
            onPress={share.mutate}
          />
        </BottomBar>
      }
    >
      <ScrollBody>
        <Card>
          <ScoreRing score={report.score} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
