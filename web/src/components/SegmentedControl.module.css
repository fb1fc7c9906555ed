.group {
  display: flex;
  flex: none;
  min-height: var(--control-height);
  padding: 3px;
  border-radius: var(--radius-md);
  background: var(--background-neutral);
}

.option {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  padding-inline: var(--space-md);
  border-radius: calc(var(--radius-md) - 3px);
  color: var(--color-text-muted);
  font-weight: 600;
  white-space: nowrap;

  input {
    position: absolute;
    inset: -3px 0;
    width: 100%;
    height: auto;
    margin: 0;
    border-radius: var(--radius-md);
    outline-offset: -2px;
    appearance: none;
    cursor: pointer;
  }

  &:has(:checked) {
    background: var(--color-card);
    box-shadow: 0 1px 3px var(--color-shadow-strong);
    color: var(--color-primary-dark);
  }
}
