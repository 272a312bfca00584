import { type AxiosError, type AxiosInstance, create as createAxios } from 'axios';

import { SourceError, type SourceFailure } from './sourceError';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_RESPONSE_LENGTH = 50_000_000;

export type JsonClient = { getJson(url: string): Promise<unknown> };

export function createHttpClient(appVersion: string): AxiosInstance {
  return createAxios({
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'text',
    transitional: { clarifyTimeoutError: true },
    // MetaForge's CDN answers some generic user agents with HTTP 403.
    headers: { 'User-Agent': `Keepsack/${appVersion} (unofficial ARC Raiders companion)` },
  });
}

function classifyHttpError({ code, response }: AxiosError): SourceFailure {
  if (code === 'ETIMEDOUT') return 'timeout';
  if (!response) return 'unreachable';
  if (response.status === 429) return 'rateLimited';
  return response.status >= 500 ? 'serverError' : 'refused';
}

async function requestJson(httpClient: AxiosInstance, url: string): Promise<unknown> {
  const { data: body } = await httpClient.get<string>(url).catch((error: AxiosError) => {
    throw new SourceError(classifyHttpError(error), `GET ${url} failed: ${error.message}`);
  });
  if (body.length > MAX_RESPONSE_LENGTH) {
    throw new SourceError(
      'responseTooLarge',
      `GET ${url} returned ${body.length} characters; the limit is ${MAX_RESPONSE_LENGTH}`,
    );
  }
  try {
    return JSON.parse(body);
  } catch {
    throw new SourceError('invalidResponse', `GET ${url} returned a body that is not JSON`);
  }
}

/** Concurrent calls for one URL share a request, so datasets with a common endpoint cost one GET. */
export function createJsonClient(httpClient: AxiosInstance): JsonClient {
  const pendingRequests = new Map<string, Promise<unknown>>();
  return {
    getJson(url) {
      const request =
        pendingRequests.get(url) ??
        requestJson(httpClient, url).finally(() => pendingRequests.delete(url));
      pendingRequests.set(url, request);
      return request;
    },
  };
}
