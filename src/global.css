@tailwind base;
@tailwind components;
@tailwind utilities;

/*
 * In a browser, the stack navigator hides a covered screen with `display: none`. A list in it then
 * measures every row as 0 high and mounts them all. This keeps the layout, as a phone does.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
