const SEQUENCE_LENGTH = 5;

export function formatInvoiceNumber(operatorPrefix: string, sequence: number): string {
  return `${operatorPrefix}-${String(sequence).padStart(SEQUENCE_LENGTH, '0')}`;
}
