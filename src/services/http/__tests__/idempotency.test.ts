import { createTestDevice } from '../../../../test/device/testDevice';
import { createSubmissionKeys } from '../idempotency';

test('a submission keeps its key until it succeeds, and lends it to no other', async () => {
  const withKey = createSubmissionKeys(createTestDevice());
  const arrive = input => withKey(input, async key => key);

  const lost = await withKey({ type: 'call' }, key =>
    Promise.reject(key),
  ).catch(key => key);
  expect(await arrive({ type: 'email' })).not.toBe(lost);
  expect(await arrive({ type: 'call' })).toBe(lost);
  expect(await arrive({ type: 'call' })).not.toBe(lost);
});
