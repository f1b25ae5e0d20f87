import { addSquat, chooseTemplate, openPlanner, toast } from './testing/planner';
import { expect, test } from './testing/test';

test('the table is free, from the PR, the estimate or a typed max, in either unit', async ({ lifter }) => {
  await addSquat(lifter);
  await lifter.log({ Load: '110', Reps: '5' });
  await lifter.tap('Working weights');
  await expect(lifter.text(/^\d+%$/)).toHaveCount(14);
  await expect(lifter.text('112.5 kg')).toBeVisible();
  await expect(lifter.text(/per side/)).toHaveCount(0);
  await lifter.expectAccessible();

  await lifter.control('radio', 'Estimated').click();
  await expect(lifter.text('From Estimated 128.3 kg')).toBeVisible();
  await expect(lifter.text('97.5 kg')).toBeVisible();

  await lifter.control('radio', 'Manual').click();
  await lifter.control('radio', 'lb').click();
  await lifter.fill({ 'One-rep max': '295', Percent: '121' });
  await expect(lifter.text('280 lb')).toBeVisible();
  await expect(lifter.text('Percent must be from 1 to 120%')).toBeVisible();
  await lifter.fill({ Percent: '33,5' });
  await expect(lifter.text('100 lb')).toBeVisible();

  await lifter.tap('Show plates');
  await lifter.tap('Start free trial');
  await expect(lifter.text('25 + 2.5 per side')).toBeVisible();
});

test('a lift can have its own bar, or none', async ({ lifter }) => {
  await openPlanner(lifter);
  await chooseTemplate(lifter, '5 × 5');
  await lifter.tap('20 kg bar');
  await lifter.control('radio', /^Its own bar/).click();
  await lifter.fill({ 'Bar weight': '15' });
  await lifter.expectAccessible();
  await lifter.page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(lifter.text('25 + 20 + 2.5 + 1.25 per side')).toBeVisible();

  await lifter.tap('15 kg bar');
  await lifter.control('radio', /^No bar/).click();
  await lifter.page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(lifter.button('5 × 5 @ 80% 112.5 kg')).toBeVisible();
});

test('equipment takes presets and custom plates, and is kept across a reload', async ({ lifter, page }) => {
  await openPlanner(lifter);
  await lifter.openTab('Settings');
  await lifter.tap('Equipment');
  await lifter.tap('Presets');
  await lifter.tap('Home rack');
  await lifter.fill({ 'Another size': '0,25', 'Rounding step': '0' });
  await lifter.tap('Add plate');
  await lifter.tap('Save');
  await expect(lifter.text('Rounding step must be above 0 and at most 100 kg')).toBeVisible();
  await lifter.expectAccessible();
  await lifter.fill({ 'Rounding step': '0.5' });
  await lifter.tap('Save');
  await expect(toast(lifter)).toHaveText('Equipment saved');

  await page.reload();
  await lifter.tap('Plate calculator');
  await lifter.fill({ Weight: '100.5' });
  await expect(lifter.text('20 + 20 + 0.25 per side')).toBeVisible();
  await lifter.fill({ Weight: '101.5' });
  await expect(lifter.text('Closest loadable: 100.5 kg')).toBeVisible();
  await lifter.fill({ Weight: '300' });
  await expect(lifter.text('More than your plates can load. Closest loadable: 168 kg')).toBeVisible();
});

test('with no plates at all, a row says so and the session lifts the bar', async ({ lifter }) => {
  await openPlanner(lifter);
  await chooseTemplate(lifter, '5 × 5');
  await lifter.tap('More');
  await lifter.tap('Equipment');
  await lifter.tap('Presets');
  await lifter.tap('Home rack');
  while (!(await lifter.text('No kg plates').isVisible())) {
    await lifter
      .button(/^(One pair fewer|Remove)/)
      .first()
      .click();
  }
  await lifter.tap('Save');
  await expect(lifter.text('No kg plates in Equipment. Closest loadable: 20 kg')).toBeVisible();
  await lifter.tap('Start');
  await expect(lifter.control('checkbox', 'Set 1, 20 kg × 5')).toBeVisible();
});

test('the calculator adds up tapped plates in both units', async ({ lifter }) => {
  await openPlanner(lifter);
  await lifter.openTab('Settings');
  await lifter.tap('Plate calculator');
  for (const plate of [20, 25, 20]) await lifter.tap(`Put on ${plate} kg`);
  await expect(lifter.text('150 kg')).toBeVisible();
  await expect(lifter.text('330.7 lb')).toBeVisible();
  await expect(lifter.button('Put on 20 kg')).toBeDisabled();
  await lifter.tap('Take off 25 kg');
  await expect(lifter.text('20 + 20 per side')).toBeVisible();
  await lifter.expectAccessible();
  await lifter.fill({ Weight: '1001' });
  await expect(lifter.text('Weight must be above 0 and at most 1000 kg')).toBeVisible();
});
