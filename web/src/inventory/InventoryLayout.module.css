.layout {
  display: grid;
  flex: 1 1 0;
  grid-template: 'side map' minmax(0, 1fr) / clamp(22rem, 50%, 36rem) minmax(0, 1fr);
  min-height: 0;

  @media (width < 37rem) {
    grid-template: 'map' minmax(0, 4fr) 'side' minmax(0, 5fr) / minmax(0, 1fr);
  }
}

.side {
  display: flex;
  flex-direction: column;
  grid-area: side;
  background: var(--color-card);
}

.map {
  display: grid;
  grid-area: map;
  outline: var(--border);
}
