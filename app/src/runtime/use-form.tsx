import { toNestErrors } from '@hookform/resolvers';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import {
  get,
  useForm as useHookForm,
  useWatch,
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type * as z from 'zod';
import { ApiError, failedWith } from '../client';
import { describeFailure, describeIssue, describeReason, useFormat } from '../i18n';
import { Notice } from '../ui';
import {
  ChangedMeanwhile,
  useSeenRecord,
  type Conflict,
  type SeenRecord,
} from './changed-meanwhile';
import { useAction } from './use-action';
import { useDraftSlot } from './use-draft';
import { useLeaveGuard } from './use-leave-guard';

const WHOLE_FORM = 'wholeForm';

interface FormOptions<Typed extends FieldValues, Valid> {
  schema: z.ZodType<Valid, Typed>;
  /** They may first come from an old cache, so the form follows them until it is edited. */
  defaults: NoInfer<Typed>;
  /** What it edits, as last read. `save` gets the revision to send. */
  record?: SeenRecord;
  save: (values: NoInfer<Valid>, revision: number | undefined) => Promise<unknown>;
  /** Where a refusal that names no field is shown. By default it goes to `<FormProblem>`. */
  refusalField?: Path<NoInfer<Typed>>;
  /** False for a form whose text is not worth a question before leaving. */
  guarded?: boolean;
  /** A name under which its text outlives a reload. Not for a form with a `record`, which may change meanwhile. */
  draft?: string;
}

export interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  onSubmitEditing: () => void;
}

export interface Form<Typed extends FieldValues = FieldValues, Valid = unknown> {
  values: Typed;
  isEdited: boolean;
  /** What would be saved, if it is valid. */
  read: () => Valid | undefined;
  /** Props for the control that edits one value: `<TextField {...form.field('name')} />`. */
  field<Name extends Path<Typed>>(name: Name): FieldBinding<PathValue<Typed, Name>>;
  submit: () => Promise<void>;
  saving: boolean;
  /** A failure that belongs to no one field. */
  problem: string | undefined;
  /** Someone else has changed its record. */
  conflict: Conflict | undefined;
  /** From now on its screen can be left with no question. */
  abandon: () => void;
}

/** A form that is checked by the contract's own rules, and keeps its text through any failure. */
export function useForm<Typed extends FieldValues, Valid>({
  schema,
  defaults,
  record,
  save,
  refusalField,
  guarded = true,
  draft,
}: FormOptions<Typed, Valid>): Form<Typed, Valid> {
  const { language } = useFormat();
  const [problem, setProblem] = useState<string>();
  const mayLeave = useRef(false);

  const form = useHookForm<Typed, unknown, Valid>({
    defaultValues: defaults as DefaultValues<Typed>,
    // Not `zodResolver`, which keeps each issue's English message and drops the reason we translate.
    resolver(values, _, options) {
      const result = schema.safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors: FieldErrors = {};
      for (const issue of result.error.issues) {
        errors[issue.path.join('.') || WHOLE_FORM] ??= {
          type: issue.code,
          message: describeIssue(language, issue),
        };
      }
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
  const { errors, isDirty, isSubmitted } = form.formState;
  const values = useWatch({ control: form.control }) as Typed;
  const errorAt = (name: string): string | undefined =>
    (get(errors, name) as FieldError | undefined)?.message;
  useLeaveGuard(guarded && isDirty, mayLeave);

  const { revision, conflict, setIsRefused } = useSeenRecord(record, isDirty);
  const hasConflict = conflict !== undefined;
  const latestDefaults = JSON.stringify(defaults);
  const followDefaults = useEffectEvent(() => {
    if (!isDirty && latestDefaults !== JSON.stringify(values)) form.reset(defaults);
    if (!isDirty || !hasConflict) return;
    // What was not touched takes the other person's value, or saving would undo their change.
    const typedOn = form.formState.defaultValues;
    const edits = Object.entries(values).filter(
      ([name, value]) => !isEqual(value, typedOn?.[name]),
    );
    form.reset(defaults);
    for (const [name, value] of edits)
      form.setValue(name as Path<Typed>, value, { shouldDirty: true });
  });
  useEffect(() => followDefaults(), [latestDefaults, hasConflict]);

  const { restored, keep } = useDraftSlot<Typed>(draft);
  useEffect(() => {
    if (restored) form.reset(restored, { keepDefaultValues: true });
  }, [form, restored]);
  useEffect(() => keep(isDirty ? values : undefined), [keep, isDirty, values]);

  function showFailure(error: unknown): void {
    if (record && failedWith(error, 'changed_meanwhile')) return setIsRefused(true);
    const named =
      error instanceof ApiError
        ? error.errors.filter(({ field }) => typeof get(values, field) === 'string')
        : [];
    for (const { field, reason } of named)
      form.setError(field as Path<Typed>, { message: describeReason(language, reason) });
    if (named.length > 0) return;
    if (refusalField) form.setError(refusalField, { message: describeFailure(language, error) });
    else setProblem(describeFailure(language, error));
  }

  const saving = useAction(async (valid: Valid) => {
    mayLeave.current = true;
    await save(valid, revision).finally(() => (mayLeave.current = false));
    form.reset(form.getValues());
    setIsRefused(false);
  }, showFailure);

  async function submit(): Promise<void> {
    setProblem(undefined);
    await form.handleSubmit((valid) => saving.run(valid))();
  }

  return {
    values,
    isEdited: isDirty,
    read: () => schema.safeParse(values).data,
    submit,
    saving: saving.busy,
    problem: problem ?? errorAt(WHOLE_FORM),
    conflict,
    abandon: () => void (mayLeave.current = true),
    field: (name) => ({
      value: get(values, name),
      error: errorAt(name),
      onSubmitEditing: () => void submit(),
      onChange(value) {
        form.setValue(name, value, { shouldDirty: true });
        // All fields, since one rule may span several.
        if (isSubmitted) void form.trigger();
      },
    }),
  };
}

export function FormProblem({
  form,
}: {
  form: Partial<Pick<Form, 'problem' | 'conflict'>>;
}): ReactNode {
  if (form.problem) return <Notice tone="error" title={form.problem} />;
  return form.conflict && <ChangedMeanwhile {...form.conflict} />;
}
