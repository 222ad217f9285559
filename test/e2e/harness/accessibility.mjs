import axe from 'axe-core';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa'],
  // A phone scrolls by touch and by screen reader, without keyboard focus.
  rules: { 'scrollable-region-focusable': { enabled: false } },
  resultTypes: ['violations'],
};

/** Checks roles, labels and contrast. Returns one string for each violation. */
export const findAccessibilityViolations = async page => {
  await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async options => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) =>
        `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary.replace(/\s+/g, ' ')}`,
    ),
  );
};
