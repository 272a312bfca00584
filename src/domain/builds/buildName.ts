import { isWithinLength } from '@/utils/textLength';

export const MAX_BUILD_NAME_LENGTH = 40;

type BuildNameResult =
  | { name: string; error?: undefined }
  | { name?: undefined; error: 'empty' | 'tooLong' | 'duplicate' };

/** Trims `text` and validates it. `otherNames` are compared without regard to case. */
export function parseBuildName(text: string, otherNames: readonly string[]): BuildNameResult {
  const name = text.trim().replace(/\s+/g, ' ');
  if (name === '') return { error: 'empty' };
  if (!isWithinLength(name, MAX_BUILD_NAME_LENGTH)) return { error: 'tooLong' };
  if (otherNames.some((otherName) => otherName.toLowerCase() === name.toLowerCase())) {
    return { error: 'duplicate' };
  }
  return { name };
}
