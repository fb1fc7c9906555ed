.scroller {
  flex: 1 1 0;
  overflow-y: auto;
  overflow-anchor: none;
  scroll-padding-top: var(--control-height);
  border-top: var(--border);
  container-type: inline-size;
}

.table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;

  th,
  td,
  button > span {
    overflow: hidden;
    text-align: left;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  th,
  td {
    padding: 0 var(--space-sm);
    border-bottom: var(--border);

    &:first-child {
      padding-left: var(--space-lg);
    }

    &[data-numeric='true']:last-child {
      padding-right: var(--space-lg);
    }
  }

  th {
    position: sticky;
    top: 0;
    background: var(--color-page);
    color: var(--color-text-muted);
    font-size: var(--font-caption);
  }

  button {
    display: flex;
    align-items: center;
    gap: 6px;
    width: 100%;
    height: calc(var(--control-height) - 1px);
    outline-offset: -2px;
    font-weight: 600;
  }

  p {
    display: -webkit-box;
    overflow: hidden;
    line-height: 1.2;
    white-space: normal;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  tbody tr {
    cursor: pointer;

    &:hover {
      background: var(--color-page);
    }
  }

  [data-numeric='true'] {
    font-variant-numeric: tabular-nums;
    text-align: right;

    button {
      justify-content: end;
    }
  }

  @container (width < 30rem) {
    [data-secondary='true'] {
      display: none;
    }
  }
}
