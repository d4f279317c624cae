import 'react-native-gesture-handler/jestSetup';
import { TextInput } from 'react-native';

// React Native's own mock leaves this method out.
TextInput.prototype.setSelection = jest.fn();

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
