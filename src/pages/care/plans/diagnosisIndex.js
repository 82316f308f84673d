// A module of its own with a named export: Metro's inline requires then evaluate it, and the list,
// on the first lookup instead of at start-up.
import once from 'lodash/once.js';

import rows from '../../../../domain/care/diagnoses.json';
import { createDiagnosisIndex } from '../../../../domain/care/index.js';

export const getDiagnosisIndex = once(() => createDiagnosisIndex(rows));
