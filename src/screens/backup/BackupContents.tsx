import type { ReactNode } from 'react';
import type { StagedRestore } from '../../backup/stageRestore';
import { Notice } from '../../components/ui/Notice';
import { formatDateTime } from '../../domain/basics/text/dates';
import { t } from '../../i18n';
import type { StoredCounts } from '../../storage/storedCounts';
import { Lead } from './Lead';
import { LossList } from './LossList';
import { StoredCountsTable } from './StoredCountsTable';

interface Props {
  staged: StagedRestore;
  onPhone?: StoredCounts;
  survives?: StoredCounts;
}

/** What a verified backup holds and lacks, beside what it would replace. */
export function BackupContents({ staged, ...replaced }: Props): ReactNode {
  return (
    <>
      <Lead
        icon="shield-check"
        tone="pass"
        title={t(staged.losses.length > 0 ? 'backup.restorable' : 'backup.verified')}
        detail={t('backup.madeOn', { date: formatDateTime(staged.createdAt) })}
      />
      <LossList losses={staged.losses} />
      {staged.newerRecords > 0 && (
        <Notice
          icon="update"
          title={t('backup.newer', { count: staged.newerRecords })}
          detail={t('backup.newerDetail')}
        />
      )}
      <StoredCountsTable {...replaced} inBackup={staged.counts} />
    </>
  );
}
