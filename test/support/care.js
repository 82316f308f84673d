export const RESIDENT_FIELDS = {
  name: 'Margaret Ellis',
  room: '12',
  dob: '1938-03-01',
  allergies: ['Penicillin'],
};

/** A London facility at 09:00 on Monday 4 October 2027, with functions that add care records. */
export const createCareFacility = async server => {
  server.clock.set('2027-10-04T08:00:00Z');
  const site = await server.createFacility();
  const nurse = await site.addUser('nurse', { name: 'Amara Okoye' });

  return {
    ...site,
    nurse,
    addResident: fields => nurse.post('/residents', { ...RESIDENT_FIELDS, ...fields }),
    /** Resolves to the plan with its `interventions`. */
    addPlan: async (resident, fields) => {
      const { related, ...plan } = await nurse.post('/care-plans', {
        residentId: resident.id,
        diagnosisTitle: 'Repeated falls',
        goals: ['No falls'],
        reviewDate: '2027-11-01',
        interventions: [{ text: 'Check the walking frame', frequency: 'daily' }],
        ...fields,
      });
      return { ...plan, ...related };
    },
    addAppointment: (resident, fields) =>
      nurse.post('/appointments', {
        residentId: resident.id,
        type: 'Dentist',
        start: '2027-10-05T09:30:00Z',
        place: 'High Street Dental',
        ...fields,
      }),
  };
};
