// Model-labelled, and not reviewed by a pharmacist. It is incomplete: no match never means "safe".

const BETA_LACTAM_NAMES = 'lactam, betalactam, betalactamico';

/**
 * Drug classes by id.
 * - `names`: how an allergy to the whole class is written.
 * - `abbreviation`: names the class only when it stands alone, as "pen" but not "insulin pen".
 * - `stem`: matches members that `ingredients` lacks, in the spelling that listWords returns.
 * - `ingredients`: each is a generic name, then its synonyms and US and UK brands. A combination
 *   product is listed under each of its ingredients.
 */
export const DRUG_CLASSES = {
  penicillins: {
    names: `pcn, pencillin, ${BETA_LACTAM_NAMES}`,
    abbreviation: 'pen',
    stem: /cilin$/,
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
    names: `cephalosporin, ${BETA_LACTAM_NAMES}`,
    stem: /^cef/,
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
    names: `carbapenem, ${BETA_LACTAM_NAMES}`,
    stem: /penem$/,
    ingredients: ['meropenem, merrem, meronem', 'ertapenem, invanz', 'imipenem, primaxin'],
  },
  sulfonamides: {
    names: 'sulfa, sulfonamide, sulfamida, sulfur',
    ingredients: [
      'sulfamethoxazole, trimoxazole, cotrimoxazole, bactrim, septra, septrin, smx, smz',
      'sulfadiazine, silvadene, flamazine',
      'sulfasalazine, azulfidine, salazopyrin',
      'sulfacetamide',
    ],
  },
  macrolides: {
    names: 'macrolide, mycin',
    stem: /tromicin$/,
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
    stem: /ciclin$/,
    ingredients: ['doxycycline, vibramycin, doryx', 'minocycline, minocin', 'tetracycline'],
  },
  aminoglycosides: {
    names: 'aminoglycoside',
    ingredients: ['gentamicin', 'tobramycin, tobrex', 'neomycin, neosporin, otomize', 'amikacin'],
  },
  glycopeptides: { names: 'glycopeptide', ingredients: ['vancomycin, vancocin', 'teicoplanin'] },
  azoles: {
    names: 'azole',
    stem: /conazol$/,
    ingredients: ['fluconazole, diflucan', 'clotrimazole, canesten', 'miconazole, daktarin'],
  },
  nsaids: {
    names: `nsaid, anti inflammatory, anti inflammatories, non steroidal, nonsteroidal,
      salicylate, aine, antiinflamatorio`,
    stem: /(profen|fenac|coxib|oxicam)$/,
    ingredients: [
      'aspirin, asa, aas, acetylsalicylic, adiro, ecotrin, disprin, aggrenox, excedrin, anadin',
      'ibuprofen, advil, motrin, nurofen, brufen, ibugel, fenbid',
      'naproxen, aleve, naprosyn, vimovo',
      'diclofenac, voltaren, voltarol, arthrotec',
      'celecoxib, celebrex',
      'etoricoxib, arcoxia',
      'meloxicam, mobic',
      'ketorolac, toradol',
      'indometacin, indomethacin, indocin',
      'mefenamic, ponstan',
      'subsalicylate, pepto bismol',
      'etodolac',
      'nabumetone',
    ],
  },
  aminosalicylates: {
    stem: /salazi[nd]$/,
    ingredients: [
      'mesalazine, mesalamine, asacol, pentasa, octasa, lialda',
      'sulfasalazine, azulfidine, salazopyrin',
    ],
  },
  opioids: {
    names: 'opioid, opiate, opiaceo, narcotic',
    ingredients: [
      'morphine, oramorph, zomorph, sevredol, mst, ms contin, roxanol',
      'codeine, codamol, cocodamol, solpadol, solpadeine, zapain, tylenol 3, tylenol no 3, tylenol 4',
      'dihydrocodeine, dydramol, codydramol',
      'oxycodone, oxycontin, oxynorm, longtec, shortec, roxicodone, percocet, targinact',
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
    names: 'ace inhibitor, acei, ace i, ieca',
    abbreviation: 'ace',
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
    stem: /sartan$/,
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
    stem: /dipin$/,
    ingredients: ['amlodipine, norvasc, istin', 'diltiazem, cardizem, tildiem', 'verapamil'],
  },
  thiazides: {
    stem: /tiazid$/,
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
  tricyclics: {
    names: 'tricyclic, tca',
    stem: /(triptilin|ipramin)$/,
    ingredients: ['amitriptyline, elavil', 'nortriptyline, pamelor', 'dosulepin', 'doxepin'],
  },
  protonPumpInhibitors: {
    names: 'ppi, proton pump',
    stem: /[oe]prazol$/,
    ingredients: [
      'omeprazole, esomeprazole, prilosec, losec, nexium',
      'lansoprazole, prevacid, zoton',
      'pantoprazole, protonix',
    ],
  },
  heparins: {
    names: 'lmwh',
    stem: /parin$/,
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
