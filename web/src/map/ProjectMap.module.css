.container {
  --ol-foreground-color: var(--color-text);
  --ol-subtle-foreground-color: var(--color-text-muted);
  position: relative;
  background: var(--map-base);

  :global(.ol-attribution) {
    max-width: calc(100% - 11rem);
  }
}

.target {
  position: absolute;
  inset: 0;
  cursor: crosshair;

  /* Keyboard focus draws a frame, and a mark on the point that Enter acts on. */
  &:focus-visible::after {
    position: absolute;
    inset: 0;
    border: 2px solid var(--color-primary);
    background: radial-gradient(
      circle,
      var(--map-selection) 3px,
      var(--map-pin-outline) 4px 5px,
      transparent 6px
    );
    content: '';
    pointer-events: none;
  }
}

.controls,
.banner {
  position: absolute;
  top: var(--space-md);
  border-radius: var(--radius-md);
  background: var(--color-card);
  box-shadow: var(--shadow-raised);
}

.controls {
  right: var(--space-md);
  display: grid;
}

.banner {
  left: var(--space-md);
  max-width: calc(100% - var(--control-height) - 3 * var(--space-md));
}

.imageryStatus {
  position: absolute;
  bottom: 2.25rem;
  left: var(--space-sm);
  display: flex;
  color: var(--color-on-primary);
  pointer-events: none;
}
