import { SCREENS } from '../../routes.js';
import { SuppliesPage } from './SuppliesPage.js';
import { SupplyItemFormPage } from './SupplyItemFormPage.js';
import { SupplyItemPage } from './SupplyItemPage.js';

export { LowStockTile } from './LowStockTile.js';

export const supplyPages = {
  [SCREENS.SUPPLIES]: SuppliesPage,
  [SCREENS.SUPPLY_ITEM]: SupplyItemPage,
  [SCREENS.SUPPLY_ITEM_FORM]: SupplyItemFormPage,
};
