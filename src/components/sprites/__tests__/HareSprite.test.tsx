import { act, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { EquipmentContext } from '../EquipmentContext';
import { getHareGrid } from '../../../sprites/hareEquipment';
import HareSprite from '../HareSprite';
import Sprite from '../Sprite';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  { isReduced: false, expectedFrame: 'run2' },
  { isReduced: true, expectedFrame: 'run1' },
])(
  'shows $expectedFrame with the equipped item after one frame when reduced motion is $isReduced',
  async ({ isReduced, expectedFrame }) => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isReduced);
    await renderAsync(
      <EquipmentContext value="cape">
        <HareSprite size="sm" pose="run" />
      </EquipmentContext>,
    );
    act(() => jest.advanceTimersByTime(250));
    expect(screen.UNSAFE_getByType(Sprite).props.grid).toBe(getHareGrid(expectedFrame, 'cape'));
  },
);
