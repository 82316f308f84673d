import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { departmentSchema } from '../../../domain/accounts/index.js';
import { addRecord, updateRecord } from '../../actions/index.js';
import { selectActiveUsers, selectDepartments } from '../../selectors/index.js';
import {
  Button,
  EmptyState,
  Form,
  Page,
  ResourceLoadState,
  Sheet,
  Table,
} from '../../widgets/index.js';

const DepartmentSheet = ({ department, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { id } = department;

  return (
    <Sheet title={t(id ? 'departments.rename' : 'departments.add')} onClose={onClose}>
      <Form
        fields={[{ name: 'name', label: t('common.name'), submitsOnEnter: true }]}
        schema={departmentSchema}
        initialValues={department}
        onSubmit={body =>
          dispatch(id ? updateRecord('departments', id, body) : addRecord('departments', body))
        }
        onSuccess={onClose}
      />
    </Sheet>
  );
};

export const DepartmentsPage = () => {
  const { t } = useTranslation();
  const departments = useSelector(selectDepartments);
  const users = useSelector(selectActiveUsers);
  const [editedDepartment, setEditedDepartment] = useState(null);

  const columns = [
    { key: 'name', title: t('common.name'), isStrong: true, render: ({ name }) => name },
    {
      key: 'staffCount',
      title: t('staff.title'),
      width: 72,
      align: 'right',
      render: ({ id }) => users.filter(user => user.departmentIds.includes(id)).length,
    },
  ];

  return (
    <Page
      title={t('departments.title')}
      footer={
        <Button
          variant="filled"
          icon="plus"
          label={t('departments.add')}
          onPress={() => setEditedDepartment({})}
        />
      }
    >
      <ResourceLoadState resource="departments">
        <Table
          columns={columns}
          rows={departments}
          onRowPress={setEditedDepartment}
          empty={
            <EmptyState
              icon="layout-grid"
              title={t('departments.empty')}
              message={t('departments.emptyHint')}
            />
          }
        />
      </ResourceLoadState>
      {editedDepartment && (
        <DepartmentSheet department={editedDepartment} onClose={() => setEditedDepartment(null)} />
      )}
    </Page>
  );
};
