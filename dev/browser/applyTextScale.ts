interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

const TEXT_SELECTOR = '#app :is([dir="auto"], span, input, textarea):not([data-scaled])';
const MAX_FIBER_DEPTH = 8;

/** react-native-web drops `maxFontSizeMultiplier`, so it is read from the rendering component. */
function getMaxScale(element: Element): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (let depth = 0; fiber && depth < MAX_FIBER_DEPTH; depth++, fiber = fiber.return) {
    const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (maxScale) return maxScale;
  }
  return 1;
}

/** Imitates the phone's text size setting. */
export function applyTextScale(scale: number) {
  if (scale === 1) return;
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      const factor = Math.min(scale, getMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = '';
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal')
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
