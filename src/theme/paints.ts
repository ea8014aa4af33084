import { StyleSheet, type TextStyle } from 'react-native';
import { remembered } from '../domain/basics/remembered';
import type { ColorName, Colors } from './colors';

type Paint<Property extends keyof TextStyle> = Record<ColorName, Pick<TextStyle, Property>>;

export interface Paints {
  ground: Paint<'backgroundColor'>;
  edge: Paint<'borderColor'>;
  ink: Paint<'color'>;
}

function paint<Property extends keyof TextStyle>(
  colors: Colors,
  property: Property,
): Paint<Property> {
  const styles = Object.entries(colors).map(([name, color]) => [name, { [property]: color }]);
  return StyleSheet.create(Object.fromEntries(styles));
}

/** Each colour as a ready style, which costs less to draw than one written in place. */
export const paintsOf = remembered((colors: Colors): Paints => ({
  ground: paint(colors, 'backgroundColor'),
  edge: paint(colors, 'borderColor'),
  ink: paint(colors, 'color'),
}));
