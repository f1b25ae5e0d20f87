import { expect, test } from './testing/test';

test('a name that is taken is refused beside its field', async ({ lifter }) => {
  await lifter.createMovement('Développé');
  await lifter.openTab('Home');
  await lifter.tap('New Movement');
  await lifter.fill({ Name: ' developpe ' });
  await lifter.tap('Save');
  await expect(lifter.text('“Développé” is already in Lifts')).toBeVisible();

  await lifter.tap('Back');
  await lifter.tap('Keep editing');
  await expect(lifter.field('Name')).toHaveValue(' developpe ');
});

test('a workout shows its description, and is listed under Workouts only', async ({ lifter }) => {
  await lifter.tap('New Movement');
  await lifter.control('radio', 'Workout').click();
  await lifter.fill({ Name: 'Fran', Description: '21-15-9 thrusters and pull-ups' });
  await lifter.button('Save').evaluate((save) => [save.click(), save.click()]);
  await expect(lifter.text('21-15-9 thrusters and pull-ups')).toBeVisible();

  await lifter.openTab('Home');
  await expect(lifter.text('No lifts yet')).toBeVisible();
  await lifter.control('tab', 'Workouts').click();
  await expect(lifter.button(/^Fran/)).toHaveCount(1);
});

test('scoring can change until there are results, and a name at any time', async ({ lifter }) => {
  await lifter.createMovement('Plank');
  await lifter.tap('Edit Movement');
  await lifter.control('radio', 'Time').click();
  await lifter.tap('Save');
  await lifter.log({ Seconds: '60' });
  await lifter.log({ Seconds: '90' });
  await expect(lifter.record).toContainText('1:00');

  await lifter.tap('Edit Movement');
  await expect(lifter.text(/^Scoring cannot change once a movement has results/)).toBeVisible();
  await lifter.fill({ Name: 'Front Plank' });
  await lifter.control('switch', 'Longer is better').click();
  await lifter.tap('Save');
  await expect(lifter.control('heading', 'Front Plank')).toBeVisible();
  await expect(lifter.record).toContainText('1:30');

  await lifter.tap('Back');
  await expect(lifter.button(/^Front Plank/)).toHaveCount(2);
});

test('deleting a movement asks first, naming what goes', async ({ lifter, page }) => {
  await lifter.createMovement('Back Squat');
  await lifter.log({ Load: '100', Reps: '5' });
  const address = page.url();
  await lifter.tap('Edit Movement');
  await lifter.fill({ Name: 'Half typed' });
  await lifter.tap('Delete');
  await expect(page.getByRole('dialog', { name: 'Delete Back Squat?' })).toContainText('1 result,');
  await lifter.tap('Delete');
  await expect(lifter.text('Add your first movement')).toBeVisible();

  await page.goto(address);
  await expect(lifter.text('There is nothing here')).toBeVisible();
});

test('an unknown address leads back to Home', async ({ lifter, page }) => {
  await page.goto('/no/such/screen');
  await lifter.expectAccessible();
  await lifter.tap('Go to Home');
  await expect(lifter.field('Search movements')).toBeVisible();
});

test('Recent holds the last ten, newest first', async ({ lifter, page }) => {
  for (let day = 10; day <= 20; day += 1) {
    await lifter.createMovement(`Bike ${day}`, { category: 'Cardio', scoring: 'Calories' });
    await lifter.log({ Calories: '50', Date: `2024-03-${day}` });
  }
  await lifter.openTab('Home');
  const expected = Array.from({ length: 10 }, (_, index) => new RegExp(`^Bike ${20 - index}`));
  await expect(page.getByRole('button', { name: /^Bike/ })).toHaveText(expected);
});
