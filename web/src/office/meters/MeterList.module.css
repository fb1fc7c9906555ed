.list {
  position: sticky;
  top: 6rem;
  max-height: calc(100dvh - 7.5rem);
  overflow-y: auto;
  border: var(--border);
  border-radius: var(--radius-lg);
  background: var(--color-card);
  box-shadow: var(--shadow-card);

  @media (width < 68rem) {
    position: static;
    max-height: 16rem;
  }
}

.link {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
  padding: var(--space-md) var(--space-lg);
  outline-offset: -2px;
  color: var(--color-text);
  text-decoration: none;

  & + & {
    border-top: var(--border);
  }

  &:hover,
  &[aria-current] {
    background: var(--color-page);
  }

  &[aria-current] {
    box-shadow: inset 4px 0 var(--color-primary);
  }
}

.label {
  width: 100%;
}
