import { arePropsShallowEqual } from '../arePropsShallowEqual';

const props = { lead: { id: '1', status: 'new' }, onPress: () => {} };

test('an equal copy of an item is equal', () => {
  const next = { ...props, lead: { ...props.lead } };
  expect(arePropsShallowEqual(props, next)).toBe(true);
});

test.each([
  ['a changed field', { lead: { id: '1', status: 'won' } }],
  ['another callback', { onPress: () => {} }],
  ['an added prop', { selected: true }],
])('%s is not equal', (_name, changes) => {
  expect(arePropsShallowEqual(props, { ...props, ...changes })).toBe(false);
});
