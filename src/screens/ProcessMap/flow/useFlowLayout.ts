import { useEffect, useState } from 'react';
import { memoizeByIdentity } from '../../../domain/memoize';
import type { Step } from '../../../domain/model/project';
import { layOutFlow } from './layout/layOutFlow';
import type { FlowLayout } from './layout/types';

/** Long enough for the screen to paint before the layout blocks the JavaScript thread. */
const LAYOUT_DELAY_MS = 32;

const getStructureKey = memoizeByIdentity((steps: readonly Step[]) =>
  JSON.stringify(steps.map(({ id, predecessorIds }) => [id, predecessorIds])),
);

/** Outlives the view, so that returning to the tab or exporting does not repeat the layout. */
let cachedResult: { structureKey: string; layout: FlowLayout } | null = null;

function getLayoutResult(steps: readonly Step[]) {
  const structureKey = getStructureKey(steps);
  if (cachedResult?.structureKey !== structureKey) {
    cachedResult = { structureKey, layout: layOutFlow(steps) };
  }
  return cachedResult;
}

/** Null until the layout is ready. It is recomputed only when steps or links change. */
export function useFlowLayout(steps: readonly Step[]): FlowLayout | null {
  const [result, setResult] = useState(cachedResult);
  const isCurrent = result?.structureKey === getStructureKey(steps);

  useEffect(() => {
    if (isCurrent) return undefined;
    const timer = setTimeout(() => setResult(getLayoutResult(steps)), LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCurrent, steps]);

  return isCurrent ? result.layout : null;
}
