// Excel reads a CSV file as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';
// Also after a separator, because a spreadsheet set to another delimiter splits quoted text there.
const FORMULA_START_PATTERN = /(?<=^|[,;\t\r\n])(?=[\s"]*[=+\-@])/g;

/** Resolves to the CSV text of `rows` of strings. No cell of it runs as a formula. */
export const formatCsv = async rows => {
  const { default: Papa } = await import('papaparse');
  const escapedRows = rows.map(row => row.map(text => text.replace(FORMULA_START_PATTERN, "'")));
  return `${BYTE_ORDER_MARK}${Papa.unparse(escapedRows)}\r\n`;
};
