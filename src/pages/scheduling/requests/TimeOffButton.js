import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SCREENS } from '../../../routes.js';
import { Button } from '../../../widgets/index.js';

export const TimeOffButton = ({ date, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('scheduling.askTimeOff')}
      onPress={() => navigation.navigate(SCREENS.TIME_OFF_FORM, { date })}
      {...props}
    />
  );
};
