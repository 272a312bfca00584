import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { insertBuild, removeBuild, updateBuild } from '@/domain/builds/buildLibrary';
import type { BuildLibrary, SavedBuild } from '@/types/build';
import type { ReferenceMapper } from '@/types/reference';
import { createRecordId } from '@/utils/createRecordId';

import { type Persistence, persistValue } from './persistence/persistence';

type BuildStoreOptions<Content> = {
  /** Part of the storage key, so it cannot change after a release. */
  name: string;
  /** The draft of a new build. Content is compared by value, so omit keys instead of setting `undefined`. */
  emptyContent: Content;
  contentSchema: z.ZodType<NoInfer<Content>>;
  /** Returns `content` with each game id in it passed through `mapId`. */
  mapReferences(content: Content, mapId: ReferenceMapper): Content;
};

/** The saved builds and the draft of one builder, with their actions. */
export type BuildStore<Content> = {
  library: StoreApi<BuildLibrary<Content>>;
  persistence: Persistence;
  emptyContent: Content;
  updateDraft(update: (draft: Content) => Content): void;
  /** Starts a new, empty build. */
  resetDraft(): void;
  /** Overwrites the content of the build `buildId` with the draft. */
  saveDraft(buildId: string): void;
  saveDraftAsNew(buildName: string): void;
  loadBuild(build: SavedBuild<Content>): void;
  renameBuild(buildId: string, buildName: string): void;
  /** Returns a function that restores `build`. */
  deleteBuild(build: SavedBuild<Content>): () => void;
};

export function createBuildStore<Content>({
  name,
  emptyContent,
  contentSchema,
  mapReferences,
}: BuildStoreOptions<Content>): BuildStore<Content> {
  const library = createStore<BuildLibrary<Content>>(() => ({ builds: [], draft: emptyContent }));
  const { setState } = library;

  const persistence = persistValue(library, {
    name,
    schema: z.object({
      builds: z.array(
        z.object({
          id: z.string(),
          name: z.string(),
          createdAt: z.string(),
          content: contentSchema,
        }),
      ),
      draft: contentSchema,
      activeBuildId: z.string().optional(),
    }),
    mapReferences: (state, mapId) => ({
      ...state,
      builds: state.builds.map((build) => ({
        ...build,
        content: mapReferences(build.content, mapId),
      })),
      draft: mapReferences(state.draft, mapId),
    }),
  });

  return {
    library,
    persistence,
    emptyContent,
    updateDraft: (update) => setState(({ draft }) => ({ draft: update(draft) })),
    resetDraft: () => setState({ draft: emptyContent, activeBuildId: undefined }),
    saveDraft: (buildId) =>
      setState((state) => updateBuild(state, buildId, { content: state.draft })),
    saveDraftAsNew(buildName) {
      const build = {
        id: createRecordId(),
        name: buildName,
        createdAt: new Date().toISOString(),
        content: library.getState().draft,
      };
      setState((state) => ({ ...insertBuild(state, build), activeBuildId: build.id }));
    },
    loadBuild: ({ id, content }) => setState({ draft: content, activeBuildId: id }),
    renameBuild: (buildId, buildName) =>
      setState((state) => updateBuild(state, buildId, { name: buildName })),
    deleteBuild(build) {
      setState((state) => removeBuild(state, build.id));
      return () => setState((state) => insertBuild(state, build));
    },
  };
}
