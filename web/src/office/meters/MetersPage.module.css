.columns {
  display: grid;
  grid-template-columns: 15rem minmax(0, 1fr);
  align-items: start;
  gap: var(--space-lg);

  @media (width < 68rem) {
    grid-template-columns: minmax(0, 1fr);
  }
}
