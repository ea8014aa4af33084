import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useMeasuredSize } from '../../components/diagrams/useMeasuredSize';
import { BottomBar } from '../../components/frame/BottomBar';
import { DoneButton } from '../../components/frame/DoneButton';
import { HeaderTabs } from '../../components/frame/HeaderTabs';
import { InspectionScreen } from '../../components/frame/InspectionScreen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { buzz } from '../../components/haptics';
import { Button } from '../../components/ui/Button';
import { diagramsOf, drawingOf } from '../../domain/diagrams/drawings';
import type { Point } from '../../domain/diagrams/paths';
import type { Subject } from '../../domain/inspection/subject';
import { addPin, movePin, type PinTarget } from '../../domain/pins/pinEdits';
import type { Diagram } from '../../domain/pins/pinEntry';
import { placeAt } from '../../domain/pins/places';
import type { ReportPin } from '../../domain/pins/reportPins';
import { formatDate } from '../../domain/text/dates';
import { useEdit, useUndoableEdit } from '../../hooks/useEdit';
import { useReport, useSignedAt } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { layout } from '../../theme/layout';
import { PinBoard } from './PinBoard';
import { PinList } from './PinList';
import { PinSheet } from './PinSheet';
import { PlaceDialog } from './PlaceDialog';

/** Below this, half the screen cannot hold both type and severity, so the tabs give way. */
const LEAST_HEIGHT_FOR_HALF_SHEET = 720;

export function DiagramScreen({ navigation, route }: ScreenProps<'Diagram'>): ReactNode {
  const { focus, sheet } = route.params;
  const services = useServices();
  const signedAt = useSignedAt();
  const edit = useEdit();
  const editWithUndo = useUndoableEdit();
  const toast = useToast();
  const pins = useReport((report) => report.pins);
  const vehicleClass = useReport((report) => report.vehicleClass);
  const diagrams = diagramsOf(vehicleClass);
  const selected = pins.find((pin) => pin.subject === (sheet ?? focus));
  const sheetPin = sheet && selected;
  const [diagram, setDiagram] = useState(selected?.diagram ?? diagrams[0]);
  const [listing, setListing] = useState(false);
  const [body, onBodyLayout] = useMeasuredSize();
  const short = useWindowDimensions().height < LEAST_HEIGHT_FOR_HALF_SHEET;
  const sheetHeight = short ? '66%' : '52%';

  const pinsOn = (shown: Diagram): ReportPin[] => pins.filter((pin) => pin.diagram === shown);
  const open = ({ subject }: { subject: Subject }): void => {
    // It would cover the sheet's controls.
    toast(null);
    navigation.setParams({ sheet: subject, focus: subject });
  };
  const add = (target: PinTarget): void => {
    const id = services.hashes.newId();
    if (!edit(addPin(id, diagram, target))) return;
    buzz();
    open({ subject: `pin:${id}` });
  };
  const drop = ({ id, subject, x, y }: ReportPin, to: Point): void => {
    const place = placeAt(diagram, vehicleClass, to).toLowerCase();
    buzz();
    editWithUndo(t('diagram.moved', { place }), movePin(id, to), movePin(id, { x, y }));
    navigation.setParams({ focus: subject });
  };

  return (
    <InspectionScreen
      title={t('diagram.title')}
      subtitle={
        signedAt ? t('common.signedOn', { date: formatDate(signedAt) }) : t('diagram.tapToPin')
      }
      strip={
        diagrams.length > 1 &&
        !(short && sheetPin) && (
          <HeaderTabs
            chosen={diagram}
            onChoose={setDiagram}
            tabs={diagrams.map((value) => ({
              value,
              label: t(`diagram.name.${value}`),
              count: String(pinsOn(value).length),
            }))}
          />
        )
      }
      footer={
        sheetPin ? (
          // Holds the sheet's place, so that the drawing is laid out in what stays in sight.
          <View style={{ height: sheetHeight }} />
        ) : (
          <BottomBar>
            {!signedAt && (
              <Button
                look="tint"
                grow={1}
                icon="map-marker-plus-outline"
                label={t(`diagram.add.${diagram}`)}
                onPress={() => setListing(true)}
              />
            )}
            <DoneButton grow={1} />
          </BottomBar>
        )
      }
      sheet={
        sheetPin && (
          <PinSheet
            key={sheetPin.id}
            pin={sheetPin}
            height={sheetHeight}
            onClose={() => navigation.setParams({ sheet: undefined })}
          />
        )
      }
    >
      <View style={layout.fill} onLayout={onBodyLayout}>
        <ScrollBody key={diagram}>
          <PinBoard
            drawing={drawingOf(diagram, vehicleClass)}
            label={t('diagram.drawing', { name: t(`diagram.name.${diagram}`) })}
            pins={pinsOn(diagram)}
            selected={selected}
            room={sheetPin && body?.height}
            onAdd={add}
            onOpen={open}
            onDrop={drop}
          />
          {!sheetPin && <PinList pins={pinsOn(diagram)} onOpen={open} />}
        </ScrollBody>
      </View>
      {listing && (
        <PlaceDialog diagram={diagram} onChoose={add} onClose={() => setListing(false)} />
      )}
    </InspectionScreen>
  );
}
