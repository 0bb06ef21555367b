import { useRef, useState } from 'react';
import { useServices } from '../../../components/hooks/useServices';
import type { AiError } from '../../../domain/ai/aiError';
import type { AiProviderId } from '../../../domain/model/settings';
import type { Result } from '../../../domain/result';

export function useApiKeyTest(providerId: AiProviderId) {
  const provider = useServices().aiProviders[providerId];
  const [isTesting, setIsTesting] = useState(false);
  const [testResult, setTestResult] = useState<Result<null, AiError>>();
  const latestTestId = useRef(0);

  async function runTest() {
    const testId = ++latestTestId.current;
    setTestResult(undefined);
    setIsTesting(true);
    const result = await provider.testApiKey();
    // A slow test of a key that has since been replaced says nothing about the current key.
    if (testId !== latestTestId.current) return;
    setIsTesting(false);
    setTestResult(result);
  }

  return { isTesting, testResult, runTest };
}
