import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider, Portal } from 'react-native-paper';
import type { Settings } from '../../domain/settings/settings';
import { ColorsProvider } from '../../providers/theme';
import { darkColors, lightColors } from '../../theme/colors';
import { paperTheme } from '../../theme/libraryThemes';
import { TapShield } from './TapShield';
import { ToastHost } from './ToastHost';
import { UnderDialogs } from './UnderDialogs';

interface Props {
  appearance: Settings['appearance'];
  children: ReactNode;
}

/** The colours, and the layers for dialogs and notices that are drawn in them. */
export function Appearance({ appearance, children }: Props): ReactNode {
  const system = useColorScheme();
  const colors =
    (appearance === 'system' ? system : appearance) === 'dark' ? darkColors : lightColors;
  const theme = useMemo(() => paperTheme(colors), [colors]);
  return (
    <ColorsProvider value={colors}>
      <PaperThemeProvider theme={theme}>
        <TapShield style={{ backgroundColor: colors.bg }}>
          <ToastHost>
            <Portal.Host>
              <UnderDialogs>{children}</UnderDialogs>
            </Portal.Host>
          </ToastHost>
        </TapShield>
      </PaperThemeProvider>
    </ColorsProvider>
  );
}
