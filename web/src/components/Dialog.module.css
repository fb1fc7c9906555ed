.dialog {
  --container-padding: var(--space-xl);
  width: 30rem;
  padding: var(--container-padding);
  border: 0;
  border-radius: var(--radius-lg);
  background: var(--color-card);
  box-shadow: var(--shadow-raised);
  color: var(--color-text);

  &::backdrop {
    background: var(--color-scrim);
  }
}

.wideDialog {
  composes: dialog;
  width: 52rem;
}

.title {
  margin: 0 var(--control-height) var(--space-lg) 0;
  font-size: var(--font-heading);
}

.close {
  position: absolute;
  top: var(--space-lg);
  right: var(--space-lg);
}
