.list {
  position: absolute;
  inset-inline: 0;
  z-index: 1;
  margin-top: var(--space-xs);
  padding: var(--space-xs);
  border: var(--border);
  border-radius: var(--radius-md);
  background: var(--color-card);
  box-shadow: var(--shadow-raised);

  &:empty {
    display: none;
  }

  li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: var(--space-md);
    min-height: var(--control-height);
    padding-inline: var(--space-sm);
    border-radius: var(--radius-sm);
    cursor: pointer;

    &:hover,
    &[aria-selected='true'] {
      background: var(--color-primary-tint);
    }
  }
}
