import { type ReactNode, type Ref, useRef } from 'react';
import { type NativeScrollEvent, ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../../theme/layout';
import { RevealArea, type Revealer } from './reveal';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Called while it scrolls with under two screens to go. */
  onNearEnd?: () => void;
  ref?: Ref<Revealer>;
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y < 3 * layoutMeasurement.height;
}

/** A screen's scrolling content, as a column of cards. */
export function ScrollBody({ children, style, onNearEnd, ref }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  return (
    <RevealArea ref={ref} scrollTo={(y) => scroller.current?.scrollTo({ y, animated: false })}>
      {(scrollProps) => (
        <ScrollView
          ref={scroller}
          contentContainerStyle={[layout.page, style]}
          {...scrollProps}
          onScroll={(event) => {
            scrollProps.onScroll?.(event);
            if (isNearEnd(event.nativeEvent)) onNearEnd?.();
          }}
        >
          {children}
        </ScrollView>
      )}
    </RevealArea>
  );
}
