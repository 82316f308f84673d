import sumBy from 'lodash/sumBy.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { COLORS, SPACING } from '../../../globalStyles/index.js';
import { selectWeekShortfalls } from '../../../selectors/scheduling/index.js';
import { Icon, Tag, Text, Touchable } from '../../../widgets/index.js';
import { GRID_FONT_SCALE } from './GridChip.js';
import { ShortfallSheet } from './ShortfallSheet.js';

const describeCover = (shortfalls, t) => {
  if (shortfalls.length === 0) return t('scheduling.covered');
  const isOnlyNurses = shortfalls.every(({ role }) => role === 'nurse');
  const count = sumBy(shortfalls, 'missingCount');
  return t(isOnlyNurses ? 'scheduling.nursesShort' : 'scheduling.short', { count });
};

const CoverMark = ({ shortfalls, grid: { t, isWide } }) => {
  const isCovered = shortfalls.length === 0;
  if (isWide)
    return <Tag tone={isCovered ? 'good' : 'danger'} label={describeCover(shortfalls, t)} />;
  if (isCovered) return <Icon name="check" size={18} color="good" />;
  return <Tag tone="danger" label={`−${sumBy(shortfalls, 'missingCount')}`} />;
};

/** Each day's cover against the department's minimums, if it has any. */
export const CoverRow = ({ departmentId, dates, grid }) => {
  const { t, formats, isWide, nameWidth } = grid;
  const shortfalls = useSelector(state => selectWeekShortfalls(state, departmentId, dates[0]));
  const [openDate, setOpenDate] = useState(null);
  if (!shortfalls) return null;

  const listDayShortfalls = date => shortfalls.filter(shortfall => shortfall.date === date);
  return (
    <View style={styles.row}>
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
        style={[isWide ? styles.wideTitle : styles.title, { width: nameWidth }]}
      >
        {t(isWide ? 'scheduling.cover' : 'scheduling.coverShort')}
      </Text>
      {dates.map(date => (
        <Touchable
          key={date}
          label={`${t('scheduling.cover')}, ${formats.formatDate(date)}, ${describeCover(listDayShortfalls(date), t)}`}
          onPress={() => setOpenDate(date)}
          style={styles.cell}
        >
          <CoverMark shortfalls={listDayShortfalls(date)} grid={grid} />
        </Touchable>
      ))}
      {openDate && (
        <ShortfallSheet
          departmentId={departmentId}
          weekStart={dates[0]}
          date={openDate}
          shortfalls={listDayShortfalls(openDate)}
          onClose={() => setOpenDate(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: COLORS.band },
  title: { paddingLeft: 6 },
  wideTitle: { paddingLeft: SPACING.md },
  cell: { flex: 1, minWidth: 0, alignItems: 'center' },
});
