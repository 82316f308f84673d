import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { resetPasswordSchema } from '../../../domain/accounts/index.js';
import { resetPassword } from '../../actions/index.js';
import { Page, Text } from '../../widgets/index.js';
import { getCodeField, getNewPasswordField, ServerForm } from './ServerForm.js';

/** A link passes `code` and `serverUrl` as route parameters. */
export const ResetPasswordPage = ({ route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <Page title={t('accounts.resetPassword')}>
      <Text color="softText">{t('accounts.resetPasswordIntro')}</Text>
      <ServerForm
        key={route.params?.code}
        fields={[getCodeField(t), getNewPasswordField(t)]}
        schema={resetPasswordSchema}
        initialValues={route.params}
        submitLabel={t('accounts.savePasswordAndSignIn')}
        onSubmit={body => dispatch(resetPassword(body))}
      />
    </Page>
  );
};
