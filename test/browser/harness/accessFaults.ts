import type { Page } from 'playwright-core';

const MIN_TARGET = 44;

/** Whatever can be pressed or typed in, unless screen readers skip it. */
const CONTROLS = ':is([tabindex="0"], button, input, textarea):not([aria-hidden=true] *):visible';
const TEXTS = '[dir=auto]:visible';

/** What makes the screen in view hard to use with a thumb or a screen reader, in words. */
export async function accessFaults(page: Page): Promise<string[]> {
  const controls = await page.locator(CONTROLS).evaluateAll(measure);
  const texts = await page.locator(TEXTS).evaluateAll(measure);
  const faults = {
    'has no label': controls.filter(({ label }) => !label),
    'has no role': controls.filter(({ hasRole }) => !hasRole),
    'is too small': controls.filter(({ size }) => size < MIN_TARGET),
    'runs off the screen': [...controls, ...texts].filter(({ isCutOff }) => isCutOff),
  };
  return Object.entries(faults).flatMap(([fault, parts]) =>
    parts.map(({ label, text }) => `"${label ?? text}" ${fault}`),
  );
}

/** Runs in the page. */
function measure(elements: Element[]) {
  const sidewaysScrollers = Array.from(document.querySelectorAll('div')).filter(
    div => getComputedStyle(div).overflowX === 'auto',
  );
  return elements.map(element => {
    const { left, right, width, height } = element.getBoundingClientRect();
    const scrolls = sidewaysScrollers.some(scroller => scroller.contains(element));
    return {
      label: element.getAttribute('aria-label'),
      text: element.textContent,
      hasRole: element.matches('[role], input, textarea'),
      size: Math.round(Math.min(width, height)),
      isCutOff: !scrolls && (left < 0 || right > document.documentElement.clientWidth),
    };
  });
}
