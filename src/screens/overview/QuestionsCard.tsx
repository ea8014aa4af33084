import type { ReactNode } from 'react';
import { Badge } from '../../components/ui/Badge';
import { RowCard } from '../../components/ui/Card';
import { IconDisc, ListRow } from '../../components/ui/ListRow';
import { answerProgress } from '../../domain/topics/questions/questionEntry';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';

export function QuestionsCard({ onPress }: { onPress: () => void }): ReactNode {
  const { locked } = useOpenInspection();
  const progress = useReport(({ questions }) => answerProgress(questions));
  const isEmpty = progress.total === 0;
  if (locked && isEmpty) return null;
  const look = progress.done === progress.total && ({ tone: 'pass', icon: 'check' } as const);
  return (
    <RowCard>
      <ListRow
        title={t('questions.title')}
        detail={isEmpty ? t('questions.purpose') : undefined}
        leading={<IconDisc icon="chat-question-outline" />}
        badge={!isEmpty && <Badge label={t('common.countOf', progress)} {...look} />}
        onPress={onPress}
      />
    </RowCard>
  );
}
