import { act, fireEvent, render, screen } from '@testing-library/react-native';
import StepButton from '../StepButton';

let onStep;

beforeEach(() => {
  onStep = jest.fn();
  render(<StepButton label="+" accessibilityLabel="Later" onStep={onStep} />);
  fireEvent(screen.getByRole('button'), 'longPress');
});

test('a held button repeats its step', () => {
  act(() => jest.advanceTimersByTime(600));

  expect(onStep).toHaveBeenCalledTimes(10);
});

test('a released button stops', () => {
  fireEvent(screen.getByRole('button'), 'pressOut');
  act(() => jest.advanceTimersByTime(600));

  expect(onStep).not.toHaveBeenCalled();
});
