import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureBox } from '../../components/figures/FigureBox';
import { usePad } from '../../components/figures/padController';
import { FlagNotices } from '../../components/findings/FlaggedSheet';
import { Chips } from '../../components/ui/Chips';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import type { WheelWalk } from '../../components/wheels/useWheelWalk';
import { WheelCard } from '../../components/wheels/WheelCard';
import { type Tread, treadFigure, type TreadUnit } from '../../domain/basics/tread';
import { patchEntry } from '../../domain/inspection/edits';
import type { ReportTire } from '../../domain/report/report';
import { useEdit } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { dotFieldName, treadFieldName } from './tireFigures';
import { convertedText, dateText } from './tireWords';
import { TreadSection } from './TreadSection';

function TreadPoints({ tire, unit }: { tire: ReportTire; unit: TreadUnit }): ReactNode {
  return (
    <View style={styles.points}>
      <View aria-hidden style={styles.columns}>
        {tire.points.map(({ name }) => (
          <Text key={name} variant="metaStrong" color="muted" centered style={layout.fill}>
            {name}
          </Text>
        ))}
      </View>
      <View style={styles.columns}>
        {tire.points.map((point) => {
          const { id, label } = treadFieldName(tire, point);
          return (
            <FigureBox
              key={id}
              narrow
              fieldId={id}
              label={label}
              figure={point.depth ? treadFigure(point.depth) : ''}
              unit={t(`tires.unitAfterFigure.${point.depth?.unit ?? unit}`)}
              typingUnit={t(`tires.unitAfterFigure.${unit}`)}
              tone={point.low ? 'fail' : undefined}
            />
          );
        })}
      </View>
      {convertedText(tire.points, unit) !== '' && (
        <View style={styles.columns}>
          {tire.points.map((point) => (
            <Text key={point.name} variant="metaStrong" centered tabular style={layout.fill}>
              {convertedText([point], unit)}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

function DotDate({ tire }: { tire: ReportTire }): ReactNode {
  const { id, label } = dotFieldName(tire);
  const { locked } = useOpenInspection();
  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="bodyStrong">{t('tires.dot.title')}</Text>
          <Text variant="meta" color="muted">
            {dateText(tire) || t(locked ? 'tires.dot.notRead' : 'tires.dot.hint')}
          </Text>
          {tire.dot !== tire.dotDate && (
            <Text variant="meta" color="muted" tabular>
              {tire.dot}
            </Text>
          )}
        </View>
        <FigureBox fieldId={id} label={label} figure={tire.dotDate} style={styles.date} />
      </View>
      {tire.notice !== '' && (
        <View style={layout.row}>
          <Icon name="information" size={18} color="primary" />
          <Text variant="meta" style={layout.fill}>
            {tire.notice}
          </Text>
        </View>
      )}
    </>
  );
}

interface Props {
  walk: WheelWalk<ReportTire>;
  threshold: Tread;
  unit: TreadUnit;
}

export function TireCard({ walk, threshold, unit }: Props): ReactNode {
  const pad = usePad();
  const edit = useEdit();
  const { locked } = useOpenInspection();
  const { open: tire, wheels } = walk;
  const { notFitted } = tire;
  return (
    <WheelCard
      walk={walk}
      caption={t('tires.place', { number: wheels.indexOf(tire) + 1, total: wheels.length })}
    >
      {tire.position === 'spare' && !locked && (
        <Chips
          label={t('tires.fitment')}
          phrases={[t('tires.notFitted')]}
          isOn={() => notFitted}
          onToggle={() =>
            pad.leave(() => edit(patchEntry('tire:spare', { notFitted: !notFitted })))
          }
        />
      )}
      {notFitted ? (
        <Notice
          tone="neutral"
          icon="minus-circle-outline"
          title={t('tires.notFittedTitle')}
          detail={t('tires.notFittedDetail')}
        />
      ) : (
        <>
          <TreadSection tire={tire} threshold={threshold} unit={unit} />
          <TreadPoints tire={tire} unit={unit} />
          <FlagNotices flags={tire.flags} />
          <DotDate tire={tire} />
        </>
      )}
    </WheelCard>
  );
}

const styles = StyleSheet.create({
  points: { gap: SPACE.tight },
  columns: { flexDirection: 'row', gap: 6 },
  date: { maxWidth: '55%' },
});
