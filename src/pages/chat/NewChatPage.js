import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/index.js';
import { Page, SegmentedControl } from '../../widgets/index.js';
import { ColleagueList } from './rooms/ColleagueList.js';
import { ManagedRoomList } from './rooms/ManagedRoomList.js';

/** Starts a direct message. An administrator also creates and edits groups from here. */
export const NewChatPage = () => {
  const { t } = useTranslation();
  const canManageRooms = usePermission('rooms.manage');
  const [tab, setTab] = useState('people');
  const tabs = [
    { value: 'people', label: t('chat.people') },
    { value: 'groups', label: t('chat.groups') },
  ];

  return (
    <Page title={t('chat.newChat')} scroll={false}>
      {canManageRooms && (
        <SegmentedControl label={t('chat.newChat')} options={tabs} value={tab} onChange={setTab} />
      )}
      {canManageRooms && tab === 'groups' ? <ManagedRoomList /> : <ColleagueList />}
    </Page>
  );
};
