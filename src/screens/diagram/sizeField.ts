import { type FigureField, numberField } from '../../components/figures/figureField';
import { patchEntry } from '../../domain/inspection/edits';
import type { ReportPin } from '../../domain/report/report';
import { isPlausibleSize, type PinSize, sizeText } from '../../domain/topics/pins/pinSize';
import { t } from '../../i18n';

export function sizeField(pin: ReportPin, unit: PinSize['unit']): FigureField {
  return numberField({
    id: `${pin.subject}/size`,
    label: t('diagram.size'),
    hint: t('diagram.sizeHint'),
    run: 'size',
    value: pin.size?.value ?? null,
    unit,
    judge(value) {
      if (value !== null && value <= 0) return { refusal: t('diagram.sizeNotPositive') };
      const size = value === null ? null : { value, unit };
      const edit = patchEntry(`pin:${pin.id}`, { size });
      return size && !isPlausibleSize(size)
        ? { edit, question: t('diagram.sizeUnusual', { size: sizeText(size) }) }
        : { edit };
    },
  });
}
