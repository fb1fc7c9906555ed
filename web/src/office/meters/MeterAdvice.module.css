.advice {
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-md);

  h3 {
    font-size: var(--font-heading);
  }
}
