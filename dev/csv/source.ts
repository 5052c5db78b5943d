import type {
  ListingInput,
  ListingProblemKey,
} from '../../domain/listing/checkListing';
import type { Row } from './table';

/** How one kind of file becomes listings. */
export interface Source<Column extends string = string> {
  file: string;
  columns: readonly Column[];
  /** The column to blame for a field's problem, where their names differ. */
  columnOf: Partial<Record<ListingProblemKey, Column>>;
  /** Passes on what it cannot read as it stands, for `checkListing` to refuse. */
  listingOf(
    row: Row<Column>,
  ): Omit<ListingInput, 'mediaIds' | 'drawnCover' | 'contact'>;
}
