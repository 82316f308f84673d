import { useTranslation } from 'react-i18next';

import { useRecord, useRecordQuery } from '../../hooks/index.js';
import { EmptyState, LoadState, Page } from '../../widgets/index.js';

/** Renders `children(record)`, or a page with `title` while the record is loading or gone. */
export const RecordLoader = ({ resource, id, title, children }) => {
  const { t } = useTranslation();
  const record = useRecord(resource, id);
  const query = useRecordQuery(resource, { ids: id });
  if (record) return children(record);

  return (
    <Page title={title}>
      <LoadState {...query}>
        <EmptyState
          icon="calendar-x"
          title={t('scheduling.gone')}
          message={t('errors.not_found')}
        />
      </LoadState>
    </Page>
  );
};
