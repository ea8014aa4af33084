import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { dotted } from '../../domain/basics/text/phrases';
import { type Contradiction, skipAsAlreadyWarm } from '../../domain/report/contradictions';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useGoToSubject } from '../../hooks/useGoToSubject';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';
import { LinkGroup } from './LinkGroup';

export function ContradictionRow(contradiction: Contradiction): ReactNode {
  const { kind, passed, against } = contradiction;
  const goToSubject = useGoToSubject();
  const editWithUndo = useUndoableEdit();
  const sides = [
    ...passed.map(({ subject, title, sectionTitle }) => ({
      subject,
      title,
      shows: dotted(t('finish.markedPass'), sectionTitle),
    })),
    against,
  ];
  return (
    <LinkGroup
      leading={<Icon name="alert" color="advisory" />}
      title={t(`finish.contradictions.${kind}.question`)}
      detail={t(`finish.contradictions.${kind}.why`)}
      links={sides.map(({ subject, title, shows }) => ({
        title,
        detail: shows,
        onPress: () => goToSubject(subject),
      }))}
    >
      {kind === 'alreadyWarm' && (
        <Button
          compact
          look="tint"
          label={t('finish.skipAsWarm')}
          style={styles.offer}
          onPress={() => editWithUndo(t('finish.skippedAsWarm'), skipAsAlreadyWarm(contradiction))}
        />
      )}
    </LinkGroup>
  );
}

const styles = StyleSheet.create({ offer: { marginBottom: SPACE.gutter } });
