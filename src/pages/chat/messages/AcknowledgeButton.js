import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { acknowledgeMessage } from '../../../actions/chat/index.js';
import { Button } from '../../../widgets/index.js';

export const AcknowledgeButton = ({ message, ...props }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Button
      label={t('chat.acknowledge')}
      onPress={() => dispatch(acknowledgeMessage(message))}
      {...props}
    />
  );
};
