import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { changePasswordSchema } from '../../../domain/accounts/index.js';
import { sendRequest } from '../../actions/index.js';
import { useToast } from '../../hooks/index.js';
import { Form, Page, Text } from '../../widgets/index.js';
import { getNewPasswordField } from '../accounts/index.js';

export const ChangePasswordPage = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const currentPasswordField = {
    name: 'currentPassword',
    type: 'password',
    label: t('settings.currentPassword'),
    inputProps: { autoComplete: 'current-password' },
  };

  const handleSuccess = () => {
    showToast(t('settings.passwordChanged'));
    navigation.goBack();
  };

  return (
    <Page title={t('settings.changePassword')}>
      <Text color="softText">{t('settings.changePasswordIntro')}</Text>
      <Form
        fields={[currentPasswordField, getNewPasswordField(t)]}
        schema={changePasswordSchema}
        onSubmit={body =>
          dispatch(sendRequest({ method: 'POST', path: '/profile/password', body }))
        }
        onSuccess={handleSuccess}
      />
    </Page>
  );
};
