.card {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  min-width: 0;
  padding: var(--space-xl);
  border: var(--border);
  border-radius: var(--radius-lg);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}

.header {
  display: flex;
  align-items: center;
  gap: var(--space-lg);
}

.heading {
  flex: 1;
  min-width: 0;

  p {
    color: var(--color-text-muted);
  }
}
