import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  entryReasonSchema,
  getEntryMinutes,
  hasBlockingFlag,
  isOpenEntry,
  resolveEntryTimes,
} from '../../../domain/attendance/index.js';
import { getWallTimes, parseShiftTimes } from '../../../domain/scheduling/index.js';
import { addRecord, updateRecord } from '../../actions/index.js';
import { useFormats } from '../../hooks/index.js';
import { selectTimezone, selectToday, selectUsers } from '../../selectors/index.js';
import { generateId } from '../../utilities/index.js';
import { Banner, Form } from '../../widgets/index.js';
import { useEntryFormat } from './EntryTable.js';

const toFormValues = (entry, timezone) => {
  const { clockIn, clockOut } = entry;
  const values = getWallTimes({ start: clockIn, end: clockOut ?? clockIn }, timezone);
  return isOpenEntry(entry) || hasBlockingFlag(entry) ? { ...values, endTime: null } : values;
};

/** Corrects `entry`, or adds one from `initialValues`. */
export const TimeEntryForm = ({ entry: currentEntry, initialValues, onSuccess }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDuration } = useFormats();
  const formatEntry = useEntryFormat();
  const timezone = useSelector(selectTimezone);
  const today = useSelector(selectToday);
  const users = useSelector(selectUsers);
  const [newId] = useState(generateId);
  // The entry as the form first showed it, so that a later change fails the version check.
  const [entry] = useState(currentEntry);

  const fields = [
    !entry && {
      name: 'userId',
      type: 'select',
      label: t('entry.person'),
      options: users.map(({ id, name, role }) => ({
        value: id,
        label: name,
        detail: t(`roles.${role}`),
      })),
    },
    { name: 'date', type: 'date', label: t('common.date') },
    { name: 'startTime', type: 'time', label: t('entry.in'), isHalfWidth: true },
    {
      name: 'endTime',
      type: 'time',
      label: t('entry.out'),
      isHalfWidth: true,
      optional: !entry || (isOpenEntry(entry) && !hasBlockingFlag(entry)),
    },
    { name: 'reason', label: t('entry.reason'), hint: entry && t('entry.cancelHint') },
  ];

  const saveEntry = ({ reason }, values) => {
    // Throws for a time that a clock change skips.
    parseShiftTimes({ ...values, endTime: values.endTime ?? values.startTime }, timezone);
    const body = { ...resolveEntryTimes(values, timezone, entry), reason };
    return dispatch(
      entry
        ? updateRecord('time-entries', entry.id, { ...body, version: entry.version })
        : addRecord('time-entries', { ...body, id: newId, userId: values.userId })
    );
  };

  const renderPreview = ({ values }) => {
    if (!values.date || !values.startTime || !values.endTime) return null;
    const times = resolveEntryTimes(values, timezone, entry);
    const title = formatDuration(Math.max(0, getEntryMinutes(times)));
    return <Banner tone="neutral" icon="clock" title={title} message={formatEntry(times)} />;
  };

  return (
    <Form
      fields={fields}
      schema={entryReasonSchema}
      initialValues={entry ? toFormValues(entry, timezone) : { date: today, ...initialValues }}
      onSubmit={saveEntry}
      onSuccess={onSuccess}
    >
      {renderPreview}
    </Form>
  );
};
