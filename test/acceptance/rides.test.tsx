import { screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { getLibrary, launchPhone } from '../support/launchPhone';
import { pressControl } from '../support/renderApp';
import { openFinish } from '../support/reviewFlow';

let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

function createRunAndDriveHome() {
  return new RunScript().moveTo(2000, 0, 4).moveTo(2000, 3000, 10);
}

describe('after a run of 2 km and a drive home of 3 km', () => {
  beforeEach(() => openFinish(phone, createRunAndDriveHome()));

  test('Finish counts only the run', () => {
    expect(screen.getByLabelText('DISTANCE 2.00 KM')).toBeOnTheScreen();
    expect(screen.getByLabelText('TIME 8:20')).toBeOnTheScreen();
  });

  test('Finish says how much is left out', () => {
    expect(screen.getByText('RIDE LEFT OUT')).toBeOnTheScreen();
    expect(screen.getByText(/^3\.00 KM/)).toBeOnTheScreen();
  });

  test('SAVE adds only the run to the lifetime distance', async () => {
    await pressControl('SAVE');
    await pressControl('Back');

    expect(screen.getByLabelText('LIFETIME 2.0 KM')).toBeOnTheScreen();
  });

  test('KEEP on Finish saves the whole distance', async () => {
    await pressControl('KEEP');
    await pressControl('SAVE');

    expect(screen.getByText('5.00 KM')).toBeOnTheScreen();
  });

  test('KEEP on Run detail adds the splits of the ride', async () => {
    await pressControl('SAVE');

    await pressControl('KEEP');

    expect(screen.getAllByLabelText(/^Split \d/)).toHaveLength(5);
  });

  test('LEAVE OUT undoes KEEP', async () => {
    await pressControl('SAVE');
    const [savedRun] = getLibrary(phone).runs;
    await pressControl('KEEP');

    await pressControl('LEAVE OUT');

    expect(getLibrary(phone).runs).toEqual([{ ...savedRun, updatedAt: expect.any(String) }]);
  });
});

test('the drive home after a build is no part of its route', async () => {
  const route = await phone.buildRoute(createRunAndDriveHome(), 'Canal');

  expect(route).toMatchObject({ lengthM: expect.closeTo(2000, -1), bestMs: 500_000 });
});

test('a run without a ride has no KEEP', async () => {
  await openFinish(phone, new RunScript().moveTo(400, 0));

  expect(screen.queryByRole('button', { name: 'KEEP' })).toBeNull();
});
