import { toTerms } from '../../../domain/care/medication/index.js';
import { MONDAY, toLondonInstant } from '../../server/medication/support.js';

/** Stores an order that was entered at 06:00 on Monday. With no `times`, it is PRN. */
export const addResidentWithOrder = ({ database }, times) => {
  const createdAt = toLondonInstant('06:00');
  const terms = toTerms({ dose: '5 mg', route: 'Oral', times, startDate: MONDAY });
  const resident = database.saveRecord('residents', {
    name: 'Margaret Ellis',
    room: '12',
    dob: '1938-03-01',
    status: 'active',
    allergies: [],
    awayPeriods: [],
  });
  const order = database.saveRecord('med-orders', {
    ...terms,
    residentId: resident.id,
    drug: 'Amlodipine',
    prn: times.length === 0,
    status: 'active',
    version: 1,
    versions: [{ ...terms, version: 1, effectiveAt: createdAt }],
    delegateIds: [],
    unconfirmedAllergies: [],
    createdAt,
  });
  return { resident, order };
};
