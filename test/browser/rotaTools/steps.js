export const MONDAY_MORNING = '2027-09-27T08:00:00.000Z';

export const chooseFile = async (phone, name, content) => {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
};

/** Opens the Schedule at the week of 4 October. */
export const openNextWeek = async phone => {
  await phone.openTab('Schedule');
  await phone.tap('Week', 'tab');
  await phone.tap('Next week');
};

export const tapWeekAction = async (phone, name) => {
  await phone.tap('Week actions');
  await phone.tap(name);
};
