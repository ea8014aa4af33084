import type { ReactNode } from 'react';
import { View } from 'react-native';
import { recommendationBadge } from '../../components/findings/looks';
import { LockableField } from '../../components/inspections/LockableField';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Heading } from '../../components/ui/Heading';
import { Icon } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { countWords } from '../../domain/basics/text/phrases';
import { patchEntry } from '../../domain/inspection/edits';
import { FEWEST_REASON_WORDS, RECOMMENDATIONS } from '../../domain/topics/signoff/signoff';
import { useEdit } from '../../hooks/useEdit';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';

function WordCount({ count }: { count: number }): ReactNode {
  const enough = count >= FEWEST_REASON_WORDS;
  return (
    <View style={layout.row}>
      {enough && <Icon name="check-circle" size={18} color="pass" />}
      <Text variant="metaStrong" color={enough ? 'pass' : 'text'}>
        {t(enough ? 'finish.wordsEnough' : 'finish.wordsOf', {
          count,
          needed: FEWEST_REASON_WORDS,
        })}
      </Text>
      {!enough && <ProgressBar done={count} total={FEWEST_REASON_WORDS} style={layout.fill} />}
    </View>
  );
}

/** The recommendation and its reason. */
export function RecommendationCard(): ReactNode {
  const { recommendation, reason } = useReport(({ signoff }) => signoff);
  const edit = useEdit();
  const { locked } = useOpenInspection();
  return (
    <Card>
      <View style={layout.spread}>
        <Heading flush title={t('finish.recommendation')} />
        {locked && recommendation && <Badge solid {...recommendationBadge(recommendation)} />}
      </View>
      {!locked && (
        <ChoiceRow
          label={t('finish.recommendation')}
          choices={RECOMMENDATIONS.map((value) => ({ value, ...recommendationBadge(value) }))}
          chosen={recommendation}
          onChoose={(chosen) => edit(patchEntry('signoff', { recommendation: chosen }))}
        />
      )}
      <LockableField
        label={t('finish.reason')}
        multiline
        placeholder={t('finish.reasonPlaceholder')}
        value={reason}
        onChangeText={(text) => edit(patchEntry('signoff', { reason: text }))}
      />
      {!locked && <WordCount count={countWords(reason)} />}
    </Card>
  );
}
