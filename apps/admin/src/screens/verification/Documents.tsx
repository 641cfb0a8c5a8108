import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Icon } from '../../components/base/Icon';
import { ResourceView } from '../../components/feedback/ResourceView';
import { DocumentViewer } from './DocumentViewer';
import { useDocument } from './useDocument';

function DocumentPreview({ fileId, label }: { fileId: string; label: string }): ReactNode {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const resource = useDocument(fileId);
  return (
    <div className="card min-h-72">
      <ResourceView resource={resource}>
        {(url) => (
          <>
            <button
              type="button"
              aria-label={t('verification.enlarge', { label })}
              onClick={() => setIsEnlarged(true)}
              className="block w-full cursor-zoom-in"
            >
              <img src={url} alt={label} className="h-64 w-full bg-fill object-contain p-2" />
              <span className="flex items-center justify-between border-t px-3 py-2 font-medium">
                {label}
                <Icon name="zoomIn" />
              </span>
            </button>
            {isEnlarged && (
              <DocumentViewer url={url} label={label} onClose={() => setIsEnlarged(false)} />
            )}
          </>
        )}
      </ResourceView>
    </div>
  );
}

export function Documents({ fileIds }: { fileIds: string[] }): ReactNode {
  const [identityId, registrationId] = fileIds;
  if (!identityId || !registrationId)
    return <p className="card p-4 text-muted">{t('verification.noDocuments')}</p>;
  return (
    <div className="grid gap-3 sm:grid-cols-2">
      <DocumentPreview fileId={identityId} label={t('business.identityDocument')} />
      <DocumentPreview fileId={registrationId} label={t('business.registrationDocument')} />
    </div>
  );
}
