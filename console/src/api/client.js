import { pickBy, upperFirst } from 'lodash-es';
import { HttpError } from 'react-admin';

import { readSession } from './session';

const BYTES_PER_MEGABYTE = 1024 * 1024;
// The server ends a request after 14 s, and waits two minutes for a file.
const REQUEST_TIMEOUT_MS = 20_000;
export const FILE_TIMEOUT_MS = 140_000;
const UNREACHABLE_MESSAGE = 'The server cannot be reached. Check your connection and try again.';

const MESSAGES_BY_CODE = {
  unauthorized: 'Your session has ended. Sign in again.',
  editor_required: 'This address does not belong to an editor. Ask your administrator for access.',
  invalid_code: 'That code is wrong or has expired.',
  rate_limited: 'There are too many requests at the moment. Wait a few minutes and try again.',
  internal: 'Something went wrong on the server. Try again.',
};

/** Converts the API's `{ error: { code, message } }` to an error for editors. */
export const convertFailure = (body, status) => {
  const { code, message = UNREACHABLE_MESSAGE } = body.error ?? {};
  return new HttpError(MESSAGES_BY_CODE[code] ?? upperFirst(message), status, body);
};

/** A change may have been applied although its response was lost, or replaced by a proxy's. */
export const isOutcomeUnknown = ({ status }) => status === 0 || status >= 500;

const readJson = (response) => (response.status === 204 ? null : response.json());

const throwUnreachable = () => {
  throw new HttpError(UNREACHABLE_MESSAGE, 0);
};

/** Resolves to the body of the successful response. `body` is FormData or a JSON value. */
export const sendRequest = async (
  method,
  path,
  { query, body, token, headers, timeoutMs = REQUEST_TIMEOUT_MS, readBody = readJson } = {},
) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const bearerToken = token ?? readSession()?.token;
  const search = new URLSearchParams(pickBy(query, (value) => (value ?? '') !== ''));
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(query ? `${path}?${search}` : path, {
      method,
      headers: pickBy({
        Authorization: bearerToken && `Bearer ${bearerToken}`,
        'Content-Type': isJson && 'application/json',
        ...headers,
      }),
      body: isJson ? JSON.stringify(body) : body,
      signal: controller.signal,
    }).catch(throwUnreachable);
    if (response.ok) return await readBody(response)?.catch(throwUnreachable);
    // A proxy's failure has no JSON body.
    throw convertFailure(await response.json().catch(() => ({})), response.status);
  } finally {
    clearTimeout(timer);
  }
};

export const fetchJson = (path, query) => sendRequest('GET', path, { query });

export const sendBody = (path, body, method = 'POST') => sendRequest(method, path, { body });

/** Refuses an oversized file itself, because a browser reports the server's early refusal as a network error. */
export const uploadFile = async (path, { file, maxMegabytes, fields, headers }) => {
  if (file.size > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new Error(`${file.name} is larger than ${maxMegabytes} MB.`);
  }
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', file);
  return sendRequest('POST', path, { body: form, headers, timeoutMs: FILE_TIMEOUT_MS });
};
