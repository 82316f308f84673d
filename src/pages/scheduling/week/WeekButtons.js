import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { SCREENS } from '../../../routes.js';
import {
  selectUpcomingMissingShifts,
  selectWeekDrafts,
  selectWeekShifts,
} from '../../../selectors/scheduling/index.js';
import { Button, Row } from '../../../widgets/index.js';
import { useWeekCommands } from './useWeekCommands.js';

/** The next steps in planning the week. A phone shows only those that apply now. */
export const WeekButtons = ({ departmentId, weekStart, isWide }) => {
  const { t } = useTranslation();
  const { openPage, openShortfalls, publishWeek } = useWeekCommands(departmentId, weekStart);
  const isEmpty = useSelector(
    state => selectWeekShifts(state, departmentId, weekStart).length === 0
  );
  const draftCount = useSelector(state => selectWeekDrafts(state, departmentId, weekStart).length);
  const missingCount = useSelector(
    state => selectUpcomingMissingShifts(state, departmentId, weekStart).length
  );

  const buttons = [
    (isWide || isEmpty) && {
      key: 'copy',
      label: t('scheduling.copyLastWeek'),
      onPress: () => openPage(SCREENS.COPY_WEEK),
    },
    missingCount > 0 && {
      key: 'open',
      label: t('scheduling.addOpenShifts', { count: missingCount }),
      onPress: () => openShortfalls(),
    },
    isWide && {
      key: 'fill',
      label: t('scheduling.fillOpenShifts'),
      onPress: () => openPage(SCREENS.FILL_SHIFTS),
    },
    draftCount > 0 && {
      key: 'publish',
      variant: 'filled',
      label: t('scheduling.publishChanges', { count: draftCount }),
      onPress: publishWeek,
    },
  ].filter(Boolean);
  if (buttons.length === 0) return null;

  return (
    <Row align="stretch" style={isWide && styles.shrink}>
      {buttons.map(({ key, ...props }) => (
        <Button key={key} grow={!isWide} style={styles.shrink} {...props} />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
