import { expect } from '../support/fixtures.js';

export const openMar = async phone => {
  await phone.openTab('Residents');
  await phone.tap(/Margaret Ellis/);
  await phone.tap('MAR', 'tab');
};

export const expectButton = (phone, name) => expect(phone.getByRole('button', name)).toBeVisible();
