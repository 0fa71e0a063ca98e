import { serverForTests } from '../../../test/support/testServer';

const server = serverForTests();
let owner;
beforeEach(async () => (owner = await server.addMember()));

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'logout with Content-Type %s and no body ends the session',
  async contentType => {
    const { status } = await owner.post('/auth/logout', undefined, {
      'content-type': contentType,
    });

    expect(status).toBe(204);
    expect((await owner.get('/me')).status).toBe(401);
  },
);

test('DELETE with a Content-Type and no body succeeds', async () => {
  const { id } = await owner.addVehicle();

  const { status } = await owner.delete(`/vehicles/${id}`, {
    'content-type': 'application/json',
  });

  expect(status).toBe(200);
});

test.each(['text/plain', 'application/x-www-form-urlencoded'])(
  'JSON sent as %s is rejected with the expected Content-Type',
  async contentType => {
    const response = await owner.post('/leads', '{"buyerName": "Dana"}', {
      'content-type': contentType,
    });

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('application/json') },
    });
  },
);

test('POST treats null and empty optional fields as absent', async () => {
  const vehicle = await owner.addVehicle({
    vin: '',
    stockNumber: null,
    trim: null,
    features: null,
  });

  expect(vehicle).toMatchObject({
    vin: null,
    stockNumber: 'A1001',
    trim: '',
    features: [],
  });
});

test.each([undefined, null, ''])(
  'POST names a required field whose value is %p',
  async buyerName => {
    const { body } = await owner.post('/leads', { buyerName });

    expect(body.fields).toEqual({ buyerName: "Enter the buyer's name" });
  },
);

test('PATCH clears a field with null or an empty string', async () => {
  const { id } = await owner.addLead({
    buyerPhone: '512 555 0147',
    message: 'Is it available?',
  });

  const { body } = await owner.patch(`/leads/${id}`, {
    buyerPhone: null,
    message: '',
  });

  expect(body).toMatchObject({ buyerPhone: null, message: '' });
});

test.each([
  ['/vehicles', 'q=&status=&age=&sort=&cursor=&limit='],
  ['/vehicles', 'status=all'],
  ['/leads', 'status=&vehicleId=&mine=&due=&q=&cursor=&limit='],
  ['/dashboard', 'period='],
])('GET %s?%s uses the defaults', async (path, query) => {
  await owner.addVehicle();
  await owner.addLead();
  const expected = await owner.get(path);

  expect((await owner.get(`${path}?${query}`)).body).toEqual(expected.body);
});

test('an unknown filter value is rejected with the valid ones', async () => {
  const { body } = await owner.get('/vehicles?status=gone');

  expect(body.fields.status).toMatch(/available.*pending.*sold/);
});
