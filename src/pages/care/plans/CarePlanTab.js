import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePermission, useRecordQuery } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import {
  selectCarePlansByStatus,
  selectUnloadedPlanResource,
} from '../../../selectors/care/index.js';
import {
  Button,
  Card,
  EmptyState,
  LoadState,
  ResourceLoadState,
  Text,
} from '../../../widgets/index.js';
import { StaleRecordsBanner } from '../StaleRecordsBanner.js';
import { CarePlanCard } from './CarePlanCard.js';
import { InterventionSheet } from './InterventionSheet.js';

const useResidentPlans = (residentId, status) =>
  useSelector(state => selectCarePlansByStatus(state, status)).filter(
    plan => plan.residentId === residentId
  );

const ClosedPlans = ({ resident }) => {
  const { t } = useTranslation();
  const loadState = useRecordQuery('care-plans', { residentId: resident.id, status: 'closed' });
  const plans = useResidentPlans(resident.id, 'closed');
  return (
    <LoadState {...loadState}>
      {plans.map(plan => (
        <CarePlanCard key={plan.id} resident={resident} plan={plan} />
      ))}
      {plans.length === 0 && (
        <Text color="softText" align="center">
          {t('carePlans.noClosed')}
        </Text>
      )}
    </LoadState>
  );
};

export const CarePlanTab = ({ resident }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = usePermission('carePlans.manage');
  const unloadedResource = useSelector(selectUnloadedPlanResource);
  const plans = useResidentPlans(resident.id, 'active');
  const [showsClosedPlans, setShowsClosedPlans] = useState(false);
  // A snapshot, so that the open sheet and its note survive the plan being edited or closed.
  const [openIntervention, setOpenIntervention] = useState(null);
  const isActive = resident.status === 'active';

  if (unloadedResource) return <ResourceLoadState resource={unloadedResource} />;

  return (
    <>
      <StaleRecordsBanner />
      {plans.map(plan => (
        <CarePlanCard key={plan.id} resident={resident} plan={plan} onLog={setOpenIntervention} />
      ))}
      {isActive && plans.length === 0 && (
        <Card>
          <EmptyState
            icon="clipboard-list"
            title={t('carePlans.empty')}
            message={t('carePlans.emptyHint')}
          />
        </Card>
      )}
      {isActive && canManage && (
        <Button
          variant={plans.length === 0 ? 'filled' : 'outlined'}
          icon="plus"
          label={t('carePlans.add')}
          onPress={() => navigation.navigate(SCREENS.CARE_PLAN_FORM, { residentId: resident.id })}
        />
      )}
      {showsClosedPlans || !isActive ? (
        <ClosedPlans resident={resident} />
      ) : (
        <Button
          variant="plain"
          label={t('carePlans.showClosed')}
          onPress={() => setShowsClosedPlans(true)}
        />
      )}
      {openIntervention && (
        <InterventionSheet
          resident={resident}
          intervention={openIntervention}
          onClose={() => setOpenIntervention(null)}
        />
      )}
    </>
  );
};
