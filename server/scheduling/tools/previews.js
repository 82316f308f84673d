import { createHash } from 'node:crypto';

import countBy from 'lodash/countBy.js';

import { ApiError } from '../../../domain/index.js';

/** Adds the counts, and the digest that a confirmation sends back to prove what was shown. */
export const completePreview = plan => ({
  ...plan,
  counts: { added: 0, updated: 0, unchanged: 0, ...countBy(plan.items, 'outcome') },
  digest: createHash('sha256').update(JSON.stringify(plan.items)).digest('hex'),
});

export const assertPreviewed = (preview, digest) => {
  const question = preview.questions.find(({ answer }) => answer === null);
  if (question) {
    throw new ApiError(
      422,
      'unanswered_question',
      `answers has no valid value for the ${question.kind} at row ${question.row}`
    );
  }
  if (preview.digest !== digest) {
    throw new ApiError(409, 'preview_outdated', 'digest differs from that of the current preview');
  }
};
