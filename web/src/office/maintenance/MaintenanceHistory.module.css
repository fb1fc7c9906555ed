.event {
  display: flex;
  align-items: start;
  padding-block: var(--space-sm);
  border-top: var(--border);
}

.text {
  flex: 1;
  min-width: 0;
}
