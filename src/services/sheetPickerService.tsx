import { useState, type ComponentType } from 'react';
import { create } from 'zustand';
import { Button, ButtonRow, Sheet } from '../ui';
import type { DateTimePickerService, PickerRequest } from './dateTimePickerService';

export interface PickerControlProps {
  request: PickerRequest;
  value: string;
  onChange: (value: string) => void;
}

interface PendingRequest {
  request: PickerRequest;
  resolve: (value: string | null) => void;
}

/** A picker that shows `Control` in a sheet, with Cancel and Done. */
export function createSheetPickerService(
  Control: ComponentType<PickerControlProps>,
): DateTimePickerService {
  const usePendingRequest = create<PendingRequest | null>(() => null);

  function resolveRequest(value: string | null) {
    usePendingRequest.getState()?.resolve(value);
    usePendingRequest.setState(null, true);
  }

  function PickerForm({ request }: { request: PickerRequest }) {
    const [value, setValue] = useState(request.value);
    return (
      <>
        <Control request={request} value={value} onChange={setValue} />
        <ButtonRow>
          <Button label="Cancel" variant="tinted" onPress={() => resolveRequest(null)} />
          <Button label="Done" onPress={() => resolveRequest(value)} />
        </ButtonRow>
      </>
    );
  }

  function Host() {
    const request = usePendingRequest()?.request;
    return (
      <Sheet
        isOpen={request !== undefined}
        title={request?.title ?? ''}
        canSwipeToClose={false}
        onClose={() => resolveRequest(null)}
      >
        {request && <PickerForm key={request.title} request={request} />}
      </Sheet>
    );
  }

  return {
    Host,
    pickValue(request) {
      resolveRequest(null);
      return new Promise(resolve => usePendingRequest.setState({ request, resolve }, true));
    },
  };
}
