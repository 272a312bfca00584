export const REFERENCE_KINDS = [
  'item',
  'quest',
  'objective',
  'station',
  'project',
  'map',
  'enemy',
  'skill',
] as const;

/** The kinds of game record that player data refers to by id. */
export type ReferenceKind = (typeof REFERENCE_KINDS)[number];

/** Returns the id that replaces `id`; the same id when it was not renamed. */
export type ReferenceMapper = (kind: ReferenceKind, id: string) => string;

/** What was last known of a referenced game record. */
export type ReferenceName = {
  englishName: string;
  /** Other ids that had the same English name at the same time, and so are not its successor. */
  homonymIds: string[];
};
