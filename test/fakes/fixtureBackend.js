import axios, { AxiosError } from 'axios';

import { createFixtureApi } from '../../dev/fixtures/createFixtureApi';
import { decodeBody } from '../../dev/fixtures/decodeBody';
import { buildContent } from './content';

export const API_URL = 'http://api.test';

/**
 * Sends axios requests to an in-memory fixture API, so that tests can run on fake timers.
 * `intercept(request, send)` can drop, delay, repeat or replace a request.
 */
export const connectFixtureBackend = (content = buildContent(), options = {}) => {
  const backend = {
    ...createFixtureApi(content, options),
    requests: [],
    isReachable: true,
    intercept: (request, send) => send(),
  };

  axios.defaults.adapter = async (config) => {
    const request = {
      method: config.method,
      url: config.url,
      authorization: config.headers.Authorization,
      body: decodeBody(config.data, config.headers['Body-Encoding']),
      onProgress: config.onDownloadProgress,
    };
    if (backend.isReachable) backend.requests.push(request);
    const reply =
      backend.isReachable &&
      (await Promise.race([
        backend.intercept(request, () => backend.handleRequest(request)),
        new Promise((resolve) => config.signal.addEventListener('abort', () => resolve(null))),
      ]));
    if (!reply) throw new AxiosError('Network Error', 'ERR_NETWORK');
    const response = {
      status: reply.status,
      data: reply.text,
      headers: reply.headers ?? {},
      config,
    };
    if (reply.status >= 400)
      throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, response);
    return response;
  };

  return backend;
};
