export * from './Field';
export * from './FormError';
export * from './PickerRow';
export * from './ReasonSheet';
export * from './StepperField';
export * from './TextField';
export * from './useActionForm';
