import isEqual from 'lodash/isEqual';
import orderBy from 'lodash/orderBy';

import type { BuildLibrary, SavedBuild } from '@/types/build';

export function findActiveBuild<Content>({
  builds,
  activeBuildId,
}: BuildLibrary<Content>): SavedBuild<Content> | undefined {
  return builds.find(({ id }) => id === activeBuildId);
}

/** Compares the draft with the active build, or with `emptyContent` when there is none. */
export function isDraftModified<Content>(
  library: BuildLibrary<Content>,
  emptyContent: Content,
): boolean {
  return !isEqual(library.draft, findActiveBuild(library)?.content ?? emptyContent);
}

export function insertBuild<Content>(
  library: BuildLibrary<Content>,
  build: SavedBuild<Content>,
): BuildLibrary<Content> {
  return { ...library, builds: orderBy([build, ...library.builds], 'createdAt', 'desc') };
}

export function updateBuild<Content>(
  library: BuildLibrary<Content>,
  buildId: string,
  changes: Partial<Pick<SavedBuild<Content>, 'name' | 'content'>>,
): BuildLibrary<Content> {
  return {
    ...library,
    builds: library.builds.map((build) =>
      build.id === buildId ? { ...build, ...changes } : build,
    ),
  };
}

/**
 * Keeps the draft and `activeBuildId`: the draft of a deleted build counts as unsaved, and is
 * linked to the build again if the deletion is undone.
 */
export function removeBuild<Content>(
  library: BuildLibrary<Content>,
  buildId: string,
): BuildLibrary<Content> {
  return { ...library, builds: library.builds.filter(({ id }) => id !== buildId) };
}
