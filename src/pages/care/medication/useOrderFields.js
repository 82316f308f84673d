import range from 'lodash/range.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { toTerms } from '../../../../domain/care/medication/index.js';
import { getWeekStart } from '../../../../domain/index.js';
import { useFormats } from '../../../hooks/index.js';
import { selectToday, selectUsers } from '../../../selectors/index.js';

const SCHEDULED_FREQUENCIES = ['daily', 'weekdays', 'interval'];

// Autocorrect can turn one drug's name or unit into another's.
const VERBATIM = { autoCorrect: false, spellCheck: false };

const getFrequency = ({ prn, weekdays, intervalDays }) => {
  if (prn) return 'prn';
  if (weekdays) return 'weekdays';
  return intervalDays ? 'interval' : 'daily';
};

export const toFormValues = order => ({
  ...order,
  frequency: getFrequency(order),
  minIntervalHours: order.minIntervalMinutes && order.minIntervalMinutes / 60,
});

export const toOrderTerms = ({ minIntervalHours = null, ...values }) =>
  toTerms({ ...values, minIntervalMinutes: minIntervalHours && Math.round(minIntervalHours * 60) });

/** The fields of the order form. An existing `order` keeps its drug, and whether it is PRN. */
export const useOrderFields = order => {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useSelector(selectToday);
  const delegates = useSelector(selectUsers).filter(
    ({ id, role, active }) => (role === 'care_staff' && active) || order?.delegateIds.includes(id)
  );

  const frequencies = order ? SCHEDULED_FREQUENCIES : [...SCHEDULED_FREQUENCIES, 'prn'];
  const isPrn = ({ frequency }) => order?.prn ?? frequency === 'prn';
  const fields = [
    !order && { name: 'drug', inputProps: VERBATIM },
    {
      name: 'dose',
      hint: t('orders.doseHint'),
      isHalfWidth: true,
      inputProps: { ...VERBATIM, autoCapitalize: 'none' },
    },
    { name: 'route', hint: t('orders.routeHint'), isHalfWidth: true },
    !order?.prn && {
      name: 'frequency',
      type: 'select',
      options: frequencies.map(value => ({ value, label: t(`orders.frequency.${value}`) })),
    },
    {
      name: 'weekdays',
      type: 'chips',
      options: range(1, 8).map(value => ({
        value,
        label: formatDate(getWeekStart(today, value), 'weekday'),
      })),
      isVisible: ({ frequency }) => frequency === 'weekdays',
    },
    {
      name: 'intervalDays',
      type: 'integer',
      hint: t('orders.intervalDaysHint'),
      isVisible: ({ frequency }) => frequency === 'interval',
    },
    {
      name: 'times',
      type: 'timeList',
      itemLabel: t('common.time'),
      addLabel: t('orders.addTime'),
      hint: !order && t('orders.timesHint'),
      isVisible: ({ frequency }) => SCHEDULED_FREQUENCIES.includes(frequency),
    },
    { name: 'minIntervalHours', type: 'decimal', optional: true, isVisible: isPrn },
    { name: 'maxDosesPerDay', type: 'integer', optional: true, isVisible: isPrn },
    { name: 'startDate', type: 'date', isHalfWidth: true },
    { name: 'endDate', type: 'date', isHalfWidth: true, optional: true },
    { name: 'instructions', type: 'multiline', optional: true },
    {
      name: 'delegateIds',
      type: 'multiSelect',
      placeholder: t('orders.nursesOnly'),
      options: delegates.map(({ id, name }) => ({ value: id, label: name })),
      optional: true,
    },
  ];
  return fields.filter(Boolean).map(field => ({ ...field, label: t(`orders.${field.name}`) }));
};
