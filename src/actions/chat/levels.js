import clamp from 'lodash/clamp.js';
import mean from 'lodash/mean.js';
import times from 'lodash/times.js';

import { MAX_LEVEL } from '../../../domain/chat/index.js';

const SILENCE_DECIBELS = -60;

/** Maps a meter reading in decibels of full scale to a level from 0 to MAX_LEVEL. */
export const convertToLevel = (decibels = SILENCE_DECIBELS) =>
  Math.round(clamp(1 - decibels / SILENCE_DECIBELS, 0, 1) * MAX_LEVEL);

/** Stretches or averages `levels` to exactly `count` values. No levels give silence. */
export const resampleLevels = (levels, count) =>
  times(count, index => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / count));
    return levels.length > 0 ? Math.round(mean(levels.slice(start, end))) : 0;
  });
