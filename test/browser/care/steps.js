export const openResident = async (phone, name = /Margaret Ellis/) => {
  await phone.openTab('Residents');
  await phone.tap(name);
};
