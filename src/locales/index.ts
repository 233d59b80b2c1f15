import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { pt } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each is named in its own words, so that it can be found from any other. */
export const LANGUAGES = [
  { code: 'en', name: 'English', texts: en },
  { code: 'de', name: 'Deutsch', texts: de },
  { code: 'es', name: 'Español', texts: es },
  { code: 'fr', name: 'Français', texts: fr },
  { code: 'pt', name: 'Português', texts: pt },
  { code: 'ja', name: '日本語', texts: ja },
] as const;

export type Language = (typeof LANGUAGES)[number]['code'];

/** The first of the user's languages ("de-AT", "en") that the app speaks. */
export function pickLanguage(languages: readonly string[]): Language {
  for (const tag of languages) {
    const [wanted] = tag.toLowerCase().split(/[-_]/);
    const spoken = LANGUAGES.find(({ code }) => code === wanted);
    if (spoken) {
      return spoken.code;
    }
  }
  return 'en';
}

export const i18n = i18next;

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map(({ code, texts }) => [code, { translation: texts }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React shows text as text, and the PDF escapes what it prints.
  interpolation: { escapeValue: false },
});
