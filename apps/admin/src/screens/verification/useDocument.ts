import { ActionError } from '@goreto/core';
import { useQuery } from '@tanstack/react-query';
import type { Resource } from '../../data/resource';
import { useServices } from '../../services';

function throwUnreachable(): never {
  throw new ActionError('unreachable');
}

async function fetchAsDataUrl(url: string): Promise<string> {
  const response = await fetch(url).catch(throwUnreachable);
  if (!response.ok) throw new ActionError('internal');
  const blob = await response.blob().catch(throwUnreachable);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A private document as a data URL. It is downloaded and audited once, and dropped on unmount. */
export function useDocument(fileId: string): Resource<string> {
  const { client } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['document', fileId],
    async queryFn() {
      const { url } = await client.callAction('account.getDocumentUrl', { fileId });
      return fetchAsDataUrl(url);
    },
    staleTime: Infinity,
    gcTime: 0,
  });
  return { data, error, retry: () => void refetch() };
}
