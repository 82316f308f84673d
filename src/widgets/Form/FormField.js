import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '../Layout.js';
import { Text } from '../Text.js';

/** One field: its label, its input, and its error or hint. */
export const FormField = ({ field, control, values, setValue, onSubmitEditing }) => {
  const { t } = useTranslation();
  const { name, label, hint, optional, isHalfWidth, hasOwnLabel, emptyValue, Input, props } = field;
  const { field: input, fieldState } = useController({ name, control, defaultValue: emptyValue });
  const errorMessage = fieldState.error?.message;

  const handleChange = value => {
    input.onChange(value);
    field.onChange?.(value, { values, setValue });
  };

  return (
    <Column gap="xs" style={isHalfWidth ? styles.half : styles.full}>
      {!hasOwnLabel && (
        <Text variant="label">{optional ? t('form.optional', { label }) : label}</Text>
      )}
      <Input
        {...props}
        {...(onSubmitEditing && { onSubmitEditing, returnKeyType: 'go' })}
        field={{ ...field, values, setValue }}
        value={input.value}
        onChange={handleChange}
        hasError={Boolean(errorMessage)}
      />
      {errorMessage ? (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="caption">{hint}</Text>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  full: { width: '100%' },
  half: { flexGrow: 1, flexBasis: '40%' },
});
