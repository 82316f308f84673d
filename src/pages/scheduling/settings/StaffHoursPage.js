import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { workDetailsSchema } from '../../../../domain/accounts/index.js';
import { writeRecord } from '../../../actions/index.js';
import { useFormats } from '../../../hooks/index.js';
import { selectActiveUsers, selectFacility } from '../../../selectors/index.js';
import { filterBySearch, joinDetails } from '../../../utilities/index.js';
import { Form, NoMatches, Page, SearchField, Sheet, Table } from '../../../widgets/index.js';

export const StaffHoursPage = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatNumber } = useFormats();
  const users = useSelector(selectActiveUsers);
  const { defaultWeeklyHours } = useSelector(selectFacility);
  const [searchText, setSearchText] = useState('');
  const [editedUser, setEditedUser] = useState(null);

  const columns = [
    {
      key: 'name',
      title: t('common.name'),
      isStrong: true,
      render: ({ name }) => name,
      getDetail: ({ role, phone }) =>
        joinDetails(t(`roles.${role}`), phone ?? t('scheduling.staffHours.noPhone')),
    },
    {
      key: 'hours',
      title: t('staff.weeklyHours'),
      width: 90,
      align: 'right',
      render: ({ weeklyHours }) => formatNumber(weeklyHours ?? defaultWeeklyHours),
    },
  ];
  const fields = [
    {
      name: 'weeklyHours',
      type: 'decimal',
      label: t('staff.weeklyHours'),
      hint: t('staff.weeklyHoursHint', { hours: defaultWeeklyHours }),
      optional: true,
    },
    { name: 'phone', type: 'phone', label: t('common.phone'), optional: true },
  ];

  const closeSheet = () => setEditedUser(null);
  const saveDetails = body =>
    dispatch(
      writeRecord('users', { method: 'PATCH', path: `/users/${editedUser.id}/work-details`, body })
    );

  return (
    <Page title={t('scheduling.staffHours.title')} scroll={false}>
      <SearchField value={searchText} onChange={setSearchText} />
      <Table
        scroll
        columns={columns}
        rows={filterBySearch(users, searchText, ({ name }) => name)}
        onRowPress={setEditedUser}
        empty={<NoMatches />}
      />
      {editedUser && (
        <Sheet title={editedUser.name} onClose={closeSheet}>
          <Form
            fields={fields}
            schema={workDetailsSchema}
            initialValues={editedUser}
            onSubmit={saveDetails}
            onSuccess={closeSheet}
          />
        </Sheet>
      )}
    </Page>
  );
};
