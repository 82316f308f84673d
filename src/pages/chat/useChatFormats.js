import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { addDays } from '../../../domain/index.js';
import { getExtension } from '../../actions/chat/index.js';
import { useFormats } from '../../hooks/index.js';
import { selectUserId } from '../../selectors/chat/index.js';
import { selectUsersById } from '../../selectors/index.js';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Minutes and seconds, as in 0:31. */
export const formatAudioTime = seconds =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

/** useFormats, with the functions that name and describe chat's records. */
export const useChatFormats = () => {
  const { t } = useTranslation();
  const formats = useFormats();
  const usersById = useSelector(selectUsersById);
  const ownId = useSelector(selectUserId);

  return useMemo(() => {
    const formatUserName = userId => usersById[userId]?.name ?? t('chat.unknownPerson');
    const getSizeUnit = size => (size < MEGABYTE ? KILOBYTE : MEGABYTE);
    const formatFileSize = size =>
      size < MEGABYTE
        ? t('chat.kilobytes', { size: Math.ceil(size / KILOBYTE) })
        : t('chat.megabytes', { size: formats.formatNumber(size / MEGABYTE) });

    return {
      ...formats,
      formatUserName,
      formatSender: senderId => (senderId === ownId ? t('common.you') : formatUserName(senderId)),
      formatRoomName: room => room.name ?? formatUserName(room.memberIds.find(id => id !== ownId)),

      formatDay: (date, today, style) => {
        if (date === today) return t('common.today');
        if (date === addDays(today, -1)) return t('common.yesterday');
        return formats.formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : 'birth');
      },

      /** The kind and size of a message's file. */
      formatFileDetail: message => {
        const kind = getExtension(message).slice(1).toUpperCase() || t('chat.file');
        return `${kind} · ${formatFileSize(message.attachment.size)}`;
      },

      formatUploadProgress: (fraction, size) =>
        t('chat.uploadProgress', {
          sent: formats.formatNumber((fraction * size) / getSizeUnit(size)),
          total: formatFileSize(size),
        }),

      /** One line for a `replyTo`, or for a message passed through toQuote. */
      formatQuote: ({ kind, body, attachmentName, retracted }) => {
        if (retracted) return t('chat.retracted');
        if (body) return body.replace(/\s+/g, ' ');
        if (kind === 'voice') return t('chat.voiceNote');
        return kind === 'file' ? attachmentName : t('chat.coverNeeded');
      },
    };
  }, [t, formats, usersById, ownId]);
};
