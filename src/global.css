@tailwind base;
@tailwind components;
@tailwind utilities;

/*
 * On a phone, a covered screen keeps its layout and is not drawn. In a browser, the navigators give
 * it `display: none`, where a list measures every row as 0 high and mounts them all, or draw it
 * behind the active tab.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
  visibility: hidden;
}
