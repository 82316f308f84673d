import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { updateRecord } from '../../../actions/index.js';
import { COLORS, SPACING } from '../../../globalStyles/index.js';
import { usePermission } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import { Button, Row, useDialog } from '../../../widgets/index.js';
import { HistorySheet } from './HistorySheet.js';

export const CarePlanActions = ({ resident, plan }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const canManage = usePermission('carePlans.manage') && resident.status === 'active';
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  const setStatus = status =>
    dispatch(updateRecord('care-plans', plan.id, { status, version: plan.version }));

  const closePlan = async () => {
    const isConfirmed = await confirm({
      title: t('carePlans.closeTitle'),
      message: t('carePlans.closeMessage'),
      confirmLabel: t('carePlans.close'),
    });
    if (isConfirmed) await setStatus('closed');
  };

  const editPlan = () =>
    navigation.navigate(SCREENS.CARE_PLAN_FORM, { residentId: resident.id, carePlanId: plan.id });

  return (
    <>
      <Row wrap justify="space-between" style={styles.bar}>
        <Button
          variant="plain"
          icon="history"
          label={t('carePlans.history')}
          onPress={() => setIsHistoryOpen(true)}
        />
        {canManage && plan.status === 'active' && (
          <>
            <Button variant="plain" icon="pencil" label={t('common.edit')} onPress={editPlan} />
            <Button variant="plain" label={t('carePlans.close')} onPress={closePlan} />
          </>
        )}
        {canManage && plan.status === 'closed' && (
          <Button
            variant="plain"
            label={t('carePlans.reopen')}
            onPress={() => setStatus('active')}
          />
        )}
      </Row>
      {isHistoryOpen && <HistorySheet plan={plan} onClose={() => setIsHistoryOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.xs, borderTopWidth: 1, borderColor: COLORS.line },
});
