import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

export const useIsTablet = () => useWindowDimensions().width >= sizes.tablet;
