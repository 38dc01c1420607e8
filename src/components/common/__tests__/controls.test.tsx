import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../hooks/useDoubleTapGuard';
import { MISSING_VALUE } from '../../../utils/format';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import PixelSwitch from '../PixelSwitch';
import Screen from '../Screen';
import SegmentedControl from '../SegmentedControl';
import StatGrid from '../StatGrid';
import TabBar from '../TabBar';
import TextField from '../TextField';
import Toast from '../Toast';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const handler = jest.fn();

function renderInSafeArea(element) {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  handler.mockReset();
  jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS);
});

describe('Button', () => {
  const props = { label: 'SAVE', accessibilityLabel: 'Save', onPress: handler };

  test('ignores presses until the promise of onPress settles', async () => {
    handler.mockResolvedValue(undefined);
    render(<Button {...props} />);

    pressButton('Save');
    pressButton('Save');
    expect(handler).toHaveBeenCalledTimes(1);

    await act(() => handler.mock.results[0].value);
    pressButton('Save');
    expect(handler).toHaveBeenCalledTimes(2);
  });

  test('passes every press to a synchronous onPress', () => {
    render(<Button {...props} />);
    pressButton('Save');
    pressButton('Save');
    expect(handler).toHaveBeenCalledTimes(2);
  });

  test('ignores a press when disabled', () => {
    render(<Button {...props} disabled />);
    pressButton('Save');
    expect(screen.getByRole('button')).toBeDisabled();
    expect(handler).not.toHaveBeenCalled();
  });
});

describe('a second tap', () => {
  function tapButton(label, key, pageX = 100) {
    screen.rerender(
      <View>
        <Button key={key} label={label} accessibilityLabel={label} onPress={handler} />
      </View>,
    );
    fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX, pageY: 700 } });
  }

  test.each([
    ['on a control that replaced the first is ignored', 250, ['START', 'second'], 1],
    ['on a control whose label has changed is ignored', 250, ['PAUSE', 'first'], 1],
    ['on the same control is accepted', 250, ['START', 'first'], 2],
    ['at another position is accepted', 250, ['PAUSE', 'second', 160], 2],
    ['after 500 ms is accepted', 500, ['PAUSE', 'second'], 2],
  ])('%s', (_, delayMs, secondTap, expectedCallCount) => {
    render(<View />);
    tapButton('START', 'first');
    jest.advanceTimersByTime(delayMs);
    tapButton(...secondTap);

    expect(handler).toHaveBeenCalledTimes(expectedCallCount);
  });
});

test("Android's back button cancels a ConfirmDialog", () => {
  const onConfirm = jest.fn();
  renderInSafeArea(
    <ConfirmDialog
      visible
      title="DELETE RUN?"
      confirmLabel="DELETE"
      onConfirm={onConfirm}
      onCancel={handler}
    />,
  );
  fireEvent(screen.getByText('DELETE RUN?'), 'requestClose');
  expect(handler).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('Screen has a heading and a back button', () => {
  renderInSafeArea(<Screen title="Park Loop" onBack={handler} />);
  pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Park Loop' })).toBeVisible();
  expect(handler).toHaveBeenCalledTimes(1);
});

test('PixelSwitch reports the opposite of its value', () => {
  render(<PixelSwitch value accessibilityLabel="Auto-pause" onValueChange={handler} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Auto-pause', checked: true }));
  expect(handler).toHaveBeenCalledWith(false);
});

test('SegmentedControl reports the value of the pressed option', () => {
  const options = ['km', 'mi'].map((value) => ({ value, label: value.toUpperCase() }));
  render(
    <SegmentedControl
      options={options}
      value="km"
      accessibilityLabel="Units"
      onValueChange={handler}
    />,
  );
  fireEvent.press(screen.getByRole('radio', { checked: false }));
  expect(handler).toHaveBeenCalledWith('mi');
});

test('TabBar reports the index of the pressed tab', () => {
  const tabs = ['home', 'routes'].map((icon) => ({ icon, label: icon }));
  renderInSafeArea(<TabBar tabs={tabs} selectedIndex={0} onSelect={handler} />);
  fireEvent.press(screen.getByRole('tab', { selected: false }));
  expect(handler).toHaveBeenCalledWith(1);
});

test("TabBar has the role that the platform's screen reader announces", () => {
  renderInSafeArea(<TabBar tabs={[]} selectedIndex={0} onSelect={handler} />);
  const expectedRole = { ios: 'tabbar', android: 'tablist' }[Platform.OS];
  expect(screen.root).toHaveProp('accessibilityRole', expectedRole);
});

test('StatGrid omits the unit of a missing value', () => {
  const stats = [
    { label: 'DISTANCE', value: '5.12', unit: 'KM' },
    { label: 'HEART RATE', value: MISSING_VALUE, unit: 'BPM' },
  ];
  render(<StatGrid stats={stats} />);
  expect(screen.getByLabelText('DISTANCE 5.12 KM')).toBeVisible();
  expect(screen.queryByText(/BPM/)).toBeNull();
});

test('Toast announces its message', () => {
  renderInSafeArea(<Toast message="RUN SAVED" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('RUN SAVED');
});

test('TextField shows and announces its error', () => {
  render(<TextField label="NAME" error="ENTER A NAME" />);
  expect(screen.getByRole('alert')).toHaveTextContent('ENTER A NAME');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('ENTER A NAME');
});
