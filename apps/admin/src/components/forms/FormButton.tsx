import type { ActionInput, ActionName } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { forms } from '../../locales/en/forms';
import { Button, type ButtonProps } from '../base/Button';
import { ErrorBanner } from '../feedback/Banner';
import { useToast } from '../feedback/ToastProvider';
import { Dialog, DialogBody, DialogFooter } from '../layout/Dialog';
import { useActionForm } from './useActionForm';

interface FormProps<Name extends ActionName> extends Pick<
  ButtonProps,
  'variant' | 'icon' | 'disabled'
> {
  action: Name;
  /** The action's ids, and the initial values of its fields. */
  input: ActionInput<Name>;
  wording: keyof typeof forms;
  /** Interpolated into the wording. */
  values?: Record<string, string | number>;
  onDone?(): void;
  /** The fields. Without any, the dialog only asks for confirmation. */
  children?: ReactNode;
}

export function FormDialog<Name extends ActionName>(
  props: FormProps<Name> & { onClose(): void },
): ReactNode {
  const { wording, values = {}, onClose } = props;
  const showToast = useToast();
  const { form, submit, isSubmitting, formError } = useActionForm(props.action, props.input, () => {
    onClose();
    props.onDone?.();
    showToast(t(`forms.${wording}.done`));
  });
  const { isDirty } = form.formState;

  function requestClose(): void {
    // Closing during a request would hide its failure.
    if (isSubmitting) return;
    if (!isDirty || confirm(t('common.discardChanges'))) onClose();
  }

  return (
    <Dialog size="small" title={t(`forms.${wording}.title`, values)} onClose={requestClose}>
      <form noValidate onSubmit={submit} className="flex min-h-0 flex-col">
        <DialogBody>
          <p className="leading-relaxed wrap-anywhere text-muted">
            {t(`forms.${wording}.message`, values)}
          </p>
          <FormProvider {...form}>{props.children}</FormProvider>
          <ErrorBanner error={formError} />
        </DialogBody>
        <DialogFooter>
          <Button onClick={requestClose}>{t('common.goBack')}</Button>
          <Button
            type="submit"
            variant={props.variant === 'danger' ? 'danger' : 'primary'}
            isBusy={isSubmitting}
          >
            {t(`forms.${wording}.submit`)}
          </Button>
        </DialogFooter>
      </form>
    </Dialog>
  );
}

/** A button that opens an action's form in a dialog. */
export function FormButton<Name extends ActionName>(props: FormProps<Name>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        aria-haspopup="dialog"
        variant={props.variant}
        icon={props.icon}
        disabled={props.disabled}
        onClick={() => setIsOpen(true)}
      >
        {t(`forms.${props.wording}.label`)}
      </Button>
      {isOpen && <FormDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
