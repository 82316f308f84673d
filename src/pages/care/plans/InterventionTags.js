import { useTranslation } from 'react-i18next';

import { Column, Tag } from '../../../widgets/index.js';

const STATUS_TONES = { due: 'accent', away: 'neutral', done: 'good', not_done: 'danger' };

/** An intervention's `status`, if it has one, and whether its `log` is still queued. */
export const InterventionTags = ({ status, log }) => {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="flex-end">
      {status && <Tag tone={STATUS_TONES[status]} label={t(`interventions.status.${status}`)} />}
      {log?.queueStatus && <Tag tone="caution" label={t(`sync.item.${log.queueStatus}`)} />}
    </Column>
  );
};
