import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFormats } from '../../hooks/index.js';
import { queueItemRemoved } from '../../reducers/index.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { useDialog } from '../contexts.js';
import { Column, Row } from '../Layout.js';
import { Tag } from '../Tag.js';
import { Text } from '../Text.js';

const STATUS_TONES = { waiting: 'neutral', refused: 'danger', conflict: 'caution' };

export const QueueItemCard = ({ item }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const { formatDateTime, formatError } = useFormats();
  const { id, label, status, error, queuedAt } = item;

  const removeItem = () => dispatch(queueItemRemoved(id));
  const discardItem = async () => {
    const isConfirmed = await confirm({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) removeItem();
  };

  return (
    <Card>
      <Row align="flex-start">
        <Column grow gap="none">
          <Text variant="strong">{t(label.key, label.values)}</Text>
          <Text variant="caption">{formatDateTime(queuedAt)}</Text>
        </Column>
        <Tag tone={STATUS_TONES[status]} label={t(`sync.item.${status}`)} />
      </Row>
      {error && <Text>{formatError(error)}</Text>}
      {status === 'conflict' && <Button label={t('sync.acknowledge')} onPress={removeItem} />}
      {status === 'refused' && (
        <Button color="danger" label={t('common.discard')} onPress={discardItem} />
      )}
    </Card>
  );
};
