import { useIsFocused } from '@react-navigation/native';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useLiveRegion } from '../../components/frame/useLiveRegion';
import { TorchButton } from '../../components/photos/TorchButton';
import { cameraZoom, type ZoomLevel, ZoomToggle } from '../../components/photos/Zoom';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { ColorsProvider } from '../../providers/theme';
import { darkColors } from '../../theme/colors';
import { layout, SPACE } from '../../theme/layout';

interface Props {
  camera: Ref<CameraView>;
  ready: boolean;
  found: boolean;
  icon: IconName;
  status: string;
  style: StyleProp<ViewStyle>;
  onBarcode?: (text: string) => void;
  onReady: () => void;
  onBroken: () => void;
}

const VIN_BARCODES: BarcodeSettings = { barcodeTypes: ['code39', 'datamatrix', 'qr', 'code128'] };
const STROKE = 4;
const CORNERS: ViewStyle[] = [
  { top: 0, left: 0, borderTopWidth: STROKE, borderLeftWidth: STROKE },
  { top: 0, right: 0, borderTopWidth: STROKE, borderRightWidth: STROKE },
  { bottom: 0, left: 0, borderBottomWidth: STROKE, borderLeftWidth: STROKE },
  { bottom: 0, right: 0, borderBottomWidth: STROKE, borderRightWidth: STROKE },
];

/** The camera with an aiming mark, a line of guidance, the zoom and the torch. */
export function Viewfinder({
  camera,
  ready,
  found,
  icon,
  status,
  style,
  onBarcode,
  onReady,
  onBroken,
}: Props): ReactNode {
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState<ZoomLevel>(1);
  const focused = useIsFocused();
  const live = useLiveRegion(status);
  const borderColor = darkColors[found ? 'pass' : 'text'];
  return (
    <ColorsProvider value={darkColors}>
      <View style={[styles.viewfinder, style]}>
        <View style={[layout.fill, layout.centered, styles.aim]}>
          {focused && (
            <CameraView
              ref={camera}
              style={StyleSheet.absoluteFill}
              facing="back"
              zoom={cameraZoom(ready ? zoom : 1)}
              enableTorch={torch && ready}
              responsiveOrientationWhenOrientationLocked
              barcodeScannerSettings={VIN_BARCODES}
              onBarcodeScanned={onBarcode && (({ data }) => onBarcode(data))}
              onCameraReady={onReady}
              onMountError={onBroken}
            />
          )}
          <View style={styles.mark}>
            {CORNERS.map((corner, index) => (
              <View key={index} style={[styles.corner, corner, { borderColor }]} />
            ))}
          </View>
        </View>
        <View style={[layout.row, styles.bar]}>
          <Icon name={icon} size={20} />
          <Text {...live} variant="metaStrong" style={layout.fill}>
            {status}
          </Text>
          <ZoomToggle zoom={zoom} onChange={setZoom} />
          <TorchButton on={torch} onChange={setTorch} />
        </View>
      </View>
    </ColorsProvider>
  );
}

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: darkColors.surface },
  aim: { overflow: 'hidden', paddingHorizontal: SPACE.wide, paddingVertical: SPACE.sheet },
  mark: {
    flex: 1,
    width: '100%',
    maxWidth: 520,
    maxHeight: 200,
    // Dims all around the mark, or its corners would vanish against a white label.
    boxShadow: `0 0 0 1000px ${darkColors.scrim}`,
  },
  corner: { position: 'absolute', width: 32, height: 32, margin: -STROKE },
  bar: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.gap },
});
