import moment from 'moment-timezone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import { useSelector } from 'react-redux';

import { isTime } from '../../../domain/index.js';
import { useDevice, useFormats } from '../../hooks/index.js';
import { selectTimezone, selectToday } from '../../selectors/index.js';
import { IconAction } from '../Button.js';
import { Column } from '../Layout.js';
import { Text } from '../Text.js';
import { TextField } from '../TextField.js';

const DIGIT = /\d/;
const DATE_MASK = [DIGIT, DIGIT, '/', DIGIT, DIGIT, '/', DIGIT, DIGIT, DIGIT, DIGIT];
const TIME_MASK = [DIGIT, DIGIT, ':', DIGIT, DIGIT];
const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FIRST_ZONES = moment.tz.zonesForCountry('US');

// A single digit before a separator gains its zero: 4/1/2027 and 7:30 are read as typed.
const applyMask = (text, mask) =>
  formatWithMask({ text: text.replace(/\b(\d)(?=[/.:-])/g, '0$1'), mask }).masked;

const parseDate = (text, format) => moment.utc(text, format, true);

const MaskedPickerInput = ({ mode, label, pickerValue, onPick, caption, ...props }) => {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Column gap="xs">
      <TextField
        label={label}
        keyboardType="number-pad"
        selectTextOnFocus
        trailing={
          <IconAction
            icon={mode === 'date' ? 'calendar' : 'clock'}
            size={18}
            label={t(`form.pick.${mode}`)}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        }
        {...props}
      />
      {caption && <Text variant="caption">{caption}</Text>}
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={pickerValue}
          language={i18n.resolvedLanguage}
          onChange={onPick}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
};

/** `value` is YYYY-MM-DD once the text is a date, and the typed text until then. */
export const DateInput = ({ field, value, onChange, hasError }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useSelector(selectToday);
  const isMonthFirst = MONTH_FIRST_ZONES.includes(useSelector(selectTimezone));
  const typedFormat = isMonthFirst ? 'MM/DD/YYYY' : 'DD/MM/YYYY';
  const isComplete = parseDate(value, ISO_DATE_FORMAT).isValid();

  const handleChangeText = text => {
    const maskedText = applyMask(text, DATE_MASK);
    const candidates = [
      parseDate(text.trim(), ISO_DATE_FORMAT),
      parseDate(maskedText, typedFormat),
    ];
    onChange(candidates.find(date => date.isValid())?.format(ISO_DATE_FORMAT) ?? maskedText);
  };

  return (
    <MaskedPickerInput
      mode="date"
      label={field.label}
      value={isComplete ? moment.utc(value).format(typedFormat) : value}
      placeholder={t(isMonthFirst ? 'form.monthFirst' : 'form.dayFirst')}
      caption={isComplete && formatDate(value, 'full')}
      hasError={hasError}
      onChangeText={handleChangeText}
      pickerValue={isComplete ? value : today}
      onPick={onChange}
    />
  );
};

/** `value` is HH:mm on the 24-hour clock. */
export const TimeInput = ({ field, value, onChange, hasError }) => (
  <MaskedPickerInput
    mode="time"
    label={field.label}
    value={value}
    placeholder="HH:MM"
    hasError={hasError}
    onChangeText={text => onChange(applyMask(text.replace(/^[3-9]/, '0$&'), TIME_MASK))}
    pickerValue={isTime(value) ? value : '08:00'}
    onPick={onChange}
  />
);
