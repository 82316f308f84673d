import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { syncRequested } from '../../../reducers/index.js';
import { selectAreRoomsLoaded, selectHasCatchUpFailed } from '../../../selectors/chat/index.js';
import { selectIsOffline } from '../../../selectors/index.js';
import { EmptyState, LoadState } from '../../../widgets/index.js';

/** The loading or error state of rooms or messages that the catch-up has not fetched yet. */
export const CatchUpState = () => {
  const dispatch = useDispatch();
  const hasFailed = useSelector(state => selectIsOffline(state) || selectHasCatchUpFailed(state));
  return (
    <LoadState
      isLoading
      error={hasFailed && { code: 'offline' }}
      retry={() => dispatch(syncRequested())}
    />
  );
};

export const RoomsLoadState = ({ children }) =>
  useSelector(selectAreRoomsLoaded) ? children : <CatchUpState />;

export const RoomUnavailable = () => {
  const { t } = useTranslation();
  return (
    <RoomsLoadState>
      <EmptyState icon="lock" title={t('chat.notMember')} message={t('chat.notMemberHint')} />
    </RoomsLoadState>
  );
};
