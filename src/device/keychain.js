import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';

const SERVICE = 'com.wardlark.app.credentials';
// Android rejects an empty user name.
const USER_NAME = 'wardlark';

export const keychain = {
  read: async () => {
    const entry = await getGenericPassword({ service: SERVICE });
    return entry ? entry.password : null;
  },

  write: async text => {
    const result = await setGenericPassword(USER_NAME, text, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) throw new Error(`The keychain did not store the entry for ${SERVICE}`);
  },
};
