import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { PlatformContext } from '../../context/ServicesContext';
import { useSectionInputs } from './useSectionInputs';

const subscribe = () => () => {};

const Providers = ({ children }) => (
  <PlatformContext value={{ appState: { subscribe } }}>
    <NavigationContext value={{ addListener: subscribe }}>
      {children}
    </NavigationContext>
  </PlatformContext>
);

function renderFocusedInput() {
  const { result } = renderHook(useSectionInputs, { wrapper: Providers });
  const input = { focus: jest.fn(), toggleBold: jest.fn() };
  const { ref, onFocus, onBlur } = result.current.getInputProps(0);
  ref(input);
  act(onFocus);
  return { input, onBlur, runCommand: result.current.runCommand };
}

test('formats a focused input without focusing it again', () => {
  const { input, runCommand } = renderFocusedInput();

  runCommand('toggleBold');

  expect(input.toggleBold).toHaveBeenCalled();
  expect(input.focus).not.toHaveBeenCalled();
});

test('focuses a blurred input for a command', () => {
  const { input, onBlur, runCommand } = renderFocusedInput();
  onBlur();

  runCommand('toggleBold');

  expect(input.focus).toHaveBeenCalled();
});
