import { useTranslation } from 'react-i18next';

import { Page } from '../../../widgets/index.js';
import { RecordLoader } from '../RecordLoader.js';
import { RequestCard } from './RequestCard.js';

export const RequestPage = ({ route }) => {
  const title = useTranslation().t('scheduling.requestTitle');
  return (
    <RecordLoader resource="shift-requests" id={route.params.requestId} title={title}>
      {request => (
        <Page title={title}>
          <RequestCard request={request} isOnlyCard />
        </Page>
      )}
    </RecordLoader>
  );
};
