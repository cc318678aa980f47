// The phones' sheet on the real bottom-sheet library, gesture handlers and Reanimated.
import {BottomSheetBackdrop} from '@gorhom/bottom-sheet';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {useState} from 'react';
import {
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  Platform,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  State,
} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import {ThemeProvider} from 'react-native-paper';
import {getAnimatedStyle} from 'react-native-reanimated';
import {Button, SearchField, Sheet, Text} from '../src/components';
import {SheetProvider} from '../src/components/Sheet/layers';
import {Handle} from '../src/components/Sheet/SheetHeader';
import {themes} from '../src/styles';

// Its source, which is what Metro bundles.
jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/src'),
);
// Only a phone numbers its views.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

const ROOM = 1200;
const HANDLE = 12;

function Page({children, ...props}) {
  const [isOpen, setOpen] = useState(true);
  return (
    <GestureHandlerRootView>
      <ThemeProvider theme={themes.light}>
        <SheetProvider>
          <Text>The page</Text>
          <Sheet
            visible={isOpen}
            title="Lower"
            onClose={() => setOpen(false)}
            {...props}>
            {children}
          </Sheet>
        </SheetProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const dialog = title => screen.queryByLabelText(title);
const hosts = matches =>
  dialog('Lower').findAll(
    node => typeof node.type === 'string' && matches(node.props),
  );
const holdsHandle = node => node.findAllByType(Handle).length > 0;

function gestureOf(node) {
  return node.type === GestureDetector
    ? node.props.gesture
    : gestureOf(node.parent);
}

const topOfSheet = () =>
  hosts(({jestAnimatedStyle}) => jestAnimatedStyle)
    .map(getAnimatedStyle)
    .find(({transform}) => transform).transform[0].translateY;

const nextFrame = () => new Promise(requestAnimationFrame);
const restsAt = top => waitFor(() => expect(topOfSheet()).toBe(top));

/** Opens the sheet, and reports the sizes that a phone would measure. */
async function open(props, contentHeight = 300) {
  render(<Page {...props} />);
  await screen.findByRole('heading', {name: 'Lower'});
  const [container, handle] = hosts(({onLayout}) => onLayout).filter(
    holdsHandle,
  );
  container.props.onLayout({nativeEvent: {layout: {height: ROOM}}});
  handle.props.onLayout({nativeEvent: {layout: {height: HANDLE}}});
  const [scroller] = hosts(({onContentSizeChange}) => onContentSizeChange);
  scroller?.props.onContentSizeChange(390, contentHeight);
  await restsAt(props.tall ? 0 : ROOM - HANDLE - contentHeight);
}

let backListeners;
beforeEach(() => {
  backListeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((event, listener) => {
      backListeners.add(listener);
      return {remove: () => backListeners.delete(listener)};
    });
});

const pressBack = () =>
  [...backListeners].reverse().some(listener => listener());

const WAYS_OUT = {
  'the Close button': () => fireEvent.press(screen.getByLabelText('Close')),
  'the back button': pressBack,
  'a tap outside': () =>
    fireGestureHandler(
      screen
        .UNSAFE_getByType(BottomSheetBackdrop.type)
        .findByType(GestureDetector).props.gesture,
    ),
  'a drag down': () =>
    fireGestureHandler(gestureOf(screen.UNSAFE_getByType(Handle)), [
      {state: State.BEGAN, translationY: 0},
      {state: State.ACTIVE, translationY: 0},
      {translationY: 280},
      {state: State.END, translationY: 280, velocityY: 2000},
    ]),
};

test.each(Object.keys(WAYS_OUT))(
  'a sheet fits its content and closes with %s',
  async way => {
    await open({});
    expect(screen.queryByText('The page')).toBeNull();
    WAYS_OUT[way]();
    await screen.findByText('The page');
    expect(dialog('Lower')).toBeNull();
  },
);

test('a locked sheet stays, and is back in place after a drag', async () => {
  const onClose = jest.fn();
  await open({locked: true, onClose});
  const top = topOfSheet();
  Object.values(WAYS_OUT).forEach(leave => leave());
  // The drag reaches the screen with the next frames.
  await nextFrame();
  await nextFrame();
  await restsAt(top);
  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet rises above the keyboard, and comes down with it', async () => {
  await open({children: <SearchField value="" onChangeText={() => {}} />});
  const top = topOfSheet();
  const keyboard = (change, height) =>
    DeviceEventEmitter.emit(
      `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`,
      {endCoordinates: {height}, duration: 0, easing: 'keyboard'},
    );

  fireEvent(screen.getByLabelText('Search'), 'focus', {
    nativeEvent: {target: 1},
  });
  keyboard('Show', 250);
  await restsAt(top - 250);
  keyboard('Hide', 0);
  await restsAt(top);
});

test('a sheet puts away the keyboard of the page as it opens', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await open({});
  screen.rerender(<Page />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('the back button closes only the upper of two sheets', async () => {
  function Opener() {
    const [isOpen, setOpen] = useState(false);
    return (
      <>
        <Button label="More" onPress={() => setOpen(true)} />
        <Sheet visible={isOpen} title="Upper" onClose={() => setOpen(false)} />
      </>
    );
  }
  await open({tall: true, children: <Opener />});
  fireEvent.press(screen.getByLabelText('More'));
  await waitFor(() => expect(dialog('Lower')).toBeNull());
  // The lower one is drawn again, as it is at every price tick.
  screen.rerender(
    <Page tall>
      <Opener />
    </Page>,
  );

  pressBack();
  await screen.findByLabelText('Lower');
  expect(dialog('Upper')).toBeNull();
});

test('a fault inside a sheet leaves the page, and a way back to it', async () => {
  function Faulty() {
    throw new Error('A fault');
  }
  console.error.mockImplementationOnce(() => {});
  render(<Page locked footer={<Faulty />} />);
  await screen.findByText('That did not load');
  fireEvent.press(screen.getByLabelText('Close'));
  await screen.findByText('The page');
});
