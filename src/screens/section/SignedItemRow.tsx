import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findingBadge, findingCost, outcomeBadge } from '../../components/findings/looks';
import { Waiver } from '../../components/findings/Waiver';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { Badge } from '../../components/ui/Badge';
import { ShowMore, useBatches } from '../../components/ui/ShowMore';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { dotted } from '../../domain/basics/text/phrases';
import { splitWaiver } from '../../domain/basics/waiver';
import { limitOf, measuredOf } from '../../domain/report/itemTexts';
import type { ReportItem } from '../../domain/report/report';
import { useLockedNotice } from '../../hooks/useEdit';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { makersNote, skipNote } from './itemWords';
import { Working } from './MeasureParts';
import { RowFrame, type RowPlace } from './RowFrame';

const PHOTOS_AT_FIRST = 10;

export const SignedItemRow = memo(function SignedItemRow({
  item,
  ...place
}: RowPlace & { item: ReportItem }): ReactNode {
  const showLocked = useLockedNotice();
  const { finding, photos, note } = item;
  const measured = measuredOf(item);
  const { shown, next, showMore } = useBatches(photos, PHOTOS_AT_FIRST);
  const { detail } = splitWaiver(finding?.detail ?? '');
  const context = dotted(
    item.whyUngraded,
    limitOf(item),
    makersNote(item),
    item.inspectorsCall && t('section.inspectorsCall'),
    skipNote(item),
  );
  return (
    <RowFrame title={item.title} {...place}>
      <Touch style={[layout.row, styles.summary]} onPress={showLocked}>
        <View style={layout.fill}>
          <Text variant="item">{item.title}</Text>
          {measured !== '' && <Text variant="metaStrong">{measured}</Text>}
          {item.working !== '' && <Working item={item} />}
          {context !== '' && (
            <Text variant="meta" color="muted">
              {context}
            </Text>
          )}
        </View>
        <Badge {...(finding ? findingBadge(finding) : outcomeBadge(item.outcome))} />
      </Touch>
      {photos.length > 0 && (
        <View style={layout.wrap}>
          {shown.map((photo, index) => (
            <Thumbnail key={photo.id} photo={photo} index={index} style={styles.photo} />
          ))}
        </View>
      )}
      {next.length > 0 && <ShowMore count={next.length} onPress={showMore} />}
      {(finding || note !== '') && (
        <View style={layout.spread}>
          <Text style={layout.fill}>{note || (item.kind === 'measure' && detail)}</Text>
          {finding && <Text variant="metaStrong">{findingCost(finding)}</Text>}
        </View>
      )}
      <Waiver finding={finding} />
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  summary: { marginVertical: -SPACE.gap, paddingVertical: SPACE.gap },
  photo: { width: '48%', aspectRatio: 4 / 3 },
});
