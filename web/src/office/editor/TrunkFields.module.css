.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(14rem, 1fr));
  gap: var(--space-xs) var(--space-md);
}

/* Aligns the control with the neighboring input, which has a label above it. */
.measure {
  margin-top: calc(1lh + var(--space-xs));
}

.footer {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  justify-content: space-between;
  margin: 0 0 calc(-1 * var(--space-md)) calc(-1 * var(--space-md));
}
