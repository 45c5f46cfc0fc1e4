import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ImportListSheet } from './ImportListSheet.tsx';
import { useImportStore } from './importRequest.tsx';
import { RefusalSheet } from './RefusalSheet.tsx';
import { SingleRecordReview } from './review/RecordReview.tsx';

/** Shows the files that an "Import file" button has read: one file directly, several as a list. */
export function ImportSheetHost(): ReactNode {
  const store = useImportStore();
  const request = useStore(store, (state) => state.request);
  const firstItem = request?.items[0];
  if (!request || !firstItem) return null;

  const { bestiary } = request;
  const closeRequest = (): void => store.setState({ request: null });

  if (request.items.length > 1) return <ImportListSheet {...request} onClose={closeRequest} />;
  if (firstItem.status === 'refused')
    return <RefusalSheet {...firstItem} bestiary={bestiary} onClose={closeRequest} />;
  return (
    <SingleRecordReview
      record={firstItem.record}
      bestiary={bestiary}
      onFinish={closeRequest}
      onCancel={closeRequest}
    />
  );
}
