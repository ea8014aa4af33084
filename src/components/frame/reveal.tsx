import {
  createContext,
  type ReactNode,
  type Ref,
  type RefObject,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { layout, SPACE } from '../../theme/layout';

type Span = Record<'top' | 'bottom', number>;

/** The least scrolling that shows all of the target, or its top if it is too tall. */
function shiftToShow(target: Span, frame: Span): number {
  const roomAbove = target.top - frame.top - SPACE.gutter;
  const hiddenBelow = target.bottom + SPACE.gutter - frame.bottom;
  return Math.min(roomAbove, Math.max(0, hiddenBelow));
}

/** Keeps the field being typed in clear of the number pad or the keyboard. */
export class Revealer {
  private frame: View | null = null;
  private target: View | null = null;
  private offset = 0;
  private scrolledAway = false;

  constructor(readonly scrollTo: (offset: number) => void) {}

  readonly scrollProps: ScrollViewProps = {
    onScroll: (event) => {
      this.offset = event.nativeEvent.contentOffset.y;
      this.scrolledAway = !!this.target && !this.showsSomeOf(this.target);
    },
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
  };

  readonly setFrame = (frame: View | null): void => {
    this.frame = frame;
  };

  /** A field keeps the focus while other rows are answered, and must not pull the page back. */
  readonly noteResize = (): void => {
    if (!this.scrolledAway) this.reveal();
  };

  private readonly reveal = (): void => {
    this.scrolledAway = false;
    if (!this.target || !this.frame) return;
    const shift = shiftToShow(
      this.target.getBoundingClientRect(),
      this.frame.getBoundingClientRect(),
    );
    if (Math.abs(shift) < 1) return;
    this.offset = Math.max(0, this.offset + shift);
    this.scrollTo(this.offset);
  };

  showsSomeOf(view: View): boolean {
    const { top, bottom } = view.getBoundingClientRect();
    const frame = this.frame?.getBoundingClientRect();
    return !frame || (bottom > frame.top && top < frame.bottom);
  }

  /** Goes further if the field being typed in lies low in that view. */
  showAtTop(view?: View | null): void {
    if (!view || !this.frame) return;
    const { top, bottom } = view.getBoundingClientRect();
    const frame = this.frame.getBoundingClientRect();
    const shift = top - frame.top - SPACE.gap;
    const moved = { top: frame.top + shift, bottom: frame.bottom + shift };
    const target = this.target?.getBoundingClientRect();
    const inside = target && target.top >= top && target.bottom <= bottom;
    this.scrollTo(Math.max(0, this.offset + shift + (inside ? shiftToShow(target, moved) : 0)));
  }

  grab(fromY: number): (toY: number) => void {
    const { offset } = this;
    return (toY) => this.scrollTo(Math.max(0, offset + fromY - toY));
  }

  follow(target: View | null): () => void {
    this.target = target;
    const frame = requestAnimationFrame(this.reveal);
    return () => {
      cancelAnimationFrame(frame);
      if (this.target === target) this.target = null;
    };
  }
}

const RevealerContext = createContext<Revealer | null>(null);

interface Props {
  scrollTo: (offset: number) => void;
  /** Renders the scroll view or list, with these props on it. */
  children: (scrollProps: ScrollViewProps) => ReactNode;
  ref?: Ref<Revealer>;
}

export function RevealArea({ scrollTo, children, ref }: Props): ReactNode {
  const [revealer] = useState(() => new Revealer(scrollTo));
  useImperativeHandle(ref, () => revealer, [revealer]);
  const { setFrame, noteResize, scrollProps } = revealer;
  return (
    <View ref={setFrame} collapsable={false} onLayout={noteResize} style={layout.fill}>
      <RevealerContext value={revealer}>{children(scrollProps)}</RevealerContext>
    </View>
  );
}

/** While `active`, the view given this ref is scrolled into sight, and again when what it `shows` changes. */
export function useKeptInView(active: boolean, shows?: string): RefObject<View | null> {
  const revealer = use(RevealerContext);
  const view = useRef<View>(null);
  useEffect(() => (active ? revealer?.follow(view.current) : undefined), [active, revealer, shows]);
  return view;
}

/** For a view that has taken a touch from the page: scrolls the page as that finger moves on. */
export function useGrabPage(): Revealer['grab'] {
  const revealer = use(RevealerContext);
  return (fromY) => revealer?.grab(fromY) ?? (() => undefined);
}
