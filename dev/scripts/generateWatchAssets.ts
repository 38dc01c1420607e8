import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createWatchAssets, WATCH_DIRECTORY } from './watchAssets';

for (const [path, content] of Object.entries(createWatchAssets())) {
  writeFileSync(join(WATCH_DIRECTORY, path), content);
}
