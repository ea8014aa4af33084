import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { BottomBar } from '../../components/frame/BottomBar';
import { Screen } from '../../components/frame/Screen';
import { Button } from '../../components/ui/Button';
import { cardList } from '../../components/ui/cardList';
import { Dialog } from '../../components/ui/Dialog';
import { trimTemplate } from '../../domain/templates/removals';
import { removeSurveys, surveysOf } from '../../domain/templates/surveys';
import { countItems, type Survey, type Template } from '../../domain/templates/template';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';
import { type Tickable, TickRow } from './TickRow';
import { useTemplateEditor } from './useTemplateEditor';

const SPACING = cardList(SPACE.tight, { paddingTop: SPACE.tight });

interface Group {
  id: string;
  title: string;
  items: { id: string; label: string }[];
}

function rowsOf({ id, title, items }: Group): Tickable[] {
  if (items.length === 0) return [];
  return [
    { key: `section:${id}`, label: title, isSection: true, itemIds: items.map((item) => item.id) },
    ...items.map(({ id: key, label }) => ({ key, label, isSection: false, itemIds: [key] })),
  ];
}

function surveyId(survey: Survey): string {
  return `survey:${survey}`;
}

function allRows(template: Template): Tickable[] {
  const items = surveysOf(template).map((survey) => ({
    id: surveyId(survey),
    label: t(`templates.surveys.${survey}`),
  }));
  return [
    { id: 'surveys', title: t('templates.surveys.title'), items },
    ...template.sections,
  ].flatMap(rowsOf);
}

/** Every survey and item in one list: tick the few to keep, or the few to delete. */
export function TrimTemplateScreen({ navigation, route }: ScreenProps<'TrimTemplate'>): ReactNode {
  const { template, remove } = useTemplateEditor(route.params);
  const rows = useMemo(() => template && allRows(template), [template]);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const tick = useCallback((itemIds: string[], on: boolean) => {
    setTicked((before) => {
      const next = new Set(before);
      itemIds.forEach((id) => (on ? next.add(id) : next.delete(id)));
      return next;
    });
  }, []);
  const count = ticked.size;

  // The rest of the editor saves as it goes, so Back would seem to keep the selection.
  const [asking, setAsking] = useState(false);
  const decided = useRef(false);
  usePreventRemove(count > 0, ({ data }) =>
    decided.current ? navigation.dispatch(data.action) : setAsking(true),
  );
  if (!template) return null;

  const surveys = surveysOf(template);
  const total = countItems(template) + surveys.length;
  const leave = (): void => {
    decided.current = true;
    setAsking(false);
    navigation.goBack();
  };
  const trim = (ticks: 'go' | 'stay'): void => {
    const goes = (id: string): boolean => ticked.has(id) === (ticks === 'go');
    const dropSurveys = removeSurveys(surveys.filter((survey) => goes(surveyId(survey))));
    leave();
    remove(
      t('templates.itemsDeleted', { count: ticks === 'go' ? count : total - count }),
      (before) => dropSurveys(trimTemplate(goes)(before)),
    );
  };
  return (
    <Screen
      title={t('templates.trim')}
      subtitle={t('templates.ticked', { ticked: count, total })}
      footer={
        <BottomBar reason={count === 0 ? t('templates.tickFirst') : undefined}>
          <Button
            look="tint"
            tone="fail"
            grow={1}
            label={t('templates.deleteTicked', { count })}
            disabled={count === 0}
            onPress={() => trim('go')}
          />
          <Button
            grow={1}
            label={t('templates.keepTicked', { count })}
            disabled={count === 0}
            onPress={() => trim('stay')}
          />
        </BottomBar>
      }
    >
      <FlatList
        data={rows}
        initialNumToRender={16}
        windowSize={7}
        {...SPACING}
        renderItem={({ item: row }) => (
          <TickRow
            row={row}
            tickedCount={row.itemIds.filter((id) => ticked.has(id)).length}
            onTick={tick}
          />
        )}
      />
      {asking && (
        <Dialog
          title={t('templates.leaveTrim')}
          detail={t('templates.leaveTrimDetail')}
          onDismiss={() => setAsking(false)}
          action={{ label: t('templates.leave'), onPress: leave }}
        />
      )}
    </Screen>
  );
}
