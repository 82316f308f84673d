import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '../Button.js';
import { TextField } from '../TextField.js';

export const PlainInput = ({ field, onChange, ...props }) => (
  <TextField
    label={field.label}
    placeholder={field.placeholder}
    onChangeText={onChange}
    {...props}
    {...field.inputProps}
  />
);

export const PasswordInput = props => {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <PlainInput
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <IconAction
          icon={isRevealed ? 'eye-off' : 'eye'}
          size={18}
          label={t(isRevealed ? 'form.hide' : 'form.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
};
