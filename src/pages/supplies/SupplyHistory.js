import orderBy from 'lodash/orderBy.js';
import unionBy from 'lodash/unionBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormats, useRemoteData } from '../../hooks/index.js';
import { selectRecords, selectUsersById } from '../../selectors/index.js';
import { selectQueuedTxnsByItem } from '../../selectors/supplies/index.js';
import {
  Banner,
  Button,
  EmptyState,
  LoadState,
  Row,
  Table,
  Tag,
  Text,
} from '../../widgets/index.js';

const TxnTitle = ({ txn: { reason, queueStatus, flags } }) => {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Text variant="strong">{t(`supplies.reason.${reason}`)}</Text>
      {queueStatus && (
        <Tag
          tone={queueStatus === 'refused' ? 'danger' : 'neutral'}
          label={t(`sync.item.${queueStatus}`)}
        />
      )}
      {flags?.includes('future_time') && <Tag tone="caution" label={t('supplies.futureTime')} />}
    </Row>
  );
};

/** The transactions of `item`, newest first and a page at a time, with unsent ones on top. */
export const SupplyHistory = ({ item }) => {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormats();
  const usersById = useSelector(selectUsersById);
  const queuedTxns = useSelector(selectQueuedTxnsByItem)[item.id] ?? [];
  const sentTxns = useSelector(state => selectRecords(state, 'supply-txns'));
  const [cursors, setCursors] = useState([]);
  const request = { path: '/supply-txns', query: { itemId: item.id, cursor: cursors[0] } };
  const { data, ...loadState } = useRemoteData(request, item.lastTxnId);

  const { items: fetchedTxns = [], next } = data ?? {};
  const newestSeq = fetchedTxns[0]?.seq ?? 0;
  const newerTxns = sentTxns.filter(txn => txn.itemId === item.id && txn.seq > newestSeq);
  const localTxns = [...[...queuedTxns].reverse(), ...orderBy(newerTxns, 'seq', 'desc')];
  const isFirstPage = cursors.length === 0;
  const rows = isFirstPage ? unionBy(localTxns, fetchedTxns, 'id') : fetchedTxns;

  const columns = [
    {
      key: 'reason',
      title: t('supplies.history'),
      render: txn => <TxnTitle txn={txn} />,
      getDetail: ({ at, userId }) => `${formatDateTime(at)}\n${usersById[userId]?.name ?? ''}`,
    },
    {
      key: 'delta',
      title: t('supplies.change'),
      width: 96,
      align: 'right',
      isStrong: true,
      render: ({ delta }) => `${delta > 0 ? '+' : ''}${formatNumber(delta)}`,
      getDetail: ({ queueStatus, onHandAfter }) =>
        !queueStatus && t('supplies.onHandCount', { quantity: formatNumber(onHandAfter) }),
    },
  ];

  return (
    <>
      <Table
        key={cursors.length}
        scroll
        columns={columns}
        rows={rows}
        empty={
          <LoadState {...loadState}>
            <EmptyState title={t('supplies.noHistory')} message={t('supplies.noHistoryHint')} />
          </LoadState>
        }
      />
      {rows.length > 0 && loadState.error && (
        <Banner tone="neutral" icon="cloud-off" message={t('supplies.historyIncomplete')} />
      )}
      {(Boolean(next) || !isFirstPage) && (
        <Row justify="space-between">
          <Button
            variant="plain"
            label={t('supplies.newer')}
            disabled={isFirstPage}
            onPress={() => setCursors(cursors.slice(1))}
          />
          <Button
            variant="plain"
            label={t('supplies.older')}
            disabled={!next}
            onPress={() => setCursors([next, ...cursors])}
          />
        </Row>
      )}
    </>
  );
};
