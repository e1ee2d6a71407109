* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template-columns: minmax(0, 27.5rem);
  place-content: center;
  gap: 12px;
  min-height: 100dvh;
  padding: 12px 16px 24px;
  background: var(--background);
  color: var(--on-surface-variant);
  font: 1.0625rem/1.4 Figtree, system-ui, sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

h1,
strong,
label,
.wordmark {
  color: var(--on-surface);
  font-weight: 700;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

p,
footer {
  text-wrap: pretty;
}

footer {
  padding: 0 16px;
  font-size: 0.9375rem;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.content,
form {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.content {
  padding-top: 20px;
}

form {
  margin-top: 12px;
  font-size: 0.9375rem;
  text-align: start;
}

input {
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid var(--field-outline);
  border-radius: 12px;
  background: var(--surface);
  color: var(--on-surface);
  caret-color: var(--accent);
  font: inherit;
  font-size: clamp(1rem, 5vw, 1.25rem);
  font-weight: 600;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

.redirect-host {
  align-self: center;
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--surface-variant);
  font-size: 0.9375rem;
}

.field-error,
.detail {
  padding: 12px 16px;
  border-radius: 12px;
}

.field-error {
  background: var(--error-container);
  color: var(--error);
}

.field-error strong {
  color: inherit;
  white-space: nowrap;
}

.detail {
  margin-top: 12px;
  background: var(--surface-variant);
  font-size: 0.8125rem;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  color: var(--accent);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
  transition: opacity 120ms;
}

.button:hover {
  opacity: 0.9;
}

.button:active {
  opacity: 0.7;
}

.primary {
  margin-top: 12px;
  background: var(--accent);
  color: var(--on-accent);
}

.secondary {
  background: var(--accent-container);
}

.match-words {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
  padding: 0;
  list-style: none;
}

.match-words li {
  flex: 1;
  padding: 20px 12px;
  border-radius: 16px;
  background: var(--accent-container);
  color: var(--accent);
  font-size: 1.75rem;
  font-weight: 800;
  white-space: nowrap;
}

.status {
  padding: 12px 0;
  font-size: 0.9375rem;
}

.status::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin: 0 8px 1px 0;
  border-radius: 50%;
  background: var(--accent);
  animation: pulse 900ms ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.25;
  }
}

@media (min-width: 560px) {
  body {
    gap: 16px;
  }

  .wordmark {
    font-size: 1.25rem;
  }

  .card {
    padding: 8px;
    border: 1px solid var(--outline);
    border-radius: 32px;
    background: var(--surface);
    box-shadow: 0 16px 48px rgb(60 40 10 / 8%);
  }

  .content {
    padding: 24px 24px 20px;
  }
}

/* A desktop browser has no app that handles the bellwren: scheme. */
@media (min-width: 560px) and (pointer: fine) {
  [href^='bellwren:'] {
    display: none;
  }
}
