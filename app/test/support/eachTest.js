import {format} from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {cleanup, configure} from '@testing-library/react-native';
import {phone} from './phone';

configure({asyncUtilTimeout: 15_000});

let complaints;

beforeEach(async () => {
  // Replies and frames come from a real server whenever they come, so no act() can enclose them.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  phone.reset();
  await AsyncStorage.clear();
  complaints = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => complaints.push(format(...args)));
  }
});

afterEach(() => {
  cleanup();
  expect(complaints).toEqual([]);
});
