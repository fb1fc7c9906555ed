.row {
  display: grid;
  grid-template-columns: 2fr 3fr;
  gap: var(--space-md);
  padding-block: var(--space-sm);

  & + & {
    border-top: var(--border);
  }

  dt {
    color: var(--color-text-muted);
  }

  dd {
    overflow-wrap: anywhere;
    white-space: pre-line;
  }
}
