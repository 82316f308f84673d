import { i18n } from '../localization/index.js';

/** Keeps i18next on the chosen language, or on the phone's until one is chosen. */
export const startLanguage = ({ getState, listen }) => {
  const applyLanguage = () => {
    const phoneLanguage = new Intl.DateTimeFormat().resolvedOptions().locale.split('-')[0];
    return i18n.changeLanguage(getState().session.language ?? phoneLanguage);
  };
  listen({
    predicate: (action, state, previousState) =>
      state.session.language !== previousState.session.language,
    effect: applyLanguage,
  });
  applyLanguage();
};
