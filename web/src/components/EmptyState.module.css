.state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-md);
  padding: calc(2 * var(--space-xl)) var(--space-xl);
  text-align: center;

  > [aria-hidden] {
    color: var(--color-input-outline);
  }

  > h2 {
    font-size: var(--font-heading);
  }

  > p {
    max-width: 26rem;
    color: var(--color-text-muted);
  }
}
