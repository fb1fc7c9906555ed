.brand {
  display: flex;
  align-items: center;
  gap: 0.5em;
  font-size: 1.43em;
  font-weight: 700;
  letter-spacing: -0.02em;

  img {
    width: 1.8em;
  }
}
