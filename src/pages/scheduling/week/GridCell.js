import compact from 'lodash/compact.js';
import { Pressable, StyleSheet, View } from 'react-native';

import { getTimeOfDay, isOvernight } from '../../../../domain/scheduling/index.js';
import { COLORS } from '../../../globalStyles/index.js';
import { GridChip } from './GridChip.js';

const MAX_SHIFT_CHIP_COUNT = 2;

const shortenTime = time => time.replace(':00', '');

const getTone = ({ shift, startTime, isSick, isElsewhere }) => {
  if (isSick) return 'sick';
  if (isElsewhere) return 'elsewhere';
  return shift.assigneeId ? getTimeOfDay(startTime) : 'open';
};

const getCaption = ({ shift, typeName, isSick, isElsewhere }, { t, formats }) => {
  if (isSick) return t('scheduling.sick');
  if (isElsewhere) return formats.getDepartmentName(shift.departmentId);
  return shift.assigneeId ? typeName : t(`roles.${shift.role}`);
};

const getChipTexts = (entry, grid) => {
  const { t, isWide } = grid;
  const { startTime, endTime, isCarriedOver, isSick } = entry;
  if (isCarriedOver) {
    return {
      title: isWide ? t('scheduling.until', { time: endTime }) : `–${shortenTime(endTime)}`,
    };
  }
  if (!isWide) {
    const detail = isSick ? t('scheduling.sick') : shortenTime(endTime);
    return { title: shortenTime(startTime), detail };
  }
  const detail = compact([getCaption(entry, grid), isOvernight(entry) && '+1']).join(' ');
  return { title: `${startTime}–${endTime}`, detail };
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
  return compact([
    row.user?.name ?? t('scheduling.view.open'),
    formats.formatDate(date),
    timeOff && t(`scheduling.timeOffCell.${timeOff.status}`),
    ...contents,
  ]).join(', ');
};

const renderShiftChip = (entry, grid) => (
  <GridChip
    {...getChipTexts(entry, grid)}
    tone={getTone(entry)}
    isTentative={entry.shift.draft}
    isSlim={entry.isCarriedOver}
  />
);

export const GridCell = ({ row, cell, grid }) => {
  const { t, isWide, canManage, onCellPress } = grid;
  const { entries, timeOff } = cell;
  const style = [styles.cell, isWide && styles.wideCell];

  // Positional and without keys, so that another week reuses the same elements.
  const chips = (
    <>
      {timeOff && (
        <GridChip
          tone="neutral"
          title={t(`scheduling.${isWide ? 'timeOffCell' : 'timeOffShort'}.${timeOff.status}`)}
          isTentative={timeOff.status === 'pending'}
          isSlim={entries.length > 0}
        />
      )}
      {entries.length > 0 && renderShiftChip(entries[0], grid)}
      {entries.length === MAX_SHIFT_CHIP_COUNT && renderShiftChip(entries[1], grid)}
      {entries.length > MAX_SHIFT_CHIP_COUNT && (
        <GridChip isSlim tone="neutral" title={`+${entries.length - 1}`} />
      )}
    </>
  );

  const isPressable = canManage || entries.length > 0 || (row.isCurrentUser && timeOff);
  if (!isPressable) return <View style={style}>{chips}</View>;
  return (
    <Pressable
      role="button"
      aria-label={getLabel(row, cell, grid)}
      onPress={() => onCellPress(row, cell)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {chips}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  cell: { flex: 1, justifyContent: 'flex-end', gap: 2, paddingHorizontal: 2, paddingVertical: 5 },
  wideCell: { paddingHorizontal: 4 },
  // A tint, because a change of opacity would not show on an empty cell.
  pressed: { backgroundColor: COLORS.accentTint },
});
