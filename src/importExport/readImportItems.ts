import type { PickedFile } from '../services/files/FileService';
import { type ConversionOptions, convertTrack, type ImportItem } from './convertTrack';
import { FileError } from './FileError';
import { readTracks } from './formats/readTracks';
import type { ProgressReporter } from './progress';

/** Parsing takes most of a file's time, and the engine takes the rest. */
const PARSING_FRACTION = 0.8;

/**
 * Returns at least one item for file, and stores nothing. Rejects with FileError when the file as
 * a whole cannot be read.
 */
export async function readImportItems(
  file: PickedFile,
  options: ConversionOptions,
  reportProgress: ProgressReporter,
): Promise<ImportItem[]> {
  const tracks = await readTracks(file, (progress) => reportProgress(progress * PARSING_FRACTION));
  if (tracks.length === 0) throw new FileError('noTrack');
  const context = {
    ...options,
    fileName: file.name,
    yieldControl: () => reportProgress(PARSING_FRACTION),
  };
  const items: ImportItem[][] = [];
  for (const track of tracks) items.push(await convertTrack(track, context));
  return items.flat();
}
