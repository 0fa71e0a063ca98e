import { eventually } from './eventually';

/** Opens a member's stream of live updates from the server at `url`. */
export async function watchLive(url, member) {
  const response = await fetch(`${url}/live`, { headers: member.headers });
  let text = '';
  const ended = (async () => {
    for await (const chunk of response.body) {
      text += Buffer.from(chunk);
    }
  })();
  const changes = () =>
    [...text.matchAll(/^data: (.*)\n/gm)].map(([, data]) => JSON.parse(data));
  return {
    status: response.status,
    ended,
    hears: expected => eventually(() => expect(changes()).toEqual(expected)),
  };
}
