import { fireEvent, screen } from '@testing-library/react-native';
import { getLibrary, launchPhone } from '../support/launchPhone';
import { performAction, pressControl } from '../support/renderApp';
import { doubleTapControl } from '../support/runFlow';
import {
  createStraightRun,
  failNextWrite,
  getLabels,
  openRunDetail,
  openSavedRun,
  saveRun,
  submitRouteName,
} from '../support/reviewFlow';

let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

describe('MAKE ROUTE', () => {
  test.each([
    ['a free run below 1 km', { distanceM: 999 }],
    ['a ghost race', { mode: 'ghost' }],
  ])('is not offered for %s', async (_, overrides) => {
    await openSavedRun(phone, overrides);

    expect(getLabels(/^(MAKE ROUTE|DELETE)$/)).toEqual(['DELETE']);
  });

  test('a 3 km free run becomes a route with sourceRunId set', async () => {
    const run = await saveRun(phone, createStraightRun(3000, 900));
    await openRunDetail(phone);

    await pressControl('MAKE ROUTE');
    await submitRouteName('Canal Path');
    await pressControl('Back');
    await pressControl('ROUTES', 'tab');

    expect(screen.getByLabelText('Canal Path, 3.00 KM, 1 ATTEMPT, BEST 15:00')).toBeOnTheScreen();
    expect(getLibrary(phone).routes).toMatchObject([{ sourceRunId: run.id, bestRunId: run.id }]);
  });

  test('a double tap on SAVE stores the route once', async () => {
    await openSavedRun(phone);
    await doubleTapControl('MAKE ROUTE');
    fireEvent.changeText(screen.getByLabelText('ROUTE NAME'), 'Canal Path');
    const putRoute = jest.spyOn(phone.runtime.database.routes, 'put');

    await doubleTapControl('SAVE');

    expect(putRoute).toHaveBeenCalledTimes(1);
  });

  describe('after a failed write', () => {
    beforeEach(async () => {
      await openSavedRun(phone);
      await pressControl('MAKE ROUTE');
      failNextWrite(phone);
      await submitRouteName('Canal Path');
    });

    test('the dialog shows the failure', () => {
      expect(screen.getByText(/NOT SAVED/)).toBeOnTheScreen();
    });

    test('SAVE tries again with the typed name', async () => {
      await pressControl('SAVE');

      expect(screen.getByRole('button', { name: 'ROUTE: Canal Path' })).toBeOnTheScreen();
    });
  });
});

describe('DELETE', () => {
  beforeEach(async () => {
    await openSavedRun(phone);
    await pressControl('DELETE');
  });

  test('CANCEL keeps the run', async () => {
    await pressControl('CANCEL');

    expect(getLibrary(phone).runs).toHaveLength(1);
  });

  test('a double tap deletes once and returns to History', async () => {
    const deleteRecord = jest.spyOn(phone.runtime.database.runs, 'deleteRecord');

    await doubleTapControl('DELETE RUN');

    expect(deleteRecord).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('tab', { name: 'HISTORY', selected: true })).toBeOnTheScreen();
  });

  test('a failed write closes the dialog and says so', async () => {
    failNextWrite(phone);

    await pressControl('DELETE RUN');

    expect(screen.queryByText('DELETE RUN?')).toBeNull();
    expect(screen.getByText(/NOT DELETED/)).toBeOnTheScreen();
  });

  test('a deletion from elsewhere replaces the open screen with a notice', async () => {
    await performAction(() => phone.runtime.library.deleteRun('run-1'));

    expect(screen.getByText('THIS RUN HAS BEEN DELETED')).toBeOnTheScreen();
  });
});
