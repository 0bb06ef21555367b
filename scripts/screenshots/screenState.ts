import type { PhonePage } from '../browser/phonePage';

/** Each file in `states/` exports a list of these as `STATES`. */
export interface ScreenState {
  /** The file name, starting with the screen: `board-complete`. */
  name: string;
  scenario: string;
  /** Accessible names of the controls to tap, in order, after launch. */
  taps?: readonly (string | RegExp)[];
  expectsConsoleErrors?: boolean;
  /** Runs after the taps. */
  prepare?: (phone: PhonePage) => Promise<unknown>;
}
