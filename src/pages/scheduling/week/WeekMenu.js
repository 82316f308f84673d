import countBy from 'lodash/countBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../../../routes.js';
import { selectWeekDrafts } from '../../../selectors/scheduling/index.js';
import { Card, IconAction, ListRow, Sheet } from '../../../widgets/index.js';
import { useShiftFormats } from '../useShiftFormats.js';
import { useWeekCommands } from './useWeekCommands.js';

const LINKS = [
  { screen: SCREENS.COPY_WEEK, icon: 'copy', titleKey: 'scheduling.copyWeek' },
  { screen: SCREENS.FILL_SHIFTS, icon: 'user-check', titleKey: 'scheduling.fillOpenShifts' },
  { screen: SCREENS.IMPORT_ROTA, icon: 'sheet', titleKey: 'scheduling.importRota' },
  { screen: SCREENS.EXPORT_ROTA, icon: 'printer', titleKey: 'scheduling.exportRota' },
  { screen: SCREENS.ROTA_SETTINGS, icon: 'calendar-cog', titleKey: 'scheduling.settings' },
];

const WeekActionsSheet = ({ departmentId, weekStart, onClose }) => {
  const { t } = useTranslation();
  const { formatWeek } = useShiftFormats();
  const { openPage, publishOnward, undoBatch } = useWeekCommands(departmentId, weekStart);
  const drafts = useSelector(state => selectWeekDrafts(state, departmentId, weekStart));

  const countByBatch = countBy(
    drafts.filter(draft => draft.batchId),
    'batchId'
  );
  const items = [
    ...Object.entries(countByBatch).map(([batchId, count]) => ({
      key: batchId,
      icon: 'undo-2',
      title: t('scheduling.undoBatch', { count }),
      runCommand: () => undoBatch(batchId),
    })),
    {
      key: 'publish',
      icon: 'send',
      title: t('scheduling.publishOnward'),
      runCommand: publishOnward,
    },
    ...LINKS.map(({ screen, icon, titleKey }) => ({
      key: screen,
      icon,
      title: t(titleKey),
      runCommand: () => openPage(screen),
    })),
  ];

  const handlePress = async runCommand => {
    await runCommand();
    onClose();
  };

  return (
    <Sheet title={t('scheduling.weekActions')} subtitle={formatWeek(weekStart)} onClose={onClose}>
      <Card padded={false}>
        {items.map(({ key, icon, title, runCommand }, index) => (
          <ListRow
            key={key}
            index={index}
            icon={icon}
            title={title}
            onPress={() => handlePress(runCommand)}
          />
        ))}
      </Card>
    </Sheet>
  );
};

/** The header's buttons for a manager: add a shift, and a sheet of the week's other actions. */
export const WeekMenu = ({ departmentId, weekStart }) => {
  const { t } = useTranslation();
  const { openPage } = useWeekCommands(departmentId, weekStart);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconAction
        icon="plus"
        color="accent"
        label={t('scheduling.addShift')}
        onPress={() => openPage(SCREENS.SHIFT_FORM)}
      />
      <IconAction
        icon="ellipsis"
        color="accent"
        label={t('scheduling.weekActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <WeekActionsSheet
          departmentId={departmentId}
          weekStart={weekStart}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
