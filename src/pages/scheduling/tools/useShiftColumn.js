import { useTranslation } from 'react-i18next';

import { useFormats } from '../../../hooks/index.js';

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
