.form,
.footer {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

/* In a dialog or panel, the footer covers the container's bottom padding and stays in view. */
.footer {
  position: sticky;
  bottom: calc(-1 * var(--container-padding, 0px));
  margin-bottom: calc(-1 * var(--container-padding, 0px));
  padding-block: var(--space-sm) var(--container-padding, 0px);
  background: var(--color-card);
}

.actions {
  display: flex;
  justify-content: end;
  gap: var(--space-sm);

  > :only-child {
    flex: 1;
  }
}
