import type { AiError } from '../domain/ai/aiError';
import { appendExchange } from '../domain/ai/chatThread';
import type { ChatTurn } from '../domain/ai/prompt';
import { getPromptSteps } from '../domain/ai/promptSteps';
import type { AiProviderId, Settings } from '../domain/model/settings';
import { createFailure, type Result } from '../domain/result';
import { updateProject } from './projectThunks';
import { selectProject, selectSettings } from './selectors';
import { settingsChanged } from './settingsSlice';
import type { AppThunk } from './types';

export function updateProviderSettings(
  providerId: AiProviderId,
  changes: Partial<Settings['aiProviders'][AiProviderId]>,
): AppThunk {
  return (dispatch, getState) => {
    const { aiProviders } = selectSettings(getState());
    const providerSettings = { ...aiProviders[providerId], ...changes };
    dispatch(settingsChanged({ aiProviders: { ...aiProviders, [providerId]: providerSettings } }));
  };
}

/** Stores `text` and its reply together, and resolves to the reply. A failure stores nothing. */
export function sendChatMessage(
  projectId: string,
  text: string,
  signal: AbortSignal,
): AppThunk<Promise<Result<string, AiError>>> {
  return async (dispatch, getState, services) => {
    const { aiProviderId, aiProviders } = selectSettings(getState());
    const { hasConsent, model } = aiProviders[aiProviderId];
    const project = selectProject(getState(), projectId);
    // Checked here as well as on the screen, so that no caller can send without consent.
    if (!project || !hasConsent) return createFailure<AiError>({ kind: 'cancelled' });

    const history: ChatTurn[] = [...project.chatMessages, { role: 'user', text }];
    const steps = getPromptSteps(project, services.clock.getNow());
    const reply = await services.aiProviders[aiProviderId].send(history, steps, { model, signal });
    if (reply.ok) {
      // Reads the project again: it may have been edited or deleted during the request.
      dispatch(
        updateProject(projectId, (current, context) =>
          appendExchange(current, text, reply.value, context),
        ),
      );
    }
    return reply;
  };
}
