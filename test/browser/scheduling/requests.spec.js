import { createRota, postRequest } from '../../server/scheduling/support.js';
import { checkScreen, expect, test } from '../support/fixtures.js';

// 05:30 in the facility.
const MONDAY_MORNING = '2027-10-04T04:30:00.000Z';

const returnHome = async phone => {
  await phone.tap('Back');
  await phone.openTab('Home');
};

test('swaps reach the colleague and the manager live', async ({ server, openPhone }) => {
  const { manager, ana, ben, addShift, getShift, listShifts } = await createRota(
    server,
    MONDAY_MORNING
  );
  const shift = await addShift(ana, '2027-10-06');
  await addShift(ana, '2027-10-04');
  await addShift(ben, '2027-10-04', '14:00-22:00');
  const phones = await Promise.all([manager, ana, ben].map(user => openPhone(user)));
  const [managerPhone, anaPhone, benPhone] = phones;

  await test.step('a handover takes 3 taps to offer and 2 to approve', async () => {
    await benPhone.openTab('Schedule');
    await anaPhone.openTab('Schedule');
    await checkScreen(anaPhone, 'scheduling-mine');
    await anaPhone.tap(/^Wed 6 Oct/);
    await checkScreen(anaPhone, 'scheduling-own-shift');

    await anaPhone.tap('Offer a swap');
    await anaPhone.tap(/^Ben Okoro/);
    await anaPhone.tap('Ask Ben to take it');

    await managerPhone.tap(/^Ana Silva asks Ben Okoro/);
    await managerPhone.expectText('Ben Okoro has not answered yet');
    await managerPhone.tap('Approve');

    await managerPhone.expectText('Approved');
    await benPhone.expectText('Wed 6 Oct · 07:00 – 15:00');
    expect((await getShift(shift)).assigneeId).toBe(ben.id);
  });
  await Promise.all([managerPhone, anaPhone].map(returnHome));
  await benPhone.openTab('Home');

  await test.step('two shifts are traded with consent', async () => {
    await anaPhone.tap(/^Your shift ·.*With Ben/);
    await anaPhone.tap('Offer a swap');
    await anaPhone.tap(/^Ben Okoro/);
    await checkScreen(anaPhone, 'scheduling-swap');
    await anaPhone.tap(/14:00 – 22:00.*Trade/);
    await benPhone.tap(/^Ana Silva asks to trade/);
    await benPhone.tap('Accept');
    await benPhone.expectText('You have accepted. A manager decides next.');

    await managerPhone.tap(/^Ana Silva asks to trade/);
    await managerPhone.expectText('Ben Okoro has accepted');
    await managerPhone.fill('Note', 'Thanks, both');
    await checkScreen(managerPhone, 'scheduling-request');
    await managerPhone.tap('Approve');

    await benPhone.expectText('“Thanks, both”');
    expect((await listShifts('2027-10-04')).map(each => each.assigneeId)).toEqual([ben.id, ana.id]);
  });
});

test('absences reach the manager live', async ({ server, openPhone }) => {
  const { manager, ana, addShift, setMinimum } = await createRota(server, MONDAY_MORNING);
  await addShift(ana, '2027-10-04');
  await addShift(ana, '2027-10-07');
  await addShift(ana, '2027-10-03', '18:00-02:00');
  await setMinimum('Early', 1);
  const [managerPhone, anaPhone] = await Promise.all([openPhone(manager), openPhone(ana)]);

  await test.step('time off from today does not list a shift that has ended', async () => {
    await anaPhone.openTab('Schedule');
    await anaPhone.tap('Ask for time off');
    await anaPhone.fill('First day', '04/10/2027');
    await anaPhone.expectText('If approved, you give up this shift');
  });

  await test.step('time off is reviewed, approved and later cancelled', async () => {
    await anaPhone.fill('First day', '07/10/2027');
    await anaPhone.expectText('If approved, you give up this shift');
    await checkScreen(anaPhone, 'scheduling-time-off');
    await anaPhone.tap('Send request');

    await managerPhone.openTab('Schedule');
    await managerPhone.tap('Requests', 'tab');
    await managerPhone.expectText('Gives up Thu 7 Oct · 07:00 – 15:00');
    await managerPhone.expectText('Thu 7 Oct · Early · Care staff: Covered → 1 short');
    await checkScreen(managerPhone, 'scheduling-queue');
    await managerPhone.tap('Approve');

    await anaPhone.tap('Open', 'tab');
    await anaPhone.expectText('Thu 7 Oct · 07:00 – 15:00');
    await checkScreen(anaPhone, 'scheduling-open');
    await anaPhone.tap(/^Thu 7 Oct/);
    await anaPhone.expectText('You cannot take this shift');
    await managerPhone.tap('Week', 'tab');
    await managerPhone.tap('Ana Silva, Thu 7 Oct, Time off');
    await managerPhone.tap('Cancel time off');
    await managerPhone.expectText('Cancel this time off?');
    await managerPhone.tap('Cancel time off');
    await managerPhone.expectText('Withdrawn');
    await anaPhone.expectText('Offer to take it');
  });
  await Promise.all([managerPhone, anaPhone].map(returnHome));

  await test.step("a sick call is covered in 2 taps from the manager's notice", async () => {
    await anaPhone.tap(/^Your shift ·/);
    await anaPhone.tap('Report sick');
    await checkScreen(anaPhone, 'scheduling-sick');
    await anaPhone.tap('Report sick');

    await managerPhone.expectText('Ana Silva is off sick');
    await checkScreen(managerPhone, 'home-manager');
    await managerPhone.tap(/^Ana Silva is off sick/);
    await expect(managerPhone.getByRole('button', 'Call Ben Okoro')).toBeVisible();
    await checkScreen(managerPhone, 'scheduling-cover');
    await managerPhone.tap('Assign Ben Okoro');

    await managerPhone.openTab('Schedule');
    await managerPhone.tap('Ben Okoro, Mon 4 Oct, 07:00 – 15:00, Early');
    await managerPhone.expectText('Ana Silva → Ben Okoro');
    await checkScreen(managerPhone, 'scheduling-shift');
  });
});

test('a manager finds cover by phone or by an offer', async ({ server, openPhone }) => {
  const { manager, ana, ben, addShift } = await createRota(server, MONDAY_MORNING);
  await postRequest(ana, 'drop', await addShift(ana, '2027-10-04'), { sick: true });
  await addShift(ben, '2027-10-04', '15:00-23:00');
  const [managerPhone, benPhone] = await Promise.all([openPhone(manager), openPhone(ben)]);

  await test.step("offline, the phone's own records show whom to call", async () => {
    managerPhone.relay.disconnect();
    await managerPhone.tap(/^Ana Silva is off sick/);
    await managerPhone.expectText(/^Offline\. This list may miss/);
    await managerPhone.expectText('No rest between shifts');
    await expect(managerPhone.getByRole('button', 'Call Ben Okoro')).toBeVisible();
    managerPhone.relay.reconnect();
  });

  await test.step('an offered shift goes to the colleague who answers', async () => {
    await managerPhone.tap('Offer to all who are free');
    await managerPhone.tap('Send offer');
    await benPhone.tap(/^Can you cover a shift/);
    await benPhone.tap('Offer to take it');
    await managerPhone.tap('Approve Ben Okoro');
    await managerPhone.tap('Assign anyway');

    await benPhone.tap('Back');
    await expect(benPhone.getByRole('button', /^Your shift · Maple wing 07:00/)).toBeVisible();
  });
});
