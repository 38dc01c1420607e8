import { renderAsync, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import Svg from 'react-native-svg';
import { getHareGrid } from '../../../sprites/hareEquipment';
import { EquipmentContext } from '../EquipmentContext';
import HareSprite from '../HareSprite';
import Sprite from '../Sprite';

test('wears the equipped item in both run frames', async () => {
  await renderAsync(
    <EquipmentContext value="cape">
      <HareSprite size="sm" pose="run" />
    </EquipmentContext>,
  );

  expect(screen.UNSAFE_getAllByType(Sprite.type).map(({ props }) => props.grid)).toEqual([
    getHareGrid('run1', 'cape'),
    getHareGrid('run2', 'cape'),
  ]);
});

test('has a whole number of device pixels per sprite pixel at a fractional pixel ratio', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(2.625);
  await renderAsync(<HareSprite size="lg" />);

  expect(screen.UNSAFE_getByType(Svg).props.width * 2.625).toBeCloseTo(16 * 13);
});
