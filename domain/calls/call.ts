import { z } from 'zod/v3';

/** Safe as a document id: no slash, and none of the `_` that joins ids. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
