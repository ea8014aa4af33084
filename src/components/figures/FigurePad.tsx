import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, use, useDeferredValue, useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { usePaints } from '../../providers/theme';
import { layout, SPACE } from '../../theme/layout';
import { InSheet } from '../frame/inSheet';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { KeyCatcher } from '../ui/KeyCatcher';
import { noteKeyGone } from '../ui/secondTouch';
import { fieldBeside, type FigureField } from './figureField';
import { GridKeys } from './GridKeys';
import { KeyBed, useKeyHeight } from './Key';
import { NumberKeys } from './NumberKeys';
import { PadCaption } from './PadCaption';
import { usePad } from './padController';

interface Props {
  fields: FigureField[];
  /** The bottom bar, whose place the pad takes. */
  whenClosed: ReactNode;
}

const KEY_ROWS = 4;
const TALL_CAPTION = 110;

/** About how much of the window the pad will take. */
export function usePadHeight(): number {
  const keys = KEY_ROWS * (useKeyHeight() + SPACE.tight) + useSafeAreaInsets().bottom;
  return keys + TALL_CAPTION * useWindowDimensions().fontScale;
}

/** Going back leaves the field too. A sheet sees to that for its own pad. */
function LeaveOnBack(): null {
  const pad = usePad();
  const navigation = useStack();
  const inSheet = use(InSheet);
  // For a whole run of figures, since the navigator looks through every screen when this changes.
  const inUse = useStore(pad.state, ({ fieldId, offered }) => fieldId !== null && !offered);
  usePreventRemove(inUse && !inSheet, ({ data }) =>
    pad.leave(() => navigation.dispatch(data.action)),
  );
  return null;
}

/** In two parts, since guarding the way back redraws whatever asked for it. */
export function FigurePad(props: Props): ReactNode {
  return (
    <>
      <DockedPad {...props} />
      <LeaveOnBack />
    </>
  );
}

/** Above the keys. Only this part follows the typing. */
function TypingBar({ field }: { field: FigureField }): ReactNode {
  const pad = usePad();
  const { typed, restart, refusal, question } = useStore(pad.state);
  useLayoutEffect(() => noteKeyGone, []);
  return (
    <>
      <KeyCatcher
        aria-label={t('figures.typeHere', { label: field.label })}
        value={restart === '' ? '' : (typed ?? '')}
        onChangeText={(text) => pad.type(text)}
        onKeyPress={(event) => {
          if (event.nativeEvent.key !== 'Backspace' || restart !== '') return;
          event.preventDefault();
          pad.backspace();
        }}
        onSubmitEditing={() => pad.step(1)}
      />
      <PadCaption field={field} text={typed ?? field.text} refusal={refusal} />
      {question && (
        <Dialog
          title={t('figures.unusualTitle')}
          detail={question.text}
          dismissLabel={t('figures.fix')}
          onDismiss={() => pad.retype()}
          action={{ label: t('figures.keep'), onPress: question.keep }}
        />
      )}
    </>
  );
}

function Keys({ fields, field }: Pick<Props, 'fields'> & { field: FigureField }): ReactNode {
  const next = fieldBeside(fields, field, 1);
  const hasPrevious = fieldBeside(fields, field, -1) !== undefined;
  return field.grid ? (
    <GridKeys field={field} pages={field.grid} hasPrevious={hasPrevious} hasNext={!!next} />
  ) : (
    <NumberKeys
      isCode={field.isCode}
      signed={field.signed}
      hasPrevious={hasPrevious}
      nextLabel={next?.shortLabel ?? next?.label}
    />
  );
}

/** The bar and the keys hide in turn and stay mounted, so that swapping them has little to draw. */
function DockedPad({ fields, whenClosed }: Props): ReactNode {
  const pad = usePad();
  const { ground, edge } = usePaints();
  const fieldId = useStore(pad.state, (state) => state.fieldId);
  const field = fields.find(({ id }) => id === fieldId);
  // The screen is drawn first, and then the first field's keys.
  const prepared = useDeferredValue(fields.length > 0, false);
  const keyed = field ?? (prepared && fields[0]);
  return (
    <>
      <View style={field ? styles.hidden : styles.unboxed}>{whenClosed}</View>
      {keyed && (
        <View
          role="group"
          aria-label={t('figures.pad')}
          style={[styles.pad, ground.surface, edge.line, !field && styles.hidden]}
        >
          <View style={[layout.column, styles.bar]}>
            {field && <TypingBar field={field} />}
            <IconButton
              icon="keyboard-close-outline"
              label={t('figures.hide')}
              onPress={() => pad.leave()}
            />
          </View>
          <KeyBed>
            <Keys fields={fields} field={keyed} />
          </KeyBed>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  unboxed: { display: 'contents' },
  pad: { borderTopWidth: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    padding: SPACE.tight,
    paddingLeft: SPACE.sheet,
  },
});
