import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { LANGUAGES } from '../../../domain/accounts/index.js';
import { chooseLanguage } from '../../actions/index.js';
import { SegmentedControl, useAsyncPress } from '../../widgets/index.js';

export const LanguageControl = () => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { handlePress } = useAsyncPress(language => dispatch(chooseLanguage(language)));

  return (
    <SegmentedControl
      isInput
      label={t('settings.language')}
      options={LANGUAGES.map(value => ({ value, label: t('common.languageName', { lng: value }) }))}
      value={i18n.resolvedLanguage}
      onChange={handlePress}
    />
  );
};
