.months {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(7.25rem, 1fr));
  align-items: start;
  gap: var(--space-md);
}
