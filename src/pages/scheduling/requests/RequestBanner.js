import { useNavigation } from '@react-navigation/native';

import { usePermission } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import { Banner } from '../../../widgets/index.js';
import { useRequestTexts } from './useRequestTexts.js';

/** Leads to a pending request. A sickness report takes a manager straight to finding cover. */
export const RequestBanner = ({ request }) => {
  const navigation = useNavigation();
  const { icon, title, subject } = useRequestTexts(request);
  const isUrgent = usePermission('shifts.manage') && request.sick;

  const openRequest = () =>
    isUrgent
      ? navigation.navigate(SCREENS.SHIFT_COVER, { shiftId: request.shiftId })
      : navigation.navigate(SCREENS.SHIFT_REQUEST, { requestId: request.id });

  return (
    <Banner
      tone={isUrgent ? 'danger' : 'accent'}
      icon={icon}
      title={title}
      message={subject}
      onPress={openRequest}
    />
  );
};
