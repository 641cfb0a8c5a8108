import type { Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { TaskButton } from '../../components/forms/TaskButton';
import { downloadFile } from '../../data/downloadFile';
import { useServices } from '../../services';

export function InvoiceButtons({ invoices }: Pick<Booking, 'invoices'>): ReactNode {
  const { client } = useServices();

  async function downloadInvoice(invoiceId: string, number: string): Promise<void> {
    const { url } = await client.callAction('bookings.issueInvoice', { invoiceId });
    downloadFile(url, `${number}.pdf`);
  }

  if (invoices.length === 0) return <p className="text-muted">{t('bookings.noInvoices')}</p>;
  return (
    <div className="flex flex-wrap gap-2">
      {invoices.map(({ id, number, kind }) => (
        <TaskButton key={id} icon="download" task={() => downloadInvoice(id, number)}>
          {t(`bookings.invoiceLabels.${kind}`, { number })}
        </TaskButton>
      ))}
    </div>
  );
}
