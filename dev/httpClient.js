/**
 * An API client for Node. `request` resolves to `{ status, headers, body }` for any status;
 * `get`, `post`, `patch` and `delete` resolve to the body, or reject with `status` and `code`.
 * `renewToken` is called when an adjusted clock has expired `accessToken`.
 */
export const createHttpClient = (baseUrl, accessToken = null, renewToken = null) => {
  const client = { baseUrl, accessToken };

  client.request = async (method, path, body = undefined, headers = {}) => {
    const isJsonRequest = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      body: isJsonRequest ? JSON.stringify(body) : body,
      headers: {
        ...(client.accessToken && { authorization: `Bearer ${client.accessToken}` }),
        ...(isJsonRequest && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJsonResponse = response.headers.get('content-type')?.startsWith('application/json');
    const responseBody = isJsonResponse ? JSON.parse(bytes) : bytes;
    if (renewToken && responseBody.message === 'The access token has expired') {
      client.accessToken = await renewToken();
      return client.request(method, path, body, headers);
    }
    return { status: response.status, headers: response.headers, body: responseBody };
  };

  for (const method of ['GET', 'POST', 'PUT', 'PATCH', 'DELETE']) {
    client[method.toLowerCase()] = async (path, requestBody) => {
      const { status, body } = await client.request(method, path, requestBody);
      if (status < 300) return body;
      throw Object.assign(new Error(body.message), body, { status, route: `${method} ${path}` });
    };
  }
  return client;
};
