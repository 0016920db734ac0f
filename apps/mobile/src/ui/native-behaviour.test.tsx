import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, ScrollView, StyleSheet, Switch, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { FieldError, Notice, Screen, Sheet, SwitchRow, ToastOutlet, ToastProvider } from '.';

jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  useNavigation: () => ({}),
  useRouter: () => ({}),
}));

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const KEYBOARD_HEIGHT = 336;

function renderOnPhone(element, { isKeyboardVisible = false } = {}) {
  useKeyboardState.mockImplementation((selector) =>
    selector({ isVisible: isKeyboardVisible, height: KEYBOARD_HEIGHT }),
  );
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <ToastProvider>{element}</ToastProvider>
    </SafeAreaInsetsContext>,
  );
}

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('a sheet’s root view is not flattened', () => {
  renderOnPhone(<Sheet />);

  expect(screen.UNSAFE_getAllByType(View)[0].props.collapsable).toBe(false);
});

test('a sheet fits between the status bar and the open keyboard', () => {
  renderOnPhone(<Sheet />, { isKeyboardVisible: true });

  const { maxHeight } = StyleSheet.flatten(screen.UNSAFE_getByType(ScrollView).props.style);
  expect(maxHeight).toBeLessThan(Dimensions.get('window').height - INSETS.top - KEYBOARD_HEIGHT);
});

test('a toast stays above the open keyboard', () => {
  renderOnPhone(<Screen />, { isKeyboardVisible: true });

  expect(screen.UNSAFE_getByType(ToastOutlet).props.bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});

test('a switch passes its name in the prop that the native control reads', () => {
  renderOnPhone(<SwitchRow label="Daily reminder" isOn />);

  expect(screen.UNSAFE_getByType(Switch).props.accessibilityLabel).toBe('Daily reminder');
});

test('a field’s error is announced', () => {
  renderOnPhone(<FieldError message="Give it a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Give it a name.');
});

test('an error notice is announced', () => {
  renderOnPhone(<Notice tone="error" title="Not saved" message="Try again." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved. Try again.');
});

test('an informational notice is not announced', () => {
  renderOnPhone(<Notice message="Your habits stay on this phone." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
