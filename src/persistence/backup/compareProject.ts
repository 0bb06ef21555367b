import { memoizeByIdentity } from '../../domain/memoize';
import { projectSchema, type Project } from '../../domain/model/project';

/** How the copy on this device relates to a project in a backup. */
export type LocalCopyStatus = 'absent' | 'identical' | 'older' | 'newer' | 'unreadable';

/** Parsing puts the properties in the schema's order. */
const serializeCanonically = memoizeByIdentity((project: Project) =>
  JSON.stringify(projectSchema.safeParse(project).data),
);

/** A local copy that differs but has the same `updatedAt` counts as newer, so the user is asked. */
export function compareProject(local: Project | undefined, restored: Project): LocalCopyStatus {
  if (!local) return 'absent';
  if (local === restored) return 'identical';
  if (local.updatedAt < restored.updatedAt) return 'older';
  const isIdentical =
    local.updatedAt === restored.updatedAt &&
    serializeCanonically(local) === JSON.stringify(restored);
  return isIdentical ? 'identical' : 'newer';
}
