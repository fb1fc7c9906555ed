.layout {
  display: grid;
  grid-template-columns: 14rem minmax(0, 1fr);

  @media (width < 48rem) {
    grid-template-columns: minmax(0, 1fr);
  }
}

.main {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  outline: 0;
}

.skipLink {
  position: fixed;
  z-index: 10;
  margin: var(--space-md);
  padding: var(--space-md) var(--space-xl);
  border-radius: var(--radius-md);
  background: var(--color-card);

  &:not(:focus) {
    translate: 0 -200%;
  }
}
