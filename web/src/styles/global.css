/* A layer ranks below every CSS module, whatever order the bundler loads them in. */
@layer base {
  :root {
    --control-height: 2.5rem;
    --border: 1px solid var(--color-outline);
    --rule: 2px solid var(--color-outline);
    --shadow-card: 0 2px 8px -2px var(--color-shadow);
    --shadow-raised: 0 6px 20px -4px var(--color-shadow-strong);
    accent-color: var(--color-primary);
    color-scheme: light;

    @media (pointer: coarse), (width < 48rem) {
      --control-height: var(--size-touch-target);
    }
  }

  * {
    box-sizing: border-box;
  }

  body {
    margin: 0;
    background: var(--color-page);
    color: var(--color-text);
    font:
      400 var(--font-label) / 1.45 Inter,
      system-ui,
      sans-serif;
    overflow-wrap: break-word;
  }

  h1,
  h2,
  h3,
  p,
  ul,
  dl,
  dd,
  figure {
    margin: 0;
  }

  h1 {
    font-size: var(--font-heading);
  }

  h2 {
    font-size: var(--font-body);
  }

  h3 {
    font-size: var(--font-label);
  }

  ul {
    padding: 0;
    list-style: none;
  }

  strong,
  a {
    font-weight: 600;
  }

  small {
    display: block;
    color: var(--color-text-muted);
    font-size: var(--font-caption);
    font-weight: 400;
  }

  a {
    color: var(--color-primary-dark);
    text-decoration: none;

    &:hover {
      text-decoration: underline;
    }
  }

  button,
  input,
  select,
  textarea {
    color: inherit;
    font: inherit;
  }

  button {
    padding: 0;
    border: 0;
    background: none;
    cursor: pointer;

    &:disabled,
    &[aria-disabled='true'] {
      cursor: not-allowed;
      opacity: 0.5;
    }
  }

  fieldset {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }

  legend {
    margin-bottom: var(--space-xs);
    padding: 0;
    font-weight: 600;
  }

  progress {
    width: 100%;
  }

  svg {
    flex: none;
  }

  :focus-visible {
    outline: 2px solid var(--color-primary);
    outline-offset: 2px;
  }

  .visually-hidden {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
  }
}
