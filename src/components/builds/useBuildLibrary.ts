import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { findActiveBuild, isDraftModified } from '@/domain/builds/buildLibrary';
import type { BuildStore } from '@/stores/createBuildStore';
import type { SavedBuild } from '@/types/build';

type BuildLibraryState<Content> = {
  builds: SavedBuild<Content>[];
  activeBuild: SavedBuild<Content> | undefined;
  hasUnsavedChanges: boolean;
};

/** Omits the draft, so that an edit renders the caller only when `hasUnsavedChanges` changes. */
export function useBuildLibrary<Content>(
  buildStore: BuildStore<Content>,
): BuildLibraryState<Content> {
  return useStore(
    buildStore.library,
    useShallow((library) => ({
      builds: library.builds,
      activeBuild: findActiveBuild(library),
      hasUnsavedChanges: isDraftModified(library, buildStore.emptyContent),
    })),
  );
}

export function useBuildDraft<Content>(buildStore: BuildStore<Content>): Content {
  return useStore(buildStore.library, ({ draft }) => draft);
}

export function useActiveBuildName<Content>(buildStore: BuildStore<Content>): string | undefined {
  return useStore(buildStore.library, (library) => findActiveBuild(library)?.name);
}
