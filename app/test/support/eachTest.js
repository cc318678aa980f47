import {format} from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {cleanupAsync, configure} from '@testing-library/react-native';
import {phone} from './phone';

configure({asyncUtilTimeout: 30_000});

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

afterEach(async () => {
  await cleanupAsync();
  expect(complaints).toEqual([]);
});

const nextFrame = () => new Promise(resolve => requestAnimationFrame(resolve));

// The stack starts a card's animation two frames after it mounts, even if it has gone by then.
afterAll(async () => {
  await nextFrame();
  await nextFrame();
});
