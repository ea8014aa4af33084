import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/ui/Badge';
import { Heading } from '../../components/ui/Heading';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { addTypedCodes, removeTypedCode } from '../../domain/inspection/scanEdits';
import type { ReportScan } from '../../domain/report/report';
import type { ReportCode } from '../../domain/topics/codes/assessScan';
import type { CodeKind } from '../../domain/topics/codes/scan';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { DiscLine } from './DiscLine';
import { ResultCard } from './ResultCard';

const KIND_LOOKS: Record<CodeKind, Omit<BadgeProps, 'label'>> = {
  stored: { tone: 'fail', icon: 'close-circle' },
  pending: { tone: 'advisory', icon: 'clock-outline' },
};

type CardProps = ReportCode & { onRemove: () => void };

function CodeCard({ code, kind, source, title, label, origin, onRemove }: CardProps): ReactNode {
  const { locked } = useOpenInspection();
  return (
    <ResultCard role="group" aria-label={`${code} ${label}`}>
      <View style={layout.spread}>
        <Text variant="title" tabular>
          {code}
        </Text>
        <Badge {...KIND_LOOKS[kind]} label={label} />
      </View>
      <View style={layout.row}>
        <View style={[layout.fill, styles.tight]}>
          <Text>{title}</Text>
          <Text variant="meta" color="muted">
            {origin}
          </Text>
        </View>
        {source === 'manual' && !locked && (
          <IconButton
            icon="trash-can-outline"
            color="muted"
            label={t('codes.remove', { code })}
            onPress={onRemove}
          />
        )}
      </View>
    </ResultCard>
  );
}

function NothingListed({ confirmed }: { confirmed: boolean }): ReactNode {
  const words = confirmed ? 'noCodes' : 'unconfirmed';
  return (
    <ResultCard>
      <DiscLine
        icon={confirmed ? 'check-bold' : 'help'}
        tone={confirmed ? 'pass' : 'advisory'}
        title={t(`codes.${words}`)}
        detail={t(`codes.${words}Detail`)}
      />
    </ResultCard>
  );
}

export function CodeList({ scan: { codes, headline, noCodes } }: { scan: ReportScan }): ReactNode {
  const editWithUndo = useUndoableEdit();
  const remove = ({ code, kind }: ReportCode): void => {
    editWithUndo(
      t('codes.removed', { code }),
      removeTypedCode({ code, kind }),
      addTypedCodes([code], kind),
    );
  };
  return (
    <>
      <Heading title={t('codes.troubleCodes')} aside={headline} />
      {codes.map((code) => (
        <CodeCard key={code.kind + code.code} {...code} onRemove={() => remove(code)} />
      ))}
      {codes.length === 0 && <NothingListed confirmed={noCodes} />}
    </>
  );
}

const styles = StyleSheet.create({ tight: { gap: SPACE.tight } });
