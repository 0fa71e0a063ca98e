import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import {
  createEmptyDatabase,
  createTestDatabase,
} from '../../support/database';
import { startStack } from './stack';

// Chromium reports every refusal and lost connection, which journeys cause on purpose.
const EXPECTED_NOISE =
  /^Failed to load resource: (net::|.* status of (4\d\d|503))/;

export const test = base.extend({
  /** Whether the servers start on a database without so much as a table. */
  startsEmpty: [false, { scope: 'worker', option: true }],

  stack: [
    async ({ startsEmpty }, provide) => {
      const stack = await startStack(
        startsEmpty ? createEmptyDatabase : createTestDatabase,
      );
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ stack }, provide) => provide(stack.url),

  /** Fails a journey on a console error, or on a request that leaves this machine. */
  context: async ({ context }, provide) => {
    const faults = [];
    context.on('weberror', failure => faults.push(failure.error().stack));
    context.on('console', message => {
      if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text())) {
        faults.push(message.text());
      }
    });
    context.on('request', request => {
      if (/^https?:\/\/(?!127\.0\.0\.1:|localhost:)/.test(request.url())) {
        faults.push(`Contacted ${request.url()}`);
      }
    });
    await provide(context);
    expect(faults).toEqual([]);
  },
});

export { expect };

export async function signIn(page, user) {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export const openTab = (page, name) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, nodes: nodes.map(node => node.html) }));
  expect(serious).toEqual([]);
}
