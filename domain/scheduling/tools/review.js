import sortBy from 'lodash/sortBy.js';

import { hasErrorValue } from './cells.js';
import { ANSWERS } from './schemas.js';

const listByPosition = itemsByKey => sortBy([...itemsByKey.values()], ['row', 'column']);

/** Collects an import's problems and questions. `answers` are the `{ key, value }` given so far. */
export const createReview = (answers = []) => {
  const answersByKey = new Map(answers.map(({ key, value }) => [key, value]));
  const problems = new Map();
  const questions = new Map();

  return {
    /** Returns null, which is every reader's result for a cell that it cannot use. */
    reportProblem: (code, cell) => {
      problems.set(`${code} ${cell.row} ${cell.column}`, { code, ...cell });
      return null;
    },

    /**
     * Asks once per `kind` and `subject`. Returns the answer, or null while there is none or if it
     * is SKIP. `otherOptions` are valid answers that the app lists from its own records.
     */
    askQuestion: (kind, cell, { options, otherOptions = [], suggestion, subject = cell.text }) => {
      const key = `${kind}:${subject.toLowerCase()}`;
      if (!questions.has(key)) {
        const answer = [...options, ...otherOptions].find(each => each === answersByKey.get(key));
        questions.set(key, { key, kind, ...cell, options, suggestion, answer: answer ?? null });
      }
      const { answer } = questions.get(key);
      return answer === ANSWERS.SKIP ? null : answer;
    },

    getFindings: () => ({
      problems: listByPosition(problems),
      questions: listByPosition(questions),
    }),
  };
};

/** Reports each of `cells` that has an error value. Returns whether any has. */
export const reportErrorValues = (review, cells) => {
  const errorCells = cells.filter(hasErrorValue);
  for (const cell of errorCells) review.reportProblem('error_value', cell);
  return errorCells.length > 0;
};
