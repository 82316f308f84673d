import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addDays } from '../../../../domain/index.js';
import { IconAction, PeriodPager, Row } from '../../../widgets/index.js';
import { useShiftFormats } from '../useShiftFormats.js';

/** With `onReset`, it also has a button that returns to the current week. */
export const WeekPager = ({ weekStart, onChange, onReset }) => {
  const { t } = useTranslation();
  const { formatWeek } = useShiftFormats();
  return (
    <Row gap="none">
      {onReset && (
        <IconAction
          icon="calendar-check"
          size={20}
          color="accent"
          label={t('scheduling.thisWeek')}
          onPress={onReset}
        />
      )}
      <View style={styles.pager}>
        <PeriodPager
          label={formatWeek(weekStart)}
          previousLabel={t('scheduling.previousWeek')}
          nextLabel={t('scheduling.nextWeek')}
          onStep={step => onChange(addDays(weekStart, step * 7))}
        />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  // Keeps the buttons in place for repeated taps, while the label's width changes.
  pager: { minWidth: 184 },
});
