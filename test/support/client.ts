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
  return { headers: baseHeaders, ...clientOver(send) };
}

/** The calls that tests make, over any way of sending a request. */
export function clientOver(send) {
  async function create(path, body) {
    const response = await send('POST', path, body);
    if (response.status !== 201) {
      throw new Error(`POST ${path}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }
  return {
    send,
    get: (path, headers?) => send('GET', path, undefined, headers),
    post: (path, body?, headers?) => send('POST', path, body, headers),
    put: (path, body, headers?) => send('PUT', path, body, headers),
    patch: (path, body, headers?) => send('PATCH', path, body, headers),
    delete: (path, headers?) => send('DELETE', path, undefined, headers),
    addVehicle: (fields = {}) =>
      create('/vehicles', {
        year: 2016,
        make: 'Honda',
        model: 'CR-V',
        priceCents: 2_000_000,
        mileage: 48_208,
        ...fields,
      }),
    addLead: (fields = {}) =>
      create('/leads', { buyerName: 'Dana Whitlock', ...fields }),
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
