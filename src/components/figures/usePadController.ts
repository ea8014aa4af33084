import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { entriesOfKind } from '../../domain/inspection/entries';
import { useEdit } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { useStorage } from '../../providers/services';
import type { FigureField } from './figureField';
import { PadController, type PadHost } from './padController';

export function usePadController(
  fields: FigureField[],
  onFocus?: (fieldId: string) => void,
): PadController {
  const navigation = useStack();
  const { inspections } = useStorage();
  const { inspectionId } = useOpenInspection();
  const host: PadHost = {
    fields,
    edit: useEdit(),
    onFocus(fieldId) {
      // It would cover the keys.
      if (Keyboard.isVisible()) Keyboard.dismiss();
      onFocus?.(fieldId);
    },
  };
  const [pad] = useState(() => new PadController(host));
  useLayoutEffect(() => pad.setHost(host));

  // Digits that were on the pad when the app was killed go back on it.
  const resumeTyping = useEffectEvent(async () => {
    const draft = await inspections.open(inspectionId);
    const pending = draft?.status === 'draft' ? entriesOfKind(draft.entries, 'pending') : [];
    const ours = pending.find(([fieldId]) => fields.some(({ id }) => id === fieldId));
    if (ours) pad.open(ours[0], ours[1].text);
  });
  const firstFieldId = fields[0]?.id;
  useEffect(() => void resumeTyping(), [firstFieldId]);

  useEffect(() => navigation.addListener('blur', () => pad.leave()), [navigation, pad]);
  return pad;
}
