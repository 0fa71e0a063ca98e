import type { ViewProps } from 'react-native';

/** A place in a view: 0,0 is its top left and 1,1 its bottom right. */
export interface UnitPoint {
  x: number;
  y: number;
}

export interface GradientProps extends ViewProps {
  colors: readonly string[];
  /** Where each colour sits, from 0 to 1. Evenly spaced by default. */
  locations?: readonly number[];
  /** Top to bottom by default. */
  start?: UnitPoint;
  end?: UnitPoint;
}

/** A picture that fills the view around it, which carries any label. */
export interface CachedImageProps {
  uri: string;
  /** Sent with the request, but no part of the cache's key. */
  headers?: Record<string, string>;
  priority?: 'low' | 'normal' | 'high';
  /** Covers its box by default. */
  fit?: 'cover' | 'contain';
  onError?: () => void;
}
