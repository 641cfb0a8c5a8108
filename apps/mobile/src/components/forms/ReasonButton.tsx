import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../base/Button';
import { ReasonSheet, type ReasonSheetProps } from './ReasonSheet';

interface ReasonButtonProps extends Omit<ButtonProps, 'onPress'> {
  sheet: Omit<ReasonSheetProps, 'onClose'>;
}

/** A button that asks for a paragraph before it acts. */
export function ReasonButton({ sheet, ...buttonProps }: ReasonButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="dangerOutline" {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && <ReasonSheet {...sheet} onClose={() => setIsOpen(false)} />}
    </>
  );
}
