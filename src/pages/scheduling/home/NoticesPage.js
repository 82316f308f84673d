import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { dismissNotices } from '../../../actions/scheduling/index.js';
import { useRecord, useRecordQuery } from '../../../hooks/index.js';
import { selectUpdateNotices } from '../../../selectors/scheduling/index.js';
import { joinDetails } from '../../../utilities/index.js';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  LoadState,
  Page,
  Tag,
  Text,
} from '../../../widgets/index.js';
import { CardColumn } from '../CardColumn.js';
import { RequestCard } from '../requests/RequestCard.js';
import { useShiftFormats } from '../useShiftFormats.js';

const CHANGE_TONES = { added: 'good', changed: 'caution', removed: 'danger' };

const RotaNotice = ({ notice }) => {
  const { t } = useTranslation();
  const { formatShift, formatPosition, formatDateTime } = useShiftFormats();
  return (
    <Card
      title={t('scheduling.yourShifts')}
      action={<Text variant="caption">{formatDateTime(notice.createdAt)}</Text>}
      padded={false}
    >
      {notice.content.changes.map(({ type, shift, previous }, index) => (
        <ListRow
          key={shift.id}
          index={index}
          title={formatShift(shift)}
          subtitle={formatPosition(shift)}
          trailing={<Tag tone={CHANGE_TONES[type]} label={t(`scheduling.change.${type}`)} />}
        >
          {previous && (
            <Text variant="caption">
              {t('scheduling.was', {
                shift: joinDetails(formatShift(previous), formatPosition(previous)),
              })}
            </Text>
          )}
        </ListRow>
      ))}
    </Card>
  );
};

const OutcomeNotice = ({ requestId }) => {
  const request = useRecord('shift-requests', requestId);
  const query = useRecordQuery('shift-requests', { ids: requestId });
  return request ? <RequestCard request={request} /> : <LoadState {...query} />;
};

const renderNotice = notice =>
  notice.kind === 'rota' ? (
    <RotaNotice notice={notice} />
  ) : (
    <OutcomeNotice requestId={notice.content.requestId} />
  );

export const NoticesPage = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notices = useSelector(selectUpdateNotices);

  const dismissAll = async () => {
    await dispatch(dismissNotices(notices.map(({ id }) => id)));
    navigation.goBack();
  };

  return (
    <Page
      title={t('scheduling.updates')}
      scroll={false}
      footer={
        notices.length > 0 && (
          <Button variant="filled" label={t('scheduling.markRead')} onPress={dismissAll} />
        )
      }
    >
      <CardColumn
        items={notices}
        renderCard={renderNotice}
        empty={
          <EmptyState title={t('scheduling.noUpdates')} message={t('scheduling.noUpdatesHint')} />
        }
      />
    </Page>
  );
};
