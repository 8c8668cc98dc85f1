import { enableScreens } from 'react-native-screens';

// Otherwise the tabs behind the open one stay within reach of the keyboard.
enableScreens();
