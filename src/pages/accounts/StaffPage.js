import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../../routes.js';
import { selectDepartments, selectUsers } from '../../selectors/index.js';
import { filterBySearch, joinDetails } from '../../utilities/index.js';
import { Button, NoMatches, Page, Row, SearchField, Table, Tag } from '../../widgets/index.js';

const renderStatus = (user, t) => {
  if (!user.active) return <Tag label={t('staff.deactivated')} />;
  if (user.invitePending) return <Tag tone="caution" label={t('staff.invited')} />;
  return <Tag tone="good" label={t('staff.active')} />;
};

export const StaffPage = ({ navigation }) => {
  const { t } = useTranslation();
  const users = useSelector(selectUsers);
  const departments = useSelector(selectDepartments);
  const [searchText, setSearchText] = useState('');

  const describeUser = ({ role, departmentIds }) =>
    joinDetails(
      t(`roles.${role}`),
      ...departments.filter(({ id }) => departmentIds.includes(id)).map(({ name }) => name)
    );

  const matches = filterBySearch(
    users,
    searchText,
    user => `${user.name} ${user.email} ${describeUser(user)}`
  );
  const columns = [
    {
      key: 'name',
      title: t('common.name'),
      isStrong: true,
      render: ({ name }) => name,
      getDetail: describeUser,
    },
    {
      key: 'status',
      title: t('common.status'),
      width: 96,
      align: 'right',
      render: user => renderStatus(user, t),
    },
  ];

  return (
    <Page
      title={t('staff.title')}
      scroll={false}
      footer={
        <Row align="stretch">
          <Button
            grow
            icon="sheet"
            label={t('staff.import')}
            onPress={() => navigation.navigate(SCREENS.IMPORT_STAFF)}
          />
          <Button
            grow
            variant="filled"
            icon="user-plus"
            label={t('staff.invite')}
            onPress={() => navigation.navigate(SCREENS.STAFF_FORM)}
          />
        </Row>
      }
    >
      <SearchField value={searchText} onChange={setSearchText} />
      <Table
        scroll
        columns={columns}
        rows={sortBy(matches, user => !user.active)}
        onRowPress={user => navigation.navigate(SCREENS.STAFF_FORM, { userId: user.id })}
        empty={<NoMatches />}
      />
    </Page>
  );
};
