import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { getLocalDate, getWeekday } from '../../../../domain/index.js';
import { repeatSchema } from '../../../../domain/scheduling/index.js';
import { sendRequest } from '../../../actions/index.js';
import { writeShifts } from '../../../actions/scheduling/index.js';
import { useToast } from '../../../hooks/index.js';
import { selectFacility } from '../../../selectors/index.js';
import { Button, Form, Page, Sheet } from '../../../widgets/index.js';
import { CopyPreview } from '../CopyPreview.js';
import { RecordLoader } from '../RecordLoader.js';
import { listWeekdays, useShiftFormats } from '../useShiftFormats.js';
import { ShiftSummary } from './ShiftSummary.js';

const INTERVALS = [1, 2, 3, 4];

const RepeatForm = ({ shift }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { formatWeekday, getUserName } = useShiftFormats();
  const { timezone, firstWeekday } = useSelector(selectFacility);
  const [preview, setPreview] = useState(null);
  const path = `/shifts/${shift.id}/repeat`;
  const count = preview?.plan.items.length;

  const fields = [
    {
      name: 'weekdays',
      type: 'chips',
      label: t('scheduling.repeatWeekdays'),
      options: listWeekdays(firstWeekday).map(value => ({
        value,
        label: formatWeekday(value, 'weekday'),
      })),
    },
    {
      name: 'intervalWeeks',
      type: 'select',
      label: t('scheduling.repeatInterval'),
      options: INTERVALS.map(value => ({
        value,
        label: t('scheduling.everyWeeks', { count: value }),
      })),
    },
    {
      name: 'weekCount',
      type: 'integer',
      label: t('scheduling.repeatWeekCount'),
      hint: t('scheduling.repeatWeekCountHint'),
    },
  ];

  const loadPreview = async pattern => ({
    pattern,
    plan: await dispatch(
      sendRequest({ method: 'POST', path, body: { ...pattern, preview: true } })
    ),
  });

  const repeatShift = async () => {
    showToast(
      t('scheduling.draftsAdded', { count: await dispatch(writeShifts(path, preview.pattern)) })
    );
    setPreview(null);
    navigation.popToTop();
  };

  return (
    <Page title={t('scheduling.repeat')} subtitle={getUserName(shift.assigneeId)}>
      <ShiftSummary shift={shift} />
      <Form
        fields={fields}
        schema={repeatSchema}
        initialValues={{
          weekdays: [getWeekday(getLocalDate(shift.start, timezone))],
          intervalWeeks: 1,
          weekCount: 4,
        }}
        submitLabel={t('scheduling.preview.title')}
        onSubmit={loadPreview}
        onSuccess={setPreview}
      />
      {preview && (
        <Sheet
          title={t('scheduling.preview.title')}
          onClose={() => setPreview(null)}
          footer={
            count > 0 && (
              <Button
                variant="filled"
                label={t('scheduling.addDrafts', { count })}
                onPress={repeatShift}
              />
            )
          }
        >
          <CopyPreview plan={preview.plan} />
        </Sheet>
      )}
    </Page>
  );
};

export const RepeatShiftPage = ({ route }) => {
  const { t } = useTranslation();
  return (
    <RecordLoader resource="shifts" id={route.params.shiftId} title={t('scheduling.repeat')}>
      {shift => <RepeatForm shift={shift} />}
    </RecordLoader>
  );
};
