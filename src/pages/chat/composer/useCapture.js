import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { attachFiles, startRecording } from '../../../actions/chat/index.js';
import { useDevice, useFormats } from '../../../hooks/index.js';
import { useDialog } from '../../../widgets/index.js';

const PERMISSIONS_BY_ERROR_CODE = { microphone_denied: 'microphone', camera_denied: 'camera' };

/** Starts the microphone or a picker for a room, and explains a refusal or a rejected file. */
export const useCapture = roomId => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { permissions } = useDevice();
  const { confirm, inform } = useDialog();
  const { formatError } = useFormats();

  const offerSettings = async error => {
    const permission = PERMISSIONS_BY_ERROR_CODE[error.code];
    if (!permission) throw error;
    const isConfirmed = await confirm({
      title: t(`chat.permissionTitle.${permission}`),
      message: formatError(error),
      confirmLabel: t('chat.openSettings'),
    });
    if (isConfirmed) await permissions.openSettings(permission);
  };

  const reportRejectedFiles = async rejectedFiles => {
    if (rejectedFiles.length === 0) return;
    await inform({
      title: t('chat.filesRejected', { count: rejectedFiles.length }),
      message: rejectedFiles.map(file => `${file.name}: ${formatError(file)}`).join('\n\n'),
    });
  };

  return {
    recordVoice: () => dispatch(startRecording(roomId)).catch(offerSettings),
    pickFiles: pickerName =>
      dispatch(attachFiles(roomId, pickerName)).then(reportRejectedFiles, offerSettings),
  };
};
