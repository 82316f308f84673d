import { useTranslation } from 'react-i18next';

import { NOTE } from '../../../../domain/index.js';
import { TextField } from '../../../widgets/index.js';

/** An optional note that goes with whichever of several buttons is pressed. */
export const NoteField = ({ value, onChange }) => {
  const { t } = useTranslation();
  const label = t('common.note');
  return (
    <TextField
      label={label}
      placeholder={t('form.optional', { label })}
      maxLength={NOTE.maxLength}
      value={value}
      onChangeText={onChange}
    />
  );
};
