import { create } from 'axios';

import ApiError from './ApiError';

const TIMEOUT_MS = 15_000;

const convertToApiError = (error, url) => {
  const { response } = error;
  if (!response) return new ApiError('unreachable', `url=${url} is unreachable: ${error.code}`);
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

/** `request` takes axios options, a bearer `token`, and a zod `schema` for the response body. */
export const createApiClient = (baseUrl) => {
  if (!baseUrl) throw new Error('baseUrl is empty; a release build needs MOYNA_API_URL');
  const http = create({ baseURL: baseUrl, timeout: TIMEOUT_MS });

  const request = async ({ schema, token, ...options }) => {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await http.request({ ...options, headers }).catch((error) => {
      throw convertToApiError(error, options.url);
    });
    return schema ? parseResponse(schema, response.data, options.url) : response.data;
  };

  return { request };
};
