import writeXlsxFile from 'write-excel-file/node';

import { resolveShiftTimes } from '../../../domain/scheduling/index.js';
import { startTestServer } from '../../support/server.js';

/** A server whose clock is two weeks before Monday 4 October 2027. */
export const startRotaServer = async () => {
  const server = await startTestServer();
  server.clock.set('2027-09-20T09:00:00.000Z');
  return server;
};

/** A facility with the nurse Wen Zhao. `addShift` adds a published nurse's shift, 07:00 to 15:00. */
export const createRotaFacility = async server => {
  const site = await server.createFacility();
  const departmentId = site.department.id;
  const addShift = (date, { startTime = '07:00', endTime = '15:00', ...fields } = {}) => {
    const times = resolveShiftTimes({ date, startTime, endTime }, site.facility.timezone);
    return site.admin.post('/shifts', { departmentId, role: 'nurse', ...times, ...fields });
  };
  return {
    ...site,
    departmentId,
    addShift,
    nurse: await site.addUser('nurse', { name: 'Wen Zhao' }),
    listShifts: async () => (await site.admin.get('/shifts?from=2027-10-04&to=2027-10-31')).items,
  };
};

export const uploadSpreadsheet = (client, content) => {
  const form = new FormData();
  form.append('file', new Blob([content]), 'upload');
  return client.post('/spreadsheets', form);
};

export const createWorkbook = sheets => writeXlsxFile(sheets).toBuffer();

/** Previews `body`, then confirms it. */
export const runImport = async (client, path, body) => {
  const { digest } = await client.post(`${path}/preview`, body);
  return client.post(path, { ...body, digest });
};
