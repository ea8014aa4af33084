import { type ReactNode, useRef } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../../theme/layout';
import { RevealArea } from './reveal';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A screen's scrolling content, as a column of cards. */
export function ScrollBody({ children, style }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  return (
    <RevealArea scrollTo={(y) => scroller.current?.scrollTo({ y, animated: false })}>
      {(scrollProps) => (
        <ScrollView ref={scroller} contentContainerStyle={[layout.page, style]} {...scrollProps}>
          {children}
        </ScrollView>
      )}
    </RevealArea>
  );
}
