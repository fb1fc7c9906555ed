.container {
  position: relative;
  flex: none;
  overflow-x: auto;
  border: var(--border);
  border-radius: var(--radius-lg);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}

.table {
  width: 100%;
  border-collapse: collapse;

  th,
  td {
    padding: var(--space-sm) var(--space-lg);
    text-align: left;
  }

  th {
    height: 2.5rem;
    background: var(--color-page);
    color: var(--color-text-muted);
    font-size: var(--font-caption);
    font-weight: 600;
    white-space: nowrap;
  }

  td {
    max-width: 20rem;
    height: 3.5rem;
    border-top: var(--border);
  }

  time {
    white-space: nowrap;
  }

  .numeric {
    font-variant-numeric: tabular-nums;
    text-align: right;
    white-space: nowrap;
  }
}

.actions,
.pagination {
  display: flex;
  align-items: center;
  justify-content: end;
  gap: var(--space-xs);
}

.pagination {
  padding: var(--space-sm) var(--space-lg);
  border-top: var(--border);
  color: var(--color-text-muted);
}
