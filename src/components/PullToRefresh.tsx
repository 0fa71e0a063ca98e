import { RefreshControl, type ViewProps } from 'react-native';
import { colors } from '../constants/theme';
import { useSinglePress } from '../hooks/useSinglePress';

export interface PullToRefreshProps extends ViewProps {
  onRefresh: () => Promise<unknown>;
}

/** A list's `refreshControl`. On Android the list hands itself in as the child. */
export function PullToRefresh({ onRefresh, ...rest }: PullToRefreshProps) {
  const { running, handlePress } = useSinglePress(onRefresh);
  return (
    <RefreshControl
      refreshing={running}
      onRefresh={handlePress}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      {...rest}
    />
  );
}
