import xor from 'lodash/xor.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { COLORS, INPUT_STYLE, RADIUS, SPACING } from '../../globalStyles/index.js';
import { Icon } from '../Icon.js';
import { Row } from '../Layout.js';
import { OptionSheet } from '../OptionSheet.js';
import { SegmentedControl } from '../SegmentedControl.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

/** Looks like an input, shows `text`, and opens a picker. */
export const PickerButton = ({ label, text, placeholder, hasError = false, onPress }) => {
  const { t } = useTranslation();
  const shownText = text || (placeholder ?? t('form.choose'));
  return (
    <Touchable
      label={`${label}: ${shownText}`}
      onPress={onPress}
      style={[styles.box, hasError && styles.invalid]}
    >
      <Text color={text ? 'text' : 'softText'} numberOfLines={2} style={styles.boxText}>
        {shownText}
      </Text>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
};

export const SelectInput = ({ field, value, onChange, hasError, isMultiple = false }) => {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, placeholder } = field;
  const selectedValues = isMultiple ? value : [value];
  const text = options
    .filter(option => selectedValues.includes(option.value))
    .map(option => option.label)
    .join(', ');

  const handleSelect = selected => {
    onChange(isMultiple ? xor(value, [selected]) : selected);
    setIsOpen(isMultiple);
  };

  return (
    <>
      <PickerButton
        label={label}
        text={text}
        placeholder={placeholder}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={selectedValues}
          isMultiple={isMultiple}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export const SegmentedInput = ({ field, value, onChange }) => (
  <SegmentedControl
    isInput
    label={field.label}
    options={field.options}
    value={value}
    onChange={onChange}
  />
);

/** Several choices among a few short options, such as weekdays. */
export const ChipsInput = ({ field, value, onChange }) => (
  <Row wrap gap="xs" role="group" aria-label={field.label}>
    {field.options.map(option => {
      const isSelected = value.includes(option.value);
      return (
        <Touchable
          key={option.value}
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => onChange(xor(value, [option.value]))}
          style={[styles.chip, isSelected && styles.selectedChip]}
        >
          <Text variant="label" color={isSelected ? 'inverseText' : 'accent'}>
            {option.label}
          </Text>
        </Touchable>
      );
    })}
  </Row>
);

export const SwitchInput = ({ field, value, onChange }) => (
  <View style={styles.box}>
    <Text style={styles.boxText}>{field.label}</Text>
    <Switch
      accessibilityLabel={field.label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: COLORS.softText, true: COLORS.accent }}
      thumbColor={COLORS.card}
      activeThumbColor={COLORS.card}
      hitSlop={SPACING.md}
    />
  </View>
);

const styles = StyleSheet.create({
  box: { ...INPUT_STYLE, paddingVertical: SPACING.xs },
  boxText: { flex: 1, fontSize: 16 },
  invalid: { borderColor: COLORS.danger },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: COLORS.accent,
    borderRadius: RADIUS,
    backgroundColor: COLORS.card,
  },
  selectedChip: { backgroundColor: COLORS.accent },
});
