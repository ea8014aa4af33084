import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { fontRule, MARGIN_RULE, type Printer, withRules } from '../services/printer';
import { PAGE, PRINT_FACES } from '../theme/print';
import { FONT_FILES } from '../theme/typography';

function fontRules(): Promise<string[]> {
  return Promise.all(
    PRINT_FACES.map(async ({ weight, name }) => {
      const { localUri, uri } = await Asset.fromModule(FONT_FILES[`Inter_${name}`]).downloadAsync();
      return fontRule(weight, await new File(localUri ?? uri).base64());
    }),
  );
}

export const phonePrinter: Printer = {
  async toPdf(html) {
    // iOS takes its margins as an option, which Android ignores.
    const marginRules = Platform.OS === 'android' ? [MARGIN_RULE] : [];
    const { uri } = await printToFileAsync({
      html: withRules(html, [...marginRules, ...(await fontRules())]),
      ...PAGE,
      // Android would otherwise print at the font size of the phone's own settings.
      textZoom: 100,
    });
    return uri;
  },
  preview: (uri) =>
    printAsync({ uri }).catch((error: { code?: string }) => {
      // iOS rejects when the preview is closed without printing.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),
};
