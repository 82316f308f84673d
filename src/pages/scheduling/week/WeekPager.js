import { useTranslation } from 'react-i18next';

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
      <PeriodPager
        label={formatWeek(weekStart)}
        previousLabel={t('scheduling.previousWeek')}
        nextLabel={t('scheduling.nextWeek')}
        onStep={step => onChange(addDays(weekStart, step * 7))}
      />
    </Row>
  );
};
