import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { createCareFacility } from '../../support/care.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(server.close);
const site = await createCareFacility(server);
const otherSite = await createCareFacility(server);
const users = [
  site.admin,
  await site.addUser('manager'),
  site.nurse,
  await site.addUser('care_staff'),
];
const resident = await site.addResident();
const plan = await site.addPlan(resident);
const [intervention] = plan.interventions;
const appointment = await site.addAppointment(resident);

// Each body refers to a record of `site`.
const WRITES = [
  {
    path: '/residents',
    body: { ...resident, departmentId: site.department.id },
    roles: ['admin', 'manager', 'nurse'],
  },
  { path: '/appointments', body: appointment, roles: ['admin', 'manager', 'nurse'] },
  { path: '/care-plans', body: { ...plan, interventions: [] }, roles: ['nurse'] },
  { path: '/interventions', body: intervention, roles: ['nurse'] },
  {
    path: '/intervention-logs',
    body: { interventionId: intervention.id, at: server.clock.now(), outcome: 'done' },
    roles: ['nurse', 'care_staff'],
  },
];

for (const { path, body, roles } of WRITES) {
  const sendCreate = user => user.request('POST', path, { ...body, id: randomUUID() });

  test(`POST ${path} is limited to ${roles.join(', ')}`, async () => {
    for (const user of users) {
      assert.equal(
        (await sendCreate(user)).status,
        roles.includes(user.role) ? 201 : 403,
        user.role
      );
    }
  });

  test(`POST ${path} cannot refer to another facility's record`, async () => {
    assert.equal((await sendCreate(otherSite.nurse)).status, 404);
  });

  test(`GET ${path} returns nothing of another facility`, async () => {
    const { body: record } = await sendCreate(site.nurse);
    assert.deepEqual(await otherSite.nurse.get(`${path}?ids=${record.id}`), { items: [] });
    await assert.rejects(otherSite.nurse.get(`${path}/${record.id}`), { status: 404 });
  });
}
