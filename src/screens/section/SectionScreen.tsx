import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { Subject } from '../../domain/basics/subject';
import { formatDate } from '../../domain/basics/text/dates';
import { dotted } from '../../domain/basics/text/phrases';
import { isDraftItem, type Report, type ReportSection } from '../../domain/report/report';
import { useReport, useSignedAt } from '../../hooks/useInspection';
import { useSaveFailure } from '../../hooks/useSaveFailure';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { answering } from '../../providers/answering';
import { ItemList, type ItemListHandle } from './ItemList';
import { ItemSheet } from './ItemSheet';
import { LeftOutSection } from './LeftOutSection';
import { type Departure, SectionBar } from './SectionBar';
import { SectionFrame } from './SectionFrame';
import { SectionPager } from './SectionPager';
import { SectionStrip } from './SectionStrip';
import { useJustMovedOn } from './useJustMovedOn';
import type { SectionHead } from './useSection';

/** All that the screen needs. The rows, the strip, the bar and the pad follow the answers by themselves. */
interface Outline {
  section: SectionHead;
  next?: SectionHead;
  /** Only while an item's sheet is up. */
  whole?: ReportSection;
}

function headOf({ id, title, role, weight }: ReportSection): SectionHead {
  return { id, title, role, weight };
}

function outlineOf({ sections }: Report, sectionId: string, hasSheet: boolean): Outline | null {
  const index = sections.findIndex(({ id }) => id === sectionId);
  const whole = sections[index];
  if (!whole) return null;
  const next = sections[index + 1];
  return {
    section: headOf(whole),
    next: next && headOf(next),
    whole: hasSheet ? whole : undefined,
  };
}

export function SectionScreen(props: ScreenProps<'Section'>): ReactNode {
  const { sectionId, sheet } = props.route.params;
  const outline = useReport((report) => outlineOf(report, sectionId, !!sheet));
  if (!outline) return <LeftOutSection sectionId={sectionId} />;
  return <ListedSection {...props} {...outline} />;
}

type Props = ScreenProps<'Section'> & Outline;

function ListedSection({ navigation, route, section, next, whole }: Props): ReactNode {
  const { inspectionId, sectionId, focus, sheet } = route.params;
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
      navigation.setParams({ sectionId: id, focus: undefined });
    },
    [navigation],
  );
  const moveOn = (from: Departure): void => {
    if (!next) return navigation.popTo('Finish', { inspectionId });
    showSection(next.id);
    if (from !== 'unfinished') setWalkedTo(listKey(next.id));
    if (from === 'bulkPass') noteMovedOn();
  };
  const comeBack = (): void => {
    const { key, params = {} } = navigation.getState().routes.at(-1) ?? {};
    if (key === route.key && !('sheet' in params && params.sheet)) showSection(sectionId);
  };

  useLayoutEffect(() => answering.setState(null), [sectionId, arrival.count]);
  // Once an item is answered, the list reopens there and no longer at the one that it arrived at.
  useLayoutEffect(
    () =>
      focus && answering.subscribe((item) => item && navigation.setParams({ focus: undefined })),
    [focus, navigation],
  );

  const sheetItem = whole?.items.filter(isDraftItem).find((item) => item.subject === sheet);
  const leaveSheet = (subject?: Subject): void => {
    if (subject) list.current?.bringIntoView(subject);
    showSheet(subject);
  };
  const listOf = (head: SectionHead, startAt?: Subject): ReactElement => (
    <ItemList
      key={listKey(head.id)}
      ref={list}
      section={head}
      focus={startAt}
      offersPad={walkedTo === listKey(head.id)}
      onOpen={showSheet}
    />
  );
  return (
    <SectionFrame
      sectionId={sectionId}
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
      onPadReaches={(subject) => {
        list.current?.bringIntoView(subject);
        answering.setState(subject);
      }}
      footer={
        <SectionBar
          section={section}
          isLast={!next}
          justMovedOn={justMovedOn}
          onMoveOn={moveOn}
          onComeBack={comeBack}
          onShowTools={() => list.current?.showTop()}
        />
      }
      sheet={
        whole && sheetItem && <ItemSheet section={whole} item={sheetItem} onShow={leaveSheet} />
      }
    >
      <SectionPager shown={listOf(section, focus)} next={next && listOf(next)} />
    </SectionFrame>
  );
}
