.layout {
  --control-height: var(--size-touch-target);
  display: grid;
  grid-template-columns: minmax(0, 26rem);
  place-content: center;
  gap: var(--space-xl);
  min-height: 100dvh;
  padding: var(--space-lg);
  background: var(--gradient-sign-in);
  font-size: var(--font-body);

  a {
    align-self: center;
    padding: var(--space-xs);
    font-size: var(--font-label);
  }
}

.brand {
  justify-self: center;
  font-size: var(--font-heading);
}

.heading p {
  margin-top: var(--space-xs);
  color: var(--color-text-muted);
  font-size: var(--font-label);
}
