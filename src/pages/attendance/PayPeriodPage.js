import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { facilitySchema, PAY_PERIODS } from '../../../domain/accounts/index.js';
import { getPayPeriod } from '../../../domain/attendance/index.js';
import { writeRecord } from '../../actions/index.js';
import { useFormats } from '../../hooks/index.js';
import { selectFacility, selectToday } from '../../selectors/index.js';
import { Banner, Form, Page } from '../../widgets/index.js';

export const PayPeriodPage = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDateRange } = useFormats();
  const facility = useSelector(selectFacility);
  const today = useSelector(selectToday);

  const fields = [
    {
      name: 'payPeriod',
      type: 'segmented',
      label: t('payPeriod.length'),
      options: PAY_PERIODS.map(value => ({ value, label: t(`payPeriod.option.${value}`) })),
    },
    { name: 'payPeriodAnchor', type: 'date', label: t('payPeriod.anchor') },
  ];

  const renderPreview = ({ values }) => {
    if (!values.payPeriodAnchor) return null;
    const { from, to } = getPayPeriod(values, today);
    const title = t('payPeriod.current', { dates: formatDateRange(from, to) });
    return <Banner tone="neutral" title={title} message={t('payPeriod.changeHint')} />;
  };

  return (
    <Page title={t('payPeriod.title')}>
      <Form
        fields={fields}
        schema={facilitySchema}
        initialValues={facility}
        onSubmit={body =>
          dispatch(writeRecord('facilities', { method: 'PATCH', path: '/facility', body }))
        }
        onSuccess={() => navigation.goBack()}
      >
        {renderPreview}
      </Form>
    </Page>
  );
};
