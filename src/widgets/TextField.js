import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { COLORS, INPUT_STYLE, TOUCH_TARGET } from '../globalStyles/index.js';
import { IconAction } from './Button.js';
import { Icon } from './Icon.js';

/** A bordered TextInput. `label` is for screen readers; `trailing` is a node inside the border. */
export const TextField = ({ label, icon, trailing, hasError = false, onBlur, style, ...props }) => {
  const [isFocused, setIsFocused] = useState(false);
  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        trailing && styles.withTrailing,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color="softText" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={COLORS.softText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, icon && styles.afterIcon, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
};

export const SearchField = ({ value, onChange, label, ...props }) => {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      icon="search"
      label={label ?? t('common.search')}
      placeholder={label ?? t('common.search')}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconAction icon="x" size={18} label={t('common.clear')} onPress={() => onChange('')} />
        )
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  box: { ...INPUT_STYLE, gap: 0 },
  afterIcon: { marginLeft: INPUT_STYLE.gap },
  focused: { borderColor: COLORS.accent },
  invalid: { borderColor: COLORS.danger },
  withTrailing: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    fontSize: 16,
    color: COLORS.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 76, paddingVertical: 10, textAlignVertical: 'top' },
});
