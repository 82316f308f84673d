import { createInstance } from 'i18next';
import mapValues from 'lodash/mapValues.js';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES } from '../../domain/accounts/index.js';
import accounts from './accounts.json';
import attendance from './attendance.json';
import care from './care.json';
import chat from './chat.json';
import chatMedia from './chatMedia.json';
import common from './common.json';
import home from './home.json';
import medication from './medication.json';
import rotaTools from './rotaTools.json';
import scheduling from './scheduling.json';
import settings from './settings.json';
import supplies from './supplies.json';

/** One file per topic. Each maps a key to its text in every language. */
export const TOPICS = [
  accounts,
  attendance,
  care,
  chat,
  chatMedia,
  common,
  home,
  medication,
  rotaTools,
  scheduling,
  settings,
  supplies,
];

const strings = Object.assign({}, ...TOPICS);

export const i18n = createInstance().use(initReactI18next);

i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map(language => [language, { translation: mapValues(strings, language) }])
  ),
  supportedLngs: LANGUAGES,
  fallbackLng: 'en',
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});
