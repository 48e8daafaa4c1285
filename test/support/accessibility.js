import axe from 'axe-core';

/** Returns one line for each element of `page` that violates an axe-core rule. */
export async function findAccessibilityViolations(page) {
  if (await page.evaluate(() => !window.axe)) {
    // Unlike a script element, evaluate is not subject to the page's CSP.
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate(() =>
    window.axe.run({ preload: false, resultTypes: ['violations'] }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}
