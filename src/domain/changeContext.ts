import type { Instant } from './time';

/** The impure inputs of a project change, passed in so that domain functions stay pure. */
export interface ChangeContext {
  now: Instant;
  createId: () => string;
}
