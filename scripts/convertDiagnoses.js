// Converts the CMS ICD-10-CM codes file to the format of domain/care/diagnoses.json.
import { readFile, writeFile } from 'node:fs/promises';

import { mergeDiagnoses, parseCmsCodes, readBundledDiagnoses } from './diagnosisFiles.js';

const convertFile = async (inputPath, outputPath) => {
  if (!outputPath) throw new Error('Usage: node scripts/convertDiagnoses.js CMS_FILE OUTPUT_FILE');
  const titlesByCode = parseCmsCodes(await readFile(inputPath, 'utf8'));
  const bundledRows = await readBundledDiagnoses();
  const rows = mergeDiagnoses(bundledRows, titlesByCode);
  await writeFile(outputPath, `[\n${rows.map(row => JSON.stringify(row)).join(',\n')}\n]\n`);

  console.log(`Wrote ${rows.length} codes to ${outputPath}`);
  const omittedCodes = bundledRows.map(([code]) => code).filter(code => !titlesByCode.has(code));
  if (omittedCodes.length > 0) {
    console.warn(`Omitted bundled codes that are not in the input: ${omittedCodes.join(', ')}`);
  }
};

try {
  await convertFile(...process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
