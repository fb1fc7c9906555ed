.panel {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  outline: 0;
}

.header {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg) var(--space-md) var(--space-sm);
  border-bottom: var(--border);
}

.heading {
  flex: 1;
  min-width: 0;

  h2 {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
}

.body {
  --container-padding: var(--space-lg);
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  overflow-y: auto;
  padding: var(--container-padding) var(--space-xl);
  outline-offset: -2px;
  scroll-padding-bottom: 6rem;
}

/* Keeps the line breaks in notes. */
.section {
  white-space: pre-line;
}

.sectionHeader {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 2rem;
}
