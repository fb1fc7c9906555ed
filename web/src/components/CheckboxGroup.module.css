.options {
  max-height: 11.5rem;
  overflow-y: auto;
  border: 1px solid var(--color-input-outline);
  border-radius: var(--radius-sm);
}

.option {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-sm) var(--space-md);
  overflow-wrap: anywhere;
  cursor: pointer;

  &:hover {
    background: var(--color-page);
  }

  input {
    flex: none;
    width: 1.125rem;
    height: 1.125rem;
    margin: 0;
  }
}
