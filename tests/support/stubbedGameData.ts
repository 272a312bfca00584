import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { readFileSync } from 'node:fs';

import { createCommunityGameData } from '@/services/gameData/communityGameData';
import { createHttpClient } from '@/services/gameData/jsonClient';

import { findRecordingPath } from './recordings';

export type StubResponse = { status?: number; body?: string; errorCode?: string };

export type Responder = (url: string, request: InternalAxiosRequestConfig) => StubResponse;

/** The production adapters on an HTTP client whose every request is answered by `respond`. */
export function createStubbedGameData(respond: Responder) {
  const httpClient = createHttpClient('test');
  httpClient.defaults.adapter = async (config) => {
    const { status = 200, body = '', errorCode } = respond(config.url!, config);
    if (errorCode) throw new AxiosError(errorCode, errorCode, config);
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status >= 400)
      throw new AxiosError(`HTTP ${status}`, undefined, config, undefined, response);
    return response;
  };
  return createCommunityGameData(httpClient);
}

export function readRecordedResponse(url: string): StubResponse {
  const filePath = findRecordingPath(url);
  return filePath ? { body: readFileSync(filePath, 'utf8') } : { status: 404 };
}

export function createRecordedGameData() {
  return createStubbedGameData(readRecordedResponse);
}
