import {
  createAnyPathRace,
  createDistanceRace,
  createGuidedRace,
  createLiveRace,
  createLiveRun,
} from '../../../../test/fakes/createLiveRun';
import { START_TIME_MS } from '../../../../test/support/factories';
import { LIVE_STYLES } from '../../../types/profile';
import { MAX_NAME_LENGTH } from '../../../utils/names';
import { createContent } from '../createContent';
import { TrailPainter } from '../TrailPainter';

const FINAL_RACE = { phase: 'complete', isRaceTimeFinal: true, raceMs: 1_548_000 };

function createStyledContent(run, liveStyle = 'strip', units = 'km') {
  return createContent(
    run,
    { liveStyle, units, equippedItemId: null },
    START_TIME_MS,
    new TrailPainter(),
  );
}

describe('styles', () => {
  test.each([
    ['pace', '5:08/KM', '+0:12 AHEAD · 2.41 KM', '5:08'],
    ['distance', '2.41 KM', '+0:12 AHEAD · 5:08/KM', '2.41'],
    ['trail', '2.41 KM', '+0:12 AHEAD · 5:08/KM', '2.41'],
    ['strip', '+0:12 AHEAD', '5:08/KM · 2.41 KM', '+0:12'],
  ])('%s leads with %s in a race', (liveStyle, headline, detail, compactText) => {
    const content = createStyledContent(createLiveRace(), liveStyle);

    expect(content).toMatchObject({
      title: 'PARK LOOP',
      status: null,
      headline,
      detail,
      compactText,
    });
    expect(content.trail !== null).toBe(liveStyle === 'trail');
    expect(content.strip !== null).toBe(liveStyle === 'strip');
  });

  test('strip equals pace in a free run', () => {
    const run = createLiveRun();

    expect(createStyledContent(run, 'strip')).toEqual(createStyledContent(run, 'pace'));
  });

  test.each([
    ['a distance race', createDistanceRace()],
    ['ANY PATH', createAnyPathRace()],
  ])('strip has the gap and a picture in %s', (_, run) => {
    expect(createStyledContent(run)).toMatchObject({
      headline: '+0:12 AHEAD',
      strip: { base64: expect.any(String) },
    });
  });

  test('uses miles when the runner does', () => {
    expect(createStyledContent(createLiveRun(), 'pace', 'mi')).toMatchObject({
      title: 'FREE RUN',
      headline: '8:16/MI',
      detail: '1.50 MI',
    });
  });
});

describe('title', () => {
  const noGhost = { gapMs: null, ghostProgress: null };

  test.each([
    ['VS 3 MAR 2024', createAnyPathRace()],
    [
      '← LEFT IN 90 M',
      createGuidedRace({ nextTurn: { direction: 'left', offsetM: 2500 } }, noGhost),
    ],
    ['2.41 KM TO GO', createGuidedRace({}, noGhost)],
  ])('is %s', (expectedTitle, run) => {
    expect(createStyledContent(run).title).toBe(expectedTitle);
  });
});

describe('status', () => {
  test.each([
    ['PAUSED', { isOffCourse: true }, { status: 'paused', gpsState: 'lost' }],
    ['GPS LOST', { isOffCourse: true }, { status: 'autoPaused', gpsState: 'lost' }],
    ['AUTO-PAUSED', { isOffCourse: true }, { status: 'autoPaused' }],
    ['GPS SEARCHING', { phase: 'toStart' }, { gpsState: 'searching', position: null }],
    ['120 M TO START', { phase: 'toStart', distanceToStartM: 120 }, {}],
    ['NEW BEST 25:48', FINAL_RACE, { status: 'autoPaused' }],
    ['FINISHED 26:30', { ...FINAL_RACE, raceMs: 1_590_000 }, {}],
    ['INCOMPLETE', { phase: 'incomplete' }, {}],
    [null, { ...FINAL_RACE, isRaceTimeFinal: false }, {}],
  ])('is %s for race %j and metrics %j', (expectedStatus, race, metrics) => {
    expect(createStyledContent(createLiveRace(race, metrics)).status).toBe(expectedStatus);
  });

  test.each([
    ['OFF COURSE ← 80 M', createGuidedRace({ returnVector: { distanceM: 80, direction: 'left' } })],
    ['WRONG WAY', createGuidedRace({ isWrongWay: true }, { phase: 'toStart' })],
    ['NEW GROUND', createAnyPathRace(null)],
    ['NEW RECORD 25:48', createDistanceRace(FINAL_RACE)],
  ])('is %s', (expectedStatus, run) => {
    expect(createStyledContent(run).status).toBe(expectedStatus);
  });

  test('NEW GROUND leaves the gap in the compact text', () => {
    expect(createStyledContent(createAnyPathRace(null)).compactText).toBe('+0:12');
  });

  test('replaces the number in the compact text', () => {
    expect(createStyledContent(createLiveRun({ gpsState: 'lost' })).compactText).toBe('NO GPS');
  });
});

describe('timer', () => {
  test('starts movingMs before now', () => {
    expect(createStyledContent(createLiveRun()).timerStartMs).toBe(START_TIME_MS - 754_000);
  });

  test.each(['paused', 'autoPaused'])('is fixed text while %s', (status) => {
    const content = createStyledContent(createLiveRun({ status }));

    expect(content).toMatchObject({ timerStartMs: null, timeText: '12:34' });
  });
});

describe.each(LIVE_STYLES)('size of a %s update', (liveStyle) => {
  /** A zigzag that darkens nearly every pixel. */
  const points = Array.from({ length: 1000 }, (_, index) => ({
    lat: index / 1000,
    lon: index % 2,
  }));

  test.each([
    ['emoji', '🏃'],
    ['a letter that expands in upper case', 'ΐ'],
    ['a character that JSON escapes', '\u0001'],
  ])('stays under 3 KB with extreme values and a name of %s', (_, character) => {
    const run = createLiveRace(
      { phase: 'toStart', distanceToStartM: 2e7, gapMs: -3.6e9, courseProgress: 1 },
      {
        distanceM: 1e7,
        movingMs: 3.6e9,
        currentPaceSPerKm: 3600,
        trail: [points],
        position: points[0],
      },
      { route: { name: character.repeat(MAX_NAME_LENGTH) } },
    );

    // Swift's JSONEncoder also escapes the slashes in base64.
    const json = JSON.stringify(createStyledContent(run, liveStyle, 'mi')).replaceAll('/', '\\/');

    expect(Buffer.byteLength(json)).toBeLessThan(3000);
  });
});
