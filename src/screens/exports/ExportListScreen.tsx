import type { ReactNode } from 'react';
import { BottomBar } from '../../components/frame/BottomBar';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import type { IconName } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { PERIODS } from '../../domain/basics/periods';
import { excerpt } from '../../domain/basics/text/excerpts';
import { formatNumber } from '../../domain/basics/text/numbers';
import type { ListScope } from '../../exports/csv/exportList';
import { useListCount, useListExport } from '../../hooks/useListExport';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { ShareRow, type ShareRowState } from './ShareRow';

const ICONS: Record<ListScope['kind'], IconName> = {
  search: 'magnify',
  today: 'calendar-today-outline',
  week: 'calendar-week-outline',
  month: 'calendar-month-outline',
};

function ScopeRow({ scope, disabled, ...state }: ShareRowState & { scope: ListScope }): ReactNode {
  const { data: count, error } = useListCount(scope);
  const search = scope.kind === 'search' ? excerpt(scope.search) : '';
  const uncounted = error ? describeError(error) : t('common.loading');
  return (
    <ShareRow
      {...state}
      icon={ICONS[scope.kind]}
      title={t(`listExport.scopes.${scope.kind}`, { search })}
      detail={
        count === undefined
          ? uncounted
          : t('listExport.count', { count, figure: formatNumber(count) })
      }
      disabled={disabled || !count}
    />
  );
}

export function ExportListScreen({ route }: ScreenProps<'ExportList'>): ReactNode {
  const search = route.params?.search?.trim();
  const { making, busy, share, cancel } = useListExport();
  const periods = PERIODS.map((kind) => ({ kind }));
  const scopes: ListScope[] = search ? [{ kind: 'search', search }, ...periods] : periods;
  return (
    <Screen
      title={t('listExport.title')}
      subtitle={t('listExport.subtitle')}
      footer={
        making && (
          <BottomBar reason={t('listExport.making', { percent: making.percent })}>
            <Button look="tint" grow={1} label={t('common.cancel')} onPress={cancel} />
          </BottomBar>
        )
      }
    >
      <ScrollBody>
        <Heading title={t('listExport.heading')} />
        <RowCard role="group" aria-label={t('listExport.heading')}>
          {scopes.map((scope) => (
            <ScopeRow
              key={scope.kind}
              scope={scope}
              percent={making?.what.kind === scope.kind ? making.percent : null}
              disabled={busy}
              onPress={() => share(scope)}
            />
          ))}
        </RowCard>
        <Notice icon="table" title={t('listExport.holds')} detail={t('listExport.holdsDetail')} />
      </ScrollBody>
    </Screen>
  );
}
