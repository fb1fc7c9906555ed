.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  min-width: 0;
}

.label {
  font-weight: 600;
}

.control {
  width: 100%;
  min-height: var(--control-height);
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--color-input-outline);
  border-radius: var(--radius-sm);
  background: var(--color-card);
  outline-offset: -1px;
  resize: vertical;

  &::placeholder {
    color: var(--color-placeholder);
  }

  &[readonly] {
    border-color: var(--color-outline);
    background: var(--color-page);
  }

  &[aria-invalid='true'] {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }

  &::file-selector-button {
    margin-right: var(--space-md);
    padding: var(--space-sm) var(--space-md);
    border: 0;
    border-radius: var(--radius-sm);
    background: var(--color-primary-tint);
    color: var(--color-primary-dark);
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }
}

.error {
  color: var(--color-danger);
  font-size: var(--font-caption);
  font-weight: 600;
}
