import { useStore } from 'zustand';

import { findActiveBuild, isDraftModified } from '@/domain/builds/buildLibrary';
import type { BuildStore } from '@/stores/createBuildStore';
import type { SavedBuild } from '@/types/build';

type BuildLibraryState<Content> = {
  builds: SavedBuild<Content>[];
  draft: Content;
  activeBuild: SavedBuild<Content> | undefined;
  hasUnsavedChanges: boolean;
};

export function useBuildLibrary<Content>(
  buildStore: BuildStore<Content>,
): BuildLibraryState<Content> {
  const library = useStore(buildStore.library);
  return {
    builds: library.builds,
    draft: library.draft,
    activeBuild: findActiveBuild(library),
    hasUnsavedChanges: isDraftModified(library, buildStore.emptyContent),
  };
}
