.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(10.5rem, 1fr));
  gap: var(--space-md);
}

.tile {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-lg);
  border: var(--border);
  border-radius: var(--radius-lg);
  background-image: linear-gradient(120deg, transparent, var(--color-card) 75%);
}

.text {
  flex: 1;
  min-width: 0;
}

.value {
  font-size: var(--font-heading);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.label {
  color: var(--color-text-muted);
}

.icon {
  display: flex;
  padding: var(--space-sm);
  border-radius: var(--radius-full);
  background-color: inherit;
}
