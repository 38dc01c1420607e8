import { fireEvent, screen } from '@testing-library/react-native';
import { HANDLE_WIDTH } from '../../src/components/trim/SpeedPlot';
import { pressControl } from './renderApp';

const AXIS_WIDTH = 1000;

/** Drags across the speed chart. The positions are fractions of its time axis. */
export function dragHandle(fromFraction, toFraction) {
  const chart = screen.getByLabelText(/^Speed over time/);
  const createTouch = (fraction) => {
    const x = HANDLE_WIDTH / 2 + fraction * AXIS_WIDTH;
    return { nativeEvent: { locationX: x, pageX: x } };
  };
  const layout = { width: AXIS_WIDTH + HANDLE_WIDTH, height: 100 };
  fireEvent(chart, 'layout', { nativeEvent: { layout } });
  fireEvent(chart, 'responderGrant', createTouch(fromFraction));
  fireEvent(chart, 'responderMove', createTouch(toFraction));
}

/** Goes from Run detail through Trim and back, and keeps the time between the two fractions. */
export async function trimRun(startFraction, endFraction) {
  await pressControl('TRIM');
  dragHandle(0, startFraction);
  dragHandle(1, endFraction);
  await pressControl('SAVE');
}
