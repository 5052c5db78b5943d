import { onSnapshot } from 'firebase/firestore';
import {
  type CollectionName,
  type Documents,
  fromStored,
} from '../../../domain/data/documents';
import type { Query, Row } from '../../../domain/data/query';
import type { Backend } from '../backend';
import { asRefusal } from '../failure';
import { compile, refOf, rowsOf } from './compile';

export interface Observer<Value> {
  next(value: Value): void;
  error(error: unknown): void;
}

export type Stop = () => void;

// A snapshot from memory is skipped: offline it is empty, which isn't the truth.
const WITH_METADATA = { includeMetadataChanges: true };

export const watchRows = <Name extends CollectionName>(
  backend: Backend,
  query: Query<Name>,
  size: number,
  observer: Observer<Row<Documents[Name]>[]>,
): Stop =>
  onSnapshot(compile(backend, query, size), WITH_METADATA, {
    next: snapshot =>
      snapshot.metadata.fromCache || observer.next(rowsOf(query, snapshot)),
    error: error => observer.error(asRefusal(error)),
  });

export const watchDoc = <Name extends CollectionName>(
  backend: Backend,
  name: Name,
  id: string,
  observer: Observer<Documents[Name] | null>,
): Stop =>
  onSnapshot(refOf(backend, name, id), WITH_METADATA, {
    next: snapshot =>
      snapshot.metadata.fromCache ||
      observer.next(
        snapshot.exists() ? fromStored(name, snapshot.data()) : null,
      ),
    error: error => observer.error(asRefusal(error)),
  });
