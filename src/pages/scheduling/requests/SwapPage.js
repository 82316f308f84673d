import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useRecord, useRemoteData } from '../../../hooks/index.js';
import { selectRotaRevision } from '../../../selectors/scheduling/index.js';
import { joinDetails } from '../../../utilities/index.js';
import {
  Button,
  Card,
  EmptyState,
  Icon,
  ListRow,
  LoadState,
  Page,
  Sheet,
  Table,
  Text,
  useUnsavedInput,
} from '../../../widgets/index.js';
import { useShiftFormats } from '../useShiftFormats.js';
import { NoteField } from './NoteField.js';
import { useRequestSender } from './useRequestSender.js';

const SwapChoices = ({ shiftId, option, onSent }) => {
  const { t } = useTranslation();
  const { formatShift, formatPosition, getFirstName } = useShiftFormats();
  const sendShiftRequest = useRequestSender();
  const [note, setNote] = useState('');
  useUnsavedInput(note !== '');

  const sendSwap = async targetShiftId => {
    await sendShiftRequest({
      type: 'swap',
      shiftId,
      targetUserId: option.userId,
      targetShiftId,
      note,
    });
    onSent();
  };

  return (
    <>
      <NoteField value={note} onChange={setNote} />
      {option.canTake && (
        <Button
          variant="filled"
          label={t('scheduling.handOver', { name: getFirstName(option.userId) })}
          onPress={() => sendSwap(null)}
        />
      )}
      {option.trades.length > 0 && (
        <Card title={t('scheduling.tradeFor')} padded={false}>
          {option.trades.map((trade, index) => (
            <ListRow
              key={trade.id}
              index={index}
              title={formatShift(trade)}
              subtitle={formatPosition(trade)}
              trailing={
                <Text variant="strong" color="accent">
                  {t('scheduling.trade')}
                </Text>
              }
              chevron={false}
              onPress={() => sendSwap(trade.id)}
            />
          ))}
        </Card>
      )}
    </>
  );
};

/** Offers the route's `shiftId` to one of the colleagues who could take it. */
export const SwapPage = ({ navigation, route }) => {
  const { shiftId } = route.params;
  const { t } = useTranslation();
  const { formatShift, getUserName } = useShiftFormats();
  const shift = useRecord('shifts', shiftId);
  const options = useRemoteData(
    { path: `/shifts/${shiftId}/swap-options` },
    useSelector(selectRotaRevision)
  );
  const [chosenOption, setChosenOption] = useState(null);
  const subtitle = shift && formatShift(shift);

  const columns = [
    {
      key: 'name',
      title: t('scheduling.swapColleagues'),
      isStrong: true,
      render: ({ userId }) => getUserName(userId),
      getDetail: ({ canTake, trades }) =>
        joinDetails(
          canTake && t('scheduling.canTake'),
          trades.length > 0 && t('scheduling.tradeCount', { count: trades.length })
        ),
    },
    { key: 'chevron', width: 20, render: () => <Icon name="chevron-right" /> },
  ];

  const handleSent = () => {
    setChosenOption(null);
    navigation.goBack();
  };

  return (
    <Page title={t('scheduling.offerSwap')} subtitle={subtitle} scroll={false}>
      <LoadState {...options}>
        <Table
          scroll
          columns={columns}
          rows={options.data?.items.map(option => ({ ...option, id: option.userId })) ?? []}
          onRowPress={setChosenOption}
          empty={
            <EmptyState
              icon="users"
              title={t('scheduling.noSwaps')}
              message={t('scheduling.noSwapsHint')}
            />
          }
        />
      </LoadState>
      {chosenOption && (
        <Sheet
          title={getUserName(chosenOption.userId)}
          subtitle={t('scheduling.yoursUntilApproved')}
          onClose={() => setChosenOption(null)}
        >
          <SwapChoices shiftId={shiftId} option={chosenOption} onSent={handleSent} />
        </Sheet>
      )}
    </Page>
  );
};
