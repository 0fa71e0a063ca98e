import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { setInterval as every } from 'node:timers/promises';
import { LIMITS } from '@lotlight/domain/limits';
import { freePort } from '../../dev/listen';
import { intakeOf } from '../leads/intake';
import { serverForTests } from '../support/testServer';

const server = serverForTests(async () => {
  jest.replaceProperty(LIMITS, 'headerSeconds', 2);
  jest.replaceProperty(LIMITS, 'requestSeconds', 3);
  return {
    LEAD_SMTP_PORT: String(await freePort()),
    LEAD_MAIL_DOMAIN: 'leads.lotlight.test',
  };
});

/** Sends `start`, then `more` for as long as the server listens. Gives its first status. */
function sendForever(start, more) {
  const { hostname, port } = new URL(server.url);
  const socket = connect(Number(port), hostname);
  socket.write(start);
  const sender = setInterval(() => socket.write(more), 50);
  let answer = '';
  socket.on('data', chunk => (answer += chunk)).on('error', () => {});
  return new Promise(resolve =>
    socket.on('close', () => {
      clearInterval(sender);
      resolve(Number(answer.split(' ')[1]));
    }),
  );
}

const chunk = text => `${text.length.toString(16)}\r\n${text}\r\n`;

function post(path, headers, type = 'application/json') {
  const all = {
    ...headers,
    host: 'lotlight.test',
    'content-type': type,
    'transfer-encoding': 'chunked',
  };
  const lines = Object.entries(all).map(pair => pair.join(': '));
  return [`POST ${path} HTTP/1.1`, ...lines, '', ''].join('\r\n');
}

test('slow, silent and endless requests are cut off', async () => {
  jest.replaceProperty(LIMITS, 'photoBytes', 100_000);
  const owner = await server.addMember();
  const car = await owner.addVehicle();
  const lead = post('/leads', owner.headers);
  const photo =
    post(
      `/vehicles/${car.id}/photos`,
      owner.headers,
      'multipart/form-data; boundary=edge',
    ) +
    chunk(
      '--edge\r\ncontent-disposition: form-data; name="photo"; filename="car.jpg"\r\n\r\n',
    );
  const [drip, flood] = [chunk(' '), chunk(' '.repeat(60_000))];

  const cases = [
    ['slow headers', 'GET /health HTTP/1.1\r\nhost: ', 'a', 408],
    ['no body', lead, '', 408],
    ['slow body', lead, drip, 408],
    ['slow photo', photo, drip, 408],
    ['endless body', lead + flood.repeat(5), flood, 413],
    ['endless photo', photo + flood.repeat(2), flood, 413],
    ['endless body, signed out', post('/leads', {}), flood, 401],
  ];
  const statuses = await Promise.all(
    cases.map(async ([name, start, more]) => [
      name,
      await sendForever(start, more),
    ]),
  );

  expect(statuses).toEqual(cases.map(([name, , , status]) => [name, status]));
  expect((await owner.get(`/vehicles/${car.id}`)).body).toEqual(car);
  expect(server.logLines.join()).not.toContain('request failed');
});

test('so is a mail that never ends', async () => {
  const owner = await server.addMember();
  const intake = await intakeOf(server, owner);
  const raw = Readable.from(every(50, 'And another thing\r\n'));
  await expect(intake.mail({ raw })).rejects.toMatchObject({
    code: expect.stringMatching(/ECONNECTION|ESOCKET/),
  });
  raw.destroy();
  expect((await owner.get('/leads')).body.items).toEqual([]);
});
