import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectRoom } from '../../selectors/chat/index.js';
import { Page } from '../../widgets/index.js';
import { Conversation } from './conversation/Conversation.js';
import { RoomDetailsAction } from './rooms/RoomDetailsAction.js';
import { RoomUnavailable } from './rooms/RoomsLoadState.js';
import { useChatFormats } from './useChatFormats.js';
import { useRoomSubtitle } from './useOnShiftMembers.js';

/** The route's `roomId`, opened at the message `seq` if there is one. */
export const RoomPage = ({ route }) => {
  const { t } = useTranslation();
  const { formatRoomName } = useChatFormats();
  const { roomId, seq, visitId } = route.params;
  const room = useSelector(state => selectRoom(state, roomId));
  const subtitle = useRoomSubtitle(room);

  return (
    <Page
      wide
      title={room ? formatRoomName(room) : t('tabs.chats')}
      subtitle={subtitle}
      actions={room && <RoomDetailsAction roomId={roomId} />}
      scroll={false}
      padded={false}
    >
      {room ? (
        <Conversation key={roomId} room={room} initialSeq={seq} visitId={visitId} />
      ) : (
        <RoomUnavailable />
      )}
    </Page>
  );
};
