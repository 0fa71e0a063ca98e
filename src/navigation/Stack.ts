import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes } from '../types/navigation';

export const Stack = createNativeStackNavigator<StackRoutes>();
