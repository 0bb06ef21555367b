/** A browser scrolls a clipped view to reveal a focused field, which a phone never does. */
export function preventHiddenScrolling() {
  addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLElement && getComputedStyle(target).overflow === 'hidden')
        target.scrollTo(0, 0);
    },
    { capture: true },
  );
}
