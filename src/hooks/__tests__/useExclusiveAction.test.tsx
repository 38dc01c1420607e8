import { renderHook } from '@testing-library/react-native';
import { useExclusiveAction } from '../useExclusiveAction';

test('propagates a rejection and accepts the next call', async () => {
  const action = jest.fn().mockRejectedValueOnce(new Error('disk full'));
  const { result } = renderHook(() => useExclusiveAction(action));

  await expect(result.current()).rejects.toThrow('disk full');
  await result.current();

  expect(action).toHaveBeenCalledTimes(2);
});
