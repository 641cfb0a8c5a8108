import type { ComponentProps, ReactNode } from 'react';
import { Spinner } from '../feedback/LoadingState';
import { Icon, type IconName } from './Icon';

const VARIANT_CLASSES = {
  primary: 'bg-green text-on-solid hover:brightness-95',
  secondary: 'border bg-card hover:bg-fill',
  danger: 'border border-red/40 bg-card text-red hover:bg-red-tint',
  plain: 'text-muted hover:bg-fill hover:text-ink',
};

export interface ButtonProps extends ComponentProps<'button'> {
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  variant = 'secondary',
  icon,
  isBusy,
  children,
  onClick,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      // `disabled` would drop the keyboard focus.
      aria-disabled={isBusy}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      className={`inline-flex h-9 items-center justify-center gap-1.5 rounded font-semibold whitespace-nowrap active:opacity-70 disabled:opacity-50 pointer-coarse:min-h-11 pointer-coarse:min-w-11 ${children ? 'px-3.5' : 'w-9 shrink-0'} ${VARIANT_CLASSES[variant]}`}
      {...props}
    >
      {isBusy ? <Spinner /> : icon && <Icon name={icon} />}
      {children}
    </button>
  );
}

export function IconButton({ label, ...props }: ButtonProps & { label: string }): ReactNode {
  return <Button variant="plain" aria-label={label} title={label} {...props} />;
}
