import { screen } from '@testing-library/react-native';
import { launchPhone } from '../support/launchPhone';
import { getOffers, saveMatchingRuns } from '../support/offerFlow';
import { performAction, pressControl } from '../support/renderApp';
import { createStraightRun, openRouteDetail } from '../support/reviewFlow';

let phone;

describe('when reading a run takes longer than a frame', () => {
  const MAX_FRAME_COUNT = 30;
  let onRead;

  async function passFrames(shouldStop = () => false) {
    for (let index = 0; index < MAX_FRAME_COUNT && !shouldStop(); index += 1) {
      await performAction(() => phone.services.clock.advanceTime(0));
    }
  }

  beforeEach(async () => {
    phone = await launchPhone({
      yieldToEventLoop: () => new Promise((resolve) => phone.services.clock.setTimer(resolve, 0)),
    });
    const { clock, keyValueStore } = phone.services;
    await phone.buildRoute(createStraightRun(400, 100), 'Park Loop');
    await saveMatchingRuns(phone, 80, 90);
    await openRouteDetail(phone);
    onRead = jest.fn(() => clock.setTime(clock.now() + 20));
    keyValueStore.onRead = onRead;
    await passFrames(() => screen.queryByText('ROUTE MATCH') !== null);
    await pressControl('ROUTE MATCH');
  });

  test('the first offer shows while the search continues', () => {
    expect(getOffers()).toEqual(['COUNT 1:30']);
    expect(screen.getByText('SEARCHING')).toBeOnTheScreen();
  });

  test('later frames add the next offer', async () => {
    await passFrames();

    expect(getOffers()).toEqual(['COUNT 1:30', 'COUNT 1:20']);
  });

  test('leaving the screen cancels the search', async () => {
    await pressControl('Back');
    onRead.mockClear();

    await passFrames();

    expect(onRead).not.toHaveBeenCalled();
  });
});
