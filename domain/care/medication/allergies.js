import intersection from 'lodash/intersection.js';
import once from 'lodash/once.js';
import uniq from 'lodash/uniq.js';

import { DRUG_CLASSES, RELATED_CLASSES } from './drugTable.js';
import { isMisspelling, listWords } from './spelling.js';
import { UNCLASSIFIED_INGREDIENTS } from './unclassifiedDrugs.js';

const toPhrase = words => ` ${words.join(' ')} `;

const FILLER_WORDS = new Set(
  listWords(`allergy allergies allergic intolerance intolerant reaction sensitive sensitivity
    rash hives itch itching swelling nausea vomiting cough anaphylaxis severe mild possible causes
    drug medicine medication tablet capsule cream ointment gel patch drops spray liquid solution
    suspension syrup injection inhaler oral eye skin release mcg unit dose and with all any the for
    not none known alergia alergico comprimido crema gotas jarabe parche con del las los`)
);

// Many unrelated drugs share a salt, so a salt matches only when the allergy names nothing else.
const SALT_WORDS = new Set(
  listWords(`sulfate sodium potassium calcium magnesium hydrochloride hcl chloride bromide acetate
    carbonate citrate fumarate gluconate maleate phosphate succinate tartrate acid acido`)
);

const listTerms = (names, meaning) =>
  names.split(',').map(name => ({ phrase: toPhrase(listWords(name)), ...meaning }));

const listIngredientTerms = (names, classId) =>
  listTerms(names, { classId, ingredient: names.split(',')[0] });

const getTerms = once(() => [
  ...UNCLASSIFIED_INGREDIENTS.flatMap(names => listIngredientTerms(names, null)),
  ...Object.entries(DRUG_CLASSES).flatMap(([classId, { names, ingredients }]) => [
    ...(names ? listTerms(names, { classId }) : []),
    ...ingredients.flatMap(ingredientNames => listIngredientTerms(ingredientNames, classId)),
  ]),
]);

const getTableWords = once(() => uniq(getTerms().flatMap(({ phrase }) => phrase.split(' '))));

/** Parses the drug table now, which the first check would otherwise do. */
export const prepareDrugTable = () => {
  getTableWords();
};

const isSignificantWord = word => /\D{3}/.test(word) && !FILLER_WORDS.has(word);

const listCorrections = word =>
  getTableWords().includes(word) ? [] : getTableWords().filter(name => isMisspelling(word, name));

const parseSubstance = text => {
  const words = listWords(text);
  const names = words.filter(word => isSignificantWord(word) && !SALT_WORDS.has(word));
  const phrase = toPhrase(words);
  const candidates = [...words, ...names.flatMap(listCorrections)];
  const candidatePhrase = toPhrase(candidates);
  const terms = getTerms().filter(term => candidatePhrase.includes(term.phrase));
  const inferredClassIds = Object.keys(DRUG_CLASSES).filter(classId => {
    const { stem, abbreviation } = DRUG_CLASSES[classId];
    return names.join() === abbreviation || candidates.some(word => stem?.test(word));
  });
  return {
    words,
    names,
    phrase,
    ingredients: terms.map(term => term.ingredient).filter(Boolean),
    classIds: [...terms.map(term => term.classId).filter(Boolean), ...inferredClassIds],
  };
};

const hasCommonItem = (first, second) => intersection(first, second).length > 0;

const isNameMatch = (allergen, drug) => {
  if (allergen.words.length > 0 && drug.phrase.includes(allergen.phrase)) return true;
  const isDrugName = word => drug.names.some(name => word === name || isMisspelling(word, name));
  if (allergen.names.length > 0) return allergen.names.some(isDrugName);
  const salts = allergen.words.filter(isSignificantWord);
  return salts.length > 0 && salts.every(salt => drug.words.includes(salt));
};

const getMatchKind = (allergen, drug) => {
  if (hasCommonItem(allergen.ingredients, drug.ingredients)) return 'ingredient';
  if (hasCommonItem(allergen.classIds, drug.classIds)) return 'class';
  const isRelated = RELATED_CLASSES.some(
    group => hasCommonItem(group, allergen.classIds) && hasCommonItem(group, drug.classIds)
  );
  if (isRelated) return 'related';
  return isNameMatch(allergen, drug) ? 'name' : null;
};

/** Whether two drug names are spelled alike, or share an ingredient that the table knows. */
export const isSameDrug = (firstName, secondName) => {
  const [first, second] = [firstName, secondName].map(name => parseSubstance(name));
  return first.phrase === second.phrase || hasCommonItem(first.ingredients, second.ingredients);
};

/** Lists `{ allergy, kind }` for each match. `kind` is ingredient, class, related or name. */
export const findAllergyMatches = (allergies, drugName) => {
  if (allergies.length === 0) return [];
  const drug = parseSubstance(drugName);
  return allergies
    .map(allergy => ({ allergy, kind: getMatchKind(parseSubstance(allergy), drug) }))
    .filter(({ kind }) => kind !== null);
};
