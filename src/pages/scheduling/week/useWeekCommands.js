import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { addDays } from '../../../../domain/index.js';
import { MAX_RANGE_DAYS } from '../../../../domain/scheduling/index.js';
import { deleteBatch, writeShifts } from '../../../actions/scheduling/index.js';
import { useToast } from '../../../hooks/index.js';
import { useDialog } from '../../../widgets/index.js';

/** What a manager can do to one department's week. */
export const useWeekCommands = (departmentId, weekStart) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { confirm } = useDialog();

  const getRange = dayCount => ({
    departmentId,
    from: weekStart,
    to: addDays(weekStart, dayCount - 1),
  });

  const publishDays = async (dayCount, title) => {
    const texts = { message: t('scheduling.publishHint'), confirmLabel: t('scheduling.publish') };
    if (!(await confirm({ title, ...texts }))) return;
    const count = await dispatch(writeShifts('/shifts/publish', getRange(dayCount)));
    showToast(count > 0 ? t('scheduling.published', { count }) : t('scheduling.nothingToPublish'));
  };

  return {
    openPage: screen => navigation.navigate(screen, { departmentId, weekStart }),
    publishWeek: () => publishDays(7, t('scheduling.publishWeekQuestion')),
    publishOnward: () => publishDays(MAX_RANGE_DAYS, t('scheduling.publishOnwardQuestion')),
    openShortfalls: async (range = getRange(7)) => {
      const count = await dispatch(
        writeShifts('/shifts/open-shortfalls', { departmentId, ...range })
      );
      showToast(t('scheduling.draftsAdded', { count }));
    },
    undoBatch: async batchId => {
      const isConfirmed = await confirm({
        title: t('scheduling.undoQuestion'),
        message: t('scheduling.undoHint'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      showToast(t('scheduling.draftsDeleted', { count: await dispatch(deleteBatch(batchId)) }));
    },
  };
};
