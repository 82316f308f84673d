import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { profileSchema } from '../../../domain/accounts/index.js';
import { updateProfile } from '../../actions/index.js';
import { selectSignedInUser } from '../../selectors/index.js';
import { Form, Page } from '../../widgets/index.js';

export const ProfilePage = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useSelector(selectSignedInUser);
  const fields = [
    { name: 'name', label: t('accounts.yourName'), inputProps: { autoCapitalize: 'words' } },
    {
      name: 'phone',
      type: 'phone',
      label: t('common.phone'),
      hint: t('settings.phoneHint'),
      optional: true,
    },
  ];

  return (
    <Page title={t('settings.profile')} subtitle={user.email}>
      <Form
        fields={fields}
        schema={profileSchema}
        initialValues={user}
        onSubmit={body => dispatch(updateProfile(body))}
        onSuccess={() => navigation.goBack()}
      />
    </Page>
  );
};
