import { existsSync } from 'node:fs';
import path from 'node:path';

/** The time at which the recorded trials and offers are current. */
export const RECORDING_TIME = '2026-11-03T06:00:00Z';

const RECORDINGS_DIRECTORY = path.resolve(
  process.env.RECORDINGS_DIRECTORY ?? '../shared/recordings',
);

/** Returns the file that holds the recorded response for `url`, or `undefined` if there is none. */
export function findRecordingPath(url: string): string | undefined {
  const { hostname, pathname, searchParams } = new URL(url);
  const mapId = searchParams.get('mapID');
  const resourcePath = mapId ? `${pathname}/${mapId}` : decodeURIComponent(pathname);
  const extension = pathname.startsWith('/api/') ? '.json' : '';
  const filePath = path.join(RECORDINGS_DIRECTORY, hostname, resourcePath + extension);
  return existsSync(filePath) ? filePath : undefined;
}
