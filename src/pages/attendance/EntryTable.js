import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  BLOCKING_FLAGS,
  getEntryMinutes,
  isEmptyEntry,
  isOpenEntry,
  listEntryFlags,
} from '../../../domain/attendance/index.js';
import { countDaysBetween, getLocalDate } from '../../../domain/index.js';
import { useFormats } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { selectNow, selectTimezone, selectUsersById } from '../../selectors/index.js';
import { Column, Row, Table, Tag, Text } from '../../widgets/index.js';

const hasDuration = entry => !isOpenEntry(entry) && !isEmptyEntry(entry);

/** Returns `formatEntry(entry)`, which gives its date and times, as in "Mon 4 Oct · 20:00 – 08:00 +1". */
export const useEntryFormat = () => {
  const { formatDateTime, formatTime } = useFormats();
  const timezone = useSelector(selectTimezone);

  return entry => {
    const { clockIn, clockOut } = entry;
    if (!hasDuration(entry)) return formatDateTime(clockIn);
    const dayCount = countDaysBetween(
      getLocalDate(clockIn, timezone),
      getLocalDate(clockOut, timezone)
    );
    return `${formatDateTime(clockIn)} – ${formatTime(clockOut)}${dayCount > 0 ? ` +${dayCount}` : ''}`;
  };
};

export const EntrySummary = ({ entry, showsName = false }) => {
  const { t } = useTranslation();
  const formatEntry = useEntryFormat();
  const now = useSelector(selectNow);
  const usersById = useSelector(selectUsersById);
  const { userId, editedBy, source, queueStatus } = entry;

  const tags = [
    ...listEntryFlags(entry, now).map(flag => ({
      label: t(`entry.flag.${flag}`),
      tone: BLOCKING_FLAGS.includes(flag) ? 'danger' : 'caution',
    })),
    editedBy && { label: t(source === 'manual' ? 'entry.added' : 'entry.edited') },
    queueStatus && { label: t(`sync.item.${queueStatus}`) },
  ].filter(Boolean);

  return (
    <Column gap="xs">
      {showsName && <Text variant="strong">{usersById[userId]?.name}</Text>}
      <Text variant={showsName ? 'caption' : 'body'}>{formatEntry(entry)}</Text>
      {tags.length > 0 && (
        <Row wrap gap="xs">
          {tags.map(tag => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      )}
    </Column>
  );
};

/** A Table of time `entries`, each of which opens its page. `title` heads the first column. */
export const EntryTable = ({ title, entries, showsName = false, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormats();

  const columns = [
    { key: 'entry', title, render: entry => <EntrySummary entry={entry} showsName={showsName} /> },
    {
      key: 'duration',
      title: t('entry.worked'),
      width: 88,
      align: 'right',
      isStrong: true,
      render: entry =>
        isOpenEntry(entry) ? t('entry.open') : formatDuration(getEntryMinutes(entry)),
    },
  ];

  return (
    <Table
      columns={columns}
      rows={entries}
      onRowPress={({ id }) => navigation.navigate(SCREENS.TIME_ENTRY_FORM, { entryId: id })}
      {...props}
    />
  );
};
