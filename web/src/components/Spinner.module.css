.spinner {
  display: inline-block;
  flex: none;
  width: 1em;
  height: 1em;
  border: max(2px, 0.09em) solid;
  border-right-color: transparent;
  border-radius: var(--radius-full);
  animation: spin 800ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
