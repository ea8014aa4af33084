import { type ReactNode, useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useMeasuredSize } from '../../components/diagrams/useMeasuredSize';
import { useVehicleDrawing } from '../../components/diagrams/useVehicleDrawing';
import { BottomBar } from '../../components/frame/BottomBar';
import { DoneButton } from '../../components/frame/DoneButton';
import { InspectionScreen } from '../../components/frame/InspectionScreen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { ScrollingTabs } from '../../components/frame/ScrollingTabs';
import { buzz } from '../../components/haptics';
import { Button } from '../../components/ui/Button';
import type { Subject } from '../../domain/basics/subject';
import { formatDate } from '../../domain/basics/text/dates';
import { drawingOf } from '../../domain/drawings/drawings';
import type { Point } from '../../domain/drawings/paths';
import { placeAt } from '../../domain/drawings/places';
import { showing } from '../../domain/inspection/draftDrawings';
import { addPin, movePin, type PinTarget, putPinBack } from '../../domain/inspection/pinEdits';
import type { ReportPin } from '../../domain/report/report';
import { pinsOn } from '../../domain/report/subjects';
import { useEdit, useUndoableEdit } from '../../hooks/useEdit';
import { useReport, useSignedAt } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { drawingName } from '../../i18n/drawingName';
import { useServices } from '../../providers/services';
import { layout } from '../../theme/layout';
import { DrawingOffer } from './DrawingOffer';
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
  const pins = useReport((report) => report.pins);
  const drawings = useReport((report) => report.drawings);
  const selected = pins.find((pin) => pin.subject === (sheet ?? focus));
  const sheetPin = sheet && selected;
  const [tab, setTab] = useState(selected?.drawing ?? drawings[0]);
  if (sheetPin && sheetPin.drawing !== tab) setTab(sheetPin.drawing);
  // A lookup, or deleting its last pin, can replace the drawing that is open.
  const shown = drawings.includes(tab)
    ? tab
    : (showing(drawingOf(tab).diagram, drawings) ?? drawings[0]);
  const [listing, setListing] = useState(false);
  const [body, onBodyLayout] = useMeasuredSize();
  const short = useWindowDimensions().height < LEAST_HEIGHT_FOR_HALF_SHEET;
  const sheetHeight = short ? '66%' : '52%';

  const { drawing, equipment } = useVehicleDrawing(shown);
  const shownPins = pinsOn({ pins }, shown);
  const open = useCallback(
    ({ subject }: { subject: Subject }) => navigation.setParams({ sheet: subject, focus: subject }),
    [navigation],
  );
  const add = (target: PinTarget): void => {
    const id = services.hashes.newId();
    if (!edit(addPin(id, shown, target))) return;
    buzz();
    open({ subject: `pin:${id}` });
  };
  const drop = (pin: ReportPin, point: Point): void => {
    const to = { ...point, equipment };
    const place = placeAt(shown, to).toLowerCase();
    buzz();
    editWithUndo(t('diagram.moved', { place }), movePin(pin, to), putPinBack(pin));
    navigation.setParams({ focus: pin.subject });
  };

  return (
    <InspectionScreen
      title={t('diagram.title')}
      subtitle={
        signedAt ? t('common.signedOn', { date: formatDate(signedAt) }) : t('diagram.tapToPin')
      }
      strip={
        drawings.length > 1 &&
        !(short && sheetPin) && (
          <ScrollingTabs
            chosen={shown}
            onChoose={setTab}
            tabs={drawings.map((value) => ({
              value,
              label: drawingName(value, drawings),
              count: String(pinsOn({ pins }, value).length),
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
                label={t(`diagram.add.${drawing.diagram}`)}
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
        <ScrollBody key={shown}>
          {!sheetPin && <DrawingOffer drawing={shown} />}
          <PinBoard
            drawing={drawing}
            label={t('diagram.drawing', { name: drawingName(shown, drawings) })}
            pins={shownPins}
            selected={selected}
            room={sheetPin && body?.height}
            onAdd={(point) => add({ ...point, equipment })}
            onOpen={open}
            onDrop={drop}
          />
          {!sheetPin && <PinList pins={shownPins} onOpen={open} />}
        </ScrollBody>
      </View>
      {listing && <PlaceDialog drawing={shown} onChoose={add} onClose={() => setListing(false)} />}
    </InspectionScreen>
  );
}
