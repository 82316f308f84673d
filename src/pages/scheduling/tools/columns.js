import { useTranslation } from 'react-i18next';

import { useFormats } from '../../../hooks/index.js';
import { Tag } from '../../../widgets/index.js';

const OUTCOME_TONES = { added: 'good', updated: 'caution', unchanged: 'neutral' };

/** The Table column for a row's `start` and `end`. */
export const useShiftColumn = () => {
  const { t } = useTranslation();
  const { formatInstantDate, formatTimeRange } = useFormats();
  return {
    key: 'shift',
    title: t('rotaTools.shift'),
    width: 100,
    isStrong: true,
    render: ({ start }) => formatInstantDate(start),
    getDetail: ({ start, end }) => formatTimeRange(start, end),
  };
};

/** The Table column for what an import does with a row. */
export const useOutcomeColumn = () => {
  const { t } = useTranslation();
  return {
    key: 'outcome',
    title: t('common.status'),
    width: 88,
    align: 'right',
    render: ({ outcome }) => (
      <Tag tone={OUTCOME_TONES[outcome]} label={t(`import.outcome.${outcome}`)} />
    ),
  };
};
