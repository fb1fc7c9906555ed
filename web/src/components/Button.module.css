.base {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--control-height);
  border: 1px solid transparent;
  border-radius: var(--radius-md);
  font-weight: 600;
  white-space: nowrap;
  transition: background-color 120ms;

  &:active:enabled {
    translate: 0 1px;
  }
}

.primary {
  composes: base;
  padding-inline: var(--space-lg);
  background: var(--gradient-primary) border-box var(--color-primary);
  color: var(--color-on-primary);

  &:hover:enabled {
    background: var(--color-primary-dark);
  }
}

.text {
  composes: base;
  padding-inline: var(--space-md);
  color: var(--color-primary-dark);

  &:hover:enabled {
    background: var(--color-primary-tint);
  }
}

.secondary {
  composes: text;
  border-color: var(--color-input-outline);
  background: var(--color-card);
}

.danger {
  composes: base;
  padding-inline: var(--space-md);
  background: var(--background-danger);
  color: var(--color-danger);

  &:hover:enabled {
    border-color: var(--color-danger);
  }
}

.icon {
  composes: text;
  width: var(--control-height);
  padding: 0;
  color: var(--color-text-muted);
}
