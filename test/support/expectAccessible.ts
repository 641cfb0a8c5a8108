import { expect } from '@playwright/test';
import axe from 'axe-core';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Fails on any serious or critical axe finding in the page's current state. */
export async function expectAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const findings = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(findings, `axe findings at ${page.url()}`).toEqual([]);
}
