import type { Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button } from '../../components';
import { callAction } from '../../data/client';
import { useTask } from '../../data/useTask';
import { getServices } from '../../services';

export function InvoiceButton({ invoice }: { invoice: Booking['invoices'][number] }): ReactNode {
  const downloadTask = useTask(async () => {
    const content = await callAction('bookings.issueInvoice', { invoiceId: invoice.id });
    await getServices().sharing.shareFile({
      name: `Goreto-${invoice.number}.pdf`,
      mimeType: 'application/pdf',
      content,
    });
  });
  return (
    <Button
      isCompact
      variant="neutral"
      icon="download-outline"
      label={t('bookings.downloadInvoice', { number: invoice.number })}
      isBusy={downloadTask.isRunning}
      onPress={downloadTask.run}
    />
  );
}
