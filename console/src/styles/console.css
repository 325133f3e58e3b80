body {
  min-width: 1024px;
  background: var(--color-background);
}

.sidebar {
  position: sticky;
  top: 0;
  flex: 0 0 220px;
  min-width: 0;
  height: 100vh;
  padding: 24px 12px 16px;
  border-right: 1px solid var(--color-divider);
  background: var(--color-surface);
}

.navigation-link {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 40px;
  padding: 0 12px;
  border-radius: 10px;
  color: var(--color-subdued);
  font-weight: 600;
  text-decoration: none;
  &:hover {
    background: var(--color-raised);
    color: var(--color-text);
  }
  &[aria-current] {
    background: color-mix(in srgb, var(--color-accent) 12%, transparent);
    color: var(--color-accent);
  }
}

a:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: -2px;
}

h1 {
  letter-spacing: -0.025em;
}

main,
.mantine-Modal-content {
  overflow-wrap: break-word;
}

.panel {
  overflow: hidden;
  border: 1px solid var(--color-divider);
  border-radius: 16px;
  background: linear-gradient(var(--color-raised), var(--color-surface) 160px);
}

.section-label {
  margin: 0;
  color: var(--color-subdued);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 1.6px;
  text-transform: uppercase;
}

.tinted {
  background: color-mix(in srgb, var(--tone) 14%, transparent);
  color: var(--tone);
}

.chip {
  display: inline-block;
  padding: 3px 8px;
  border-radius: 8px;
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
  white-space: nowrap;
}

.multiline {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.divided > * + * {
  border-top: 1px solid var(--color-divider);
}

.data-table {
  & tr {
    position: relative;
    border-color: var(--color-divider);
  }
  & th {
    color: var(--color-subdued);
    font-size: 12px;
    font-weight: 600;
    white-space: nowrap;
  }
  & td {
    max-width: 360px;
  }
  & [data-numeric] {
    font-variant-numeric: tabular-nums;
    text-align: right;
    white-space: nowrap;
  }
  & tr:has(.row-link):hover {
    background: var(--color-control);
  }
  & tr:has(.row-link:focus-visible) {
    outline: 2px solid var(--color-accent);
    outline-offset: -2px;
  }
}

/* The link covers its row, so the row is one click target and one tab stop. */
a.row-link {
  outline: none;
  color: inherit;
  text-decoration: none;
  &::after {
    position: absolute;
    inset: 0;
    content: '';
  }
}

.thread-link {
  display: block;
  padding: 12px 16px;
  color: inherit;
  text-decoration: none;
  &:hover,
  &[aria-current] {
    background: var(--color-control);
  }
}

.message-bubble {
  padding: 9px 14px;
  border-radius: 16px 16px 16px 4px;
  background: var(--color-control);
  &[data-staff] {
    border-radius: 16px 16px 4px;
    background: linear-gradient(90deg, var(--color-gold), var(--color-accent));
    color: var(--color-background);
  }
}

.mantine-Button-root:not([data-disabled]) {
  &:not([data-variant]) {
    background: linear-gradient(90deg, var(--color-gold), var(--color-accent));
    color: var(--color-background);
  }
  &[data-variant='danger'] {
    background: color-mix(in srgb, var(--color-danger) 14%, transparent);
    color: var(--color-danger);
  }
  &:hover {
    filter: brightness(1.1);
  }
}

.mantine-Modal-content {
  /* Keeps a focused field clear of the sticky header and footer. */
  scroll-padding-block: 100px 140px;
  border: 1px solid var(--color-divider);
}

.mantine-Modal-title {
  min-width: 0;
  font-size: 20px;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.3;
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-size: 13px;
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  font-size: 12px;
  line-height: 1.35;
}

.dialog-footer {
  position: sticky;
  z-index: 2;
  bottom: 0;
  margin: 20px -20px -20px;
  padding: 14px 20px;
  border-top: 1px solid var(--color-divider);
  background: var(--color-surface);
}

.search-options {
  max-height: 280px;
  overflow-y: auto;
  & [data-combobox-selected] {
    background: var(--color-surface);
    color: var(--color-accent);
  }
}

.sign-in-backdrop {
  background: radial-gradient(60% 50% at 50% 0, color-mix(in srgb, var(--color-gold) 16%, transparent), transparent);
}
