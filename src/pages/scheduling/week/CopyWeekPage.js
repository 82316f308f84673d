import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { addDays } from '../../../../domain/index.js';
import { writeShifts } from '../../../actions/scheduling/index.js';
import { useRemoteData, useToast } from '../../../hooks/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Button, LoadState, Page, Row, Text } from '../../../widgets/index.js';
import { CopyPreview } from '../CopyPreview.js';
import { useShiftFormats } from '../useShiftFormats.js';
import { WeekPager } from './WeekPager.js';

const COPY_PATH = '/shifts/copy-week';

/** Copies a chosen week of the route's `departmentId` into its `weekStart`. */
export const CopyWeekPage = ({ navigation, route }) => {
  const { departmentId, weekStart } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { formatWeek, getDepartmentName } = useShiftFormats();
  const [sourceWeekStart, setSourceWeekStart] = useState(addDays(weekStart, -7));

  const body = { departmentId, sourceWeekStart, targetWeekStart: weekStart };
  const preview = useRemoteData({
    method: 'POST',
    path: COPY_PATH,
    body: { ...body, preview: true },
  });
  const count = preview.data?.items.length ?? 0;

  const copyWeek = async () => {
    showToast(t('scheduling.draftsAdded', { count: await dispatch(writeShifts(COPY_PATH, body)) }));
    navigation.goBack();
  };

  return (
    <Page
      title={t('scheduling.copyWeek')}
      subtitle={joinDetails(
        t('scheduling.copyInto', { week: formatWeek(weekStart) }),
        getDepartmentName(departmentId)
      )}
      footer={
        count > 0 && (
          <Button
            variant="filled"
            label={t('scheduling.addDrafts', { count })}
            onPress={copyWeek}
          />
        )
      }
    >
      <Row justify="space-between">
        <Text variant="strong">{t('scheduling.copyFrom')}</Text>
        <WeekPager weekStart={sourceWeekStart} onChange={setSourceWeekStart} />
      </Row>
      <LoadState {...preview}>{preview.data && <CopyPreview plan={preview.data} />}</LoadState>
    </Page>
  );
};
