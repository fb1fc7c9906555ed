.region {
  position: fixed;
  inset: auto var(--space-lg) var(--space-xl);
  z-index: 10;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  max-width: 36rem;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-md);
  background: var(--color-text);
  box-shadow: var(--shadow-raised);
  color: var(--color-on-primary);
  font-weight: 600;
  overflow-wrap: anywhere;
}
