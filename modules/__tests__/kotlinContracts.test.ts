import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { PRIVACY_LINK } from '../../src/config/privacy';

// No compiler checks the names that TypeScript and Kotlin must agree on.

jest.mock('expo-constants', () => ({}));

const KOTLIN_DIRECTORY = 'android/src/main/java/app/pacegeist';

function listMatches(path, pattern) {
  const matches = readFileSync(resolve(__dirname, '..', path), 'utf8').match(pattern);
  expect(matches).not.toBeNull();
  return matches.sort();
}

test.each([
  ['cue-output', 'index.ts', 'cueoutput/CueOutputModule.kt'],
  ['intent-links', 'index.ts', 'intentlinks/IntentLinksModule.kt'],
  ['live-display', 'interruptionNotice.ts', 'livedisplay/InterruptionNoticeModule.kt'],
  ['step-counter', 'index.ts', 'stepcounter/StepCounterModule.kt'],
])(
  '%s/%s declares the module and function names of %s',
  (directory, typeScriptPath, kotlinPath) => {
    const declaredNames = listMatches(
      `${directory}/${typeScriptPath}`,
      /(?<=^ {2})\w+(?=\()|(?<=>\(')\w+/gm,
    );

    const definedNames = listMatches(
      `${directory}/${KOTLIN_DIRECTORY}/${kotlinPath}`,
      /(?<=(Name|AsyncFunction.*)\(")\w+/g,
    );

    expect(definedNames).toEqual(declaredNames);
  },
);

test("Health Connect's intents are converted to the link that opens the privacy statement", () => {
  const path = `intent-links/${KOTLIN_DIRECTORY}/intentlinks/IntentListener.kt`;

  expect(listMatches(path, /(?<=PRIVACY_LINK = ").+(?=")/g)).toEqual([PRIVACY_LINK]);
});
