import { SCREENS } from '../../../routes.js';
import { DueDosesPage } from './DueDosesPage.js';
import { OrderFormPage } from './OrderFormPage.js';

export { DosesDueTile } from './DosesDueTile.js';
export { MarTab } from './MarTab.js';

export const medicationPages = {
  [SCREENS.DUE_DOSES]: DueDosesPage,
  [SCREENS.ORDER_FORM]: OrderFormPage,
};
