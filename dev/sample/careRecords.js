import { DEPARTMENT_NAMES } from './staff.js';

const [MAPLE, CEDAR] = DEPARTMENT_NAMES;

/** Fictional people: name, department, room, birth date and allergies (null if not recorded). */
export const SAMPLE_RESIDENTS = [
  ['Margaret Ellis', MAPLE, '12', '1938-03-01', ['Penicillin']],
  ['Arthur Pemberton', MAPLE, '4', '1935-11-19', ['Aspirin', 'Codeine']],
  ['Edith Baptiste', MAPLE, '7', '1941-06-27', []],
  ['Stanley Kowalski', MAPLE, '9', '1944-01-08', []],
  ['Nirmala Shah', MAPLE, '2', '1939-09-14', ['Latex']],
  ['George Whitlock', MAPLE, '15', '1932-04-30', []],
  ['Doreen Appleby', CEDAR, '21', '1936-12-05', ['Sulfa drugs']],
  ['Winston Clarke', CEDAR, '23', '1940-07-22', []],
  ['Carmen Ortega', CEDAR, '24', '1943-02-11', []],
  ['Hugh MacAllister', CEDAR, '27', '1937-10-03', []],
  ['Iris Tan', CEDAR, '30', '1946-05-16', null],
  ['Leonard Frost', CEDAR, '28', '1942-08-09', []],
];

export const SAMPLE_PLANS = [
  {
    residentName: 'Margaret Ellis',
    diagnosis: ['E11.9', 'Type 2 diabetes mellitus without complications'],
    goals: ['Blood glucose between 6 and 12 mmol/L', 'Feet stay free of sores'],
    reviewDayOffset: -3,
    interventions: [
      ['daily', 'Check blood glucose'],
      ['weekly', 'Inspect both feet'],
      ['prn', 'Offer a snack if a meal is missed'],
    ],
  },
  {
    residentName: 'Margaret Ellis',
    diagnosis: ['R29.6', 'Repeated falls'],
    goals: ['Walks to the dining room with her frame'],
    reviewDayOffset: 18,
    interventions: [['shift', 'Leave the frame and call bell within reach']],
  },
  {
    residentName: 'Arthur Pemberton',
    diagnosis: ['I50.9', 'Heart failure, unspecified'],
    goals: ['Weight stays within 2 kg of 74 kg'],
    reviewDayOffset: 9,
    interventions: [
      ['daily', 'Weigh and record'],
      ['shift', 'Check for ankle swelling and breathlessness'],
    ],
  },
  {
    residentName: 'Edith Baptiste',
    diagnosis: ['G30.9', "Alzheimer's disease, unspecified"],
    goals: ['Settled in the evenings', 'Drinks 1.5 litres a day'],
    reviewDayOffset: 24,
    interventions: [
      ['shift', 'Sit with her and offer a drink'],
      ['prn', 'Play her gospel records when she is restless'],
    ],
  },
  {
    residentName: 'Doreen Appleby',
    diagnosis: ['L89.152', 'Pressure ulcer of sacral region, stage 2'],
    goals: ['Ulcer healed within six weeks'],
    reviewDayOffset: -1,
    interventions: [
      ['shift', 'Check the dressing and the mattress setting'],
      ['weekly', 'Measure the wound'],
    ],
  },
  {
    residentName: 'Winston Clarke',
    diagnosis: ['J44.9', 'Chronic obstructive pulmonary disease, unspecified'],
    goals: ['Walks in the garden without stopping for breath'],
    reviewDayOffset: 30,
    interventions: [['daily', 'Check oxygen saturation']],
  },
  {
    residentName: 'Leonard Frost',
    diagnosis: ['Z47.1', 'Aftercare following joint replacement surgery'],
    goals: ['Manages stairs well enough to go home'],
    reviewDayOffset: -10,
    interventions: [['weekly', 'Practise stairs with the physiotherapist']],
  },
];

/** Resident, day offset, time, type, place and the follow-up's day offset. */
export const SAMPLE_APPOINTMENTS = [
  ['Margaret Ellis', -12, '09:30', 'Diabetes review', 'Larkfield Surgery', 72],
  ['Doreen Appleby', -4, '11:00', 'Tissue viability nurse', 'Own room', 3],
  ['Margaret Ellis', 0, '10:30', 'Dentist', 'High Street Dental'],
  ['Arthur Pemberton', 0, '14:00', 'Physiotherapy', 'Garden room', 14],
  ['Edith Baptiste', 1, '11:15', 'Memory clinic', "St Luke's Hospital"],
  ['Winston Clarke', 5, '15:30', 'Optician', 'Treatment room'],
  ['Nirmala Shah', 11, '09:00', 'Blood test', 'Treatment room'],
];
