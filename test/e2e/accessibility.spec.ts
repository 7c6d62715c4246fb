import { expect } from '@playwright/test';
import axe from 'axe-core';
import { pressControl } from '@/scripts/preview-actions';
import { EMPTY_SCENES, openScene, SAMPLE_SCENES } from '@/scripts/scenes';
import { launchApp, test } from './fixtures';

// Contrast is undefined while a toast or a backdrop is fading.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function expectNoSeriousViolations(page, scene) {
  await openScene(page, scene);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${scene.name}: ${id}: ${html.slice(0, 200)}`),
    );
  expect.soft(findings).toEqual([]);
}

test('axe-core finds nothing serious from first launch to an empty flock', async ({ page }) => {
  for (const scene of EMPTY_SCENES) await expectNoSeriousViolations(page, scene);
});

for (const scene of SAMPLE_SCENES) {
  test(`axe-core finds nothing serious in ${scene.name}`, async ({ page }) => {
    await launchApp(page, '?sample');
    await page.getByText('in 7 days').waitFor();
    await expectNoSeriousViolations(page, scene);
  });
}

test('a sheet holds the keyboard focus', async ({ page }) => {
  await launchApp(page, '?sample');
  await pressControl(page, /^Pepper/);
  await pressControl(page, 'Delete');
  for (let tabCount = 0; tabCount < 6; tabCount += 1) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
});
