import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/layout';
import { Button, type ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface Props extends Pick<ButtonProps, 'label' | 'busy' | 'onPress'> {
  title: string;
  detail: string;
}

/** Offers what suits the vehicle's facts better. */
export function SwitchOffer({ title, detail, ...button }: Props): ReactNode {
  return (
    <Notice icon="swap-horizontal" tone="advisory" title={title} detail={detail}>
      <Button compact {...button} style={styles.action} />
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { marginTop: SPACE.gap } });
