const VERSION_PATTERN = /^\d+(\.\d+)*$/;

function compareVersions(left: string, right: string): number {
  const leftSegments = left.split('.').map(Number);
  const rightSegments = right.split('.').map(Number);
  for (let index = 0; index < Math.max(leftSegments.length, rightSegments.length); index++) {
    const difference = (leftSegments[index] ?? 0) - (rightSegments[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
}

/** Returns the highest of `versions` by numeric segment (`1.13` > `1.7`), ignoring names like `base`. */
export function findLatestVersion(versions: Iterable<string>): string | undefined {
  return [...versions]
    .filter((version) => VERSION_PATTERN.test(version))
    .sort(compareVersions)
    .at(-1);
}
