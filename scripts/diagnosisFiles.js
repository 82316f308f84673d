import { readFile } from 'node:fs/promises';

const BUNDLED_PATH = new URL('../domain/care/diagnoses.json', import.meta.url);
const CODE_LINE_PATTERN = /^([A-Z](?:\d[\dA-Z]|[A-Z]\d))\.?([\dA-Z]{0,4}) (.+)$/;

export const readBundledDiagnoses = async () => JSON.parse(await readFile(BUNDLED_PATH, 'utf8'));

/** Parses the text of a CMS codes file into a Map from dotted code to title. */
export const parseCmsCodes = text => {
  const titlesByCode = new Map();
  for (const [index, rawLine] of text.split(/\r\n?|\n/).entries()) {
    const line = rawLine.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    const match = CODE_LINE_PATTERN.exec(line);
    if (match) {
      const [, category, subcategory, title] = match;
      titlesByCode.set(subcategory ? `${category}.${subcategory}` : category, title);
    } else if (line !== '') {
      throw new Error(
        `Line ${index + 1} is not a code followed by a title: ${JSON.stringify(line.slice(0, 60))}. ` +
          'Expected icd10cm_codes_YEAR.txt, unzipped, in ASCII or UTF-8.'
      );
    }
  }
  if (titlesByCode.size === 0) throw new Error('The file contains no codes');
  return titlesByCode;
};

/** Rows for every code in `titlesByCode`. Codes in `bundledRows` keep their order and terms. */
export const mergeDiagnoses = (bundledRows, titlesByCode) => {
  const bundledCodes = new Set(bundledRows.map(([code]) => code));
  return [
    ...bundledRows
      .filter(([code]) => titlesByCode.has(code))
      .map(([code, , ...terms]) => [code, titlesByCode.get(code), ...terms]),
    ...[...titlesByCode].filter(([code]) => !bundledCodes.has(code)),
  ];
};
