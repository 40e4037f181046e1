/** A browser has no text size setting, so these simulate a phone at 200%. */
import type { Page } from '@playwright/test';

const FONT_SCALE = 2;

/** react-native-web reports a constant font scale, which layouts that adapt to large text would read. */
export function overrideFontScale(page: Page) {
  return page.route('**/static/js/web/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${FONT_SCALE},`);
    await route.fulfill({ response, body });
  });
}

/** Runs in the page. Scales each text up to its own limit. */
function scaleTextElements(fontScale: number) {
  function getMaxScale(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return fontScale;
  }
  const selector = '#root :is([dir=auto], [dir=auto] > span):not([data-scaled])';
  const elements = [...document.querySelectorAll<HTMLElement>(selector)];
  const styles = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxScale(element));
    return { fontSize: `${parseFloat(fontSize) * scale}px`, lineHeight: `${parseFloat(lineHeight) * scale}px` };
  });
  elements.forEach((element, index) => {
    Object.assign(element.style, styles[index]);
    element.dataset.scaled = '';
  });
}

export function scaleText(page: Page) {
  return page.evaluate(scaleTextElements, FONT_SCALE);
}
