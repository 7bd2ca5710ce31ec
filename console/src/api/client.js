import { pickBy, upperFirst } from 'lodash-es';
import { HttpError } from 'react-admin';

import { readSession } from './session';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const UNREACHABLE_MESSAGE = 'The server cannot be reached. Check your connection and try again.';

const MESSAGES_BY_CODE = {
  unauthorized: 'Your session has ended. Sign in again.',
  editor_required: 'This address does not belong to an editor. Ask your administrator for access.',
  invalid_code: 'That code is wrong or has expired.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  internal: 'Something went wrong on the server. Try again.',
};

const convertFailure = async (response) => {
  // A proxy's failure has no JSON body.
  const body = await response.json().catch(() => ({}));
  const { code, message = UNREACHABLE_MESSAGE } = body.error ?? {};
  return new HttpError(MESSAGES_BY_CODE[code] ?? upperFirst(message), response.status, body);
};

/** Resolves to the successful response. `body` is FormData or a JSON value. */
export const sendRequest = async (method, path, { query, body, token } = {}) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const bearerToken = token ?? readSession()?.token;
  const search = new URLSearchParams(pickBy(query, (value) => (value ?? '') !== ''));
  const response = await fetch(query ? `${path}?${search}` : path, {
    method,
    headers: pickBy({
      Authorization: bearerToken && `Bearer ${bearerToken}`,
      'Content-Type': isJson && 'application/json',
    }),
    body: isJson ? JSON.stringify(body) : body,
  }).catch(() => {
    throw new HttpError(UNREACHABLE_MESSAGE, 0);
  });
  if (!response.ok) throw await convertFailure(response);
  return response;
};

export const fetchJson = async (path, query) => (await sendRequest('GET', path, { query })).json();

export const sendBody = async (path, body, method = 'POST') => {
  const response = await sendRequest(method, path, { body });
  return response.status === 204 ? null : response.json();
};

/** Refuses an oversized file itself, because a browser reports the server's early refusal as a network error. */
export const uploadFile = async (path, { file, maxMegabytes, fields }) => {
  if (file.size > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new Error(`${file.name} is larger than ${maxMegabytes} MB.`);
  }
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', file);
  return sendBody(path, form);
};
