import clamp from 'lodash/clamp.js';
import countBy from 'lodash/countBy.js';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getWeekday } from '../../../../domain/index.js';
import { COLORS, SPACING, TOUCH_TARGET } from '../../../globalStyles/index.js';
import { usePermission } from '../../../hooks/index.js';
import { selectToday } from '../../../selectors/index.js';
import { selectWeekDates, selectWeekRows } from '../../../selectors/scheduling/index.js';
import { filterBySearch, joinDetails } from '../../../utilities/index.js';
import { Card, IconAction, Row, SearchField, Text } from '../../../widgets/index.js';
import { useShiftFormats } from '../useShiftFormats.js';
import { CoverRow } from './CoverRow.js';
import { COMPACT_NAME_WIDTH, GridRow, MIN_ROW_HEIGHT } from './GridRow.js';
import { NoStaff } from './NoStaff.js';

const MAX_ROWS_WITHOUT_SEARCH = 10;
// The page's header, controls and tab bar, and the grid's own header.
const NON_LIST_HEIGHT = 280;
const WIDE_NAME_WIDTH = 224;

// On a narrow phone the grid takes the page's margins, so that seven touch targets still fit.
const getCompactLayout = windowWidth => {
  const spareWidth = windowWidth - 7 * TOUCH_TARGET;
  const margin = clamp((spareWidth - COMPACT_NAME_WIDTH.preferred) / 2, 0, SPACING.md);
  const nameWidth = clamp(spareWidth - 2 * margin, COMPACT_NAME_WIDTH.min, COMPACT_NAME_WIDTH.max);
  return { nameWidth, marginHorizontal: margin - SPACING.md };
};

const HeaderRow = ({ dates, grid: { formats, isWide, nameWidth }, children }) => {
  const today = useSelector(selectToday);
  const formatCompactDate = date =>
    `${formats.formatWeekdayInitial(getWeekday(date))}\n${formats.formatDate(date, 'day')}`;

  return (
    <View style={styles.header}>
      <Row style={{ width: nameWidth }}>{children}</Row>
      {dates.map(date => (
        <Text
          key={date}
          variant="label"
          align="center"
          color={date === today ? 'accent' : 'text'}
          style={[styles.day, date === today && styles.today]}
        >
          {isWide ? formats.formatDate(date, 'weekdayDay') : formatCompactDate(date)}
        </Text>
      ))}
    </View>
  );
};

const PlainWeekGrid = ({ departmentId, weekStart, isWide, onCellPress }) => {
  const { t } = useTranslation();
  const formats = useShiftFormats();
  const canManage = usePermission('shifts.manage');
  const { width, height } = useWindowDimensions();
  const dates = useSelector(state => selectWeekDates(state, departmentId, weekStart));
  const rows = useSelector(state => selectWeekRows(state, departmentId, weekStart));
  const [searchText, setSearchText] = useState(null);

  const { nameWidth, marginHorizontal } = isWide
    ? { nameWidth: WIDE_NAME_WIDTH }
    : getCompactLayout(width);
  // Rows and cells take this in place of hooks of their own, of which there would be hundreds.
  const grid = useMemo(
    () => ({ t, formats, isWide, nameWidth, canManage, onCellPress }),
    [t, formats, isWide, nameWidth, canManage, onCellPress]
  );
  const firstNameCounts = countBy(rows, row => formats.getFirstName(row.id));
  const isSearching = searchText !== null;
  const [openRow, ...userRows] = rows;
  const matches = filterBySearch(userRows, searchText ?? '', ({ user }) =>
    joinDetails(user.name, t(`roles.${user.role}`))
  );

  return (
    <Card padded={false} style={[styles.card, { marginHorizontal }]}>
      {isSearching && <SearchField autoFocus value={searchText} onChange={setSearchText} />}
      <HeaderRow dates={dates} grid={grid}>
        {(isSearching || rows.length > MAX_ROWS_WITHOUT_SEARCH) && (
          <IconAction
            icon={isSearching ? 'search-x' : 'search'}
            size={18}
            label={t(isSearching ? 'scheduling.showEveryone' : 'scheduling.findPerson')}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
        )}
      </HeaderRow>
      <FlatList
        data={[openRow, ...matches]}
        renderItem={({ item, index }) => (
          <GridRow
            row={item}
            grid={grid}
            isStriped={index % 2 === 1}
            needsSurname={firstNameCounts[formats.getFirstName(item.id)] > 1}
          />
        )}
        initialNumToRender={Math.max(1, Math.ceil((height - NON_LIST_HEIGHT) / MIN_ROW_HEIGHT))}
        maxToRenderPerBatch={3}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
      />
      {userRows.length === 0 && <NoStaff />}
      <CoverRow departmentId={departmentId} dates={dates} grid={grid} />
    </Card>
  );
};

/** People down and days across. Only the rows in view are rendered. */
export const WeekGrid = memo(PlainWeekGrid);

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 42,
    backgroundColor: COLORS.band,
  },
  day: { flex: 1, lineHeight: 16 },
  today: { fontWeight: '700' },
});
