import { shallow } from 'zustand/shallow';

/**
 * A `memo` comparator that compares each prop's own fields. The query cache replaces
 * a list item with an equal copy when it is refetched or its index changes.
 */
export function arePropsShallowEqual<Props extends object>(
  previous: Props,
  next: Props,
) {
  const names = Object.keys({ ...previous, ...next }) as (keyof Props)[];
  return names.every(name => shallow(previous[name], next[name]));
}
