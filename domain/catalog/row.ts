import type { Bilingual } from '../locale';

/**
 * `English|Arabic|alias|alias…`, as one string to keep the phone bundle small.
 *
 * - With no Arabic name, as for `X5`, the English one serves both languages.
 * - `?` after a spelling marks an ordinary word (`Golf?`) or the lesser of two
 *   namesakes. A search takes it for this entry only when the context agrees.
 * - `#` stands for the digits of a trim: see `trimKeys` in spelling.ts.
 * - The id is made from the English name. To rename an entry, keep its id by
 *   starting the row with the old name: `Old Name=New Name|…`.
 */
export type Row = string;

/** Rows under their parent's id, best known first. */
export type RowsByParent = Readonly<Record<string, readonly Row[]>>;

export interface Spelling {
  text: string;
  needsContext: boolean;
}

const MARK = /\?$/;

const fieldsOf = (row: Row): string[] => row.replace(/^.*=/, '').split('|');

export const slugOf = (row: Row): string =>
  row
    .replace(/[?|=].*|'/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');

export const spellingsOf = (row: Row): Spelling[] =>
  fieldsOf(row)
    .filter(Boolean)
    .map(field => ({
      text: field.replace(MARK, ''),
      needsContext: MARK.test(field),
    }));

export const nameOf = (row: Row): Bilingual => {
  const [en = '', ar] = fieldsOf(row);
  return { en: en.replace(MARK, ''), ar: (ar || en).replace(MARK, '') };
};
