import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utilities/index.js';
import { Banner, Card, ListRow, Text } from '../../widgets/index.js';
import { Findings } from './Findings.js';
import { useShiftFormats } from './useShiftFormats.js';

const MAX_LISTED_COUNT = 30;

const ItemList = ({ title, items }) => {
  const { t } = useTranslation();
  const { formatShift, getUserName } = useShiftFormats();
  if (items.length === 0) return null;

  return (
    <Card title={title} action={<Text variant="label">{items.length}</Text>} padded={false}>
      {items.slice(0, MAX_LISTED_COUNT).map((item, index) => (
        <ListRow
          key={item.id}
          index={index}
          title={formatShift(item)}
          subtitle={getUserName(item.assigneeId ?? item.blockedUserId) || t('scheduling.openShift')}
        >
          <Findings check={item.openReason ? { blocks: [{ code: item.openReason }] } : item} />
        </ListRow>
      ))}
      {items.length > MAX_LISTED_COUNT && (
        <ListRow title={t('scheduling.preview.more', { count: items.length - MAX_LISTED_COUNT })} />
      )}
    </Card>
  );
};

/** What a copy or a repeat would add. `plan` is the server's preview. */
export const CopyPreview = ({ plan: { items, existingCount, invalidLengthCount } }) => {
  const { t } = useTranslation();
  const unblocked = items.filter(item => !item.openReason);

  return (
    <>
      <Banner
        tone="neutral"
        title={
          items.length > 0
            ? t('scheduling.preview.adds', { count: items.length })
            : t('scheduling.preview.nothing')
        }
        message={joinDetails(
          existingCount > 0 && t('scheduling.preview.existing', { count: existingCount }),
          invalidLengthCount > 0 &&
            t('scheduling.preview.invalidLength', { count: invalidLengthCount }),
          t(items.length > 0 ? 'scheduling.preview.undoHint' : 'scheduling.preview.nothingHint')
        )}
      />
      <ItemList
        title={t('scheduling.preview.opened')}
        items={items.filter(item => item.openReason)}
      />
      <ItemList
        title={t('scheduling.preview.warned')}
        items={unblocked.filter(item => item.warnings.length > 0)}
      />
      <ItemList
        title={t('scheduling.preview.clear')}
        items={unblocked.filter(item => item.warnings.length === 0)}
      />
    </>
  );
};
