import deburr from 'lodash/deburr.js';
import intersection from 'lodash/intersection.js';
import once from 'lodash/once.js';

import { DRUG_CLASSES, RELATED_CLASSES, UNCLASSIFIED_INGREDIENTS } from './drugTable.js';

// Letters outside ASCII stay in a word, so that a name in another script matches itself.
const WORD_PATTERN = /[a-z\u0370-\u1fff\u3040-\ud7ff]+|\d+/g;

const splitWords = text => deburr(text).toLowerCase().match(WORD_PATTERN) ?? [];

// Equates sulpha and sulfa, amoxycillin and amoxicilin, plurals, and the Spanish penicilina.
const normalizeSpelling = word =>
  word
    .replace(/ph/g, 'f')
    .replace(/y/g, 'i')
    .replace(/([a-z])\1/g, '$1')
    .replace(/(...)s$/, '$1')
    .replace(/(....n)[aeo]$/, '$1');

const listWords = text => splitWords(text).map(normalizeSpelling);

const toPhrase = words => ` ${words.join(' ')} `;

const FILLER_WORDS = new Set(
  listWords(`allergy allergies allergic intolerance intolerant reaction sensitive sensitivity
    rash hives itch itching swelling nausea vomiting cough anaphylaxis severe mild possible causes
    drug medicine medication tablet capsule cream ointment gel patch drops spray liquid solution
    suspension syrup injection inhaler oral eye skin release mcg unit dose and with all any the for
    not none known`)
);

// Many unrelated drugs share a salt, so a salt matches only when the allergy names nothing else.
const SALT_WORDS = new Set(
  listWords(`sulfate sodium potassium calcium magnesium hydrochloride hcl chloride bromide acetate
    carbonate citrate fumarate gluconate maleate phosphate succinate tartrate acid`)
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

const parseSubstance = text => {
  const rawWords = splitWords(text);
  const words = rawWords.map(normalizeSpelling);
  const phrase = toPhrase(words);
  const terms = getTerms().filter(term => phrase.includes(term.phrase));
  const stemClassIds = Object.keys(DRUG_CLASSES).filter(classId =>
    rawWords.some(word => DRUG_CLASSES[classId].stem?.test(word))
  );
  return {
    words,
    phrase,
    ingredients: terms.map(term => term.ingredient).filter(Boolean),
    classIds: [...terms.map(term => term.classId).filter(Boolean), ...stemClassIds],
  };
};

const hasCommonItem = (first, second) => intersection(first, second).length > 0;

const isNameMatch = (allergen, drug) => {
  if (allergen.words.length > 0 && drug.phrase.includes(allergen.phrase)) return true;
  const words = allergen.words.filter(word => /\D{3}/.test(word) && !FILLER_WORDS.has(word));
  const names = words.filter(word => !SALT_WORDS.has(word));
  if (names.length > 0) return hasCommonItem(names, drug.words);
  return words.length > 0 && words.every(word => drug.words.includes(word));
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

/** Lists `{ allergy, kind }` for each match. `kind` is ingredient, class, related or name. */
export const findAllergyMatches = (allergies, drugName) => {
  const drug = parseSubstance(drugName);
  return allergies
    .map(allergy => ({ allergy, kind: getMatchKind(parseSubstance(allergy), drug) }))
    .filter(({ kind }) => kind !== null);
};
