@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  background-color: theme('colors.launch');
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: -2px;
}

* {
  scrollbar-color: var(--line) transparent;
}

/* A browser scrolls even a hidden overflow to reach a control, which would push a sliding sheet off the screen. */
[role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}

[aria-invalid='true']:focus-visible {
  outline-color: var(--failed);
}
