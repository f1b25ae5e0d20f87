import { chooseTemplate, openPlanner } from '../e2e/testing/planner';
import { expect, test } from '../e2e/testing/test';

test("the README's pictures", async ({ lifter, page }) => {
  const shoot = async (name: string) => {
    await expect(page.getByRole('status')).toHaveCount(0);
    await expect(page.locator('[role=dialog]')).toHaveCount(0);
    await page.screenshot({ path: `${__dirname}/../docs/screenshots/${name}.png` });
  };
  await openPlanner(lifter);
  await chooseTemplate(lifter, '5 × 5');
  await lifter.tap('Add warm-up');
  await shoot('plan');
  await lifter.tap('Start');
  for (let set = 0; set < 3; set += 1) await lifter.tap('Set done');
  await expect(lifter.button('Set done')).toBeEnabled();
  await shoot('session');

  await lifter.openMovement('Back Squat');
  for (const [daysAgo, Load, Reps] of [
    [60, '115', '5'],
    [40, '130', '1'],
    [20, '125', '5'],
  ] as const) {
    await lifter.log({
      Load,
      Reps,
      Date: new Date(Date.now() - daysAgo * 86_400_000).toISOString().slice(0, 10),
    });
  }
  await lifter.tap('Set Goal');
  await lifter.fill({ Load: '150' });
  await lifter.saveSheet();
  await shoot('detail');
});
