import { formatDateTime, type Photo, type PhotoSize } from '@swardline/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { IoChevronBackOutline, IoChevronForwardOutline } from 'react-icons/io5';
import { IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row, Stack } from '../../components/Layout';
import { Spinner } from '../../components/Spinner';
import { api } from '../../data/api';
import { sortRows } from '../../data/rows';
import styles from './PhotoGallery.module.css';

/** An `img` cannot send the bearer token, so the file is fetched and shown from an object URL. */
function PhotoImage({ photo, size }: { photo: Photo; size: PhotoSize }) {
  const imageRef = useRef<HTMLImageElement>(null);
  const { data: file, isError } = useQuery({
    queryKey: ['photo', photo.id, size],
    queryFn: () => api.downloadPhoto(photo.id, size),
    staleTime: Infinity,
  });

  useEffect(() => {
    if (!file || !imageRef.current) return;
    const url = URL.createObjectURL(file);
    imageRef.current.src = url;
    return () => URL.revokeObjectURL(url);
  }, [file]);

  if (file) return <img ref={imageRef} alt={`Taken ${formatDateTime(new Date(photo.takenAt))}`} />;
  return isError ? <small>Could not load</small> : <Spinner size={20} />;
}

export function PhotoGallery({ photos }: { photos: readonly Photo[] }) {
  const [openId, setOpenId] = useState<string>();
  const sortedPhotos = sortRows(photos, (photo) => photo.takenAt);
  const openIndex = sortedPhotos.findIndex((photo) => photo.id === openId);
  const openPhoto = sortedPhotos[openIndex];

  function openNeighbor(step: number) {
    setOpenId(sortedPhotos.at((openIndex + step) % photos.length)?.id);
  }

  return (
    <div className={styles.thumbnails}>
      {sortedPhotos.map((photo, index) => (
        <button
          key={photo.id}
          type="button"
          aria-label={`Photo ${index + 1}`}
          className={styles.thumbnail}
          onClick={() => setOpenId(photo.id)}
        >
          <PhotoImage photo={photo} size="thumb" />
        </button>
      ))}
      {openPhoto && (
        <Dialog
          title={`Photo ${openIndex + 1} of ${photos.length}`}
          isWide
          onClose={() => setOpenId(undefined)}
        >
          <Stack>
            <div className={styles.fullSize}>
              <PhotoImage photo={openPhoto} size="full" />
            </div>
            <Row justify="space-between">
              <IconButton
                label="Previous photo"
                icon={IoChevronBackOutline}
                disabled={photos.length === 1}
                onClick={() => openNeighbor(-1)}
              />
              Taken {formatDateTime(new Date(openPhoto.takenAt))}
              <IconButton
                label="Next photo"
                icon={IoChevronForwardOutline}
                disabled={photos.length === 1}
                onClick={() => openNeighbor(1)}
              />
            </Row>
          </Stack>
        </Dialog>
      )}
    </div>
  );
}
