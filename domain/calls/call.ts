import { z } from 'zod/v3';
import type { ErrorCode } from './errors';

/** Safe as a document id: no slash, and none of the `_` that joins ids. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** Several ids joined by `_`. */
export const joinedIdSchema = z
  .string()
  .max(200)
  .regex(/^[A-Za-z0-9-]+(_[A-Za-z0-9-]+)+$/);

/** A number, or the text that someone typed for one. */
export const typedNumberSchema = z.union([z.string(), z.number()]);

/**
 * Who may call. An `account` is anyone signed in; a `member` has also accepted
 * the terms and isn't suspended.
 */
export type Access = 'anyone' | 'account' | 'member' | 'moderator';

export interface Call<Who extends Access, Input, Output> {
  access: Who;
  input: z.ZodType<Input>;
  /** The refusals particular to this call. */
  errors: readonly ErrorCode[];
  /** Carries the type alone. */
  output?: Output;
}

export const returning =
  <Output = void>() =>
  <Who extends Access, Shape extends z.ZodRawShape>(
    access: Who,
    shape: Shape,
    errors: readonly ErrorCode[] = [],
  ): Call<Who, z.infer<z.ZodObject<Shape>>, Output> => ({
    access,
    input: z.object(shape) as z.ZodTypeAny,
    errors,
  });
