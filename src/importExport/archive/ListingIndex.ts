import { type ActivitySource, createFailedSource, type Listing } from '../ActivitySource';
import { FileError } from '../FileError';
import { getFileName } from '../fileNames';
import { isOnFoot } from '../formats/sports';
import { createTrack } from '../Track';

/** A file that the runner decompressed is still the listed one. */
function createKey(path: string): string {
  return path.replace(/\.gz$/i, '');
}

function createListedSource(fileName: string, listing: Listing): ActivitySource {
  if (!Object.values(listing.totals ?? {}).every(Number.isFinite)) {
    return createFailedSource(listing.name || fileName, new FileError('invalidListRow'));
  }
  return { fileName, listing, readTracks: () => Promise.resolve([createTrack('activity')]) };
}

/** Joins the lists of one zip with its files. */
export class ListingIndex {
  private readonly listingsByKey = new Map<string, Listing>();
  /** The path of the list that has each listing, until the listing's file is found. */
  private readonly unmatchedListings = new Map<Listing, string>();

  addList(listPath: string, listings: readonly Listing[]): void {
    const directory = listPath.slice(0, listPath.lastIndexOf('/') + 1);
    for (const listing of listings) {
      const key = createKey(directory + listing.filePath);
      // The legs of a triathlon can share one file, which is then imported for its run.
      if (!this.listingsByKey.has(key) || isOnFoot(listing.sport))
        this.listingsByKey.set(key, listing);
      this.unmatchedListings.set(listing, listPath);
    }
  }

  matchListing(filePath: string): Listing | null {
    const listing = this.listingsByKey.get(createKey(filePath)) ?? null;
    if (listing) this.unmatchedListings.delete(listing);
    return listing;
  }

  /** Returns the runs that exist only in a list: those on a treadmill, or typed in by hand. */
  listSourcesWithoutFile(): ActivitySource[] {
    return [...this.unmatchedListings]
      .filter(([{ sport, totals }]) => isOnFoot(sport) && totals !== null && totals.distanceM !== 0)
      .map(([listing, listPath]) => createListedSource(getFileName(listPath), listing));
  }
}
