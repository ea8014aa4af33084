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

/** Only a count changes which words a key has, so the rest are looked up once. A row asks for a dozen. */
export const t = ((key: ParseKeys, options?: TOptions) => {
  if (options?.count !== undefined || options?.returnObjects) return translate(key, options);
  const words = fixedWords.get(key) ?? translate(key, { skipInterpolation: true });
  fixedWords.set(key, words);
  return options ? i18n.services.interpolator.interpolate(words, options, 'en', {}) : words;
}) as typeof translate;
