import { hasErrorCode } from '@goreto/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useConnectivity } from '../../data/connectivity';
import { pickPhotos, type PhotoSource } from '../../device/photos';
import { createSavedStore } from '../../offline/createSavedStore';
import { showErrorToast } from '../../stores/toast';

/** The server derives a file's id from its content, so a repeated upload stores one file. */
const MAX_RETRY_COUNT = 2;

/** The local URIs of picked photos that are not uploaded yet, by queue name. */
const store = createSavedStore<Record<string, string[] | undefined>>('pendingUploads', {});

interface UploadQueueOptions {
  name: string;
  upload(uri: string, onProgress: (fraction: number) => void): Promise<string>;
  onUploaded(fileId: string, uri: string): void;
}

export interface UploadQueue {
  /** The first one is uploading, or has failed. */
  pendingUris: string[];
  progress: number;
  /** Why the queue is paused. */
  error: Error | null;
  addPhotos(source: PhotoSource, maxCount: number): Promise<void>;
  resumeUploads(): void;
  removeFirst(): void;
}

function getPendingUris(name: string): string[] {
  return store.getValue()[name] ?? [];
}

function setPendingUris(name: string, uris: string[]): void {
  store.update((queues) => ({ ...queues, [name]: uris.length > 0 ? uris : undefined }));
}

export function clearUploadQueue(name: string): void {
  setPendingUris(name, []);
}

/**
 * Uploads photos one at a time, in order. A failure pauses the queue and loses nothing. It resumes
 * on mount and on a reconnection.
 */
export function useUploadQueue({ name, upload, onUploaded }: UploadQueueOptions): UploadQueue {
  const [progress, setProgress] = useState(0);
  const { mutate, isPending, error } = useMutation({
    mutationFn(uri: string) {
      setProgress(0);
      return upload(uri, setProgress);
    },
    retry: (retryCount, failure) =>
      retryCount < MAX_RETRY_COUNT && hasErrorCode(failure, 'unreachable'),
  });

  function resumeUploads(): void {
    const [uri] = getPendingUris(name);
    if (!uri) return;
    // This callback does not run after an unmount, so the photo stays queued for the next visit.
    mutate(uri, {
      onSuccess(fileId) {
        onUploaded(fileId, uri);
        removeFirst();
      },
    });
  }

  function removeFirst(): void {
    setPendingUris(name, getPendingUris(name).slice(1));
    resumeUploads();
  }

  const reconnectCount = useConnectivity((connectivity) => connectivity.reconnectCount);
  const resumeIfPaused = useEffectEvent(() => {
    if (!isPending) resumeUploads();
  });
  useEffect(() => resumeIfPaused(), [reconnectCount]);

  return {
    pendingUris: store.useValue()[name] ?? [],
    progress,
    error,
    resumeUploads,
    removeFirst,
    async addPhotos(source, maxCount) {
      setPendingUris(name, (await pickPhotos(source, maxCount).catch(showErrorToast)) ?? []);
      resumeUploads();
    },
  };
}
