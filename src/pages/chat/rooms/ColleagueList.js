import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ensureDirectRoom } from '../../../actions/chat/index.js';
import { selectUserId } from '../../../selectors/chat/index.js';
import { selectActiveUsers } from '../../../selectors/index.js';
import { selectOnShiftUserIds } from '../../../selectors/scheduling/index.js';
import { filterBySearch } from '../../../utilities/index.js';
import { Avatar, EmptyState, ListRow, SearchField, Tag } from '../../../widgets/index.js';
import { CardList } from '../CardList.js';
import { useOpenRoom } from '../useOpenRoom.js';

export const ColleagueList = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openRoom = useOpenRoom();
  const [searchText, setSearchText] = useState('');
  const ownId = useSelector(selectUserId);
  const onShiftIds = useSelector(selectOnShiftUserIds);
  const colleagues = useSelector(selectActiveUsers).filter(({ id }) => id !== ownId);

  const renderRow = (user, index) => (
    <ListRow
      index={index}
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={user.invitePending ? t('chat.notJoined') : t(`roles.${user.role}`)}
      trailing={onShiftIds.includes(user.id) && <Tag tone="good" label={t('chat.onShift')} />}
      onPress={async () => openRoom((await dispatch(ensureDirectRoom(user.id))).id)}
    />
  );
  return (
    <>
      <SearchField label={t('chat.findColleague')} value={searchText} onChange={setSearchText} />
      <CardList
        items={filterBySearch(colleagues, searchText, user => user.name)}
        renderRow={renderRow}
        isSearch={searchText !== ''}
        empty={
          <EmptyState
            icon="users"
            title={t('chat.noColleagues')}
            message={t('chat.noColleaguesHint')}
          />
        }
      />
    </>
  );
};
