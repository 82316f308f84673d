import { useNavigation } from '@react-navigation/native';
import isMatch from 'lodash/isMatch.js';
import pick from 'lodash/pick.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { getWeekStart, ROLES } from '../../../../domain/index.js';
import {
  getWallTimes,
  isOvernight,
  parseShiftTimes,
  resolveShiftTimes,
  shiftFormSchema,
} from '../../../../domain/scheduling/index.js';
import { addRecord } from '../../../actions/index.js';
import { editShift } from '../../../actions/scheduling/index.js';
import { useToast } from '../../../hooks/index.js';
import {
  selectDepartments,
  selectFacility,
  selectTimezone,
  selectToday,
} from '../../../selectors/index.js';
import { selectShiftTypes } from '../../../selectors/scheduling/index.js';
import { generateId } from '../../../utilities/index.js';
import { Form, Page, Text, TimeInput } from '../../../widgets/index.js';
import { useWarningConfirmation } from '../candidates.js';
import { RecordLoader } from '../RecordLoader.js';
import { AssigneeInput } from './AssigneeInput.js';
import { ShiftTypeInput } from './ShiftTypeInput.js';

const EndTimeInput = ({ field, ...props }) => {
  const { t } = useTranslation();
  return (
    <>
      <TimeInput field={field} {...props} />
      {isOvernight(field.values) && <Text variant="caption">{t('scheduling.nextDay')}</Text>}
    </>
  );
};

const ShiftForm = ({ storedShift, initialValues }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const confirmWarnings = useWarningConfirmation();
  const departments = useSelector(selectDepartments);
  const shiftTypes = useSelector(selectShiftTypes);
  const timezone = useSelector(selectTimezone);
  // The edit is made from the version that the form opened with, whatever has arrived since.
  const [original] = useState(storedShift);
  const [id] = useState(() => original?.id ?? generateId());

  const toShift = (values, getTimes) => {
    // Unchanged times keep their instants, which can be the second of a repeated hour.
    const isSameTime = original && isMatch(values, getWallTimes(original, timezone));
    const { start, end } = isSameTime ? original : getTimes(values, timezone);
    return { ...pick(values, 'departmentId', 'role', 'assigneeId', 'draft'), id, start, end };
  };
  const getShift = values =>
    shiftFormSchema.required.every(name => values[name])
      ? toShift(values, resolveShiftTimes)
      : null;

  const fields = [
    { name: 'date', type: 'date', label: t('common.date') },
    shiftTypes.length > 0 && {
      name: 'type',
      label: t('scheduling.shiftType'),
      optional: true,
      Input: ShiftTypeInput,
      shiftTypes,
    },
    { name: 'startTime', type: 'time', label: t('scheduling.start'), isHalfWidth: true },
    {
      name: 'endTime',
      type: 'time',
      label: t('scheduling.end'),
      isHalfWidth: true,
      Input: EndTimeInput,
    },
    {
      name: 'departmentId',
      type: 'select',
      label: t('common.department'),
      options: departments.map(each => ({ value: each.id, label: each.name })),
      isHalfWidth: true,
    },
    {
      name: 'role',
      type: 'select',
      label: t('common.role'),
      options: ROLES.map(value => ({ value, label: t(`roles.${value}`) })),
      isHalfWidth: true,
    },
    {
      name: 'assigneeId',
      type: 'select',
      label: t('scheduling.assignee'),
      optional: true,
      Input: AssigneeInput,
      getShift,
    },
    !original && {
      name: 'draft',
      type: 'switch',
      label: t('scheduling.keepDraft'),
      hint: t('scheduling.keepDraftHint'),
    },
  ];

  const saveShift = async values => {
    const shift = toShift(values, parseShiftTimes);
    if (!(await confirmWarnings(shift))) return false;
    return dispatch(original ? editShift(original, shift) : addRecord('shifts', shift));
  };

  const handleSuccess = ({ draft }) => {
    showToast(t(draft ? 'scheduling.draftSaved' : 'common.saved'));
    navigation.goBack();
  };

  return (
    <Page title={t(original ? 'scheduling.editShift' : 'scheduling.addShift')}>
      <Form
        fields={fields}
        schema={shiftFormSchema}
        initialValues={initialValues}
        onSubmit={saveShift}
        onSuccess={handleSuccess}
      >
        {original?.draft === false && (
          <Text variant="caption">{t('scheduling.editPublishedHint')}</Text>
        )}
      </Form>
    </Page>
  );
};

/** Edits the route's `shiftId`, or adds a shift in its `weekStart` with its other values. */
export const ShiftFormPage = ({ route }) => {
  const { shiftId, weekStart, ...values } = route.params;
  const { t } = useTranslation();
  const { timezone, firstWeekday } = useSelector(selectFacility);
  const today = useSelector(selectToday);

  if (!shiftId) {
    const date = weekStart === getWeekStart(today, firstWeekday) ? today : weekStart;
    return <ShiftForm initialValues={{ date, role: 'care_staff', draft: true, ...values }} />;
  }
  return (
    <RecordLoader resource="shifts" id={shiftId} title={t('scheduling.editShift')}>
      {shift => (
        <ShiftForm
          storedShift={shift}
          initialValues={{ ...shift, ...getWallTimes(shift, timezone) }}
        />
      )}
    </RecordLoader>
  );
};
