import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { runRecordAction } from '../../actions/index.js';
import {
  useFormats,
  usePermission,
  useRecord,
  useRecordQuery,
  useToast,
} from '../../hooks/index.js';
import { selectTimeEntries } from '../../selectors/attendance/index.js';
import { Button, Card, EmptyState, LoadState, Page, Text } from '../../widgets/index.js';
import { EntryHistory } from './EntryHistory.js';
import { EntrySummary } from './EntryTable.js';
import { TimeEntryForm } from './TimeEntryForm.js';

const EntryCard = ({ entry, children }) => {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormats();
  const shift = useRecord('shifts', entry.shiftId);
  useRecordQuery('shifts', entry.shiftId ? { ids: entry.shiftId } : null);

  return (
    <Card>
      <EntrySummary showsName entry={entry} />
      {shift && (
        <Text variant="caption">
          {t('entry.shift', { times: formatTimeRange(shift.start, shift.end) })}
        </Text>
      )}
      {children}
    </Card>
  );
};

/**
 * The route's `entryId` with its history, and for managers its form. Without `entryId`, it adds an
 * entry, starting from the route's `initialValues`.
 */
export const TimeEntryFormPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const canReview = usePermission('timesheets.review');
  const { entryId, initialValues } = route.params ?? {};
  const entry = useSelector(selectTimeEntries).find(({ id }) => id === entryId);
  const loadState = useRecordQuery('time-entries', entryId ? { ids: entryId } : null);

  const handleSuccess = () => {
    showToast(t('common.saved'));
    navigation.goBack();
  };

  if (!entry) {
    return (
      <Page title={t(entryId ? 'entry.title' : 'entry.add')}>
        {entryId ? (
          <LoadState {...loadState}>
            <EmptyState icon="clock" title={t('errors.not_found')} />
          </LoadState>
        ) : (
          <TimeEntryForm initialValues={initialValues} onSuccess={handleSuccess} />
        )}
      </Page>
    );
  }

  const { flags, version, queueStatus } = entry;
  const canEdit = canReview && !queueStatus;
  const acceptEntry = async () => {
    await dispatch(runRecordAction('time-entries', entryId, 'accept', { version }));
    handleSuccess();
  };

  return (
    <Page title={t('entry.title')}>
      <EntryCard entry={entry}>
        {canEdit && flags.length > 0 && !flags.includes('missed_clock_out') && (
          <Button icon="check" label={t('entry.accept')} onPress={acceptEntry} />
        )}
        {!canReview && <Text variant="caption">{t('entry.askManager')}</Text>}
      </EntryCard>
      {canEdit && <TimeEntryForm entry={entry} onSuccess={handleSuccess} />}
      {version > 0 && <EntryHistory entry={entry} />}
    </Page>
  );
};
