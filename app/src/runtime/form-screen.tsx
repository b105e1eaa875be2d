import type { ReactNode } from 'react';
import { Button, Screen, type ScreenFrameProps } from '../ui';
import { FormProblem, type Form } from './use-form';

interface FormScreenProps extends Omit<ScreenFrameProps, 'footer'> {
  form: Pick<Form, 'problem' | 'conflict' | 'saving' | 'submit'>;
  submitLabel: string;
  /** What saving would do. It stays in view with the button. */
  preview?: ReactNode;
  children: ReactNode;
}

export function FormScreen({ form, submitLabel, preview, ...screen }: FormScreenProps): ReactNode {
  return (
    <Screen
      {...screen}
      footer={
        <>
          {preview}
          <FormProblem form={form} />
          <Button label={submitLabel} busy={form.saving} onPress={form.submit} />
        </>
      }
    />
  );
}
