/** An HTTP client whose methods resolve to { status, headers, body } for any status. */
export function createApiClient(apiUrl, accessToken?, headers = {}) {
  /** body is sent as JSON, unless it is a FormData. */
  async function sendRequest(method, path, body?) {
    const hasJsonBody = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(hasJsonBody && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: hasJsonBody ? JSON.stringify(body) : body,
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    sendRequest,
    get: (path) => sendRequest('GET', path),
    post: (path, body?) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}
