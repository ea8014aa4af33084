import type { ReactNode } from 'react';
import { BottomBar } from '../../components/frame/BottomBar';
import { buzz } from '../../components/haptics';
import { Button } from '../../components/ui/Button';
import { answerAll, remainingChecks } from '../../domain/inspection/itemEdits';
import { isDraftItem, type ReportSection } from '../../domain/report/report';
import { isWaiting } from '../../domain/topics/items/assessItem';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';

interface Props {
  section: ReportSection;
  /** Left out on the last section. */
  onNext?: () => void;
}

export function SectionBar({ section, onNext }: Props): ReactNode {
  const navigation = useStack();
  const { inspectionId, locked } = useOpenInspection();
  const editWithUndo = useUndoableEdit();
  const checks = remainingChecks(section.items.filter(isDraftItem));
  const noneToPass = section.items.some((item) => item.kind === 'check' && isWaiting(item))
    ? 'section.answerEach'
    : 'section.noChecksLeft';
  const passRemaining = (): void => {
    const { apply, undo } = answerAll(checks, 'result', 'pass');
    buzz('pass');
    editWithUndo(t('section.passed', { count: checks.length }), apply, undo);
  };
  return (
    <BottomBar>
      {locked ? (
        <Button
          look="tint"
          grow={1}
          label={t('overview.exports')}
          onPress={() => navigation.navigate('Exports', { inspectionId })}
        />
      ) : (
        <Button
          compact
          look="tint"
          tone="pass"
          grow={1}
          icon="check-all"
          label={t(checks.length > 0 ? 'section.passRemaining' : noneToPass)}
          disabled={checks.length === 0}
          onPress={passRemaining}
        />
      )}
      <Button
        compact={!locked}
        grow={1}
        trailingIcon="arrow-right"
        label={t(onNext ? 'section.nextSection' : locked ? 'overview.signoff' : 'overview.finish')}
        onPress={onNext ?? (() => navigation.popTo('Finish', { inspectionId }))}
      />
    </BottomBar>
  );
}
