import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { schedulingLimitsSchema } from '../../../../domain/accounts/index.js';
import { writeRecord } from '../../../actions/index.js';
import { useToast } from '../../../hooks/index.js';
import { selectFacility } from '../../../selectors/index.js';
import { Banner, Form, Page } from '../../../widgets/index.js';
import { listWeekdays, useShiftFormats } from '../useShiftFormats.js';

export const LimitsPage = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { formatWeekday } = useShiftFormats();
  const facility = useSelector(selectFacility);

  const fields = [
    { name: 'minRestHours', type: 'decimal', label: t('scheduling.limits.minRestHours') },
    {
      name: 'maxConsecutiveDays',
      type: 'integer',
      label: t('scheduling.limits.maxConsecutiveDays'),
    },
    {
      name: 'defaultWeeklyHours',
      type: 'decimal',
      label: t('staff.weeklyHours'),
      hint: t('scheduling.limits.defaultWeeklyHoursHint'),
    },
    {
      name: 'firstWeekday',
      type: 'select',
      label: t('scheduling.limits.firstWeekday'),
      options: listWeekdays(1).map(value => ({ value, label: formatWeekday(value) })),
    },
  ];

  const saveLimits = async body => {
    await dispatch(
      writeRecord('facilities', { method: 'PATCH', path: '/facility/scheduling-limits', body })
    );
    showToast(t('common.saved'));
  };

  return (
    <Page title={t('scheduling.limits.title')}>
      <Banner tone="neutral" message={t('scheduling.limits.hint')} />
      <Form
        fields={fields}
        schema={schedulingLimitsSchema}
        initialValues={facility}
        onSubmit={saveLimits}
        onSuccess={() => navigation.goBack()}
      />
    </Page>
  );
};
