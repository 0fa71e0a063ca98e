const isJson = body =>
  Array.isArray(body) || String(body) === '[object Object]';

/** Calls the API and gives `{status, body, headers}`. Plain objects go as JSON. */
export function createClient(baseUrl, baseHeaders = {}) {
  async function send(method, path, body?, headers = {}) {
    const json = !ArrayBuffer.isView(body) && isJson(body);
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(json && { 'content-type': 'application/json' }),
        ...baseHeaders,
        ...headers,
      },
      body: json ? JSON.stringify(body) : body,
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await readBody(response),
    };
  }
  return {
    headers: baseHeaders,
    send,
    get: (path, headers?) => send('GET', path, undefined, headers),
    post: (path, body?, headers?) => send('POST', path, body, headers),
    put: (path, body, headers?) => send('PUT', path, body, headers),
    patch: (path, body, headers?) => send('PATCH', path, body, headers),
    delete: (path, headers?) => send('DELETE', path, undefined, headers),
  };
}

async function readBody(response) {
  const type = response.headers.get('content-type') ?? '';
  if (type.startsWith('image/')) {
    return Buffer.from(await response.arrayBuffer());
  }
  const text = await response.text();
  return type.includes('json') && text ? JSON.parse(text) : text;
}
