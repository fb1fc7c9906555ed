.pill {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  width: fit-content;
  padding: 2px var(--space-sm);
  border-radius: var(--radius-full);
  font-size: var(--font-caption);
  font-weight: 600;
  white-space: nowrap;
}
