import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getEntryMinutes, isOverdueEntry } from '../../../domain/attendance/index.js';
import { getLocalDate } from '../../../domain/index.js';
import { useFormats, usePermission } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { selectOpenEntry, selectOwnEntries } from '../../selectors/attendance/index.js';
import { selectFacility, selectIsLoaded, selectNow, selectToday } from '../../selectors/index.js';
import {
  Button,
  Card,
  Column,
  EmptyState,
  ListRow,
  Page,
  ResourceLoadState,
  Text,
} from '../../widgets/index.js';
import { EntryTable } from './EntryTable.js';
import { PunchButton, useSavePunch } from './PunchButton.js';

/** The punch that PunchButton does not offer. `entry` is the open entry, or null. */
const AlternativePunchButton = ({ entry }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const savePunch = useSavePunch();
  const now = useSelector(selectNow);

  const getAlternative = () => {
    if (!entry) {
      const confirmation = { title: t('clock.confirm.out'), message: t('clock.outAnywayMessage') };
      return { label: t('clock.outAnyway'), punch: { kind: 'out' }, confirmation };
    }
    if (isOverdueEntry(entry, now))
      return { label: t('clock.stillWorking'), punch: { kind: 'out' } };
    const message = t('clock.forgotMessage', { at: formatDateTime(entry.clockIn) });
    const confirmation = { title: t('clock.confirm.in'), message };
    return { label: t('clock.forgot'), punch: { kind: 'in', forgotClockOut: true }, confirmation };
  };

  const { label, punch, confirmation } = getAlternative();
  return <Button variant="plain" label={label} onPress={() => savePunch(punch, confirmation)} />;
};

export const ClockPage = ({ navigation }) => {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatDuration } = useFormats();
  const canReview = usePermission('timesheets.review');
  const { timezone, locationEnabled } = useSelector(selectFacility);
  const now = useSelector(selectNow);
  const today = useSelector(selectToday);
  const openEntry = useSelector(selectOpenEntry);
  const isLoaded = useSelector(state => selectIsLoaded(state, 'time-entries'));
  const isStateKnown = isLoaded || Boolean(openEntry);
  const todaysEntries = useSelector(selectOwnEntries).filter(
    entry => getLocalDate(entry.clockOut ?? now, timezone) === today
  );

  const describeOpenEntry = ({ clockIn }) =>
    t('clock.openFor', {
      duration: formatDuration(Math.max(0, getEntryMinutes({ clockIn, clockOut: now }))),
      at: formatDateTime(clockIn),
    });

  return (
    <Page title={t('clock.title')} subtitle={formatDate(today, 'long')}>
      <Card>
        {isStateKnown && (
          <Column gap="none">
            <Text variant="display">{t(openEntry ? 'clock.stateIn' : 'clock.stateOut')}</Text>
            {openEntry && <Text variant="caption">{describeOpenEntry(openEntry)}</Text>}
          </Column>
        )}
        <PunchButton />
        <AlternativePunchButton entry={openEntry} />
        {locationEnabled && <Text variant="caption">{t('clock.locationNote')}</Text>}
      </Card>
      <ResourceLoadState resource="time-entries">
        <EntryTable
          title={t('clock.todaysEntries')}
          entries={todaysEntries}
          empty={
            <EmptyState icon="clock" title={t('clock.empty')} message={t('clock.emptyHint')} />
          }
        />
      </ResourceLoadState>
      <Card padded={false}>
        <ListRow
          icon="file-clock"
          title={t('timesheets.title')}
          onPress={() => navigation.navigate(SCREENS.TIMESHEETS)}
        />
        {canReview && (
          <ListRow
            index={1}
            icon="flag"
            title={t('flagged.title')}
            onPress={() => navigation.navigate(SCREENS.FLAGGED_ENTRIES)}
          />
        )}
      </Card>
    </Page>
  );
};
