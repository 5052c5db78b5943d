import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { checkListing } from '../../domain/listing/checkListing';
import type { ListingContent } from '../../domain/listing/listing';
import type { Millis } from '../../domain/time';
import { CARS } from './cars';
import { PLATES } from './plates';
import { reasonFor } from './reason';
import { RENTALS } from './rentals';
import type { Source } from './source';
import { readTable, type Row } from './table';

export interface SkippedRows {
  file: string;
  reason: string;
  count: number;
}

export interface AdvertsRead {
  adverts: ListingContent[];
  skipped: SkippedRows[];
}

const SOURCES: Source[] = [CARS, RENTALS, PLATES];

/** A row's listing, or the reason why it has none. */
const readRow = (
  row: Row<string> | null,
  source: Source,
  now: Millis,
): ListingContent | string => {
  if (!row) {
    return 'row has more or fewer cells than the header';
  }
  const listing = source.listingOf(row);
  const checked = checkListing(
    {
      ...listing,
      mediaIds: [],
      drawnCover: listing.category === 'number',
      contact: { call: true, whatsapp: true, chat: true },
    },
    now,
  );
  return checked.problems
    ? reasonFor(checked.problems, row, source)
    : checked.value;
};

const readSource = (dir: string, source: Source, now: Millis): AdvertsRead => {
  const { file, columns } = source;
  const adverts: ListingContent[] = [];
  const counts = new Map<string, number>();
  for (const row of readTable(join(dir, file), columns)) {
    const result = readRow(row, source, now);
    if (typeof result === 'string') {
      counts.set(result, (counts.get(result) ?? 0) + 1);
    } else {
      adverts.push(result);
    }
  }
  const skipped = Array.from(counts, ([reason, count]) => ({
    file,
    reason,
    count,
  }));
  return { adverts, skipped: skipped.sort((a, b) => b.count - a.count) };
};

/** The listings in a folder's CSV files. Each skipped row is counted once. */
export const readAdverts = (dir: string, now: Millis): AdvertsRead => {
  const present = SOURCES.filter(({ file }) => existsSync(join(dir, file)));
  if (present.length === 0) {
    throw new Error(
      `${dir} has none of ${SOURCES.map(({ file }) => file).join(', ')}.`,
    );
  }
  const files = present.map(source => readSource(dir, source, now));
  return {
    adverts: files.flatMap(({ adverts }) => adverts),
    skipped: files.flatMap(({ skipped }) => skipped),
  };
};
