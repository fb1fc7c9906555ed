.sideBar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  border-right: var(--rule);
  background: var(--color-card);
}

.brand {
  display: flex;
  flex: none;
  height: 4.5rem;
  padding-inline: var(--space-lg);
  border-bottom: var(--rule);
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  overflow: auto;
  padding: var(--space-md);
}

.link {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--control-height);
  padding-inline: var(--space-md);
  border-radius: var(--radius-md);
  color: var(--color-text-muted);
  text-decoration: none;

  &:hover {
    background: var(--color-page);
  }

  &[aria-current] {
    background: var(--color-primary-tint);
    color: var(--color-primary-dark);
    font-weight: 700;
  }
}

.project {
  margin-top: var(--space-sm);
  padding: var(--space-lg) var(--space-md) var(--space-sm);
  border-top: var(--border);

  > * {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
}

.footer {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-md);
  border-top: var(--border);
}

.account {
  display: flex;
  justify-content: space-between;
  min-width: 0;
}

@media (width < 48rem) {
  .sideBar {
    position: static;
    flex-direction: column-reverse;
    height: auto;
    border-right: 0;
    border-bottom: var(--border);
  }

  .navigation,
  .footer {
    flex-flow: row wrap;
  }

  .account {
    margin-left: auto;
  }

  .brand,
  .project {
    display: none;
  }
}
