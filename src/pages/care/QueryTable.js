import { useTranslation } from 'react-i18next';

import { Banner, LoadState, Table } from '../../widgets/index.js';

/** A Table that shows the rows already on the phone while `loadState`'s query loads or fails. */
export const QueryTable = ({ loadState, rows, empty, ...props }) => {
  const { t } = useTranslation();
  return (
    <>
      {loadState.error && rows.length > 0 && (
        <Banner tone="caution" icon="cloud-off" message={t('care.incompleteList')} />
      )}
      <Table rows={rows} empty={<LoadState {...loadState}>{empty}</LoadState>} {...props} />
    </>
  );
};
