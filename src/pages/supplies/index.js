export const LowStockTile = () => null;
export const supplyPages = {};
