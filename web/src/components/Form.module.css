.form,
.footer {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

/* Every container of a form has this padding. The footer covers it and stays in view. */
.footer {
  position: sticky;
  bottom: calc(-1 * var(--space-xl));
  margin-bottom: calc(-1 * var(--space-xl));
  padding-block: var(--space-sm) var(--space-xl);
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
