import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { forgotPasswordSchema } from '../../../domain/accounts/index.js';
import { requestPasswordReset } from '../../actions/index.js';
import { SCREENS } from '../../routes.js';
import { Button, Page, Text } from '../../widgets/index.js';
import { ServerForm } from './ServerForm.js';

export const ForgotPasswordPage = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openResetPage = () => navigation.navigate(SCREENS.RESET_PASSWORD);

  return (
    <Page title={t('accounts.forgotPassword')}>
      <Text color="softText">{t('accounts.forgotPasswordIntro')}</Text>
      <ServerForm
        fields={[
          { name: 'email', type: 'email', label: t('accounts.email'), submitsOnEnter: true },
        ]}
        schema={forgotPasswordSchema}
        submitLabel={t('accounts.sendCode')}
        onSubmit={body => dispatch(requestPasswordReset(body))}
        onSuccess={openResetPage}
      />
      <Button variant="plain" label={t('accounts.haveCode')} onPress={openResetPage} />
    </Page>
  );
};
