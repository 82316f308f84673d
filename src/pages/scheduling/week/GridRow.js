import isEqual from 'lodash/isEqual.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../../globalStyles/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Avatar, Column, Row, Text } from '../../../widgets/index.js';
import { GRID_FONT_SCALE } from './GridChip.js';
import { GridCell } from './GridCell.js';

export const MIN_ROW_HEIGHT = 56;
export const COMPACT_NAME_WIDTH = { min: 52, preferred: 66, max: 120 };

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: GRID_FONT_SCALE };

const getHoursColor = ({ minutes, limitMinutes }) =>
  minutes > limitMinutes ? 'danger' : 'softText';

const getCompactNameStyle = nameWidth =>
  nameWidth < COMPACT_NAME_WIDTH.preferred ? styles.compactDetail : styles.compactName;

const WideName = ({ row, grid: { t, formats } }) => (
  <Row>
    <Avatar name={row.user.name} />
    <Column grow gap="none">
      <Text variant="strong" {...LINE_PROPS}>
        {row.user.name}
      </Text>
      <Text variant="caption" color={getHoursColor(row)} maxFontSizeMultiplier={GRID_FONT_SCALE}>
        {joinDetails(
          t(`roles.${row.user.role}`),
          formats.formatWorkload(row.minutes, row.limitMinutes)
        )}
      </Text>
    </Column>
  </Row>
);

const CompactName = ({ row, needsSurname, grid: { t, formats, canManage, nameWidth } }) => {
  const [firstName, ...otherNames] = row.user.name.split(' ');
  const [hours, limit] = [row.minutes, row.limitMinutes].map(formats.formatHours);
  return (
    <>
      <Text variant="strong" style={getCompactNameStyle(nameWidth)} {...LINE_PROPS}>
        {row.isCurrentUser ? t('common.you') : firstName}
      </Text>
      {needsSurname && !row.isCurrentUser && (
        <Text style={styles.compactDetail} {...LINE_PROPS}>
          {otherNames.join(' ')}
        </Text>
      )}
      <Text color={getHoursColor(row)} style={styles.compactDetail} {...LINE_PROPS}>
        {canManage ? `${hours}/${limit}` : t('duration.hours', { hours })}
      </Text>
    </>
  );
};

const PlainGridRow = ({ row, grid, needsSurname, isStriped }) => {
  const Name = grid.isWide ? WideName : CompactName;
  return (
    <View style={[styles.row, isStriped && styles.striped]}>
      <View style={[styles.name, grid.isWide && styles.wideName, { width: grid.nameWidth }]}>
        {row.user ? (
          <Name row={row} grid={grid} needsSurname={needsSurname} />
        ) : (
          <Text
            variant="strong"
            style={!grid.isWide && getCompactNameStyle(grid.nameWidth)}
            {...LINE_PROPS}
          >
            {grid.t('scheduling.view.open')}
          </Text>
        )}
      </View>
      {row.cells.map(cell => (
        <GridCell key={cell.dayIndex} row={row} cell={cell} grid={grid} />
      ))}
    </View>
  );
};

/** Compared by value, so that a change to one shift renders only its row. */
export const GridRow = memo(PlainGridRow, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: MIN_ROW_HEIGHT },
  striped: { backgroundColor: COLORS.ground },
  name: { justifyContent: 'center', paddingLeft: 5 },
  wideName: { paddingLeft: SPACING.md },
  compactName: { fontSize: 14, lineHeight: 18 },
  compactDetail: { fontSize: 12, lineHeight: 16 },
});
