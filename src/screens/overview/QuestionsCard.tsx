import type { ReactNode } from 'react';
import { RowCard } from '../../components/ui/Card';
import { IconDisc, ListRow } from '../../components/ui/ListRow';
import { answerProgress } from '../../domain/topics/questions/questionEntry';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { CountBadge } from './CountBadge';

export function QuestionsCard({ onPress }: { onPress: () => void }): ReactNode {
  const { locked } = useOpenInspection();
  const progress = useReport(({ questions }) => answerProgress(questions));
  const isEmpty = progress.total === 0;
  if (locked && isEmpty) return null;
  return (
    <RowCard>
      <ListRow
        title={t('questions.title')}
        detail={isEmpty ? t('questions.purpose') : undefined}
        leading={<IconDisc icon="chat-question-outline" />}
        badge={!isEmpty && <CountBadge {...progress} />}
        onPress={onPress}
      />
    </RowCard>
  );
}
