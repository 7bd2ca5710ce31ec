import { create, isCancel } from 'axios';

import { retryImmediately } from '../utils/retry';
import { runWithIdleTimeout } from '../utils/timeout';
import ApiError from './ApiError';

const convertToApiError = (error, url) => {
  const { response } = error;
  // A connection that ends inside the body leaves a response with a successful status.
  if (!response || response.status < 300) {
    return new ApiError('unreachable', `url=${url} is unreachable: ${error.code}`, {
      isDropped: !isCancel(error),
    });
  }
  const code = response.data?.error?.code ?? 'server_error';
  return new ApiError(code, `url=${url} returned status=${response.status} code=${code}`, {
    status: response.status,
    reason: response.data?.error?.reason,
    retryAfterMs: Number(response.headers['retry-after']) * 1000 || undefined,
  });
};

export const parseResponse = (schema, body, url) => {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0].path.join('.');
  throw new ApiError('invalid_response', `url=${url} returned an invalid field=${fieldPath}`);
};

/**
 * `request` takes axios options, a bearer `token`, and a zod `schema` for the response body. If
 * the connection drops, it is repeated at once where it `isRepeatable`, as a GET is by default.
 */
export const createApiClient = (baseUrl) => {
  if (!baseUrl) throw new Error('baseUrl is empty; a release build needs MOYNA_API_URL');
  const http = create({ baseURL: baseUrl });

  const send = ({ onDownloadProgress, ...options }) =>
    runWithIdleTimeout(({ signal, onProgress }) =>
      http.request({
        ...options,
        signal,
        onUploadProgress: onProgress,
        onDownloadProgress: (event) => {
          onProgress();
          onDownloadProgress?.(event);
        },
      }),
    ).catch((error) => {
      throw convertToApiError(error, options.url);
    });

  const request = async ({ schema, token, isRepeatable, ...options }) => {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await retryImmediately(
      () => send({ ...options, headers }),
      (error) => error.isDropped && (isRepeatable ?? !options.method),
    );
    return schema ? parseResponse(schema, response.data, options.url) : response.data;
  };

  return { request };
};
