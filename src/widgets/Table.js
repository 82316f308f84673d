import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../globalStyles/index.js';
import { Card } from './Card.js';
import { RowList } from './RowList.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const getCellStyle = ({ width, flex = 1, align }) => [
  width ? { width } : { flex },
  align === 'right' ? styles.rightCell : styles.leftCell,
];

const TableCell = ({ column, row }) => {
  const { render, getDetail, isStrong = false, align } = column;
  const content = render(row);
  const detail = getDetail?.(row);
  const isText = typeof content === 'string' || typeof content === 'number';
  return (
    <View style={getCellStyle(column)}>
      {isText ? (
        <Text variant={isStrong ? 'strong' : 'body'} align={align} style={styles.text}>
          {content}
        </Text>
      ) : (
        content
      )}
      {Boolean(detail) && (
        <Text variant="caption" align={align} style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
};

const TableRow = ({ columns, row, index, onPress }) => {
  const style = [styles.row, index % 2 === 1 && styles.striped];
  const cells = columns.map(column => <TableCell key={column.key} column={column} row={row} />);
  return onPress ? (
    <Touchable onPress={() => onPress(row)} style={style}>
      {cells}
    </Touchable>
  ) : (
    <View style={style}>{cells}</View>
  );
};

/**
 * A striped table of `rows`, each with an `id`. It shows the node `empty` when there are none.
 * A column is `{ key, title, render(row), getDetail(row), isStrong, flex or width, align }`.
 * With `scroll`, it scrolls by itself and renders only visible rows: use it in a Page without one.
 */
export const Table = ({ columns, rows, onRowPress, empty = null, scroll = false }) => {
  if (rows.length === 0) return empty && <Card>{empty}</Card>;

  const renderRow = (row, index) => (
    <TableRow key={row.id} columns={columns} row={row} index={index} onPress={onRowPress} />
  );
  return (
    <Card padded={false} style={scroll && styles.shrink}>
      <View style={[styles.row, styles.header]}>
        {columns.map(column => (
          <View key={column.key} style={getCellStyle(column)}>
            <Text variant="label" align={column.align}>
              {column.title}
            </Text>
          </View>
        ))}
      </View>
      {scroll ? (
        // With no row to focus, a keyboard scrolls the list itself.
        <RowList rows={rows} renderRow={renderRow} tabIndex={onRowPress ? undefined : 0} />
      ) : (
        rows.map(renderRow)
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  header: { minHeight: 38, backgroundColor: COLORS.band },
  striped: { backgroundColor: COLORS.ground },
  leftCell: { alignItems: 'flex-start' },
  rightCell: { alignItems: 'flex-end' },
  text: { maxWidth: '100%' },
});
