import type { Locator, Page } from '@playwright/test';

import type { SerializedStep, StepTarget } from '~dev/scenarios/scenario';

const SWIPE_DISTANCE = 110;

function locateTarget(page: Page, target: StepTarget): Locator {
  return page
    .getByLabel(target, { exact: true })
    .or(page.getByText(target, { exact: true }))
    .filter({ visible: true })
    .last();
}

async function swipeLeft(page: Page, locator: Locator): Promise<void> {
  await locator.hover();
  const { x, y } = await locator.evaluate((element) => {
    const { top, height } = element.getBoundingClientRect();
    return { x: window.innerWidth / 2, y: top + height / 2 };
  });
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - SWIPE_DISTANCE, y, { steps: 12 });
  await page.mouse.up();
}

export function performStep(page: Page, step: SerializedStep): Promise<void> {
  if ('tap' in step) return locateTarget(page, step.tap).click();
  if ('type' in step) return locateTarget(page, step.into).fill(step.type);
  if ('swipeLeft' in step)
    return swipeLeft(page, locateTarget(page, step.swipeLeft));
  if ('scrollTo' in step) {
    return locateTarget(page, step.scrollTo).evaluate((element) =>
      element.scrollIntoView({ block: 'center' }),
    );
  }
  if ('waitFor' in step) return locateTarget(page, step.waitFor).waitFor();
  if ('waitMs' in step) return page.waitForTimeout(step.waitMs);
  return page.evaluate(
    (index) => scenarioPlayer.runCallback(index),
    step.callbackIndex,
  );
}
