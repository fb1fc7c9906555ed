.box {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  width: 100%;
  max-width: 28rem;
  height: var(--control-height);
  padding-left: var(--space-md);
  border: 1px solid var(--color-input-outline);
  border-radius: var(--radius-md);
  background: var(--color-card);

  &:has(input:focus) {
    outline: 2px solid var(--color-primary);
    outline-offset: -1px;
  }

  input {
    flex: 1;
    align-self: stretch;
    width: 0;
    padding: 0;
    border: 0;
    outline: 0;
    background: none;

    &::placeholder {
      color: var(--color-placeholder);
    }

    &::-webkit-search-cancel-button {
      display: none;
    }
  }
}
