import type { AiError } from '../domain/ai/aiError';
import type { ChatTurn, PromptStep } from '../domain/ai/prompt';
import type { Result } from '../domain/result';

export interface AiSendOptions {
  /** Null uses `defaultModel`, or its successor once that is retired. */
  model: string | null;
  signal?: AbortSignal;
}

/** A provider reads its key from the `SecretStore`. Its methods report failures and never reject. */
export interface AiProvider {
  defaultModel: string;
  /** Resolves to the reply text. `history` must end on a user turn. */
  send(
    history: readonly ChatTurn[],
    steps: readonly PromptStep[],
    options: AiSendOptions,
  ): Promise<Result<string, AiError>>;
  /** Checks that the provider accepts the stored key. Sends no project data. */
  testApiKey(): Promise<Result<null, AiError>>;
}
