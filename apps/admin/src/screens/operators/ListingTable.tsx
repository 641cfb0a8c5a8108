import type { Listing } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Pill } from '../../components/base/Pill';
import { ReasonField } from '../../components/forms/Field';
import { FormButton } from '../../components/forms/FormButton';
import { createColumn, createMoneyColumn } from '../../components/tables/columns';
import { RecordTable } from '../../components/tables/RecordTable';
import { useLiveList } from '../../data/useLiveQuery';

function renderStatus({ status, unpublishReason }: Listing): ReactNode {
  return (
    <>
      <Pill tone={status === 'published' ? 'green' : 'grey'}>{t(`listingStatus.${status}`)}</Pill>
      {unpublishReason && <p className="pt-1 text-xs text-muted">{unpublishReason}</p>}
    </>
  );
}

function renderUnpublishButton({ id, title, status }: Listing): ReactNode {
  if (status !== 'published') return null;
  return (
    <FormButton
      variant="danger"
      wording="unpublishListing"
      values={{ title }}
      action="staff.unpublishListing"
      input={{ listingId: id, reason: '' }}
    >
      <ReasonField />
    </FormButton>
  );
}

export function ListingTable({ operatorId }: { operatorId: string }): ReactNode {
  const listings = useLiveList<Listing>(operatorId, (client, maxCount, observer) =>
    client.operators.watchListings({ operatorId }, maxCount, observer),
  );
  return (
    <RecordTable<Listing>
      label={t('operators.tabs.listings')}
      resource={listings}
      empty={t('operators.noListings')}
      columns={[
        createColumn(t('fields.listing'), ({ title }) => title),
        createColumn(t('fields.kind'), ({ category }) => t(`category.${category}`)),
        createColumn(t('fields.region'), ({ region }) => t(`region.${region}`)),
        createColumn(t('fields.status'), renderStatus),
        createMoneyColumn(t('operators.pricePerPerson'), ({ pricePaisa }) => pricePaisa),
        { heading: t('fields.actions'), isRightAligned: true, renderCell: renderUnpublishButton },
      ]}
    />
  );
}
