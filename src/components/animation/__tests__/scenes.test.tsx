import { act, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import LevelUpScene from '../LevelUpScene';
import NewBestScene from '../NewBestScene';

const { timing } = Animated;

/** Returns each distinct value that getValue finds in the styles of the first two seconds. */
function collectStyleValues(getValue) {
  const values = new Set();
  for (let elapsedMs = 0; elapsedMs < 2000; elapsedMs += 50) {
    act(() => jest.advanceTimersByTime(50));
    for (const { props } of screen.UNSAFE_getAllByType('View')) {
      values.add(getValue(StyleSheet.flatten(props.style) ?? {}));
    }
  }
  values.delete(undefined);
  return [...values].sort((left, right) => left - right);
}

function getJumpHeight({ transform }) {
  return transform?.length === 1
    ? Math.abs(Math.round(transform[0].translateY * 100) / 100)
    : undefined;
}

describe.each([
  ['NEW BEST', NewBestScene],
  ['a level-up', LevelUpScene],
])('the scene of %s', (_, Scene) => {
  function renderScene(isMotionReduced) {
    // The native driver's values are invisible to a test.
    jest
      .spyOn(Animated, 'timing')
      .mockImplementation((value, config) => timing(value, { ...config, useNativeDriver: false }));
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
    return renderAsync(<Scene />);
  }

  test('makes the hare jump in whole sprite pixels', async () => {
    await renderScene(false);

    expect(collectStyleValues(getJumpHeight)).toEqual([0, 12, 18, 24]);
  });

  test('shows its sparks without a fade', async () => {
    await renderScene(false);

    expect(collectStyleValues(({ opacity }) => opacity && Number(opacity.toFixed(2)))).toEqual([
      0, 1,
    ]);
  });

  test('is still with reduced motion', async () => {
    await renderScene(true);

    expect(collectStyleValues(getJumpHeight)).toEqual([0]);
  });
});
