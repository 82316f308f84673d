import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { discardOutboxItem, toQuote } from '../../../actions/chat/index.js';
import { selectUndeliverableItems } from '../../../selectors/chat/index.js';
import { Banner, useAsyncPress, useDialog } from '../../../widgets/index.js';
import { useChatFormats } from '../useChatFormats.js';

/** Tells the author of unsent messages whose room they can no longer open. */
export const UndeliverableMessages = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const { formatQuote } = useChatFormats();
  const items = useSelector(selectUndeliverableItems);
  const title = t('chat.undeliverable', { count: items.length });

  const { handlePress } = useAsyncPress(async () => {
    const isConfirmed = await confirm({
      title,
      message: items.map(item => formatQuote(toQuote(item))).join('\n\n'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await Promise.all(items.map(item => dispatch(discardOutboxItem(item))));
  });

  if (items.length === 0) return null;
  return (
    <Banner
      tone="danger"
      title={title}
      message={t('chat.undeliverableHint')}
      onPress={handlePress}
    />
  );
};
