import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { prepareDrugTable } from '../../../../domain/care/medication/index.js';
import { usePermission } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import {
  selectDoseRound,
  selectReviewCount,
  selectUnloadedMarResource,
} from '../../../selectors/medication/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Tile } from '../../../widgets/index.js';

// Long enough for Home to be painted, and shorter than the two taps that open a dose.
const PREPARE_DELAY_MS = 500;

export const DosesDueTile = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { due, missed } = useSelector(selectDoseRound);
  const reviewCount = useSelector(selectReviewCount);
  const canReview = usePermission('doses.review');
  const isLoaded = !useSelector(selectUnloadedMarResource);

  useEffect(() => {
    const timer = setTimeout(prepareDrugTable, PREPARE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const [firstAlert, secondAlert] = [
    isLoaded && missed.length > 0 && t('mar.missedCount', { count: missed.length }),
    canReview && reviewCount > 0 && t('mar.reviewCount', { total: reviewCount }),
  ].filter(Boolean);

  return (
    <Tile
      icon="pill"
      count={isLoaded ? due.length : '–'}
      label={joinDetails(t('mar.dosesDue'), secondAlert)}
      tag={firstAlert && { tone: 'danger', label: firstAlert }}
      onPress={() => navigation.navigate(SCREENS.DUE_DOSES)}
    />
  );
};
