import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IMPORT_LIMITS } from '../../../../domain/scheduling/tools/limits.js';
import { useFormats, useToast } from '../../../hooks/index.js';
import { selectDepartmentsById, selectUsersById } from '../../../selectors/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Banner, Table, Text } from '../../../widgets/index.js';
import { ExampleTable } from './ExampleTable.js';
import { ImportPage } from './ImportPage.js';
import { OutcomeTag } from './OutcomeTag.js';

const renderOutcome = ({ outcome }) => <OutcomeTag outcome={outcome} />;

const StaffItemsTable = ({ items }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const usersById = useSelector(selectUsersById);
  const departmentsById = useSelector(selectDepartmentsById);

  const describeChanges = ({ userId, email, changes, newDepartmentNames }) => {
    const { name, role, departmentIds = [], phone, weeklyHours } = changes;
    const details = [
      userId && name && t('importStaff.previousName', { name: usersById[userId]?.name }),
      role && t(`roles.${role}`),
      ...departmentIds.map(id => departmentsById[id]?.name),
      ...newDepartmentNames,
      weeklyHours !== undefined && t('duration.hours', { hours: formatNumber(weeklyHours) }),
      phone,
    ];
    return `${email}\n${joinDetails(...details)}`.trim();
  };
  const columns = [
    {
      key: 'name',
      title: t('common.name'),
      isStrong: true,
      render: ({ name }) => name,
      getDetail: describeChanges,
    },
    { key: 'outcome', title: t('common.status'), width: 88, align: 'right', render: renderOutcome },
  ];
  return <Table scroll columns={columns} rows={items} />;
};

export const ImportStaffPage = ({ navigation }) => {
  const { t } = useTranslation();
  const showToast = useToast();

  const describeConfirmation = ({ counts, newDepartmentNames }) => [
    counts.added > 0 && t('importStaff.confirmAdded', { count: counts.added }),
    counts.updated > 0 && t('importStaff.confirmUpdated', { count: counts.updated }),
    newDepartmentNames.length > 0 &&
      t('importStaff.confirmDepartments', { names: newDepartmentNames.join(', ') }),
  ];

  const handleImported = counts => {
    showToast(t('importStaff.done', counts));
    navigation.goBack();
  };

  return (
    <ImportPage
      title={t('importStaff.title')}
      path="/staff-imports"
      itemsLabel={t('rotaTools.people')}
      ItemsTable={StaffItemsTable}
      describeConfirmation={describeConfirmation}
      onImported={handleImported}
    >
      <Banner
        tone="neutral"
        icon="sheet"
        title={t('importStaff.introTitle')}
        message={t('importStaff.intro')}
      />
      <ExampleTable title={t('importStaff.exampleTitle')} text={t('importStaff.example')} />
      <Text>{t('importStaff.columns')}</Text>
      <Text variant="caption">{t('importStaff.limits', IMPORT_LIMITS)}</Text>
    </ImportPage>
  );
};
