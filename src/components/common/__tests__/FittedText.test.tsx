import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';
import FittedText from '../FittedText';

const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

function emitLayout(text, width) {
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { width, height: 48 } } });
}

test('shrinks a text that is wider than its view', () => {
  render(<FittedText variant="display">10:00:00</FittedText>);
  emitLayout('10:00:00', 200);

  expect(screen.getByText('10:00:00')).toHaveStyle({ fontSize: 24 });
});

test('shrinks a text that outgrows its view after the layout', () => {
  render(<FittedText variant="display">9:59</FittedText>);
  emitLayout('9:59', 200);
  screen.rerender(<FittedText variant="display">10:00:00</FittedText>);

  expect(screen.getByText('10:00:00')).toHaveStyle({ fontSize: 24 });
});

test('wraps a text that does not fit at the minimum size', () => {
  render(<FittedText>A LONG ROUTE NAME</FittedText>);
  emitLayout('A LONG ROUTE NAME', 100);

  expect(screen.getByText('A LONG ROUTE NAME').props.numberOfLines).toBeUndefined();
});

test('wraps a label that small system text has already put at the minimum size', () => {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, fontScale: 0.941 } });
  render(<FittedText variant="label">A LONG ROUTE NAME</FittedText>);
  emitLayout('A LONG ROUTE NAME', 100);

  expect(screen.getByText('A LONG ROUTE NAME').props.numberOfLines).toBeUndefined();
});

test('keeps its size while its screen is hidden', () => {
  render(<FittedText variant="display">10:00:00</FittedText>);
  emitLayout('10:00:00', 200);
  emitLayout('10:00:00', 0);

  expect(screen.getByText('10:00:00')).toHaveStyle({ fontSize: 24 });
});

test('renders a text that fits only once', () => {
  const onRender = jest.fn();
  render(
    <Profiler id="text" onRender={onRender}>
      <FittedText>9:59</FittedText>
    </Profiler>,
  );
  emitLayout('9:59', 200);

  expect(onRender).toHaveBeenCalledTimes(1);
});
