import { memo, type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Revealer } from '../../components/frame/reveal';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { ChoicesStay } from '../../components/ui/Touch';
import type { Subject } from '../../domain/basics/subject';
import type { ReportSection } from '../../domain/report/report';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { usePaints } from '../../providers/theme';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { ListedRow } from './ListedRow';
import { SectionEnd } from './SectionEnd';
import { SectionLead } from './SectionLead';
import { useDrawnRows, useFirstRow } from './useDrawnRows';
import { type SectionHead, useSection } from './useSection';

export interface ItemListHandle {
  /** Scrolls to the row unless some of it is in sight already. */
  bringIntoView(subject: Subject): void;
  showTop(): void;
}

interface Props {
  section: SectionHead;
  /** The item to start at. */
  focus?: Subject;
  offersPad: boolean;
  onOpen: (subject: Subject) => void;
  ref: Ref<ItemListHandle>;
}

function subjectsOf({ items }: ReportSection): Subject[] {
  return items.map(({ subject }) => subject);
}

export const ItemList = memo(function ItemList({
  section,
  focus,
  offersPad,
  onOpen,
  ref,
}: Props): ReactNode {
  const { locked } = useOpenInspection();
  const { ground } = usePaints();
  const page = useRef<Revealer>(null);
  const [views] = useState(() => new Map<Subject, View | null>());
  const subjects = useSection(section.id, subjectsOf) ?? [];
  // A row to scroll to once it is drawn.
  const [sought, setSought] = useState(focus);
  const start = sought ? subjects.indexOf(sought) : -1;
  const [first, drawEarlier] = useFirstRow(subjects.length, start);
  const [count, drawMore] = useDrawnRows(subjects.length, start);
  const showSought = (): void => {
    if (sought && start > 0) page.current?.showAtTop(views.get(sought));
    setSought(undefined);
  };
  const showEarlier = (): void => {
    drawEarlier();
    setSought(subjects[first - 1]);
  };

  useImperativeHandle(ref, () => ({
    showTop: () => page.current?.scrollTo(0),
    bringIntoView(subject) {
      const view = views.get(subject);
      if (!view) setSought(subject);
      else if (!page.current?.showsSomeOf(view)) page.current?.showAtTop(view);
    },
  }));

  const rows = subjects
    .slice(first, count)
    .map((subject, index) => (
      <ListedRow
        key={subject}
        sectionId={section.id}
        subject={subject}
        first={index === 0}
        views={views}
        onLayout={subject === sought ? showSought : undefined}
        onOpen={onOpen}
      />
    ));
  return (
    <ScrollBody ref={page} onNearEnd={drawMore}>
      <SectionLead section={section} offersPad={offersPad} />
      {first > 0 && (
        <Button
          compact
          look="tint"
          icon="chevron-up"
          label={t('section.showEarlier')}
          onPress={showEarlier}
        />
      )}
      {rows.length > 0 ? (
        // Alone in a row, the card is measured once. In a column, a browser lays out every item twice.
        <View style={layout.row}>
          <View style={[layout.fill, styles.card, ground.surface]}>
            <ChoicesStay value>{rows}</ChoicesStay>
          </View>
        </View>
      ) : (
        <Text color="muted" centered>
          {t('section.empty')}
        </Text>
      )}
      {!locked && count === subjects.length && <SectionEnd section={section} />}
    </ScrollBody>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.gutter, borderRadius: RADIUS.card },
});
