import { useTranslation } from 'react-i18next';

import { Tag } from '../../../widgets/index.js';

const OUTCOME_TONES = { added: 'good', updated: 'caution', unchanged: 'neutral' };

/** What an import does with a row. */
export const OutcomeTag = ({ outcome }) => {
  const { t } = useTranslation();
  return <Tag tone={OUTCOME_TONES[outcome]} label={t(`import.outcome.${outcome}`)} />;
};
