.topBar {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-lg);
  min-height: 4.5rem;
  padding: var(--space-sm) var(--space-xl);
  border-bottom: var(--rule);
  background: var(--gradient-top-bar);
}

.heading {
  flex: 1 1 8rem;
  min-width: 0;

  > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  width: 100%;
  max-width: 90rem;
  padding: var(--space-xl);

  > h2:not(:first-child) {
    margin-top: var(--space-md);
  }
}

.fullSizeContent {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  min-height: 20rem;

  @media (width < 37rem) {
    min-height: 36rem;
  }
}
