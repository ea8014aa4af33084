import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from '../../components/frame/BottomBar';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { buzz } from '../../components/haptics';
import { ScreenToastPlace } from '../../components/frame/ToastPlace';
import { Button } from '../../components/ui/Button';
import { Busy } from '../../components/ui/EmptyState';
import { hasValidCheckDigit } from '../../domain/vin/checkDigit';
import { extractAsWritten } from '../../domain/vin/input';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { t } from '../../i18n';
import { useServices } from '../../providers/services';
import { layout } from '../../theme/layout';
import type { CameraProblem } from './CameraProblemNotice';
import { useShortScreen } from './useShortScreen';
import { Viewfinder } from './Viewfinder';
import { VinCells } from './VinCells';
import { type CheckProps, VinCheck } from './VinCheck';

interface Props extends CheckProps {
  mode: 'scan' | 'ocr';
  vin: string;
  onChange: (written: string) => void;
  onProblem: (problem: CameraProblem) => void;
  onConfirm: () => void;
}

const ICONS = { aiming: 'crosshairs', missed: 'alert-circle', found: 'check-circle' } as const;

/** The Scan and Read tabs. Barcodes are read live; text is read from a still, on a tap. */
export function CameraVin({
  mode,
  vin,
  onChange,
  onProblem,
  onConfirm,
  ...check
}: Props): ReactNode {
  const { images, textRecognition } = useServices();
  const access = useCameraAccess();
  const short = useShortScreen();
  const paddingBottom = useSafeAreaInsets().bottom;
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [progress, setProgress] = useState<keyof typeof ICONS>('aiming');
  const found = progress === 'found';
  const showsCamera = !(found && short);
  if (ready && !showsCamera) setReady(false);

  const reading = useMutation({
    mutationFn: async (shutter: CameraView) =>
      textRecognition.read((await images.capture(shutter)).uri),
  });
  const take = (text: string): void => {
    const written = extractAsWritten(text);
    setProgress(written ? 'found' : 'missed');
    if (!written) return;
    buzz();
    onChange(written);
  };
  const readPlate = (): void => {
    if (!camera.current) return;
    setProgress('aiming');
    // Callbacks given here are dropped if the tab is left, so a late read overwrites nothing.
    reading.mutate(camera.current, { onSuccess: take, onError: () => onProblem('unreadable') });
  };

  useEffect(() => {
    if (access === 'denied') onProblem('denied');
  }, [access, onProblem]);
  if (access !== 'granted') return <Busy />;

  return (
    <>
      {showsCamera && (
        <Viewfinder
          camera={camera}
          ready={ready}
          found={found}
          icon={ICONS[progress]}
          status={t(`vin.${mode}.${progress}`)}
          style={found ? styles.beside : [layout.fill, mode === 'scan' && { paddingBottom }]}
          onBarcode={mode === 'scan' && !found ? take : undefined}
          onReady={() => setReady(true)}
          onBroken={() => onProblem('broken')}
        />
      )}
      {found && (
        <>
          <ScrollBody>
            <VinCells vin={vin} recomputed={check.recomputed} />
            <VinCheck vin={vin} {...check} />
          </ScrollBody>
          <ScreenToastPlace layer="part" />
          <BottomBar>
            <Button
              look="tint"
              grow={1}
              label={t(`vin.${mode}.again`)}
              onPress={() => setProgress('aiming')}
            />
            <Button
              grow={3}
              label={t('vin.confirmVin')}
              disabled={!hasValidCheckDigit(vin)}
              onPress={onConfirm}
            />
          </BottomBar>
        </>
      )}
      {!found && mode === 'ocr' && (
        <BottomBar>
          <Button
            grow={1}
            icon="text-recognition"
            label={t('vin.ocr.read')}
            busy={!ready || reading.isPending}
            onPress={readPlate}
          />
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({ beside: { height: 250 } });
