import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/base/Button';
import { Dialog, DialogFooter } from '../../components/layout/Dialog';

const MAX_ZOOM = 4;
const ZOOM_STEP = 0.5;

interface DocumentViewerProps {
  url: string;
  label: string;
  onClose(): void;
}

export function DocumentViewer({ url, label, onClose }: DocumentViewerProps): ReactNode {
  const [zoom, setZoom] = useState(1);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  return (
    <Dialog size="large" title={label} onClose={onClose}>
      <div
        role="group"
        aria-label={label}
        tabIndex={0}
        className="h-[74dvh] overflow-auto bg-fill -outline-offset-2"
      >
        {/* The box is square, so a rotated picture stays inside the scrollable area. */}
        <img
          src={url}
          alt={label}
          className="mx-auto aspect-square max-w-none object-contain"
          style={{ height: `${zoom * 100}%`, rotate: `${rotationDegrees}deg` }}
        />
      </div>
      <DialogFooter>
        <output className="grow text-muted">{zoom * 100}%</output>
        <Button icon="rotate" onClick={() => setRotationDegrees(rotationDegrees + 90)}>
          {t('verification.rotate')}
        </Button>
        <Button icon="zoomOut" onClick={() => setZoom(Math.max(1, zoom - ZOOM_STEP))}>
          {t('verification.zoomOut')}
        </Button>
        <Button icon="zoomIn" onClick={() => setZoom(Math.min(MAX_ZOOM, zoom + ZOOM_STEP))}>
          {t('verification.zoomIn')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
