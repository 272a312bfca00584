export type SavedBuild<Content> = {
  id: string;
  name: string;
  /** An ISO 8601 timestamp. */
  createdAt: string;
  content: Content;
};

/** The player data of one builder. */
export type BuildLibrary<Content> = {
  /** Sorted by `createdAt`, newest first. */
  builds: SavedBuild<Content>[];
  /** The content in the editor, saved or not. */
  draft: Content;
  /** The build that `draft` was loaded from or last saved as. */
  activeBuildId?: string;
};
