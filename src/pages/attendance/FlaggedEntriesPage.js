import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { runRecordAction } from '../../actions/index.js';
import { useFormats, useRecordQuery } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { selectFlaggedEntries, selectPunchesToReview } from '../../selectors/attendance/index.js';
import { selectUsersById } from '../../selectors/index.js';
import {
  Button,
  EmptyState,
  Page,
  ResourceLoadState,
  SegmentedControl,
  Table,
  Text,
} from '../../widgets/index.js';
import { EntryTable } from './EntryTable.js';

const PunchTable = ({ punches, empty }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDateTime } = useFormats();
  const usersById = useSelector(selectUsersById);

  const columns = [
    {
      key: 'punch',
      title: t('entry.person'),
      isStrong: true,
      render: ({ userId }) => usersById[userId]?.name,
      getDetail: ({ kind, at, receivedAt, outcome }) =>
        [
          `${t(`clock.punch.${kind}`)} · ${formatDateTime(at)}`,
          t('entry.receivedAt', { at: formatDateTime(receivedAt) }),
          t(`flagged.outcome.${outcome}`),
        ].join('\n'),
    },
    {
      key: 'review',
      width: 76,
      align: 'right',
      render: ({ id }) => (
        <Button
          label={t('flagged.seen')}
          onPress={() => dispatch(runRecordAction('punches', id, 'review'))}
        />
      ),
    },
  ];
  return <Table scroll columns={columns} rows={punches} empty={empty} />;
};

/** For managers: the flagged entries, and the punches that changed no entry. */
export const FlaggedEntriesPage = ({ navigation }) => {
  const { t } = useTranslation();
  const entries = useSelector(selectFlaggedEntries);
  const punches = useSelector(selectPunchesToReview);
  const [tab, setTab] = useState(
    entries.length === 0 && punches.length > 0 ? 'punches' : 'entries'
  );
  // No live change announces that an open entry has passed the 16-hour limit.
  useRecordQuery('time-entries', { flagged: true });

  const empty = <EmptyState icon="circle-check" title={t('flagged.empty')} />;
  return (
    <Page
      title={t('flagged.title')}
      scroll={false}
      footer={
        <Button
          variant="filled"
          icon="plus"
          label={t('entry.add')}
          onPress={() => navigation.navigate(SCREENS.TIME_ENTRY_FORM)}
        />
      }
    >
      <SegmentedControl
        label={t('flagged.title')}
        options={[
          { value: 'entries', label: t('flagged.entries', { total: entries.length }) },
          { value: 'punches', label: t('flagged.punches', { total: punches.length }) },
        ]}
        value={tab}
        onChange={setTab}
      />
      <Text variant="caption">{t(`flagged.hint.${tab}`)}</Text>
      <ResourceLoadState resource={tab === 'entries' ? 'time-entries' : 'punches'}>
        {tab === 'entries' ? (
          <EntryTable scroll showsName title={t('entry.person')} entries={entries} empty={empty} />
        ) : (
          <PunchTable punches={punches} empty={empty} />
        )}
      </ResourceLoadState>
    </Page>
  );
};
