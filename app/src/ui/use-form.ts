import { fieldErrors } from '@flipwright/core/api/errors';
import { getIn, setIn, useFormik, type FormikErrors, type FormikProps, type FormikValues } from 'formik';
import type { z } from 'zod';
import { ApiError } from '@/api/client';
import { showFailure } from './actions';

interface FormConfig<Values, Schema extends z.ZodType> {
  schema: Schema;
  initialValues: Values;
  /** The server's messages appear beside their fields, and any other failure as a toast. What was typed stays. */
  onSubmit(parsed: z.output<Schema>): Promise<unknown> | void;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  onBlur(): void;
  error: string | undefined;
}

export interface Form<Values> extends FormikProps<Values> {
  /** The props for any field of the design system. A nested field is named by its dotted path. */
  field<Name extends keyof Values & string>(name: Name): FieldBinding<Values[Name]>;
  field<Value>(path: `${string}.${string}`): FieldBinding<Value>;
  submit(): void;
}

function nest<Values>(messages: Record<string, string>): FormikErrors<Values> {
  return Object.entries(messages).reduce<FormikErrors<Values>>(
    (errors, [path, message]) => setIn(errors, path || 'form', message),
    {},
  );
}

/** Formik, checked by the same zod schema as the server uses. */
export function useForm<Values extends FormikValues, Schema extends z.ZodType>({
  schema,
  initialValues,
  onSubmit,
}: FormConfig<Values, Schema>): Form<Values> {
  const formik: FormikProps<Values> = useFormik<Values>({
    initialValues,
    validateOnBlur: false,
    validate(values) {
      const { error } = schema.safeParse(values);
      return error ? nest(fieldErrors(error)) : {};
    },
    async onSubmit(values, helpers) {
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        const fields = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
          ([path]) => getIn(values, path) !== undefined,
        );
        if (fields.length > 0) helpers.setErrors(nest(Object.fromEntries(fields)));
        else showFailure(error, () => void helpers.submitForm());
      }
    },
  });

  function field<Value>(path: string): FieldBinding<Value> {
    const error: unknown = getIn(formik.errors, path);
    const value = getIn(formik.values, path) as Value;
    return {
      value,
      onChange: (next) => void formik.setFieldValue(path, next),
      // Passing through an empty field is not yet a mistake.
      onBlur: () => void (value === '' || value === null || formik.setFieldTouched(path)),
      error: typeof error === 'string' && getIn(formik.touched, path) ? error : undefined,
    };
  }

  return { ...formik, field, submit: () => void (formik.isSubmitting || formik.submitForm()) };
}
