import { createStore } from 'zustand';
import { type Edit, putEntry, together } from '../../domain/inspection/edits';
import { t } from '../../i18n';
import { requiredContext } from '../../providers/requiredContext';
import { buzz } from '../haptics';
import { fieldBeside, type FigureField } from './figureField';

interface PadState {
  fieldId: string | null;
  /** It came up unasked and is still untouched, so nothing scrolls for it. */
  offered: boolean;
  /** Null until a key is pressed. */
  typed: string | null;
  /**
   * While the figure is selected, the next digit starts a new one with this sign. Backspace and
   * +/− work on the figure itself. Null once digits are added to it.
   */
  restart: '' | '-' | null;
  refusal: string;
  question: { text: string; keep: () => void } | null;
}

/** What the pad needs from the screen that it is docked in. */
export interface PadHost {
  fields: FigureField[];
  /** False, with the locked notice shown, when the inspection is signed. */
  edit(edit: Edit): boolean;
  onFocus(fieldId: string): void;
}

const CLOSED: PadState = {
  fieldId: null,
  offered: false,
  typed: null,
  restart: '',
  refusal: '',
  question: null,
};
const LONGEST_TYPED = 32;

/** Typed digits are saved as pending text, and count only when the field is left. */
export class PadController {
  readonly state = createStore<PadState>(() => CLOSED);

  constructor(private host: PadHost) {}

  setHost(host: PadHost): void {
    this.host = host;
  }

  open(fieldId: string, typed: string | null = null): void {
    const now = this.state.getState();
    if ((fieldId === now.fieldId && !now.offered) || !this.host.edit(() => [])) return;
    this.leave(() => {
      this.state.setState({ fieldId, typed, restart: typed === null ? '' : null });
      this.host.onFocus(fieldId);
    });
  }

  offer(fieldId: string): void {
    if (this.state.getState().fieldId === null) this.state.setState({ fieldId, offered: true });
  }

  type(text: string): void {
    const field = this.field();
    // A keyboard reaches the pad even behind the question.
    if (!field || this.state.getState().question) return;
    // Takes up an offer.
    this.open(field.id);
    if (text.length > LONGEST_TYPED) {
      this.state.setState({ refusal: t('common.tooLong', { most: LONGEST_TYPED }) });
      return;
    }
    this.state.setState({ typed: text, restart: null, refusal: '' });
    this.host.edit(putEntry(`pending:${field.id}`, { text }));
  }

  append(key: string): void {
    const start = this.state.getState().restart ?? this.shownText();
    if (key !== '.' || !/[.,]/.test(start)) this.type(start + key);
  }

  /** An empty clipboard must not blank the figure. */
  paste(text: string): void {
    if (text.trim() === '') this.state.setState({ refusal: t('figures.nothingToPaste') });
    else this.type(text.trim());
  }

  backspace(): void {
    this.type(this.shownText().slice(0, -1));
  }

  flipSign(): void {
    const { restart } = this.state.getState();
    const shown = this.shownText();
    this.type(/^[-−–]/.test(shown) ? shown.slice(1) : `-${shown}`);
    if (restart !== null) this.state.setState({ restart: restart ? '' : '-' });
  }

  /** A value on the grid is a whole figure, so it counts at once. */
  pick(value: number): void {
    this.state.setState({ typed: String(value) });
    this.step(1);
  }

  /** Blanks the figure and stays on it. */
  clear(): void {
    this.state.setState({ typed: '' });
    this.saveAndStay();
  }

  /** Saves the figure and runs `then`, with the pad left where it is. */
  saveAndStay(then?: () => void): void {
    const { fieldId } = this.state.getState();
    this.leave(() => {
      this.state.setState({ fieldId });
      then?.();
    });
  }

  /** Saves and moves on; past either end the pad closes. */
  step(by: 1 | -1): void {
    const target = fieldBeside(this.host.fields, this.field(), by);
    if (target) this.open(target.id);
    else this.leave();
  }

  /** Gives the field's reason for having no figure, and moves past all the fields that it covers. */
  skip(): void {
    let target = this.field();
    const skip = target?.skip;
    if (!skip) return;
    while (target?.skip === skip) target = fieldBeside(this.host.fields, target, 1);
    const nextId = target?.id;
    this.leave(() => {
      this.host.edit(skip.edit);
      if (nextId) this.open(nextId);
    });
  }

  /** Saves the figure, closes and runs `then`. False if it was refused or needs an answer first. */
  leave(then?: () => void): boolean {
    const field = this.field();
    const { typed, fieldId } = this.state.getState();
    const close = (): void => {
      if (fieldId !== null) this.state.setState(CLOSED);
      then?.();
    };
    if (!field || typed === null) {
      close();
      return true;
    }

    const dropPending = putEntry(`pending:${field.id}`, null);
    const check = field.judge(typed);
    if ('refusal' in check) {
      buzz('fail');
      this.host.edit(dropPending);
      this.state.setState({ typed: null, restart: '', refusal: check.refusal });
      return false;
    }
    const keep = (): void => {
      buzz(check.badge?.tone);
      this.host.edit(together([dropPending, check.edit]));
      close();
    };
    if (check.question) this.state.setState({ question: { text: check.question, keep } });
    else keep();
    return !check.question;
  }

  /** Goes back to a questioned figure, selected, so that it can be mended or typed afresh. */
  retype(): void {
    this.state.setState({ restart: '', question: null });
  }

  private field(): FigureField | undefined {
    const { fieldId } = this.state.getState();
    return this.host.fields.find((field) => field.id === fieldId);
  }

  /** Thousands commas are dropped, or Backspace on 45,210 would leave a decimal comma. */
  private shownText(): string {
    const saved = this.field()?.text ?? '';
    return this.state.getState().typed ?? saved.replaceAll(',', '').replace('−', '-');
  }
}

export const [PadProvider, usePad] = requiredContext<PadController>('number pad');
