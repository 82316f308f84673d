import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
// The values are wall-clock text. In UTC, no clock change can shift them.
const PICKER_TIMEZONE = 'UTC';
// iOS takes the 24-hour clock from the locale.
const IOS_LOCALES = { en: 'en-GB', es: 'es-ES' };

const parseValue = (value, mode) => moment.utc(value, VALUE_FORMATS[mode]).toDate();

const formatValue = (date, mode) => moment.utc(date).format(VALUE_FORMATS[mode]);

// The library's Android component would reopen its dialog whenever a handler's identity changes.
const AndroidPicker = ({ mode, value, onChange, onClose }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value, mode),
      timeZoneName: PICKER_TIMEZONE,
      is24Hour: true,
      onValueChange: (event, date) => {
        onChange(formatValue(date, mode));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    })
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
};

// Only the compact style fits a half-width field.
const IosPicker = ({ mode, value, language, onChange, onClose }) => {
  const hasChangedRef = useRef(false);

  const handleValueChange = (event, date) => {
    hasChangedRef.current = true;
    onChange(formatValue(date, mode));
  };

  // Choosing the value that the popover opened with raises no change event.
  const handleDismiss = () => {
    if (!hasChangedRef.current) onChange(value);
    onClose();
  };

  return (
    <NativePicker
      mode={mode}
      display="compact"
      value={parseValue(value, mode)}
      timeZoneName={PICKER_TIMEZONE}
      locale={IOS_LOCALES[language]}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      style={styles.compact}
    />
  );
};

/** The system's date or time picker, open while it is rendered. */
export const DateTimePicker = props =>
  Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start' },
});
