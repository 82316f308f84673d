import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { LANGUAGES, loginSchema } from '../../../domain/accounts/index.js';
import { chooseLanguage, signIn } from '../../actions/index.js';
import { SPACING } from '../../globalStyles/index.js';
import { SCREENS } from '../../routes.js';
import { selectUnsentWork } from '../../selectors/index.js';
import { Banner, Button, Column, Page, Row, Text } from '../../widgets/index.js';
import { Logo } from './Logo.js';
import { ServerForm } from './ServerForm.js';

export const SignInPage = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const isExpired = useSelector(state => state.session.isExpired);
  const unsentCount = useSelector(selectUnsentWork).length;
  const otherLanguages = LANGUAGES.filter(language => language !== i18n.resolvedLanguage);

  const fields = [
    {
      name: 'email',
      type: 'email',
      label: t('accounts.email'),
      inputProps: { autoComplete: 'email' },
    },
    {
      name: 'password',
      type: 'password',
      label: t('accounts.password'),
      inputProps: { autoComplete: 'current-password' },
      submitsOnEnter: true,
    },
  ];

  return (
    <Page title={t('accounts.signIn')}>
      <Column align="center" gap="xs" style={styles.brand}>
        <Logo size={64} />
        <Text variant="display">Wardlark</Text>
        <Text color="softText" align="center">
          {t('accounts.tagline')}
        </Text>
      </Column>
      {isExpired && <Banner tone="caution" message={t('errors.unauthorized')} />}
      {unsentCount > 0 && (
        <Banner
          tone="neutral"
          icon="cloud-upload"
          message={t('sync.unsentByOthers', { count: unsentCount })}
        />
      )}
      <ServerForm
        fields={fields}
        schema={loginSchema}
        submitLabel={t('accounts.signIn')}
        onSubmit={body => dispatch(signIn(body))}
      />
      <Button
        label={t('accounts.haveInvite')}
        onPress={() => navigation.navigate(SCREENS.ACCEPT_INVITE)}
      />
      <Row wrap justify="space-between">
        <Button
          variant="plain"
          label={t('accounts.forgotPassword')}
          onPress={() => navigation.navigate(SCREENS.FORGOT_PASSWORD)}
        />
        {otherLanguages.map(language => (
          <Button
            key={language}
            variant="plain"
            icon="languages"
            label={t('common.languageName', { lng: language })}
            onPress={() => dispatch(chooseLanguage(language))}
          />
        ))}
      </Row>
    </Page>
  );
};

const styles = StyleSheet.create({
  brand: { paddingVertical: SPACING.lg },
});
