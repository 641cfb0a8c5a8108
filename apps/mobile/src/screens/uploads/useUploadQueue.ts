import { useEffect, useRef, useState } from 'react';
import { pickPhotos, type PhotoSource } from '../../device/photos';
import { createSavedStore } from '../../offline/createSavedStore';
import { showErrorToast } from '../../stores/toast';

/** The local URIs of picked photos that are not uploaded yet, by queue name. */
const store = createSavedStore<Record<string, string[] | undefined>>('pendingUploads', {});

interface UploadQueueOptions {
  name: string;
  upload(uri: string, onProgress: (fraction: number) => void): Promise<string>;
  onUploaded(fileId: string): void;
}

export interface UploadQueue {
  /** The first one is uploading, or has failed. */
  pendingUris: string[];
  /** Null while nothing is uploading. */
  progress: number | null;
  error: unknown;
  addPhotos(source: PhotoSource, maxCount: number): Promise<void>;
  resumeUploads(): Promise<void>;
  discardFirst(): Promise<void>;
}

/** Uploads photos one at a time, in order. A failure pauses the queue and loses nothing. */
export function useUploadQueue({ name, upload, onUploaded }: UploadQueueOptions): UploadQueue {
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  const getUris = (): string[] => store.getValue()[name] ?? [];
  const setUris = (uris: string[]): void =>
    store.update((queues) => ({ ...queues, [name]: uris.length > 0 ? uris : undefined }));

  async function resumeUploads(): Promise<void> {
    setError(null);
    try {
      for (const uri of getUris()) {
        setProgress(0);
        const fileId = await upload(uri, setProgress);
        // A closed form cannot record the id, so the photo stays queued for the next visit.
        if (!isMounted.current) return;
        onUploaded(fileId);
        setUris(getUris().slice(1));
      }
    } catch (uploadError) {
      setError(uploadError);
    } finally {
      setProgress(null);
    }
  }

  return {
    pendingUris: store.useValue()[name] ?? [],
    progress,
    error,
    resumeUploads,
    async addPhotos(source, maxCount) {
      setUris((await pickPhotos(source, maxCount).catch(showErrorToast)) ?? []);
      await resumeUploads();
    },
    discardFirst() {
      setUris(getUris().slice(1));
      return resumeUploads();
    },
  };
}
