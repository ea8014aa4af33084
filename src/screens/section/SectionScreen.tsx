import { type ReactNode, useCallback, useRef, useState } from 'react';
import { InspectionScreen } from '../../components/frame/InspectionScreen';
import type { Subject } from '../../domain/basics/subject';
import { formatDate } from '../../domain/basics/text/dates';
import { dotted } from '../../domain/basics/text/phrases';
import { isDraftItem, type Report, type ReportSection } from '../../domain/report/report';
import { useReport, useSignedAt } from '../../hooks/useInspection';
import { useSaveFailure } from '../../hooks/useSaveFailure';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { itemFigureFields } from './itemFigures';
import { ItemList, type ItemListHandle } from './ItemList';
import { ItemSheet } from './ItemSheet';
import { LeftOutSection } from './LeftOutSection';
import { makersFields } from './makersFigures';
import { type Departure, SectionBar } from './SectionBar';
import { SectionStrip } from './SectionStrip';
import { useJustMovedOn } from './useJustMovedOn';
import { useOnAnswer } from './useOnAnswer';

export function SectionScreen(props: ScreenProps<'Section'>): ReactNode {
  const { sectionId } = props.route.params;
  const { section, nextId } = useReport(
    // A new function each time would compare the whole section twice for every tap.
    useCallback(
      ({ sections }: Report) => {
        const index = sections.findIndex(({ id }) => id === sectionId);
        return { section: sections[index], nextId: sections[index + 1]?.id };
      },
      [sectionId],
    ),
  );
  if (!section) return <LeftOutSection sectionId={sectionId} />;
  return <ListedSection {...props} section={section} nextId={nextId} />;
}

type Props = ScreenProps<'Section'> & { section: ReportSection; nextId?: string };

function ListedSection({ navigation, route, section, nextId }: Props): ReactNode {
  const { inspectionId, sectionId, focus, sheet, answering } = route.params;
  const signedAt = useSignedAt();
  const saveFailure = useSaveFailure();
  const list = useRef<ItemListHandle>(null);
  // Each arrival at an item starts the list there afresh, even when it is the same item again.
  const [arrival, setArrival] = useState({ params: route.params, count: 0 });
  if (focus && arrival.params !== route.params) {
    setArrival({ params: route.params, count: arrival.count + 1 });
  }
  const showSheet = useCallback(
    (subject?: Subject) => navigation.setParams({ sheet: subject, focus: undefined }),
    [navigation],
  );
  // The list that was reached by finishing the one before. Browsing never brings up the pad.
  const [walkedTo, setWalkedTo] = useState('');
  const [justMovedOn, noteMovedOn] = useJustMovedOn();
  const listKey = (id: string): string => `${id} ${arrival.count}`;
  const showSection = useCallback(
    (id: string) => {
      setWalkedTo('');
      navigation.setParams({ sectionId: id, focus: undefined, answering: undefined });
    },
    [navigation],
  );
  const moveOn = (from: Departure): void => {
    if (nextId === undefined) return navigation.popTo('Finish', { inspectionId });
    showSection(nextId);
    if (from !== 'unfinished') setWalkedTo(listKey(nextId));
    if (from === 'bulkPass') noteMovedOn();
  };
  const comeBack = (): void => {
    const { key, params = {} } = navigation.getState().routes.at(-1) ?? {};
    if (key === route.key && !('sheet' in params && params.sheet)) showSection(sectionId);
  };

  const noteAnswering = (subject: Subject | undefined): void => {
    if (subject !== answering) navigation.setParams({ answering: subject, focus: undefined });
  };
  useOnAnswer(section.items, noteAnswering);

  const items = section.items.filter(isDraftItem);
  const sheetItem = items.find((item) => item.subject === sheet);
  const leaveSheet = (next?: Subject): void => {
    list.current?.bringIntoView(items.findIndex((item) => item.subject === next));
    showSheet(next);
  };
  return (
    <InspectionScreen
      title={section.title}
      subtitle={
        signedAt
          ? t('common.signedOn', { date: formatDate(signedAt) })
          : dotted(
              t('section.weight', { weight: section.weight }),
              t(saveFailure ? 'common.unsaved' : 'common.saved'),
            )
      }
      strip={<SectionStrip sectionId={sectionId} onChoose={showSection} />}
      figures={items
        .filter((item) => item.kind === 'measure')
        .flatMap((item) => [...itemFigureFields(item), ...makersFields(item)])}
      onFigureFocus={(fieldId) => {
        const index = items.findIndex((item) => fieldId.startsWith(`${item.subject}/`));
        list.current?.bringIntoView(index);
        noteAnswering(items[index]?.subject);
      }}
      footer={
        <SectionBar
          key={sectionId}
          section={section}
          isLast={nextId === undefined}
          justMovedOn={justMovedOn}
          onMoveOn={moveOn}
          onComeBack={comeBack}
          onShowTools={() => list.current?.showTop()}
        />
      }
      sheet={sheetItem && <ItemSheet section={section} item={sheetItem} onShow={leaveSheet} />}
    >
      <ItemList
        key={listKey(sectionId)}
        ref={list}
        section={section}
        focus={focus}
        offersPad={walkedTo === listKey(sectionId)}
        onOpen={showSheet}
      />
    </InspectionScreen>
  );
}
