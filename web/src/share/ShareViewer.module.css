.viewer,
.main {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.viewer {
  height: 100dvh;
  min-height: 22rem;
}

.header {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-bottom: var(--rule);
  background: var(--gradient-top-bar);
}

.heading {
  flex: 1;
  min-width: 0;

  > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

@media (width < 48rem) {
  .header {
    gap: var(--space-sm);
    padding: var(--space-sm) var(--space-md);
    font-size: var(--font-caption);
  }

  .heading h1 {
    max-height: 2lh;
    font-size: var(--font-label);
    line-height: 1.25;
    white-space: normal;
  }
}
