import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectUserId } from '../../selectors/chat/index.js';
import { selectUsers } from '../../selectors/index.js';
import { Avatar, Button, CallButton, Card, ListRow, Tag } from '../../widgets/index.js';

const PAGE_SIZE = 30;

/** People with a call button each, those on shift first. `getDetail(user)` replaces the role. */
export const MemberCard = ({ title, userIds, onShiftIds, getDetail }) => {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const ownId = useSelector(selectUserId);
  const listedIds = new Set(userIds);
  const members = useSelector(selectUsers).filter(({ id }) => listedIds.has(id));
  const shownMembers = sortBy(members, ({ id }) => !onShiftIds.includes(id)).slice(0, shownCount);
  if (members.length === 0) return null;

  return (
    <Card title={title} padded={false}>
      {shownMembers.map((user, index) => (
        <ListRow
          key={user.id}
          index={index}
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={getDetail?.(user) ?? t(`roles.${user.role}`)}
          trailing={
            <>
              {onShiftIds.includes(user.id) && <Tag tone="good" label={t('chat.onShift')} />}
              {user.id !== ownId && <CallButton user={user} />}
            </>
          }
        />
      ))}
      {members.length > shownCount && (
        <Button
          variant="plain"
          label={t('chat.showMore')}
          onPress={() => setShownCount(shownCount * 2)}
        />
      )}
    </Card>
  );
};
