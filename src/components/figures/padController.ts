import { createStore } from 'zustand';
import { type Edit, putEntry, together } from '../../domain/inspection/edits';
import { t } from '../../i18n';
import { requiredContext } from '../../providers/requiredContext';
import { buzz } from '../haptics';
import { fieldBeside, type FigureField } from './figureField';

interface PadState {
  fieldId: string | null;
  /** Null until a key is pressed; the first digit replaces the saved figure. */
  typed: string | null;
  /** The saved figure has only had its sign turned, so a digit still starts a new, negative one. */
  signOnly: boolean;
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
  typed: null,
  signOnly: false,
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
    if (fieldId === this.state.getState().fieldId || !this.host.edit(() => [])) return;
    this.leave(() => {
      this.state.setState({ fieldId, typed });
      this.host.onFocus(fieldId);
    });
  }

  type(text: string): void {
    const field = this.field();
    if (!field) return;
    if (text.length > LONGEST_TYPED) {
      this.state.setState({ refusal: t('common.tooLong', { most: LONGEST_TYPED }) });
      return;
    }
    this.state.setState({ typed: text, signOnly: false, refusal: '' });
    this.host.edit(putEntry(`pending:${field.id}`, { text }));
  }

  append(key: string): void {
    const { typed, signOnly } = this.state.getState();
    const start = typed === null ? '' : signOnly ? '-' : typed;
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
    const signOnly = this.state.getState().typed === null;
    const shown = this.shownText();
    this.type(shown.startsWith('-') ? shown.slice(1) : `-${shown}`);
    this.state.setState({ signOnly });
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
      this.state.setState({ typed: null, refusal: check.refusal });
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

  /** Drops a figure that was a slip, leaving the one from before. */
  retype(): void {
    this.host.edit(putEntry(`pending:${this.state.getState().fieldId}`, null));
    this.state.setState({ typed: null, question: null });
  }

  private field(): FigureField | undefined {
    const { fieldId } = this.state.getState();
    return this.host.fields.find((field) => field.id === fieldId);
  }

  private shownText(): string {
    return this.state.getState().typed ?? this.field()?.text ?? '';
  }
}

export const [PadProvider, usePad] = requiredContext<PadController>('number pad');
