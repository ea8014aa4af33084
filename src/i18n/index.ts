import { createInstance, type ParseKeys, type TOptions } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React and the report's HTML builder each escape for themselves.
  interpolation: { escapeValue: false },
});

const translate = i18n.getFixedT('en');
const fixedWords = new Map<ParseKeys, string>();

/** Words with nothing to fill in are looked up once, since a row asks for a dozen at each drawing. */
export const t = ((key: ParseKeys, options?: TOptions) => {
  if (options) return translate(key, options);
  if (!fixedWords.has(key)) fixedWords.set(key, translate(key));
  return fixedWords.get(key);
}) as typeof translate;
