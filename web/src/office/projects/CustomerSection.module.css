.section {
  margin-top: var(--space-sm);
  overflow-wrap: anywhere;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(24rem, 100%), 1fr));
  gap: var(--space-md);
  margin-top: var(--space-md);
}

.card {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--space-lg);
  padding: var(--space-lg);
  border: var(--border);
  border-radius: var(--radius-lg);
  background: var(--color-card);
  box-shadow: var(--shadow-card);

  &:hover {
    border-color: var(--color-input-outline);
  }

  button {
    position: relative;
  }
}

.text {
  flex: 1;
}

.link {
  color: var(--color-text);
  font-size: var(--font-body);
  font-weight: 700;
  text-decoration: none;

  /* Extends the link's click target over the whole card. */
  &::after {
    position: absolute;
    inset: 0;
    content: '';
  }
}
