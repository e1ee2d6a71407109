@font-face {
  font-family: Figtree;
  font-weight: 300 900;
  font-display: swap;
  src: url('../figtree.ttf');
}

:root {
  --background: #f7f2e8;
  --surface: #fffcf5;
  --surface-variant: #eee7d9;
  --outline: #e3dac8;
  --field-outline: #8f8778;
  --on-surface: #211d19;
  --on-surface-variant: #635c52;
  --accent: #1f6a5e;
  --accent-container: #dfede6;
  --on-accent: #fffcf5;
  --error: #a63d2a;
  --error-container: #f7e1d9;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #12141d;
    --surface: #1b1e2a;
    --surface-variant: #252938;
    --outline: #2d3243;
    --field-outline: #6d7288;
    --on-surface: #f4efe6;
    --on-surface-variant: #b0b2bf;
    --accent: #86cdbb;
    --accent-container: #1b3632;
    --on-accent: #10201c;
    --error: #f2a08e;
    --error-container: #3c221e;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
  }
}
