import { checked, type FieldProblems, InvalidInput } from '@consolidation/core';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  set,
  useForm,
} from 'react-hook-form';
import type { AnySchema, InferType } from 'yup';
import { Failure } from '../services/Failure';

/** Errors hold the problem's code as their message, and each field translates its own. */
function resolverOf<Typed extends FieldValues, Output>(
  read: (typed: Typed) => Output,
): Resolver<Typed, unknown, Output> {
  return (typed) => {
    try {
      return { values: read(typed), errors: {} };
    } catch (error) {
      if (!(error instanceof InvalidInput)) throw error;
      const errors = {};
      for (const [path, code] of Object.entries(error.fields))
        set(errors, path, { type: code, message: code });
      return { values: {}, errors };
    }
  };
}

/** A form whose typed text goes through `read`, which throws `InvalidInput` as the server's own checks do. */
export function useCheckedForm<Typed extends FieldValues, Output>(
  read: (typed: Typed) => Output,
  defaultValues: DefaultValues<Typed>,
) {
  const form = useForm<Typed, unknown, Output>({ defaultValues, resolver: resolverOf(read) });
  /** Puts the backend's own objections beside their fields. */
  const showRefusal = (error: unknown, toFormPaths = (fields: FieldProblems) => fields) => {
    const fields = error instanceof Failure ? toFormPaths(error.reply.fields ?? {}) : {};
    for (const [path, code] of Object.entries(fields)) form.setError(path as Path<Typed>, { message: code });
  };
  return { ...form, showRefusal };
}

export const bySchema =
  <Schema extends AnySchema>(schema: Schema) =>
  (typed: InferType<Schema>): InferType<Schema> =>
    checked(schema, typed);
