.notice {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md);
  border-radius: var(--radius-md);

  p {
    flex: 1;
    min-width: 0;
  }
}
