import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isReviewDue } from '../../../../domain/care/index.js';
import { SCREENS } from '../../../routes.js';
import { selectCarePlansByStatus } from '../../../selectors/care/index.js';
import { selectIsLoaded, selectToday } from '../../../selectors/index.js';
import { Tile } from '../../../widgets/index.js';

/** Counts the plans whose review is due, or all active plans when there are none. */
export const CarePlansTile = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const isLoaded = useSelector(state => selectIsLoaded(state, 'care-plans'));
  const plans = useSelector(state => selectCarePlansByStatus(state, 'active'));
  const dueCount = plans.filter(plan => isReviewDue(plan, today)).length;
  const hasDueReview = dueCount > 0;
  const count = hasDueReview ? dueCount : plans.length;

  return (
    <Tile
      icon="clipboard-list"
      count={isLoaded ? count : '–'}
      label={t(hasDueReview ? 'carePlans.toReview' : 'carePlans.title')}
      tag={hasDueReview && { tone: 'caution', label: t('carePlans.reviewDue') }}
      onPress={() => navigation.navigate(SCREENS.CARE_PLANS)}
    />
  );
};
