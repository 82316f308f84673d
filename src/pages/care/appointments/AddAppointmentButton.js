import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SCREENS } from '../../../routes.js';
import { Button } from '../../../widgets/index.js';

export const AddAppointmentButton = ({ residentId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="filled"
      icon="plus"
      label={t('appointments.add')}
      onPress={() => navigation.navigate(SCREENS.APPOINTMENT_FORM, { residentId })}
    />
  );
};
