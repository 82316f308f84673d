import { addDays, getInstantRange, getLocalDate } from '../../../domain/index.js';
import { planRotaImport, readRota } from '../../../domain/scheduling/tools/index.js';
import { getRecord, queryTable } from '../../database/index.js';
import { loadWorkloads, lockRota, queryShiftsStarting, saveDraftBatch } from '../index.js';
import { assertPreviewed, completePreview } from './previews.js';

export const previewRotaImport = async (context, body) => {
  const { facility, now } = context;
  await getRecord(context, 'departments', body.departmentId);
  const rota = readRota(body, {
    today: getLocalDate(now, facility.timezone),
    users: await queryTable(context, 'users').orderBy(['name', 'id']),
    departments: await queryTable(context, 'departments').orderBy('name'),
    shiftTypes: await queryTable(context, 'shiftTypes').orderBy('name'),
  });
  const span = getInstantRange(rota.range.from, addDays(rota.range.to, 1), facility.timezone);
  const storedShifts = await queryShiftsStarting(context, rota.range).orderBy('id');
  const importEvents = await queryTable(context, 'shiftEvents')
    .select('shiftId', 'after')
    .where({ action: 'import' })
    .whereRaw('shift_id = any(?)', [storedShifts.map(({ id }) => id)])
    .orderBy('seq');
  const plan = planRotaImport(rota, {
    facility,
    storedShifts,
    importedShifts: importEvents.map(({ shiftId, after }) => ({ ...after, id: shiftId })),
    workloads: await loadWorkloads(context, span),
  });
  return completePreview({ ...plan, ...rota.range });
};

/** Adds the file's new shifts as drafts of one batch, so that the import can be undone. */
export const importRota = async (context, body) => {
  await lockRota(context);
  const preview = await previewRotaImport(context, body);
  assertPreviewed(preview, body.digest);
  const shifts = preview.items.filter(item => item.outcome === 'added').map(item => item.shift);
  const { batchId } = await saveDraftBatch(context, 'import', shifts);
  return { ...preview.counts, from: preview.from, to: preview.to, batchId };
};
