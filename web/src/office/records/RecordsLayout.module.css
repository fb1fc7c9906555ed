.banner {
  padding-inline: var(--space-md);
  background: var(--background-warning);
}
