import type { CollectionName, RecordOf } from '@goreto/core';
import { useIsMutating } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useRecord } from '../../data/useLiveQuery';
import { clearSelection, useSelectedId } from '../../navigation/urlState';
import { Banner } from '../feedback/Banner';
import { ResourceView } from '../feedback/ResourceView';
import { Dialog, DialogBody, DialogFooter, type DialogProps } from './Dialog';

interface DecisionDialogProps<Name extends CollectionName> extends Pick<
  DialogProps,
  'title' | 'size'
> {
  collection: Name;
  /** By default a record is undecided for as long as it exists. */
  isUndecided?(item: RecordOf<Name>): boolean;
  renderDetails(item: RecordOf<Name>): ReactNode;
  /** `showLatest` replaces the displayed `item` with `latestItem`. */
  renderActions(
    item: RecordOf<Name>,
    latestItem: RecordOf<Name>,
    showLatest: () => void,
  ): ReactNode;
}

function SelectedItemDialog<Name extends CollectionName>(
  props: DecisionDialogProps<Name> & { id: string },
): ReactNode {
  const latest = useRecord(props.collection, props.id);
  // The first copy stays on screen, so a decision always refers to what the admin has read.
  const [displayedItem, setDisplayedItem] = useState<RecordOf<Name> | null>();
  if (latest.data && !displayedItem) setDisplayedItem(latest.data);

  // The listener reports the admin's own decision before the action returns.
  const isDeciding = useIsMutating() > 0;
  const canDecide = isDeciding || (latest.data && (props.isUndecided?.(latest.data) ?? true));

  return (
    <Dialog title={props.title} size={props.size} onClose={clearSelection}>
      <ResourceView<RecordOf<Name>> resource={{ ...latest, data: displayedItem ?? latest.data }}>
        {(item) => (
          <>
            <DialogBody>{props.renderDetails(item)}</DialogBody>
            <DialogFooter>
              {canDecide ? (
                props.renderActions(item, latest.data ?? item, () => setDisplayedItem(latest.data))
              ) : (
                <Banner tone="blue" icon="info">
                  {t('common.settled')}
                </Banner>
              )}
            </DialogFooter>
          </>
        )}
      </ResourceView>
    </Dialog>
  );
}

/** Shows the item that the URL selects, and says so when someone else settles it. */
export function DecisionDialog<Name extends CollectionName>(
  props: DecisionDialogProps<Name>,
): ReactNode {
  const id = useSelectedId();
  return id && <SelectedItemDialog key={id} id={id} {...props} />;
}
