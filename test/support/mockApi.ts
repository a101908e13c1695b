import { AxiosError } from 'axios';
import { httpClient } from '@/api/httpClient';

class ErrorResponse {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

/** A handler result that fails the request with the API's error format. */
export function buildErrorResponse(status, code, issues?) {
  return new ErrorResponse(status, { code, message: code, issues });
}

/** A handler result that fails the request as if the server were unreachable. */
export const NO_RESPONSE = Symbol('NO_RESPONSE');

/**
 * Answers the app's requests from handlers, keyed like 'PATCH /weigh-ins/:id'. A handler is a
 * response body or a function of the request. A route with no handler is unreachable.
 */
export function mockApi(handlers) {
  const requests = [];

  httpClient.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers };
    requests.push(request);

    const pattern = Object.keys(handlers).find((key) => matchesRoute(key, route));
    const handler = pattern ? handlers[pattern] : NO_RESPONSE;
    const result = typeof handler === 'function' ? await handler(request) : handler;
    if (result === NO_RESPONSE)
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (result instanceof ErrorResponse) {
      const response = { status: result.status, data: result.data, headers: {}, config };
      throw new AxiosError(`Status ${result.status}`, undefined, config, undefined, response);
    }
    return { status: 200, data: result, headers: {}, config };
  };

  return {
    handlers,
    listRequests: (pattern?) =>
      requests.filter(({ route }) => !pattern || matchesRoute(pattern, route)),
  };
}

function matchesRoute(pattern, route) {
  return new RegExp(`^${pattern.replaceAll(/:\w+/g, '[^/]+')}$`).test(route);
}
