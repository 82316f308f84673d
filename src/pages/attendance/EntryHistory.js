import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormats, useRemoteData } from '../../hooks/index.js';
import { selectUsersById } from '../../selectors/index.js';
import { Card, ListRow, LoadState } from '../../widgets/index.js';
import { useEntryFormat } from './EntryTable.js';

/** Every change to `entry`, with the time at which the server received it. */
export const EntryHistory = ({ entry }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const formatEntry = useEntryFormat();
  const usersById = useSelector(selectUsersById);
  const request = { path: `/time-entries/${entry.id}/history` };
  const { data, ...loadState } = useRemoteData(request, entry.version);

  const describeChange = ({ action, at, before, after }) =>
    [
      t('entry.receivedAt', { at: formatDateTime(at) }),
      action === 'update' && t('entry.previousTimes', { times: formatEntry(before) }),
      after.reason,
    ]
      .filter(Boolean)
      .join('\n');

  return (
    <Card title={t('entry.history')} padded={false}>
      <LoadState {...loadState}>
        {data?.items.map((change, index) => (
          <ListRow
            key={change.id}
            index={index}
            title={t(`entry.change.${change.action}`, { name: usersById[change.userId]?.name })}
            subtitle={describeChange(change)}
          />
        ))}
      </LoadState>
    </Card>
  );
};
