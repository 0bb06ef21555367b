import type { PhonePage } from '../browser/phonePage';

/** A `prepare` function that scrolls the visible element with exactly `text` to the top. */
export function createScroller(text: string) {
  return ({ page }: PhonePage) =>
    page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .evaluate((element) => element.scrollIntoView());
}
