import { expect, jest, test } from '@jest/globals';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Touchable } from './Touchable';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const onPress = jest.fn();

function FormScreen() {
  return (
    <DoubleTapGuard>
      <Touchable aria-label="Save" onPress={onPress} />
    </DoubleTapGuard>
  );
}

function renderForm() {
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Form" component={FormScreen} />
        <Stack.Screen name="Camera">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

function pressAfterDelay(delayMs) {
  act(() => jest.advanceTimersByTime(delayMs));
  fireEvent.press(screen.getByLabelText('Save'));
}

test('ignores the second tap of the double tap that opened the screen', () => {
  renderForm();

  pressAfterDelay(150);

  expect(onPress).not.toHaveBeenCalled();
});

test('accepts a later tap', () => {
  renderForm();

  pressAfterDelay(400);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ignores the second tap of the double tap that returned to the screen', () => {
  renderForm();
  act(() => jest.advanceTimersByTime(400));
  act(() => navigation.navigate('Camera'));
  act(() => navigation.goBack());

  pressAfterDelay(150);

  expect(onPress).not.toHaveBeenCalled();
});
