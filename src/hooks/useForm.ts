import { useFormik } from 'formik';
import type { CheckedForm, Problems } from '../../domain/input/checks';
import { useWording } from '../context/LocaleContext';

export interface Form<Values> {
  values: Values;
  dirty: boolean;
  attempts: number;
  set(changes: Partial<Values>): void;
  /** Problems stay hidden until the first try at submitting. */
  errorOf(key: keyof Values & string): string | undefined;
  /** The props of a text field. */
  text(key: keyof Values & string): {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
  };
  submit(): void;
}

/** A short form whose rules are one of the domain's checks. */
export const useForm = <Values extends object, Valid>(
  initialValues: Values,
  check: (values: Values) => CheckedForm<Valid>,
  onValid: (valid: Valid) => void,
): Form<Values> => {
  const { problemText } = useWording();
  const { values, dirty, submitCount, setFieldValue, submitForm } = useFormik({
    initialValues,
    validateOnChange: false,
    onSubmit: async submitted => {
      const checked = check(submitted);
      if (!checked.problems) {
        onValid(checked.value);
      }
    },
  });
  const problems: Problems = (submitCount > 0 && check(values).problems) || {};
  const set: Form<Values>['set'] = changes =>
    Object.entries(changes).forEach(([key, value]) =>
      setFieldValue(key, value),
    );
  const errorOf: Form<Values>['errorOf'] = key => problemText(problems[key]);

  return {
    values,
    dirty,
    attempts: submitCount,
    set,
    errorOf,
    text: key => ({
      value: String(values[key]),
      error: errorOf(key),
      onChangeText: text => set({ [key]: text } as Partial<Values>),
    }),
    submit: submitForm,
  };
};
