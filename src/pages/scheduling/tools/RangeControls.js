import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { addDays, countDaysBetween } from '../../../../domain/index.js';
import { useFormats } from '../../../hooks/index.js';
import { selectDepartments } from '../../../selectors/index.js';
import {
  Card,
  Column,
  PeriodPager,
  SegmentedControl,
  SelectInput,
  Text,
} from '../../../widgets/index.js';

const WEEK_COUNTS = [1, 2, 4, 6, 8];

export const toWeekRange = ({ departmentId, weekStart, weekCount = 1 }) => ({
  departmentId,
  from: weekStart,
  to: addDays(weekStart, weekCount * 7 - 1),
});

export const DepartmentSelect = ({ value, onChange }) => {
  const { t } = useTranslation();
  const label = t('common.department');
  const options = useSelector(selectDepartments).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <SelectInput field={{ label, options }} value={value} onChange={onChange} />
    </Column>
  );
};

/** Chooses a `range` of whole weeks: `{ departmentId, from, to }`. */
export const RangeControls = ({ range, onChange, children }) => {
  const { t } = useTranslation();
  const { formatDateRange } = useFormats();
  const { departmentId, from, to } = range;
  const weekCount = (countDaysBetween(from, to) + 1) / 7;
  const changeRange = changes =>
    onChange(toWeekRange({ departmentId, weekStart: from, weekCount, ...changes }));

  return (
    <Card>
      <DepartmentSelect value={departmentId} onChange={id => changeRange({ departmentId: id })} />
      <Column gap="xs">
        <Text variant="label">{t('rotaTools.weekCount')}</Text>
        <SegmentedControl
          isInput
          label={t('rotaTools.weekCount')}
          options={WEEK_COUNTS.map(value => ({ value, label: String(value) }))}
          value={weekCount}
          onChange={count => changeRange({ weekCount: count })}
        />
      </Column>
      <PeriodPager
        label={formatDateRange(from, to)}
        previousLabel={t('rotaTools.weekEarlier')}
        nextLabel={t('rotaTools.weekLater')}
        onStep={step => changeRange({ weekStart: addDays(from, step * 7) })}
      />
      {children}
    </Card>
  );
};
