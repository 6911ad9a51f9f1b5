@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: -2px;
}

* {
  scrollbar-color: var(--line) transparent;
}
