.swatches {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);

  input {
    width: var(--control-height);
    height: var(--control-height);
    margin: 0;
    border: 2px solid var(--color-card);
    border-radius: var(--radius-full);
    box-shadow: inset 0 0 0 3px var(--color-card);
    appearance: none;
    cursor: pointer;

    &:checked {
      border-color: var(--color-text);
    }
  }
}
