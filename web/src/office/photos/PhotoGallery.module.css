.thumbnails {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.thumbnail,
.fullSize {
  display: grid;
  grid-template: 100% / 100%;
  place-items: center;
  overflow: hidden;
  border-radius: var(--radius-md);
  background: var(--background-neutral);

  img {
    width: 100%;
    height: 100%;
    object-fit: inherit;
  }
}

.thumbnail {
  width: 5.5rem;
  aspect-ratio: 1;
  object-fit: cover;

  td & {
    width: var(--control-height);
  }
}

.fullSize {
  height: 65dvh;
  object-fit: contain;
}
