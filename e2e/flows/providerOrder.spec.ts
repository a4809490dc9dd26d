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

test.describe('in a list that is longer than the screen', () => {
  const names = Array.from({ length: 20 }, (_, index) => `Provider ${index + 10}`);

  test.beforeEach(async ({ phone }) => {
    await phone.saveRecords({
      providers: names.map((name, sortOrder) => ({ name, sortOrder, kind: 'doctor' })),
    });
    await phone.pressButton('Change order');
  });

  for (const { edge, pointerY, startIndex, endIndex, direction } of [
    { edge: 'bottom', pointerY: 750, startIndex: 0, endIndex: 19, direction: 'down' },
    { edge: 'top', pointerY: 70, startIndex: 19, endIndex: 0, direction: 'up' },
  ]) {
    test(`a provider that is held at the ${edge} edge scrolls to that end`, async ({ phone }) => {
      const { mouse } = phone.page;
      const handles = phone.page.getByTestId('drag-handle');

      await handles.nth(startIndex).hover();
      await mouse.down();
      await mouse.move(40, pointerY, { steps: 8 });
      await expect(handles.nth(endIndex)).toBeInViewport({ ratio: 1 });
      await mouse.up();

      await expect(phone.getButton(`Move ${names[startIndex]} ${direction}`)).toBeDisabled();
    });
  }
});
