import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { acceptInviteSchema } from '../../../domain/accounts/index.js';
import { acceptInvite } from '../../actions/index.js';
import { Page, Text } from '../../widgets/index.js';
import { getCodeField, getNewPasswordField, ServerForm } from './ServerForm.js';

/** A link passes `code` and `serverUrl` as route parameters. */
export const AcceptInvitePage = ({ route }) => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const nameField = {
    name: 'name',
    label: t('accounts.yourName'),
    inputProps: { autoComplete: 'name', autoCapitalize: 'words' },
  };

  return (
    <Page title={t('accounts.acceptInvite')}>
      <Text color="softText">{t('accounts.acceptInviteIntro')}</Text>
      <ServerForm
        key={route.params?.code}
        fields={[getCodeField(t), nameField, getNewPasswordField(t)]}
        schema={acceptInviteSchema}
        initialValues={route.params}
        submitLabel={t('accounts.join')}
        onSubmit={body => dispatch(acceptInvite({ ...body, language: i18n.resolvedLanguage }))}
      />
    </Page>
  );
};
