import { expect, test } from './testing/test';

test('a sheet that is typed in while it slides up still comes to rest on the bottom edge', async ({
  lifter,
  page,
}) => {
  await lifter.createMovement('Back Squat');
  await lifter.tap('Log Result');
  await page.keyboard.type('100');
  await lifter.field('Notes').evaluate((field) => field.scrollIntoView());
  await lifter.button('Save').click({ trial: true });

  const gapBelow = () =>
    page.getByRole('dialog').evaluate((sheet) => innerHeight - sheet.getBoundingClientRect().bottom);
  await expect.poll(gapBelow).toBeCloseTo(0);
});
