import { loadProjects } from '../../src/persistence/loadDocuments';

export function readProjects({ storage }) {
  return loadProjects(storage).projects;
}

export function readProject(services, name: string) {
  return readProjects(services).find((project) => project.name === name);
}
