.toolbar {
  display: flex;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
}

.footer {
  display: flex;
  justify-content: space-between;
  padding: var(--space-sm) var(--space-lg);
  border-top: var(--border);
  background: var(--color-page);
  color: var(--color-text-muted);
  font-size: var(--font-caption);
  font-variant-numeric: tabular-nums;
}
