import identity from 'lodash/identity.js';
import isEmpty from 'lodash/isEmpty.js';
import mapValues from 'lodash/mapValues.js';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormats, useToastDismissal } from '../../hooks/index.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { useAsyncPress, useUnsavedInput } from '../contexts.js';
import { Column, Row } from '../Layout.js';
import { resolveField } from './fieldTypes.js';
import { FormField } from './FormField.js';
import { checkValues, listVisibleFields, parseValues, toInputValues } from './values.js';

/**
 * A form from field descriptions, checked by the schema that the server uses.
 *
 * A field is `{ name, label, type, hint, placeholder, options, optional, isHalfWidth,
 * isVisible(values), onChange(value, { values, setValue }), submitsOnEnter, inputProps }`. It may
 * bring its own `Input({ field, value, onChange, hasError })`; `field` has `values` and `setValue`.
 *
 * `toBody(values)` makes the request body that `schema` checks and `onSubmit(body, values)` gets.
 * `validate(values)` returns further messages by field name. Both run only once every field is
 * complete. A rejection of `onSubmit` is shown and keeps the input. `onSuccess(result)` follows
 * unless it resolves to false. `children` may be a function of `{ values, setValue }`.
 * In `values`, a blank or half-typed field is null, and a hidden one is absent.
 */
export const Form = ({
  fields: descriptions,
  schema,
  initialValues = {},
  toBody = identity,
  validate,
  submitLabel,
  onSubmit,
  onSuccess,
  children,
}) => {
  const { t } = useTranslation();
  const { formatError } = useFormats();
  const [submitError, setSubmitError] = useState(null);
  const fields = descriptions.filter(Boolean).map(resolveField);
  useToastDismissal();

  const resolveSubmission = inputValues => {
    const values = parseValues(fields, inputValues);
    const { body, messages } = checkValues({
      fields,
      inputValues,
      values,
      schema,
      toBody,
      validate,
      t,
    });
    return { values: { body, values }, errors: mapValues(messages, message => ({ message })) };
  };

  const { control, handleSubmit, setValue, setError, reset, getValues, formState } = useForm({
    defaultValues: toInputValues(fields, initialValues),
    resolver: resolveSubmission,
    shouldFocusError: false,
  });
  const inputValues = useWatch({ control });
  const unsavedRef = useUnsavedInput(formState.isDirty);
  const visibleFields = listVisibleFields(fields, inputValues);
  const values = parseValues(fields, inputValues);

  const setFieldValue = (name, value) =>
    setValue(name, toInputValues(fields, { [name]: value })[name], {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted,
    });

  const sendSubmission = async submission => {
    try {
      const result = await onSubmit(submission.body, submission.values);
      if (result === false) return;
      unsavedRef.current = false;
      reset(getValues());
      onSuccess?.(result);
    } catch (error) {
      const field = visibleFields.find(({ name }) => name === error.details?.field);
      if (field) setError(field.name, { message: formatError(error) });
      else setSubmitError(error);
    }
  };

  const { handlePress: submitForm, isPending } = useAsyncPress(() => {
    setSubmitError(null);
    return handleSubmit(sendSubmission)();
  });

  return (
    <Column gap="lg">
      <Row wrap gap="md" align="flex-start">
        {visibleFields.map(field => (
          <FormField
            key={field.name}
            field={field}
            control={control}
            values={values}
            setValue={setFieldValue}
            onSubmitEditing={field.submitsOnEnter && submitForm}
          />
        ))}
      </Row>
      {typeof children === 'function' ? children({ values, setValue: setFieldValue }) : children}
      {submitError && <Banner tone="danger" message={formatError(submitError)} />}
      {!isEmpty(formState.errors) && <Banner tone="danger" message={t('form.hasErrors')} />}
      <Button
        variant="filled"
        label={submitLabel ?? t('common.save')}
        isBusy={isPending}
        onPress={submitForm}
      />
    </Column>
  );
};
