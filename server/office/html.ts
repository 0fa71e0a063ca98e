import { html } from 'hono/html';

/** Escapes every value but other `html`; null and false print nothing. Quote attributes. */
export { html };

export type Html = ReturnType<typeof html>;
