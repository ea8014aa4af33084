import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { FigureBox } from '../../components/figures/FigureBox';
import { usePad } from '../../components/figures/padController';
import { estimateFields, FindingEditor } from '../../components/findings/FindingEditor';
import { SeverityPicker } from '../../components/findings/SeverityPicker';
import { Sheet } from '../../components/frame/Sheet';
import { CameraButton } from '../../components/photos/CameraButton';
import { Button } from '../../components/ui/Button';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { dotted } from '../../domain/basics/text/phrases';
import { drawingOf } from '../../domain/drawings/drawings';
import { showing } from '../../domain/inspection/draftDrawings';
import { patchEntry, removeSubject } from '../../domain/inspection/edits';
import { movePin } from '../../domain/inspection/pinEdits';
import type { ReportPin } from '../../domain/report/report';
import { PIN_NOTES, PIN_TYPE_NAMES, PIN_TYPES } from '../../domain/topics/pins/pinEntry';
import { PIN_SIZE_UNITS, withSize } from '../../domain/topics/pins/pinSize';
import { useEdit, useUndoableEdit } from '../../hooks/useEdit';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { useSettings } from '../../hooks/useSettings';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { PlaceDialog } from './PlaceDialog';
import { sizeField } from './sizeField';

interface Props {
  pin: ReportPin;
  height: `${number}%`;
  onClose: () => void;
}

/** Seven in one row would be too narrow for a glove. */
const TYPE_ROWS = [PIN_TYPES.slice(0, 4), PIN_TYPES.slice(4)];

function DeletePin({ pin, onClose }: Omit<Props, 'height'>): ReactNode {
  const pad = usePad();
  const editWithUndo = useUndoableEdit();
  const count = pin.photos.length;
  const remove = (): void => {
    onClose();
    editWithUndo(
      count > 0 ? t('diagram.deletedWithPhotos', { count }) : t('diagram.deleted'),
      removeSubject(`pin:${pin.id}`),
    );
  };
  return (
    <IconButton
      icon="trash-can-outline"
      color="fail"
      ground="failTint"
      label={t('diagram.delete')}
      onPress={() => pad.leave(remove)}
    />
  );
}

/** The sheet's pad can only be seen from inside the sheet. */
function PadWatcher({ onChange }: { onChange: (open: boolean) => void }): ReactNode {
  const pad = usePad();
  useEffect(
    () => pad.state.subscribe(({ fieldId }) => onChange(fieldId !== null)),
    [pad, onChange],
  );
  return null;
}

/** Leaves the pin in sight above it, and takes its full height only to make room for the pad. */
export function PinSheet({ pin, height, onClose }: Props): ReactNode {
  const edit = useEdit();
  const { locked } = useOpenInspection();
  const [padOpen, setPadOpen] = useState(false);
  const [moving, setMoving] = useState(false);
  // The vehicle's own, so that a pin which was left on another drawing can be brought over.
  const drawing = useReport(
    ({ drawings }) => showing(drawingOf(pin.drawing).diagram, drawings) ?? pin.drawing,
  );
  const key = `pin:${pin.id}` as const;
  const { units } = useSettings();
  const sizeUnit = pin.size?.unit ?? PIN_SIZE_UNITS[units];
  const size = sizeField(pin, sizeUnit);
  const sides = drawingOf(pin.drawing).fromOneSide
    ? t('diagram.sides', { returnObjects: true })
    : [];
  return (
    <Sheet
      title={dotted(
        t('diagram.pin', { number: pin.finding.number }),
        withSize(PIN_TYPE_NAMES[pin.type], pin.size),
      )}
      subtitle={pin.place}
      height={padOpen ? undefined : height}
      dimmed={false}
      figures={[size, ...estimateFields(pin)]}
      action={!locked && <DeletePin pin={pin} onClose={onClose} />}
      secondary={
        !locked && (
          <View style={layout.centered}>
            <CameraButton evidence={pin} />
          </View>
        )
      }
      onClose={onClose}
    >
      <PadWatcher onChange={setPadOpen} />
      {!locked && (
        <View style={{ gap: SPACE.tight }}>
          {TYPE_ROWS.map((types) => (
            <ChoiceRow
              key={types[0]}
              label={t('diagram.type')}
              choices={types.map((value) => ({ value, label: PIN_TYPE_NAMES[value] }))}
              chosen={pin.type}
              onChoose={(type) => edit(patchEntry(key, { type }))}
            />
          ))}
        </View>
      )}
      <SeverityPicker evidence={pin} onChoose={(severity) => edit(patchEntry(key, { severity }))} />
      {!locked && (
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text variant="bodyStrong">{size.label}</Text>
            <Text variant="meta" color="muted">
              {size.hint}
            </Text>
          </View>
          <FigureBox fieldId={size.id} label={size.label} figure={size.text} unit={sizeUnit} />
        </View>
      )}
      <FindingEditor evidence={pin} quickNotes={[...sides, ...PIN_NOTES[pin.type]]} />
      {!locked && (
        <Button
          look="tint"
          compact
          icon="cursor-move"
          label={t('diagram.move')}
          onPress={() => setMoving(true)}
        />
      )}
      {moving && (
        <PlaceDialog
          drawing={drawing}
          onChoose={(place) => edit(movePin({ id: pin.id, drawing }, place))}
          onClose={() => setMoving(false)}
        />
      )}
    </Sheet>
  );
}
