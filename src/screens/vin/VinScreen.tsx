import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { HeaderTabs } from '../../components/frame/HeaderTabs';
import { Screen } from '../../components/frame/Screen';
import { Dialog } from '../../components/ui/Dialog';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import type { Identity } from '../../domain/topics/vehicle/vehicleEntries';
import type { Candidate } from '../../domain/vin/candidates';
import { VIN_LENGTH } from '../../domain/vin/checkDigit';
import { lettersAndDigits, toVinCharacters } from '../../domain/vin/input';
import { useReport } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useToast } from '../../providers/toasts';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { type CameraProblem, CameraProblemNotice } from './CameraProblemNotice';
import { CameraVin } from './CameraVin';
import { NonStandardVin } from './NonStandardVin';
import { TypeVin } from './TypeVin';
import { useSaveVin } from './useSaveVin';

type Source = Identity['vinSource'];

const TABS: { value: Source; label: string; icon: IconName }[] = [
  { value: 'scan', label: t('vin.scan.tab'), icon: 'barcode-scan' },
  { value: 'ocr', label: t('vin.ocr.tab'), icon: 'text-recognition' },
  { value: 'typed', label: t('vin.typeTab'), icon: 'keyboard-outline' },
];

export function VinScreen({ navigation, route }: ScreenProps<'Vin'>): ReactNode {
  const toast = useToast();
  const saved = useReport(({ vehicle }) => vehicle);
  const [tab, setTab] = useState<Source>('typed');
  const [{ text, vinSource }, setEntered] = useState({
    text: saved.vin,
    vinSource: saved.vinSource,
  });
  // By VIN, so that deleting a character and typing it again does not pass for a fresh reading.
  const [corrections, setCorrections] = useState({ [saved.vin]: saved.vinCorrection });
  const [nonStandard, setNonStandard] = useState(saved.nonStandard);
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  const typed = lettersAndDigits(text).slice(0, VIN_LENGTH);
  const vin = toVinCharacters(typed);

  // Confirming leaves the screen before `saved` has caught up.
  const confirmed = useRef(false);
  const [exit, setExit] = useState<NavigationAction | null>(null);
  usePreventRemove(text !== '' && text !== saved.vin, ({ data }) =>
    confirmed.current ? navigation.dispatch(data.action) : setExit(data.action),
  );

  const enter = (entered: string): void => {
    setEntered({ text: entered, vinSource: tab });
    setProblem(null);
    if (tab !== 'typed' || entered === '') setCorrections({});
  };
  const correct = ({ vin: taken, recomputed }: Candidate): void => {
    setEntered({ text: taken, vinSource });
    const correction = recomputed ? 'checkDigit' : (corrections[taken] ?? 'lookalikes');
    setCorrections({ ...corrections, [taken]: correction });
  };
  const { save, question } = useSaveVin({
    onSaved: () => {
      confirmed.current = true;
      if (saved.vin === '') navigation.replace('Overview', route.params);
      else navigation.goBack();
    },
    onStartedAnother: (inspectionId) => {
      confirmed.current = true;
      navigation.reset({
        index: 1,
        routes: [{ name: 'Tabs' }, { name: 'Overview', params: { inspectionId } }],
      });
      toast({ title: t('vin.which.started'), detail: t('vin.which.startedDetail') });
    },
  });
  const confirm = (accepted: string): void =>
    save({ vin: accepted, nonStandard, vinSource, vinCorrection: corrections[accepted] ?? null });
  const toggleNonStandard = (): void => {
    setNonStandard(!nonStandard);
    setTab('typed');
  };
  const fallBackToTyping = (cause: CameraProblem): void => {
    setProblem(cause);
    setTab('typed');
  };

  const entry = (): ReactNode => {
    if (nonStandard) return <NonStandardVin text={text} onChange={enter} onConfirm={confirm} />;
    const shared = {
      recomputed: corrections[vin] === 'checkDigit',
      onChange: enter,
      onCorrect: correct,
      onNonStandard: toggleNonStandard,
      onConfirm: () => confirm(vin),
    };
    return tab === 'typed' ? (
      <TypeVin
        typed={typed}
        notice={problem && <CameraProblemNotice problem={problem} />}
        {...shared}
      />
    ) : (
      <CameraVin key={tab} mode={tab} vin={vin} onProblem={fallBackToTyping} {...shared} />
    );
  };
  const subtitle =
    tab === 'typed' ? t('vin.typedCount', { count: vin.length }) : t(`vin.${tab}.where`);

  return (
    <Screen
      title={t('vin.title')}
      subtitle={nonStandard ? t('vin.nonStandardSubtitle') : subtitle}
      strip={!nonStandard && <HeaderTabs<Source> tabs={TABS} chosen={tab} onChoose={setTab} />}
      action={
        <Touch
          role="checkbox"
          aria-checked={nonStandard}
          ground="headerChip"
          style={[layout.row, styles.flag]}
          onPress={toggleNonStandard}
        >
          <Icon
            name={nonStandard ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={20}
            color="onHeader"
          />
          <Text variant="metaStrong" color="onHeader" style={layout.shrink}>
            {t('vin.nonStandard')}
          </Text>
        </Touch>
      }
    >
      {entry()}
      {question}
      {exit && (
        <Dialog
          title={t('vin.leave.title')}
          detail={t('vin.leave.detail')}
          dismissLabel={t('vin.leave.stay')}
          onDismiss={() => setExit(null)}
          action={{
            label: t('vin.leave.discard'),
            tone: 'fail',
            onPress: () => navigation.dispatch(exit),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  flag: { width: 144, paddingHorizontal: SPACE.gutter, borderRadius: RADIUS.card },
});
