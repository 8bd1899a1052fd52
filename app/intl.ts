// Hermes lacks Intl.Locale and Intl.PluralRules, which plural messages need.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import {createIntl, createIntlCache} from 'react-intl';

/** Shared by all React roots, so each message is parsed once. */
export const intl = createIntl(
  {locale: 'en', defaultLocale: 'en'},
  createIntlCache(),
);
