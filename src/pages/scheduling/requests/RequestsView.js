import orderBy from 'lodash/orderBy.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePermission } from '../../../hooks/index.js';
import { selectPendingRequests, selectRequests } from '../../../selectors/scheduling/index.js';
import { EmptyState } from '../../../widgets/index.js';
import { CardColumn } from '../CardColumn.js';
import { RequestCard } from './RequestCard.js';
import { TimeOffButton } from './TimeOffButton.js';

/** Pending requests, then recently ended ones. For a manager this is the facility's queue. */
export const RequestsView = () => {
  const { t } = useTranslation();
  const canDecide = usePermission('requests.decide');
  const pending = useSelector(selectPendingRequests);
  const ended = useSelector(selectRequests).filter(request => request.decidedAt);

  return (
    <CardColumn
      items={[...pending, ...orderBy(ended, 'decidedAt', 'desc')]}
      renderCard={request => <RequestCard request={request} />}
      empty={
        <EmptyState
          title={t('scheduling.noRequests')}
          message={t(canDecide ? 'scheduling.noRequestsManagerHint' : 'scheduling.noRequestsHint')}
        />
      }
      footer={!canDecide && <TimeOffButton />}
    />
  );
};
