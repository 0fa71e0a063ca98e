import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { json } from 'node:stream/consumers';
import type { ChatMessage } from '../../server/ai/provider';
import { listen, LOOPBACK } from '../listen';

interface ChatRequest {
  model: string;
  messages: ChatMessage[];
}

/** "write" describes the car; an object answers with exactly that content. */
type Behaviour = 'write' | 'fail' | 'hang' | { content: string | null };

type Fact =
  | 'body'
  | 'engine'
  | 'transmission'
  | 'drive'
  | 'seats'
  | 'mileage'
  | 'exteriorColor'
  | 'interiorColor';
type Facts = Partial<Record<Fact, string> & { features: string[] }>;

const list = (items: (string | undefined)[] = []) =>
  new Intl.ListFormat('en').format(items.flatMap(item => item || []));

function describe(facts: Facts): string {
  const car = [facts.exteriorColor?.toLowerCase(), facts.body ?? 'vehicle'];
  const drivetrain = list([
    facts.engine && `${facts.engine} engine`,
    facts.transmission && `${facts.transmission} transmission`,
    facts.drive,
  ]);
  const cabin = list([
    facts.interiorColor && `${facts.interiorColor.toLowerCase()} upholstery`,
    facts.seats && `room for ${facts.seats}`,
  ]);
  const features = list(facts.features?.slice(0, 6));
  return [
    `Take a closer look at this ${car.join(' ').trim()}${facts.mileage ? `, showing ${facts.mileage}` : ''}.`,
    drivetrain &&
      `With its ${drivetrain}, it suits the daily commute as well as the weekend away.`,
    cabin && `Inside you'll find ${cabin}.`,
    features && `Highlights include ${features}.`,
    'Come by for a test drive and see how it fits.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** A chat-completions provider that records requests. Set `behaviour` to steer it. */
export async function startAi(port = 0) {
  const state = {
    requests: [] as { headers: IncomingHttpHeaders; body: ChatRequest }[],
    behaviour: 'write' as Behaviour,
  };

  const server = createServer(async (request, response) => {
    const body = (await json(request).catch(() => null)) as ChatRequest | null;
    if (request.url !== '/v1/chat/completions' || !body?.messages) {
      response.writeHead(404).end();
      return;
    }
    state.requests.push({ headers: request.headers, body });
    const { behaviour } = state;
    response.setHeader('content-type', 'application/json');
    if (behaviour === 'fail') {
      const error = {
        type: 'server_error',
        message: 'The model is overloaded',
      };
      response.writeHead(500).end(JSON.stringify({ error }));
    } else if (behaviour !== 'hang') {
      const content =
        behaviour === 'write'
          ? describe(JSON.parse(body.messages.at(-1)?.content ?? '{}'))
          : behaviour.content;
      const message = { role: 'assistant', content };
      response.end(
        JSON.stringify({
          object: 'chat.completion',
          model: body.model,
          choices: [{ index: 0, message, finish_reason: 'stop' }],
        }),
      );
    }
  });

  return Object.assign(state, {
    settings: {
      AI_BASE_URL: `http://${LOOPBACK}:${await listen(server, port)}/v1`,
      AI_MODEL: 'local-writer',
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  });
}
