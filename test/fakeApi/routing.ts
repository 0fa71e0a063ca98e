import { parseOrRefuse } from '@lotlight/domain/errors';

/** `line` is like "GET /vehicles/:id". `input` checks the body, or a GET's query. */
export function route(line, { access, input, creates }, answer) {
  const pattern = new RegExp(`^${line.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  return {
    pattern,
    access,
    creates,
    answer: (call, given) =>
      answer(call, input ? parseOrRefuse(input, given) : given),
  };
}

export function pageFrom(all, { cursor = 0, limit = all.length } = {}) {
  const end = Number(cursor) + limit;
  return {
    items: all.slice(Number(cursor), end),
    nextCursor: end < all.length ? String(end) : null,
  };
}

export const countBy = (keys, count) =>
  Object.fromEntries(keys.map(key => [key, count(key)]));
