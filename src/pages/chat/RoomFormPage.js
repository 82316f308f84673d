import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { newRoomSchema } from '../../../domain/chat/index.js';
import { createGroup, updateGroup } from '../../actions/chat/index.js';
import { useRemoteData, useToast } from '../../hooks/index.js';
import { selectUserId } from '../../selectors/chat/index.js';
import { selectActiveUsers, selectDepartments } from '../../selectors/index.js';
import { generateId } from '../../utilities/index.js';
import { Form, LoadState, Page } from '../../widgets/index.js';

const RoomForm = ({ room, onSaved }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [newRoomId] = useState(generateId);
  const ownId = useSelector(selectUserId);
  const departments = useSelector(selectDepartments);
  // A department's staff are always members, so they are not offered as a choice.
  const candidates = useSelector(selectActiveUsers).filter(
    user => !user.departmentIds.includes(room?.departmentId)
  );
  const memberIds = (room?.memberIds ?? [ownId]).filter(memberId =>
    candidates.some(({ id }) => id === memberId)
  );

  const fields = [
    { name: 'name', label: t('common.name') },
    !room && {
      name: 'departmentId',
      type: 'select',
      label: t('common.department'),
      hint: t('chat.departmentHint'),
      options: [
        { value: null, label: t('chat.noDepartment') },
        ...departments.map(({ id, name }) => ({ value: id, label: name })),
      ],
      optional: true,
    },
    {
      name: 'memberIds',
      type: 'multiSelect',
      label: room?.departmentId ? t('chat.otherMembers') : t('chat.members'),
      hint: t('chat.membersHint'),
      options: candidates.map(({ id, name, role }) => ({
        value: id,
        label: name,
        detail: t(`roles.${role}`),
      })),
      optional: true,
    },
  ];
  return (
    <Form
      fields={fields}
      schema={newRoomSchema}
      initialValues={{ name: room?.name, memberIds }}
      submitLabel={room ? t('common.save') : t('chat.createGroup')}
      onSubmit={body =>
        dispatch(room ? updateGroup(room.id, body) : createGroup({ ...body, id: newRoomId }))
      }
      onSuccess={onSaved}
    />
  );
};

/** Edits the route's `roomId`, or creates a group when there is none. */
export const RoomFormPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const roomId = route.params?.roomId;
  const { data, error, ...loadState } = useRemoteData(
    roomId && { path: '/managed-chat-rooms', query: { ids: roomId } }
  );

  const handleSaved = () => {
    showToast(t('common.saved'));
    navigation.goBack();
  };
  // A connection lost after loading must not replace the form and what was typed in it.
  return (
    <Page title={roomId ? t('chat.editGroup') : t('chat.newGroup')}>
      <LoadState {...loadState} error={!data && error}>
        <RoomForm room={data?.items[0]} onSaved={handleSaved} />
      </LoadState>
    </Page>
  );
};
