import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { type Colors, darkColors } from './colors';
import { TYPE } from './typography';

export function paperTheme(colors: Colors): MD3Theme {
  const base = colors === darkColors ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { labelLarge: { ...TYPE.item, fontWeight: 'normal' } } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.on,
      surface: colors.surface,
      surfaceVariant: colors.line,
      onSurface: colors.text,
      inverseSurface: colors.text,
      backdrop: colors.scrim,
    },
  };
}

export function navigationTheme(colors: Colors): Theme {
  const base = colors === darkColors ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      background: colors.bg,
      card: colors.surface,
      text: colors.text,
      border: colors.line,
    },
  };
}
