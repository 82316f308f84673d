import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getCurrentTerms } from '../../../../domain/care/medication/index.js';
import { selectNow } from '../../../selectors/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Banner } from '../../../widgets/index.js';
import { useMarText } from './useMarText.js';

export const DoseWarnings = ({ dose, warnings }) => {
  const { t } = useTranslation();
  const { describeSchedule } = useMarText();
  const current = getCurrentTerms(dose.order, useSelector(selectNow));
  const terms = joinDetails(current.dose, current.route, describeSchedule(current));

  return warnings.map(warning => (
    <Banner
      key={warning}
      tone={warning === 'early' ? 'caution' : 'danger'}
      title={t(`mar.flag.${warning}`)}
      message={t(warning === 'order_changed' ? 'mar.orderIsNow' : 'mar.needsReason', { terms })}
    />
  ));
};
