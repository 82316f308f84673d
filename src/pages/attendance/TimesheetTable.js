import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormats } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { selectUsersById } from '../../selectors/index.js';
import { sortByName } from '../../utilities/index.js';
import { EmptyState, Table, Tag } from '../../widgets/index.js';

const STATUS_TONES = {
  draft: 'neutral',
  submitted: 'accent',
  approved: 'good',
  returned: 'caution',
};

export const TimesheetStatusTag = ({ status }) => {
  const { t } = useTranslation();
  return <Tag tone={STATUS_TONES[status]} label={t(`timesheets.status.${status}`)} />;
};

export const TimesheetTable = ({ timesheets, emptyMessage }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange, formatDuration } = useFormats();
  const usersById = useSelector(selectUsersById);

  const columns = [
    {
      key: 'name',
      title: t('entry.person'),
      isStrong: true,
      render: ({ name }) => name,
      getDetail: ({ periodStart, periodEnd }) => formatDateRange(periodStart, periodEnd),
    },
    {
      key: 'total',
      title: t('entry.worked'),
      width: 96,
      align: 'right',
      render: ({ totalMinutes }) => formatDuration(totalMinutes),
    },
    {
      key: 'status',
      title: t('common.status'),
      width: 82,
      align: 'right',
      render: ({ status }) => <TimesheetStatusTag status={status} />,
    },
  ];

  return (
    <Table
      scroll
      columns={columns}
      rows={sortByName(timesheets.map(each => ({ ...each, name: usersById[each.userId]?.name })))}
      onRowPress={({ id }) => navigation.navigate(SCREENS.TIMESHEET, { timesheetId: id })}
      empty={<EmptyState icon="file-clock" title={t('timesheets.empty')} message={emptyMessage} />}
    />
  );
};
