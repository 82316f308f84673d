import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findAllergyMatches } from '../../../domain/care/medication/index.js';

// Model-labelled, like the table that they test.
const CASES = [
  {
    allergies: ['penicillin', 'PCN', 'Penicillins (rash, 1998)', 'penicilin', 'Penicilina'],
    matching: ['Amoxicillin 500 mg', 'AUGMENTIN 625', 'co-amoxiclav', 'flucloxacillin', 'Zosyn'],
    unrelated: ['penicillamine', 'clarithromycin', 'Nappy rash cream'],
  },
  {
    allergies: ['Antibiotics (penicillin, April 1998)', 'Augmentin', 'latex/amoxycillin'],
    matching: ['Penicillin V', 'dicloxacillin', 'Amoxicillin500mg', 'Keflex', 'cephalexin'],
    unrelated: ['ramipril'],
  },
  {
    allergies: ['sulfa', 'sulpha drugs'],
    matching: ['Bactrim DS', 'co-trimoxazole'],
    unrelated: ['ferrous sulfate'],
  },
  {
    allergies: ['morphine sulfate'],
    matching: ['Oramorph', 'codeine', 'Tylenol #3', 'Co-codamol 30/500'],
    unrelated: ['ferrous sulfate', 'Tylenol 325 mg'],
  },
  { allergies: ['aspirin', 'NSAIDs'], matching: ['naproxen', 'Advil'], unrelated: ['paracetamol'] },
  { allergies: ['acetaminophen'], matching: ['paracetamol', 'Percocet'], unrelated: ['oxycodone'] },
  { allergies: ['statins'], matching: ['Lipitor', 'pravastatin'], unrelated: ['nystatin'] },
  { allergies: ['omeprazole'], matching: ['rabeprazole'], unrelated: ['aripiprazole'] },
  {
    allergies: ['Zopiclone', 'zopiclone tablets (confusion)'],
    matching: ['ZOPICLONE 3.75 mg'],
    unrelated: ['Senna tablets'],
  },
  {
    allergies: ['potassium chloride (nausea)'],
    matching: ['Potassium chloride 600 mg'],
    unrelated: ['sodium chloride', 'losartan potassium'],
  },
  {
    allergies: ['penicllin', 'penecillin', 'amoxicillan', 'β-lactams'],
    matching: ['Amoxcillin', 'cloxacilina', 'dicloxacilin'],
    unrelated: ['Insulin pen', 'penicillamine'],
  },
  {
    allergies: ['asprin', 'ibuprofin', 'N.S.A.I.D.s', 'non-steroidals', 'AINEs', 'AAS'],
    matching: ['Aspirin 75', 'diclofenaco', 'dexketoprofeno'],
    unrelated: ['Insulin aspart', 'tramadol'],
  },
  {
    allergies: ['codiene', 'codine', 'opiáceos'],
    matching: ['Co-codamol', 'fentanilo', 'morfina'],
    unrelated: ['iodine', 'trazodone', 'Toradol'],
  },
  { allergies: ['PEN allergy'], matching: ['amoxicillin'], unrelated: ['gabapentin'] },
  { allergies: ['ACE', 'IECA'], matching: ['ramipril'], unrelated: ['acetaminophen'] },
  { allergies: ['eritromicina'], matching: ['clarithromycin'], unrelated: ['vancomycin'] },
  { allergies: ['zopilcone'], matching: ['Zopiclone'], unrelated: ['zolpidem'] },
  { allergies: ['hydroxyzine'], matching: ['hidroxizina'], unrelated: ['hydralazine'] },
  { allergies: ['Анальгин'], matching: ['анальгин 500'], unrelated: ['аспирин 500'] },
];

for (const { allergies, matching, unrelated } of CASES) {
  for (const allergy of allergies) {
    test(`an allergy to ${allergy} matches its drugs and no unrelated one`, () => {
      const isMatch = drug => findAllergyMatches([allergy], drug).length > 0;
      assert.deepEqual([...matching, ...unrelated].filter(isMatch), matching);
    });
  }
}

test('a match names the allergy and how the drug relates to it', () => {
  const listKinds = drug => findAllergyMatches(['Latex', 'penicillin'], drug);
  assert.deepEqual(
    ['Bicillin', 'amoxicillin', 'Keflex', 'meropenem'].flatMap(listKinds),
    ['ingredient', 'class', 'related', 'related'].map(kind => ({ allergy: 'penicillin', kind }))
  );
});
