/** Returns the storage keys and values of `valuesByName`. A name is `<store>` or `<store>/<record id>`. */
export function encodePlayerEntries(valuesByName: Record<string, unknown>): [string, string][] {
  return Object.entries(valuesByName).map(([name, value]) => [
    `player/${name}`,
    JSON.stringify({ version: 1, value }),
  ]);
}
