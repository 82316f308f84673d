import { StyleSheet, View } from 'react-native';

import { getTimeOfDay, isOvernight } from '../../../../domain/scheduling/index.js';
import { Touchable } from '../../../widgets/index.js';
import { GridChip } from './GridChip.js';

const MAX_CHIP_COUNT = 2;

const shortenTime = time => time.replace(':00', '');

const getTone = ({ shift, startTime, isSick, isElsewhere }) => {
  if (isSick) return 'sick';
  if (isElsewhere) return 'elsewhere';
  return shift.assigneeId ? getTimeOfDay(startTime) : 'open';
};

const getCaption = ({ shift, isSick, isElsewhere }, { t, formats }) => {
  if (isSick) return t('scheduling.sick');
  if (isElsewhere) return formats.getDepartmentName(shift.departmentId);
  return shift.assigneeId ? formats.getTypeName(shift) : t(`roles.${shift.role}`);
};

const listChipLines = (entry, grid) => {
  const { t, isWide } = grid;
  const { startTime, endTime, isCarriedOver, isSick } = entry;
  if (isCarriedOver)
    return [isWide ? t('scheduling.until', { time: endTime }) : `–${shortenTime(endTime)}`];
  if (!isWide)
    return [shortenTime(startTime), isSick ? t('scheduling.sick') : shortenTime(endTime)];

  const caption = [getCaption(entry, grid), isOvernight(entry) && '+1'].filter(Boolean).join(' ');
  return [`${startTime}–${endTime}`, caption].filter(Boolean);
};

const getLabel = (row, { date, entries, timeOff }, grid) => {
  const { t, formats } = grid;
  const contents = entries.flatMap(entry => [
    entry.isCarriedOver
      ? t('scheduling.until', { time: entry.endTime })
      : `${entry.startTime} – ${entry.endTime}`,
    getCaption(entry, grid),
    entry.shift.draft && t('scheduling.draft'),
  ]);
  return [
    row.user?.name ?? t('scheduling.view.open'),
    formats.formatDate(date),
    timeOff && t(`scheduling.timeOffCell.${timeOff.status}`),
    ...contents,
  ]
    .filter(Boolean)
    .join(', ');
};

export const GridCell = ({ row, cell, grid }) => {
  const { t, isWide, canManage, onCellPress } = grid;
  const { entries, timeOff } = cell;
  const shownEntries = entries.length > MAX_CHIP_COUNT ? entries.slice(0, 1) : entries;
  const hiddenCount = entries.length - shownEntries.length;
  const style = [styles.cell, isWide && styles.wideCell];

  const chips = (
    <>
      {timeOff && (
        <GridChip
          tone="neutral"
          lines={[t(`scheduling.${isWide ? 'timeOffCell' : 'timeOffShort'}.${timeOff.status}`)]}
          isTentative={timeOff.status === 'pending'}
          isSlim={entries.length > 0}
        />
      )}
      {shownEntries.map(entry => (
        <GridChip
          key={entry.shift.id}
          lines={listChipLines(entry, grid)}
          tone={getTone(entry)}
          isTentative={entry.shift.draft}
          isSlim={entry.isCarriedOver}
        />
      ))}
      {hiddenCount > 0 && <GridChip isSlim tone="neutral" lines={[`+${hiddenCount}`]} />}
    </>
  );

  if (!canManage && entries.length === 0) return <View style={style}>{chips}</View>;
  return (
    <Touchable
      label={getLabel(row, cell, grid)}
      onPress={() => onCellPress(row, cell)}
      style={style}
    >
      {chips}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 5,
  },
  wideCell: { paddingHorizontal: 4 },
});
