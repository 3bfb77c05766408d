import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ViewStyle } from 'react-native';

/** On phones the navigator takes a screen that is not shown out of the view by itself. */
export const covered: ViewStyle = {};

export const coverable: ViewStyle = { flex: 1 };

export const stacking: NativeStackNavigationOptions = {};
