import '@hanewa/mobile/locales/i18n';

import { SheetBackdrop } from '@hanewa/mobile/components/ui/SheetParts';
import { useFocusedInputScroll } from '@hanewa/mobile/components/ui/useFocusedInputScroll';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

function emitKeyboardEvent(type: 'keyboardDidShow' | 'keyboardDidHide') {
  act(() => DeviceEventEmitter.emit(type, { endCoordinates: { height: 300, screenY: 500 } }));
}

/** A scroll view of 700 points whose focused input spans 600 to 650. */
function renderForm() {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 600, 300, 50),
  });
  const scrollTo = jest.fn();
  const scrollProps = renderHook(useFocusedInputScroll).result.current;
  scrollProps.ref.current = { scrollTo };
  scrollProps.innerViewRef.current = {};
  const resizeScrollView = (height: number) =>
    scrollProps.onLayout({ nativeEvent: { layout: { height } } });
  resizeScrollView(700);
  return { resizeScrollView, scrollTo };
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('a form that shrinks before the keyboard event, as on iOS, reveals its focused input', () => {
  const { resizeScrollView, scrollTo } = renderForm();

  resizeScrollView(400);
  emitKeyboardEvent('keyboardDidShow');

  expect(scrollTo).toHaveBeenCalledWith({ y: 282 });
});

test('a form that shrinks after the keyboard event, as on Android, reveals its focused input', () => {
  const { resizeScrollView, scrollTo } = renderForm();

  emitKeyboardEvent('keyboardDidShow');
  resizeScrollView(400);

  expect(scrollTo).toHaveBeenCalledWith({ y: 282 });
});

test("a press on a sheet's backdrop keeps the sheet open while the keyboard is showing", () => {
  render(<SheetBackdrop />);
  expect(screen.root).toHaveProp('pressBehavior', 'close');

  emitKeyboardEvent('keyboardDidShow');

  expect(screen.root).toHaveProp('pressBehavior', 0);
});
