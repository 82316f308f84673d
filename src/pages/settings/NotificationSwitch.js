import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { updateProfile } from '../../actions/index.js';
import { selectSignedInUser } from '../../selectors/index.js';
import { SwitchInput, useAsyncPress } from '../../widgets/index.js';

/** Saves the profile's boolean `name`. It shows the new value at once, and reverts on failure. */
export const NotificationSwitch = ({ name }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const savedValue = useSelector(selectSignedInUser)[name];
  const [pendingValue, setPendingValue] = useState(null);

  const { handlePress } = useAsyncPress(value => {
    setPendingValue(value);
    return dispatch(updateProfile({ [name]: value })).finally(() => setPendingValue(null));
  });

  return (
    <SwitchInput
      field={{ label: t(`settings.switch.${name}`) }}
      value={pendingValue ?? savedValue}
      onChange={handlePress}
    />
  );
};
