import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createWatchAssets, WATCH_DIRECTORY } from '../watchAssets';

test.each(Object.entries(createWatchAssets()))(
  '%s equals the output of npm run generate-watch-assets',
  (path, expectedContent) => {
    expect(readFileSync(join(WATCH_DIRECTORY, path)).equals(expectedContent)).toBe(true);
  },
);
