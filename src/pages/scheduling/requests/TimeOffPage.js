import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getInstantRange, isDate } from '../../../../domain/index.js';
import { isOverlapping, timeOffFormSchema } from '../../../../domain/scheduling/index.js';
import { selectNow, selectTimezone } from '../../../selectors/index.js';
import { selectOwnShifts } from '../../../selectors/scheduling/index.js';
import { Banner, Form, Page } from '../../../widgets/index.js';
import { useShiftFormats } from '../useShiftFormats.js';
import { useRequestSender } from './useRequestSender.js';

const AffectedShifts = ({ from, to }) => {
  const { t } = useTranslation();
  const { formatShift } = useShiftFormats();
  const range = getInstantRange(from, to, useSelector(selectTimezone));
  const now = useSelector(selectNow);
  const shifts = useSelector(selectOwnShifts).filter(
    shift => shift.end > now && isOverlapping(shift, range)
  );
  if (shifts.length === 0) return null;
  return (
    <Banner
      tone="neutral"
      title={t('scheduling.timeOffShifts', { count: shifts.length })}
      message={shifts.map(formatShift).join('\n')}
    />
  );
};

const moveLastDay = (from, { values, setValue }) => {
  if (isDate(from) && (!values.to || values.to < from)) setValue('to', from);
};

/** The route's optional `date` fills both ends. */
export const TimeOffPage = ({ navigation, route }) => {
  const { date } = route.params;
  const { t } = useTranslation();
  const sendShiftRequest = useRequestSender();

  const fields = [
    { name: 'from', type: 'date', label: t('scheduling.firstDay'), onChange: moveLastDay },
    { name: 'to', type: 'date', label: t('scheduling.lastDay') },
    {
      name: 'note',
      type: 'multiline',
      label: t('common.note'),
      hint: t('scheduling.privateNoteHint'),
      optional: true,
    },
  ];

  return (
    <Page title={t('scheduling.askTimeOff')}>
      <Form
        fields={fields}
        schema={timeOffFormSchema}
        initialValues={{ from: date, to: date }}
        submitLabel={t('scheduling.sendRequest')}
        onSubmit={body => sendShiftRequest({ ...body, type: 'time_off' })}
        onSuccess={() => navigation.goBack()}
      >
        {({ values: { from, to } }) =>
          Boolean(from && to) && <AffectedShifts from={from} to={to} />
        }
      </Form>
    </Page>
  );
};
