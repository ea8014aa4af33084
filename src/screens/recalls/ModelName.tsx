import { type ReactNode, useState } from 'react';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import type { ReportRecalls } from '../../domain/topics/recalls/reportRecalls';
import { useModelChoice } from '../../hooks/useLookups';
import { t } from '../../i18n';
import { ModelNameDialog } from './ModelNameDialog';

/** Where the model matched none of the source's names, the inspector chooses among them. */
export function ModelName({ recalls }: { recalls: ReportRecalls }): ReactNode {
  const choice = useModelChoice();
  const [choosing, setChoosing] = useState(false);
  const open = (): void => setChoosing(true);
  if (choice.names.length === 0 && !choice.chosen) return null;
  return (
    <>
      {choice.chosen ? (
        <RowCard>
          <ListRow
            title={choice.chosen}
            detail={t(
              choice.chosen === recalls.chosenModel
                ? 'recalls.name.chosen'
                : 'recalls.name.waiting',
            )}
            endIcon="pencil"
            onPress={open}
          />
        </RowCard>
      ) : (
        <Button icon="format-list-bulleted" label={t('recalls.name.choose')} onPress={open} />
      )}
      {choosing && <ModelNameDialog {...choice} onClose={() => setChoosing(false)} />}
    </>
  );
}
