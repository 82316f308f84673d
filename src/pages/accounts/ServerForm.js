import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MIN_PASSWORD_LENGTH } from '../../../domain/accounts/index.js';
import { ApiError } from '../../../domain/index.js';
import { selectServerUrl } from '../../selectors/index.js';
import { Button, Form, Row, Text } from '../../widgets/index.js';

const SERVER_URL_PATTERN = /^(https?:\/\/)?([\w.-]+(?::\d+)?)((?:\/[\w.~-]+)*)\/*$/i;

/** Reads an address as people type it. Without a scheme, it is https. */
const parseServerUrl = text => {
  const [isMatch, scheme = 'https://', host, path] = text.trim().match(SERVER_URL_PATTERN) ?? [];
  return isMatch ? `${scheme}${host}`.toLowerCase() + path : null;
};

/** Accepts the code, or the whole link that holds it. */
export const getCodeField = t => ({
  name: 'code',
  label: t('accounts.code'),
  hint: t('accounts.codeHint'),
  parse: text => text.match(/code=([\w-]+)/)?.[1] ?? text,
  inputProps: { autoCapitalize: 'characters', autoCorrect: false },
});

export const getNewPasswordField = t => ({
  name: 'password',
  type: 'password',
  label: t('accounts.newPassword'),
  hint: t('accounts.newPasswordHint', { count: MIN_PASSWORD_LENGTH }),
  inputProps: { autoComplete: 'new-password' },
  submitsOnEnter: true,
});

/**
 * A Form for a signed-out page, whose body gains `serverUrl`. The address is a field until one is
 * remembered, and whenever a link's `initialValues` name another.
 */
export const ServerForm = ({ fields, initialValues, onSubmit, ...props }) => {
  const { t } = useTranslation();
  const rememberedUrl = useSelector(selectServerUrl);
  const initialUrl = initialValues?.serverUrl ?? rememberedUrl;
  const [isEditingUrl, setIsEditingUrl] = useState(!rememberedUrl || initialUrl !== rememberedUrl);

  const serverField = {
    name: 'serverUrl',
    type: 'url',
    label: t('accounts.serverUrl'),
    hint: t('accounts.serverUrlHint'),
    parse: parseServerUrl,
    isVisible: () => isEditingUrl,
  };

  const submitToServer = (body, { serverUrl = rememberedUrl }) =>
    onSubmit({ ...body, serverUrl }).catch(error => {
      throw error.code === 'offline'
        ? new ApiError(0, 'server_unreachable', error.message, { serverUrl })
        : error;
    });

  return (
    <Form
      fields={[serverField, ...fields]}
      initialValues={{ ...initialValues, serverUrl: initialUrl }}
      onSubmit={submitToServer}
      {...props}
    >
      {!isEditingUrl && (
        <Row justify="space-between">
          <Text variant="caption">{t('accounts.serverInUse', { serverUrl: rememberedUrl })}</Text>
          <Button
            variant="plain"
            label={t('accounts.changeServer')}
            onPress={() => setIsEditingUrl(true)}
          />
        </Row>
      )}
    </Form>
  );
};
