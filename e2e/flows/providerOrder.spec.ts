import { FAMILY_DOCTOR, PAEDIATRICIAN, PHYSIOTHERAPIST } from '../support/demoPractices';
import { expect, test } from '../support/fixtures';
import { getCallButtons, savePractices } from '../support/providers';

test.beforeEach(({ phone }) => phone.launchApp());

test('the arrows reorder the list', async ({ phone }) => {
  await savePractices(phone, [FAMILY_DOCTOR, PHYSIOTHERAPIST]);
  await phone.pressButton('Change order');

  await phone.pressButton(`Move ${PHYSIOTHERAPIST} up`);
  await phone.pressButton('Done');

  await expect(getCallButtons(phone).first()).toHaveAccessibleName(`Call ${PHYSIOTHERAPIST}`);
});

test('dragging reorders the list', async ({ phone }) => {
  await savePractices(phone, [FAMILY_DOCTOR, PHYSIOTHERAPIST, PAEDIATRICIAN]);
  await phone.pressButton('Change order');
  const { mouse } = phone.page;

  await phone.page.getByTestId('drag-handle').first().hover();
  await mouse.down();
  await mouse.move(40, 500, { steps: 8 });
  await mouse.up();
  await phone.pressButton('Done');

  await expect(getCallButtons(phone).last()).toHaveAccessibleName(`Call ${FAMILY_DOCTOR}`);
});
