import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createApp } from '../src/app/createApp';
import { applyTextScale } from './browser/applyTextScale';
import { createPersistentServices, createScenarioServices } from './browser/createPreviewServices';
import { preventHiddenScrolling } from './browser/preventHiddenScrolling';
import './preview.css';
import type { ScenarioFactories } from './scenarios/scenario';

const parameters = new URLSearchParams(location.search);
const scenarioModules = import.meta.glob<{ SCENARIOS: ScenarioFactories }>(
  './scenarios/*.scenarios.ts',
);

async function loadScenarioFactories(): Promise<ScenarioFactories> {
  const modules = await Promise.all(
    Object.values(scenarioModules).map((loadModule) => loadModule()),
  );
  return Object.assign({}, ...modules.map(({ SCENARIOS }) => SCENARIOS));
}

async function createPreviewElement() {
  const scenarioName = parameters.get('scenario');
  if (scenarioName === null) return createElement(createApp(await createPersistentServices()));

  const factories = await loadScenarioFactories();
  const createScenario = factories[scenarioName];
  if (createScenario)
    return createElement(createApp(await createScenarioServices(createScenario())));

  const links = Object.keys(factories)
    .sort()
    .map((name) =>
      createElement('li', { key: name }, createElement('a', { href: `?scenario=${name}` }, name)),
    );
  return createElement('ul', { style: { flex: 1, overflow: 'auto' } }, links);
}

preventHiddenScrolling();
applyTextScale(Number(parameters.get('textScale') ?? 1));
createRoot(document.getElementById('app') as HTMLElement).render(await createPreviewElement());
