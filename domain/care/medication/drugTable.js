// Model-labelled, and not reviewed by a pharmacist. It is incomplete: no match never means "safe".

/**
 * Drug classes by id.
 * - `names`: how an allergy to the whole class is written.
 * - `stem`: matches the generic names of members that `ingredients` lacks.
 * - `ingredients`: each is a generic name, then its synonyms and US and UK brands. A combination
 *   product is listed under each of its ingredients.
 */
export const DRUG_CLASSES = {
  penicillins: {
    names: 'pcn, pencillin, beta lactam',
    stem: /cillins?$/,
    ingredients: [
      'penicillin, phenoxymethylpenicillin, benzylpenicillin, pen v, pen vk, pen g, bicillin',
      'amoxicillin, amox, amoxil, amoxiclav, coamoxiclav, augmentin',
      'ampicillin, unasyn, fluampicil',
      'flucloxacillin, fluclox, floxapen, fluampicil',
      'piperacillin, zosyn, tazocin, pip tazo',
      'pivmecillinam, selexid, pivya',
    ],
  },
  cephalosporins: {
    names: 'cephalosporin, beta lactam',
    stem: /^ce(f|ph)/,
    ingredients: [
      'cefalexin, keflex, ceporex',
      'cefaclor, ceclor, distaclor',
      'cefadroxil, duricef',
      'cefazolin, ancef',
      'cefdinir, omnicef',
      'cefixime, suprax',
      'ceftriaxone, rocephin',
      'cefuroxime, ceftin, zinnat, zinacef',
    ],
  },
  carbapenems: {
    names: 'carbapenem, beta lactam',
    stem: /penem$/,
    ingredients: ['meropenem, merrem, meronem', 'ertapenem, invanz', 'imipenem, primaxin'],
  },
  sulfonamides: {
    names: 'sulfa, sulfonamide, sulfur',
    ingredients: [
      'sulfamethoxazole, trimoxazole, cotrimoxazole, bactrim, septra, septrin, smx, smz',
      'sulfadiazine, silvadene, flamazine',
      'sulfasalazine, azulfidine, salazopyrin',
      'sulfacetamide',
    ],
  },
  macrolides: {
    names: 'macrolide',
    stem: /thromycin$/,
    ingredients: [
      'azithromycin, zithromax, z pak',
      'clarithromycin, biaxin, klaricid',
      'erythromycin, erythrocin, erymax',
    ],
  },
  quinolones: {
    names: 'quinolone, fluoroquinolone',
    stem: /floxacin$/,
    ingredients: [
      'ciprofloxacin, cipro, ciproxin, ciloxan',
      'levofloxacin, levaquin, tavanic',
      'moxifloxacin, avelox',
    ],
  },
  tetracyclines: {
    stem: /cyclines?$/,
    ingredients: ['doxycycline, vibramycin, doryx', 'minocycline, minocin', 'tetracycline'],
  },
  aminoglycosides: {
    names: 'aminoglycoside',
    ingredients: ['gentamicin', 'tobramycin, tobrex', 'neomycin, neosporin, otomize', 'amikacin'],
  },
  glycopeptides: { names: 'glycopeptide', ingredients: ['vancomycin, vancocin', 'teicoplanin'] },
  azoles: {
    names: 'azole',
    stem: /conazole$/,
    ingredients: ['fluconazole, diflucan', 'clotrimazole, canesten', 'miconazole, daktarin'],
  },
  nsaids: {
    names: 'nsaid, anti inflammatory, anti inflammatories, salicylate',
    stem: /(profen|fenac|coxib|oxicam)$/,
    ingredients: [
      'aspirin, asa, acetylsalicylic, ecotrin, disprin, aggrenox, excedrin, anadin',
      'ibuprofen, advil, motrin, nurofen, brufen, ibugel, fenbid',
      'naproxen, aleve, naprosyn, vimovo',
      'diclofenac, voltaren, voltarol, arthrotec',
      'celecoxib, celebrex',
      'etoricoxib, arcoxia',
      'meloxicam, mobic',
      'ketorolac, toradol',
      'indometacin, indomethacin, indocin',
      'mefenamic, ponstan',
      'etodolac',
      'nabumetone',
    ],
  },
  aminosalicylates: {
    stem: /salazi[nd]e$/,
    ingredients: [
      'mesalazine, mesalamine, asacol, pentasa, octasa, lialda',
      'sulfasalazine, azulfidine, salazopyrin',
    ],
  },
  opioids: {
    names: 'opioid, opiate, narcotic',
    ingredients: [
      'morphine, oramorph, zomorph, sevredol, mst, ms contin, roxanol',
      'codeine, codamol, cocodamol, solpadol, zapain, tylenol 3, tylenol no 3, tylenol 4',
      'dihydrocodeine, dydramol, codydramol',
      'oxycodone, oxycontin, oxynorm, longtec, shortec, roxicodone, percocet',
      'hydrocodone, norco, vicodin, lortab',
      'hydromorphone, dilaudid, palladone',
      'buprenorphine, butrans, butec, transtec, suboxone',
      'fentanyl, duragesic, durogesic, matrifen',
      'tramadol, ultram, zydol, ultracet, tramacet',
      'pethidine, meperidine, demerol',
      'tapentadol, nucynta, palexia',
      'diamorphine',
      'alfentanil',
      'methadone',
    ],
  },
  statins: {
    names: 'statin',
    stem: /vastatin$/,
    ingredients: ['atorvastatin, lipitor', 'simvastatin, zocor, vytorin', 'rosuvastatin, crestor'],
  },
  aceInhibitors: {
    names: 'ace inhibitor, acei, ace i',
    stem: /.{3}pril$/,
    ingredients: [
      'lisinopril, zestril, prinivil, zestoretic',
      'ramipril, altace, tritace',
      'enalapril, vasotec, innovace',
      'perindopril, coversyl',
    ],
  },
  angiotensinBlockers: {
    names: 'arb, angiotensin',
    stem: /sartans?$/,
    ingredients: ['losartan, cozaar', 'valsartan, diovan, entresto', 'candesartan, atacand, amias'],
  },
  betaBlockers: {
    names: 'beta blocker, betablocker',
    stem: /[aio]lol$/,
    ingredients: [
      'metoprolol, lopressor, toprol',
      'bisoprolol, cardicor',
      'atenolol, tenormin',
      'propranolol, inderal',
      'carvedilol, coreg',
    ],
  },
  calciumBlockers: {
    names: 'calcium channel blocker, ccb',
    stem: /dipine$/,
    ingredients: ['amlodipine, norvasc, istin', 'diltiazem, cardizem, tildiem', 'verapamil'],
  },
  thiazides: {
    stem: /thiazides?$/,
    ingredients: ['hydrochlorothiazide, hctz, zestoretic', 'indapamide', 'chlorthalidone'],
  },
  benzodiazepines: {
    names: 'benzodiazepine, benzo',
    stem: /az(epam|olam)$/,
    ingredients: [
      'lorazepam, ativan',
      'diazepam, valium',
      'alprazolam, xanax',
      'clonazepam, klonopin',
      'midazolam, versed, buccolam',
    ],
  },
  ssris: {
    names: 'ssri',
    ingredients: [
      'sertraline, zoloft, lustral',
      'citalopram, escitalopram, celexa, cipramil, lexapro, cipralex',
      'fluoxetine, prozac',
      'paroxetine, paxil, seroxat',
    ],
  },
  protonPumpInhibitors: {
    names: 'ppi, proton pump',
    stem: /[oe]prazole$/,
    ingredients: [
      'omeprazole, esomeprazole, prilosec, losec, nexium',
      'lansoprazole, prevacid, zoton',
      'pantoprazole, protonix',
    ],
  },
  heparins: {
    names: 'lmwh',
    stem: /parins?$/,
    ingredients: ['enoxaparin, lovenox, clexane', 'dalteparin, fragmin', 'tinzaparin, innohep'],
  },
  aromaticAnticonvulsants: {
    ingredients: [
      'carbamazepine, tegretol',
      'oxcarbazepine, trileptal',
      'phenytoin, dilantin, epanutin',
      'phenobarbital, phenobarbitone',
    ],
  },
};

/** Groups of classes between which an allergy can cross-react. */
export const RELATED_CLASSES = [
  ['penicillins', 'cephalosporins', 'carbapenems'],
  ['nsaids', 'aminosalicylates'],
  ['aceInhibitors', 'angiotensinBlockers'],
];

/** Ingredients that match only their own synonyms and brands. */
export const UNCLASSIFIED_INGREDIENTS = [
  `paracetamol, acetaminophen, apap, tylenol, panadol, calpol, percocet, norco, vicodin, lortab,
   codamol, cocodamol, dydramol, codydramol, solpadol, zapain, ultracet, tramacet, excedrin`,
  'trimethoprim, trimoxazole, cotrimoxazole, bactrim, septra, septrin, tmp',
  'nitrofurantoin, macrobid, macrodantin, furadantin',
  'metronidazole, flagyl',
  'clindamycin, cleocin, dalacin',
  'furosemide, frusemide, lasix, amilofruse',
  'metformin, glucophage, janumet',
  'warfarin, coumadin, jantoven',
  'apixaban, eliquis',
  'rivaroxaban, xarelto',
  'clopidogrel, plavix',
  'digoxin, lanoxin',
  'allopurinol, zyloprim, zyloric',
  'gabapentin, neurontin',
  'pregabalin, lyrica',
  'lamotrigine, lamictal',
  'valproate, valproic, divalproex, depakote, epilim',
  'donepezil, aricept',
  'haloperidol, haldol',
  'risperidone, risperdal',
  'quetiapine, seroquel',
  'metoclopramide, reglan, maxolon',
  'prochlorperazine, compazine, stemetil, buccastem',
  'levothyroxine, thyroxine, synthroid, eltroxin',
  'lidocaine, lignocaine, xylocaine, lidoderm, versatis, instillagel',
  'colecalciferol, cholecalciferol, vitamin d, adcal d3, fultium',
  'peanut, arachis, naseptin, cerumol',
  'iodine, betadine, inadine',
  'chlorhexidine, corsodyl, peridex, hibiscrub, hibiclens, instillagel',
];
