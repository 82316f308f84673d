import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { inviteSchema, userSchema } from '../../../domain/accounts/index.js';
import { ROLES } from '../../../domain/index.js';
import { updateRecord, writeRecord } from '../../actions/index.js';
import { useRecord, useToast } from '../../hooks/index.js';
import { selectDepartments, selectFacility } from '../../selectors/index.js';
import { Form, Page } from '../../widgets/index.js';
import { StaffAccessButtons } from './StaffAccessButtons.js';

/** Edits the route's `userId`, or invites someone when there is none. */
export const StaffFormPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const user = useRecord('users', route.params?.userId);
  const departments = useSelector(selectDepartments);
  const { defaultWeeklyHours } = useSelector(selectFacility);

  const fields = [
    { name: 'name', label: t('common.name'), inputProps: { autoCapitalize: 'words' } },
    {
      name: 'email',
      type: 'email',
      label: t('accounts.email'),
      isVisible: () => !user || user.invitePending,
    },
    {
      name: 'role',
      type: 'select',
      label: t('common.role'),
      options: ROLES.map(value => ({
        value,
        label: t(`roles.${value}`),
        detail: t(`staff.roleHint.${value}`),
      })),
    },
    {
      name: 'departmentIds',
      type: 'multiSelect',
      label: t('departments.title'),
      hint: t('staff.departmentsHint'),
      options: departments.map(({ id, name }) => ({ value: id, label: name })),
      optional: true,
    },
    { name: 'phone', type: 'phone', label: t('common.phone'), optional: true },
    {
      name: 'weeklyHours',
      type: 'decimal',
      label: t('staff.weeklyHours'),
      hint: t('staff.weeklyHoursHint', { hours: defaultWeeklyHours }),
      optional: true,
    },
  ];

  const saveUser = body =>
    dispatch(
      user ? updateRecord('users', user.id, body) : writeRecord('users', { path: '/invites', body })
    );

  const handleSuccess = ({ email }) => {
    showToast(user ? t('common.saved') : t('staff.inviteSent', { email }));
    navigation.goBack();
  };

  return (
    <Page title={user?.name ?? t('staff.invite')} subtitle={user?.email}>
      <Form
        fields={fields}
        schema={user ? userSchema : inviteSchema}
        initialValues={
          user ?? { departmentIds: departments.length === 1 ? [departments[0].id] : [] }
        }
        submitLabel={t(user ? 'common.save' : 'staff.sendInvite')}
        onSubmit={saveUser}
        onSuccess={handleSuccess}
      />
      {user && <StaffAccessButtons user={user} />}
    </Page>
  );
};
