const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const toColumnLetters = column =>
  column === 0 ? '' : toColumnLetters(Math.floor((column - 1) / 26)) + LETTERS[(column - 1) % 26];

/** "Row 4, column AB", as a spreadsheet labels them. */
export const formatCellPosition = ({ row, column }, t) =>
  t('import.position', { row, column: toColumnLetters(column) });
