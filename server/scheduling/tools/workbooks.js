import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues.js';
import readXlsxFile from 'read-excel-file/universal';

import { ApiError } from '../../../domain/index.js';
import {
  assertWithinLimit,
  IMPORT_LIMITS,
  MEGABYTE,
} from '../../../domain/scheduling/tools/limits.js';

// Captures a cell's namespace prefix, attributes and content.
const CELL_PATTERN = /<((?:\w+:)?)c(\s[^<>]*[^/<>])>(.*?)<\/\1c>/gs;
const TYPE_ATTRIBUTE_PATTERN = /\st=["'](\w+)["']/;
const FORMULA_PATTERN = /<(\w+:)?f[\s/>]/;
const VALUE_PATTERN = /<(\w+:)?(v(\s[^<>/]*)?>[^<]|is>)/;

// The sum of the declared sizes bounds memory, because fflate never inflates past a declared size.
const unzipWithinLimit = bytes => {
  let byteCount = 0;
  const countEntry = ({ originalSize }) => {
    byteCount += originalSize;
    const megabytes = Math.ceil(byteCount / MEGABYTE);
    assertWithinLimit('workbook_too_large', megabytes, IMPORT_LIMITS.unzippedMegabytes);
    return true;
  };
  return unzipSync(bytes, { filter: countEntry });
};

// read-excel-file reads an error value, and a formula with no stored result, as an empty cell.
// Retyped as text, both reach the import, which reports them.
const exposeCellError = (cellXml, prefix, attributes, content) => {
  const type = TYPE_ATTRIBUTE_PATTERN.exec(attributes)?.[1];
  const lacksResult =
    type !== 'str' && FORMULA_PATTERN.test(content) && !VALUE_PATTERN.test(content);
  if (type !== 'e' && !lacksResult) return cellXml;
  const textAttributes = `${attributes.replace(TYPE_ATTRIBUTE_PATTERN, '')} t="str"`;
  const textContent = lacksResult ? `<${prefix}v>#N/A</${prefix}v>` : content;
  return `<${prefix}c${textAttributes}>${textContent}</${prefix}c>`;
};

const exposeSheetErrors = bytes => {
  const xml = strFromU8(bytes);
  return xml.includes('sheetData>') ? strToU8(xml.replace(CELL_PATTERN, exposeCellError)) : bytes;
};

/** Resolves to the `{ sheet, data }` of each sheet of an XLSX file. */
export const parseWorkbook = async bytes => {
  try {
    const entries = mapValues(unzipWithinLimit(bytes), exposeSheetErrors);
    return await readXlsxFile(Buffer.from(zipSync(entries, { level: 0 })));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(422, 'invalid_workbook', 'file is a ZIP archive, but not an XLSX workbook');
  }
};
