export const supplyResources = [
  { name: 'supply-items' },
  // Holds only what this phone has just sent. An item's history is fetched when it is opened.
  { name: 'supply-txns', getWorkingSet: () => [] },
];
