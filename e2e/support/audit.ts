import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs in the page. Scales all text as a phone's large-text setting does, within its limits for tabs and initials. */
export function enlargeText(scale) {
  const enlarge = () => {
    for (const text of document.querySelectorAll('[dir=auto]:not([aria-hidden]):not([data-enlarged])')) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const by = text.closest('[role=button] > [aria-hidden]') ? 1 : scale;
      Object.assign(text.style, {
        fontSize: `${parseFloat(fontSize) * by}px`,
        lineHeight: `${parseFloat(lineHeight) * by}px`,
      });
      text.dataset.enlarged = '';
    }
  };
  enlarge();
  new MutationObserver(enlarge).observe(document.body, { childList: true, subtree: true });
}

/** Runs in the page. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true], [inert]'),
    );
  const small = shown('[role=button], [role=tab], [role=switch], [role=radio], input').filter((control) => {
    const { offsetWidth, offsetHeight } = control;
    return offsetWidth < 44 || offsetHeight < 44;
  });
  const clipped = shown('[dir=auto]').filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    return (
      (!text.closest('[data-testid=chip-row]') && (left < -1 || right > innerWidth + 1)) ||
      (text.tagName !== 'INPUT' && text.scrollWidth > text.clientWidth + 1)
    );
  });
  return [
    ...small.map((each) => `small: ${each.outerHTML.slice(0, 200)}`),
    ...clipped.map((each) => `clipped: ${each.textContent}`),
  ];
}

/** Checks the screen in view: axe's WCAG rules, 44 px targets, and no clipped text. */
export async function audit(page, screen) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft([...found, ...(await page.evaluate(layoutFaults))], screen).toEqual([]);
}
